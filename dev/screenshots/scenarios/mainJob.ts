import type { User } from '@/domain/entities/user';

import { STAIRWELL_INSPECTION } from '../../seed/inspectionTemplate';
import { seedOrganization } from '../../seed/seedOrganization';
import { seedProperty, seedTemplate } from '../../seed/seedRecords';
import { signField, takePhoto } from '../captureSteps';
import type { ScenarioContext } from '../scenarioContext';

async function switchUser({ page, t, press, signIn }: ScenarioContext, user: User): Promise<void> {
  await page.getByRole('button', { name: t('sync.pill.synced'), exact: true }).click();
  await press(t('settings.signOut.action'));
  await page.getByText(t('settings.signOut.synced.title')).waitFor();
  await press(t('settings.signOut.action'));
  await page.getByLabel(t('auth.email'), { exact: true }).waitFor();
  await signIn(user);
  await press(/Mühlenstraße 4/);
}

async function submitAndLeave({ t, press }: ScenarioContext): Promise<void> {
  await press(t('processes.actions.submit'));
  await press(t('common.done'));
  await press(t('common.back'));
}

/** An inspection from assignment to the exported report, filled in offline and with a restart before the sync. */
export default async function captureMainJob(context: ScenarioContext): Promise<void> {
  const { admin, page, t, signIn, openApp, setOffline, press, selectOption, fillField, capture } = context;
  const seeded = await seedOrganization(admin);
  const { manager, worker } = seeded.users;
  const template = await seedTemplate(seeded, STAIRWELL_INSPECTION);
  const property = await seedProperty(seeded);

  await signIn(manager);
  await press(t('processes.newProcess'));
  await selectOption(t('processes.fields.template'), template.title);
  await selectOption(t('processes.fields.property'), property.street);
  await selectOption(t('processes.fields.assignee'), worker.name);
  await press(t('processes.editor.create'));
  await capture('1-assigned');
  await press(t('common.back'));

  await switchUser(context, worker);
  await setOffline(true);
  await press(t('processes.actions.start'));
  await press(`Any damage?: ${t('common.yes')}`, 'radio');
  await fillField('Describe the damage', 'The handrail on the second floor is loose.');
  await fillField('Broken lamps', '0');
  await takePhoto(context, 'Photo of the stairwell');
  await signField(context, 'Inspector');
  await capture('2-filled-offline');
  await submitAndLeave(context);
  await openApp();
  await capture('3-after-restart', t('sync.rowState.pending'));
  await setOffline(false);

  await switchUser(context, manager);
  await press(t('processes.actions.review'));
  await capture('4-review');
  await press(t('processes.actions.return'));
  await fillField(t('processes.returnDialog.comment'), 'Please confirm that the cellar lamp works.');
  await press(t('processes.actions.return'));
  await page.getByText(t('processes.history.return')).waitFor();
  await press(t('common.back'));

  await switchUser(context, worker);
  await capture('5-returned');
  await submitAndLeave(context);

  await switchUser(context, manager);
  await press(t('processes.actions.approve'));
  await capture('6-approve-dialog');
  await press(t('processes.actions.approve'));
  await page.getByText(t('processes.history.approve')).waitFor();
  await page.getByText(t('processes.history.unsent')).waitFor({ state: 'hidden' });
  await capture('7-approved');
  await Promise.all([page.waitForEvent('download'), press(t('processes.actions.exportPdf'))]);
  await capture('8-report');
}
