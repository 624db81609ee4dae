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
  const { admin, page, t, signIn, openApp, setOffline, press, capture } = context;
  const seeded = await seedOrganization(admin);
  const { manager, worker } = seeded.users;
  const template = await seedTemplate(seeded, STAIRWELL_INSPECTION);
  const property = await seedProperty(seeded);

  await signIn(manager);
  await press(t('processes.newProcess'));
  const choices = [
    ['template', template.title],
    ['property', property.street],
    ['assignee', worker.name],
  ] as const;
  for (const [fieldName, optionLabel] of choices) {
    await press(t(`processes.fields.${fieldName}`));
    await press(optionLabel, 'radio');
  }
  await press(t('processes.editor.create'));
  await capture('1-assigned');
  await press(t('common.back'));

  await switchUser(context, worker);
  await setOffline(true);
  await press(t('processes.actions.start'));
  await press(`Any damage?: ${t('common.yes')}`, 'radio');
  await page.getByLabel('Describe the damage').fill('The handrail on the second floor is loose.');
  await page.getByLabel('Broken lamps').fill('0');
  await takePhoto(context, 'Photo of the stairwell');
  await signField(context, 'Inspector');
  await capture('2-filled-offline');
  await submitAndLeave(context);
  await openApp();
  await page.getByText(t('sync.rowState.pending')).waitFor();
  await capture('3-after-restart');
  await setOffline(false);

  await switchUser(context, manager);
  await press(t('processes.actions.review'));
  await capture('4-review');
  await press(t('processes.actions.return'));
  await page
    .getByLabel(t('processes.returnDialog.comment'))
    .fill('Please confirm that the cellar lamp works.');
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
