import { STAIRWELL_INSPECTION } from '../../seed/inspectionTemplate';
import { seedOrganization, seedRows, type SeededOrganization } from '../../seed/seedOrganization';
import { seedProcess } from '../../seed/seedProcess';
import { seedProperty, seedTemplate } from '../../seed/seedRecords';
import type { ScenarioContext } from '../scenarioContext';

async function captureProfile({ t, press, fillField, capture }: ScenarioContext): Promise<void> {
  await press(t('settings.profile.edit'));
  await fillField(t('settings.profile.phone'), '12');
  await press(t('common.save'));
  await capture('profile');
  await fillField(t('settings.profile.phone'), '+49 30 23125 140');
  await press(t('common.save'));
}

/** Answers a form and creates a process offline. The server then closes the one and refuses the other. */
async function createConflictingChanges(context: ScenarioContext, seeded: SeededOrganization): Promise<void> {
  const { t, press, fillField, selectOption, waitForText, openApp, setOffline } = context;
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
  await fillField('Notes', 'Handrail is loose');
  await press(t('common.back'));
  await press(t('common.back'));

  await press(t('processes.newProcess'));
  await selectOption(t('processes.fields.template'), 'Stairwell inspection');
  await selectOption(t('processes.fields.property'), 'Kastanienallee 27');
  await selectOption(t('processes.fields.assignee'), 'Jonas Weber');
  await press(t('processes.editor.create'));
  await waitForText(t('time.process.title'));
  await press(t('common.back'));
  await seedRows(seeded, 'processes', [{ ...process, status: 'cancelled', closedAt: Date.now() }]);
  await seedRows(seeded, 'users', [{ ...seeded.users.worker, active: false }]);
}

export default async function captureSettings(context: ScenarioContext): Promise<void> {
  const { admin, page, t, signIn, press, scrollToText, capture, setOffline } = context;
  const seeded = await seedOrganization(admin);
  await signIn(seeded.users.admin);
  await press(t('common.tabs.settings'), 'tab');
  await capture('overview');
  await scrollToText(t('settings.signOut.action'));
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
