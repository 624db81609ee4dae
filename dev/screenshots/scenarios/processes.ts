import { STAIRWELL_INSPECTION } from '../../seed/inspectionTemplate';
import { seedOrganization } from '../../seed/seedOrganization';
import { seedProcess } from '../../seed/seedProcess';
import { seedContact, seedProperty, seedTemplate, seedUnit } from '../../seed/seedRecords';
import type { ScenarioContext } from '../scenarioContext';

export default async function captureProcesses({
  admin,
  page,
  t,
  signIn,
  openApp,
  press,
  capture,
}: ScenarioContext): Promise<void> {
  const seeded = await seedOrganization(admin);
  const template = await seedTemplate(seeded, STAIRWELL_INSPECTION);
  const property = await seedProperty(seeded);
  const unit = await seedUnit(seeded, { propertyId: property.id });
  const site = { propertyId: property.id, unitId: unit.id };
  const contact = await seedContact(seeded, site);
  const submittedProcess = await seedProcess(seeded, {
    template,
    ...site,
    contactIds: [contact.id],
    status: 'submitted',
  });
  await signIn(seeded.users.manager);

  await press(t('processes.newProcess'));
  await press(t('processes.editor.create'));
  await capture('new-errors');
  await press(t('processes.fields.template'));
  await press(template.title, 'radio');
  await press(t('processes.fields.property'));
  await press(property.street, 'radio');
  await press(t('processes.fields.assignee'));
  await capture('assignee-sheet');
  await press(seeded.users.worker.name, 'radio');
  await capture('new');
  await press(t('common.back'));
  await capture('discard-prompt');
  await press(t('common.discardPrompt.keepEditing'));
  await press(t('processes.editor.create'));

  await press(t('processes.actions.more'));
  await capture('menu');
  await press(t('processes.actions.cancel'));
  await capture('cancel-dialog');
  await press(t('processes.cancelDialog.keep'));
  await press(t('processes.actions.more'));
  await press(t('processes.actions.edit'));
  await capture('edit');

  await openApp(`/processes/${submittedProcess.id}`);
  await page.getByText(t('processes.history.title')).waitFor();
  await capture('submitted');
  await press(t('processes.actions.return'));
  await page.getByLabel(t('processes.returnDialog.comment')).waitFor();
  await press(t('processes.actions.return'));
  await capture('return-dialog');

  await openApp('/processes/unknown');
  await page.getByText(t('processes.unavailable.title')).waitFor();
  await capture('unavailable');
}
