import { STAIRWELL_INSPECTION } from '../../seed/inspectionTemplate';
import { seedNewOrganization } from '../../seed/seedNewOrganization';
import { seedRows, type SeededOrganization } from '../../seed/seedOrganization';
import { seedProcess } from '../../seed/seedProcess';
import { seedProperty, seedTemplate } from '../../seed/seedRecords';
import type { ScenarioContext } from '../scenarioContext';

async function seedColleagues(seeded: SeededOrganization): Promise<void> {
  const { worker, secondWorker, manager } = seeded.users;
  await seedRows(seeded, 'users', [{ ...worker, phone: '+49 171 3920041' }, secondWorker, manager]);
  const template = await seedTemplate(seeded, STAIRWELL_INSPECTION);
  for (const street of ['Mühlenstraße 4', 'Florastraße 81']) {
    const { id: propertyId } = await seedProperty(seeded, { street });
    await seedProcess(seeded, { template, propertyId });
  }
}

export default async function captureUsers(context: ScenarioContext): Promise<void> {
  const { admin, page, t, openApp, signIn, setOffline, press, fillField, capture } = context;
  const seeded = await seedNewOrganization(admin);
  const { admin: adminUser, ...colleagues } = seeded.users;
  await signIn(adminUser);
  await openApp('/users');
  await capture('first-admin', t('users.empty.title'));

  await seedColleagues(seeded);
  await press(t('users.invite'));
  await fillField(t('users.form.name'), 'Katharina Brandt-Oppermann');
  await fillField(t('auth.email'), colleagues.worker.email);
  await press(t('users.invitation.send'));
  await capture('invite-duplicate', t('users.form.duplicateEmail'));
  await fillField(t('auth.email'), adminUser.email.replace(/^[^@]+/, 'k.brandt-oppermann'));
  await capture('invite');
  await press(t('users.invitation.send'));
  await page.getByRole('heading', { name: t('users.status.invited') }).waitFor();
  await capture('list');

  await press(/Katharina Brandt/);
  await capture('invited');
  await press(t('common.back'));

  await fillField(t('users.search'), 'nobody');
  await capture('no-match');
  await press(t('common.reset'));

  await press(/Jonas Weber/);
  await capture('detail');
  await press(t('users.deactivate'));
  await capture('deactivate');
  await press(t('users.deactivate'));
  await capture('reassign-offer', t('users.reassignment.offerTitle', { count: 2 }));
  await press(t('users.reassignment.choose'));
  await capture('reassign-sheet');
  await press(colleagues.secondWorker.name, 'radio');
  await capture('reassign-confirm');
  await press(t('users.reassignment.confirm'));
  await capture('deactivated');
  await press(t('common.back'));

  await press(/Daniel Hartmann/);
  await press(t('users.edit'));
  await capture('edit-last-admin');
  await setOffline(true);
  await capture('edit-offline');

  await seedRows(seeded, 'users', [{ ...colleagues.manager, role: 'admin' }]);
  await setOffline(false);
  await press(t('terms.role.manager'), 'radio');
  await press(t('common.save'));
  await capture('own-demotion');
}
