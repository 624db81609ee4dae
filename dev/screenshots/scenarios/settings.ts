import { STAIRWELL_INSPECTION } from '../../seed/inspectionTemplate';
import { seedOrganization, seedRows, type SeededOrganization } from '../../seed/seedOrganization';
import { seedProcess } from '../../seed/seedProcess';
import { seedProperty, seedTemplate } from '../../seed/seedRecords';
import type { ScenarioContext } from '../scenarioContext';

async function captureProfile({ page, t, press, capture }: ScenarioContext): Promise<void> {
  const phoneInput = page.getByLabel(t('settings.profile.phone'), { exact: true });
  await press(t('settings.profile.edit'));
  await phoneInput.fill('12');
  await press(t('common.save'));
  await capture('profile');
  await phoneInput.fill('+49 30 23125 140');
  await press(t('common.save'));
}

/** Answers a form and creates a process offline. The server then closes the one and refuses the other. */
async function createConflictingChanges(context: ScenarioContext, seeded: SeededOrganization): Promise<void> {
  const { page, t, press, openApp, setOffline } = context;
  const process = await seedProcess(seeded, {
    template: await seedTemplate(seeded, STAIRWELL_INSPECTION),
    propertyId: (await seedProperty(seeded)).id,
    assigneeId: seeded.users.admin.id,
  });
  await seedProperty(seeded, { street: 'Kastanienallee 27' });
  await openApp();
  await press(/Mühlenstraße 4/);
  await setOffline(true);
  await press(t('processes.actions.start'));
  await page.getByLabel('Notes', { exact: true }).fill('Handrail is loose');
  await press(t('common.back'));
  await press(t('common.back'));

  await press(t('processes.newProcess'));
  for (const [field, option] of [
    ['template', 'Stairwell inspection'],
    ['property', 'Kastanienallee 27'],
    ['assignee', 'Jonas Weber'],
  ] as const) {
    await press(t(`processes.fields.${field}`));
    await press(option, 'radio');
  }
  await press(t('processes.editor.create'));
  await page.getByText(t('time.process.title')).waitFor();
  await press(t('common.back'));
  await seedRows(seeded, 'processes', [{ ...process, status: 'cancelled', closedAt: Date.now() }]);
  await seedRows(seeded, 'users', [{ ...seeded.users.worker, active: false }]);
}

export default async function captureSettings(context: ScenarioContext): Promise<void> {
  const { admin, page, t, signIn, press, capture, setOffline } = context;
  const seeded = await seedOrganization(admin);
  await signIn(seeded.users.admin);
  await press(t('common.tabs.settings'), 'tab');
  await capture('overview');
  await page.getByRole('button', { name: t('settings.signOut.action') }).scrollIntoViewIfNeeded();
  await capture('preferences');

  await createConflictingChanges(context, seeded);
  await press(t('common.tabs.settings'), 'tab');
  await captureProfile(context);
  await press(t('settings.sync.showChanges'));
  await capture('pending');
  await setOffline(false);
  await page.getByText(t('settings.changes.sections.pending')).waitFor({ state: 'hidden' });
  await capture('failed');
  await press(t('settings.changes.discardChange', { title: t('settings.changes.kinds.create') }));
  await capture('discard');
  await press(t('common.cancel'));
  await press(t('common.back'));
  await capture('attention');
  await press(t('settings.signOut.action'));
  await capture('sign-out');
}
