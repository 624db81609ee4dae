import { STAIRWELL_INSPECTION } from '../../seed/inspectionTemplate';
import { seedOrganization } from '../../seed/seedOrganization';
import { seedProcess } from '../../seed/seedProcess';
import { seedContact, seedProperty, seedTemplate, seedUnit } from '../../seed/seedRecords';
import type { ScenarioContext } from '../scenarioContext';

async function captureNewProcess(
  context: ScenarioContext,
  street: string,
  assigneeName: string,
): Promise<void> {
  const { t, press, selectOption, capture } = context;
  await press(t('processes.newProcess'));
  await press(t('processes.editor.create'));
  await capture('new-errors');
  await selectOption(t('processes.fields.template'), STAIRWELL_INSPECTION.title);
  await selectOption(t('processes.fields.property'), street);
  await press(t('processes.fields.assignee'));
  await capture('assignee-sheet');
  await press(assigneeName, 'radio');
  await capture('new');
  await press(t('common.back'));
  await capture('discard-prompt');
  await press(t('common.discardPrompt.keepEditing'));
  await press(t('processes.editor.create'));
}

async function captureMenu({ t, press, capture }: ScenarioContext): Promise<void> {
  await press(t('processes.actions.more'));
  await capture('menu');
  await press(t('processes.actions.cancel'));
  await capture('cancel-dialog');
  await press(t('processes.cancelDialog.keep'));
  await press(t('processes.actions.more'));
  await press(t('processes.actions.edit'));
  await capture('edit');
}

export default async function captureProcesses(context: ScenarioContext): Promise<void> {
  const { admin, t, signIn, openApp, setOffline, press, waitForText, scrollToText, capture } = context;
  const seeded = await seedOrganization(admin);
  const template = await seedTemplate(seeded, STAIRWELL_INSPECTION);
  const property = await seedProperty(seeded, { street: 'Paul-Lincke-Ufer 112a' });
  const unit = await seedUnit(seeded, { propertyId: property.id });
  const site = { propertyId: property.id, unitId: unit.id };
  const contact = await seedContact(seeded, { ...site, name: 'Katharina Brandt-Oppermann' });
  const submittedProcess = await seedProcess(seeded, {
    template,
    ...site,
    contactIds: [contact.id],
    status: 'submitted',
  });
  await signIn(seeded.users.manager);
  await captureNewProcess(context, property.street, seeded.users.worker.name);
  await captureMenu(context);

  await openApp(`/processes/${submittedProcess.id}`);
  await capture('submitted', t('processes.history.title'));
  await scrollToText(contact.name);
  await capture('contacts');
  await scrollToText(t('processes.history.start'));
  await capture('history');
  await press(t('processes.actions.return'));
  await waitForText(t('processes.returnDialog.body'));
  await press(t('processes.actions.return'));
  await capture('return-dialog');

  await openApp('/processes/unknown');
  await capture('unavailable', t('processes.unavailable.title'));
  await setOffline(true);
  await capture('not-downloaded', t('processes.unavailable.offlineTitle'));
}
