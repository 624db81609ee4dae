import { addDays, toCalendarDate } from '@/domain/calendarDate';
import type { TemplateContent } from '@/domain/entities/template';
import { getStarterTemplate } from '@/domain/templates/starters';

import { STAIRWELL_INSPECTION } from '../../seed/inspectionTemplate';
import { readSampleImage } from '../../seed/sampleImages';
import { createSampleAnswers } from '../../seed/sampleAnswers';
import { createDefectItem } from '../../seed/samples/sample';
import { seedDefect } from '../../seed/seedDefects';
import { seedOrganization, type SeededOrganization } from '../../seed/seedOrganization';
import { seedAnswers, seedAttachment, seedProcess } from '../../seed/seedProcess';
import { seedProperty, seedTemplate, seedUnit } from '../../seed/seedRecords';
import type { ScenarioContext } from '../scenarioContext';

const REMAINING_DEFECTS = ['No alarm in the bedroom', 'The trap under the sink drips'] as const;
const REPAIR_FORM: TemplateContent = {
  kind: 'custom',
  title: 'Repair',
  isGpsRequired: false,
  schema: {
    sections: [
      {
        key: 'work',
        title: 'Work',
        fields: [{ key: 'notes', label: 'Notes', type: 'text', required: false }],
      },
    ],
  },
};

async function seedRegister(seeded: SeededOrganization): Promise<string> {
  const propertyId = (await seedProperty(seeded)).id;
  const unitId = (await seedUnit(seeded, { propertyId })).id;
  const template = await seedTemplate(seeded, STAIRWELL_INSPECTION);
  const process = await seedProcess(seeded, { template, propertyId, status: 'approved' });
  const photo = await seedAttachment(seeded, process, readSampleImage('raised-paving.jpg'), {});
  const source = { propertyId, processId: process.id };
  const today = toCalendarDate(Date.now());
  await seedDefect(seeded, {
    ...source,
    severity: 'danger',
    location: 'Path to the bins',
    description: 'Paving raised by 4 cm',
    responsible: 'Krüger Gartenbau',
    dueDate: addDays(today, -2),
    mediaKeys: [photo.remoteKey],
  });
  await seedDefect(seeded, { ...source, severity: 'urgent', dueDate: addDays(today, 5) });
  await seedDefect(seeded, { ...source, unitId, location: 'Bathroom', description: 'The basin tap drips' });
  return propertyId;
}

/** Returns the ID of a submitted refurbishment that lists two remaining defects. */
async function seedRefurbishment(seeded: SeededOrganization): Promise<string> {
  const propertyId = (await seedProperty(seeded, { street: 'Schönhauser Allee 91' })).id;
  const unitId = (await seedUnit(seeded, { propertyId, label: 'Flat 6', occupied: false })).id;
  const template = await seedTemplate(seeded, getStarterTemplate('vacantFlat', 'en'));
  const process = await seedProcess(seeded, { template, propertyId, unitId, status: 'submitted' });
  await seedAnswers(seeded, process, {
    ...createSampleAnswers('vacantFlat', 'en').values,
    'testChecklist.2': createDefectItem('urgent', REMAINING_DEFECTS[0]),
    'testChecklist.3': createDefectItem('routine', REMAINING_DEFECTS[1]),
  });
  await seedTemplate(seeded, REPAIR_FORM);
  return process.id;
}

async function captureRegister(context: ScenarioContext, propertyId: string): Promise<void> {
  const { page, t, openApp, press, pressByPrefix, fillField, scrollToText, capture } = context;
  await openApp(`/properties/${propertyId}`);
  await scrollToText(t('defects.showAll'));
  await capture('property');
  await press(t('defects.showAll'));
  await capture('list');
  await fillField(t('defects.search'), 'no such defect');
  await capture('no-match');
  await press(t('common.reset'));
  await press(t('defects.followUp.create'));
  await press('Paving raised by 4 cm', 'checkbox');
  await capture('follow-up');
  await press(t('common.back'));
  await pressByPrefix(t('defects.status.fixed'), 'radio');
  await capture('empty');

  await pressByPrefix(t('defects.status.open'), 'radio');
  await pressByPrefix('Paving raised');
  await page
    .getByLabel(t('capture.photos.name', { number: 1, label: 'Path to the bins' }))
    .locator('img')
    .waitFor();
  await capture('detail');
  await press(t('defects.detail.markFixed'));
  await capture('fixed');
  await press(t('defects.detail.reopen'));
  await capture('reopen');
}

async function approveProcess({ t, press, waitForText }: ScenarioContext): Promise<void> {
  await press(t('processes.actions.approve'));
  await waitForText(t('processes.approveDialog.title'));
  await press(t('processes.actions.approve'));
}

/** From the approval that records defects to the approval of the follow-up that closes them. */
async function captureFollowUp(
  context: ScenarioContext,
  processId: string,
  assigneeName: string,
): Promise<void> {
  const { page, t, openApp, press, selectOption, scrollToText, waitForText, capture } = context;
  await openApp(`/processes/${processId}`);
  await approveProcess(context);
  await scrollToText(REMAINING_DEFECTS[1]);
  await capture('process');
  await press(t('defects.followUp.create'));
  await selectOption(t('processes.fields.template'), REPAIR_FORM.title);
  await capture('new-follow-up');
  await selectOption(t('processes.fields.assignee'), assigneeName);
  await press(t('processes.editor.create'));
  await waitForText(t('defects.followUp.planned'));
  await press(t('processes.actions.start'));
  for (const description of REMAINING_DEFECTS)
    await press(`${description}: ${t('defects.check.outcome.fixed')}`, 'radio');
  await capture('check');
  await press(t('processes.actions.submit'));
  await press(t('common.done'));
  await page.getByText(t('sync.rowState.pending')).filter({ visible: true }).waitFor({ state: 'hidden' });
  await approveProcess(context);
  await scrollToText(t('defects.fixedOn', { date: '' }));
  await capture('closed');
}

export default async function captureDefects(context: ScenarioContext): Promise<void> {
  const seeded = await seedOrganization(context.admin);
  const [propertyId, processId] = await Promise.all([seedRegister(seeded), seedRefurbishment(seeded)]);
  await context.signIn(seeded.users.manager);
  await captureRegister(context, propertyId);
  await captureFollowUp(context, processId, seeded.users.manager.name);
}
