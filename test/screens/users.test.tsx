import { screen, waitFor } from '@testing-library/react-native';

import { seedRows } from '../../dev/seed/seedOrganization';
import { seedProcess } from '../../dev/seed/seedProcess';
import { countQueuedMails, waitForMail } from '../support/mailbox';
import { createUniqueEmail } from '../support/passwordLinks';
import { enterText, launchAppAs, press, setConnected } from '../support/renderApp';
import { fetchServerProcess, seedInspection } from '../support/seedInspection';

let seeded;
let users;

beforeEach(async () => {
  seeded = await seedInspection();
  users = seeded.users;
});

async function fetchServerUser({ id }) {
  return (await seeded.database.getCollection('users').doc(id).get()).data();
}

async function submitInvitation(email) {
  await enterText('Name', 'Lena Vogt');
  await enterText('E-mail address', email);
  await press('Send invitation');
}

async function deactivateUser(user) {
  await launchAppAs(users.admin, `/users/${user.id}`);
  await press('Deactivate');
  await screen.findByRole('heading', { name: `Deactivate ${user.name}?` });
  await press('Deactivate');
}

test('a manager cannot open the list', async () => {
  await launchAppAs(users.manager, '/users');

  expect(await screen.findByText('Not available for your role')).toBeOnTheScreen();
});

test('the search narrows the list', async () => {
  await launchAppAs(users.admin, '/users');

  await enterText('Search name or e-mail', 'DEMIR');

  expect(await screen.findByRole('button', { name: /Aylin Demir/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Daniel Hartmann/ })).toBeNull();
});

test('the invitation form shows a duplicate address beside its input', async () => {
  await launchAppAs(users.admin, '/users/invite');

  await submitInvitation(users.worker.email);

  expect(await screen.findByText('This address is already in your list of users.')).toBeOnTheScreen();
});

test('sending an invitation again after a lost response creates no second mail', async () => {
  const email = createUniqueEmail();
  const device = await launchAppAs(users.admin, '/users/invite');
  device.network.injectFault('inviteUser', 'lost_response');

  await submitInvitation(email);
  await screen.findByText(/No connection to the server/);
  await press('Send invitation');

  await screen.findByRole('heading', { name: 'Tasks' });
  expect(await countQueuedMails(seeded)).toBe(1);
});

test('offline, the invitation form says that it needs a connection', async () => {
  const device = await launchAppAs(users.admin, '/users/invite');

  await setConnected(device, false);

  expect(await screen.findByText('Inviting and changing users needs a connection.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send invitation' })).toBeDisabled();
});

test('an open invitation can be sent again', async () => {
  await seedRows(seeded, 'users', [{ ...users.worker, firstSignInAt: null }]);
  await launchAppAs(users.admin, `/users/${users.worker.id}`);

  await press('Resend invitation');
  await screen.findByRole('button', { name: 'Resend invitation', busy: false });

  expect((await waitForMail(users.worker.email)).subject).toBe(
    'Your invitation to Keyround from Lindenhof Housing',
  );
});

test('a changed role is shown after saving', async () => {
  await launchAppAs(users.admin, '/users');

  await press(/Aylin Demir/);
  await press('Change role');
  await press('Manager', 'radio');
  await press('Save');

  await screen.findByRole('button', { name: 'Change role' });
  expect(screen.getByText('Manager')).toBeOnTheScreen();
});

test('correcting a name keeps a role that was changed in the meantime', async () => {
  await launchAppAs(users.admin, `/users/${users.worker.id}/edit`);
  await enterText('Name', 'Jonas Weber-Lang');
  await seedRows(seeded, 'users', [{ ...users.worker, role: 'manager' }]);

  await press('Save');
  await screen.findByRole('heading', { name: 'Tasks' });

  expect(await fetchServerUser(users.worker)).toMatchObject({ name: 'Jonas Weber-Lang', role: 'manager' });
});

test('the last admin cannot choose another role', async () => {
  await launchAppAs(users.admin, `/users/${users.admin.id}/edit`);

  expect(await screen.findByText(/You are the only active admin/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Manager' })).toBeDisabled();
});

test('an admin who confirms their own demotion returns to Tasks', async () => {
  await seedRows(seeded, 'users', [{ ...users.manager, role: 'admin' }]);
  await launchAppAs(users.admin, `/users/${users.admin.id}`);

  await press('Edit user');
  await press('Manager', 'radio');
  await press('Save');
  await screen.findByRole('heading', { name: 'Give up your admin role?' });
  await press('Change role');

  expect(await screen.findByRole('heading', { name: 'Tasks' })).toBeOnTheScreen();
  expect((await fetchServerUser(users.admin)).role).toBe('manager');
});

test('a deactivation offers to reassign the open work, but not the submitted work', async () => {
  await seedProcess(seeded, {
    template: seeded.template,
    propertyId: seeded.property.id,
    status: 'submitted',
  });

  await deactivateUser(users.worker);
  await screen.findByRole('heading', { name: 'Reassign 1 open task?' });
  await press('Choose who');
  await press('Aylin Demir', 'radio');
  await press('Reassign');

  await waitFor(async () =>
    expect((await fetchServerProcess(seeded)).assigneeId).toBe(users.secondWorker.id),
  );
});

test('a deactivation does not depend on the reassignment', async () => {
  await deactivateUser(users.worker);

  await press('Decide later');

  expect((await fetchServerUser(users.worker)).active).toBe(false);
  expect(await screen.findByRole('button', { name: 'Reassign all' })).toBeOnTheScreen();
});

test('a deactivated user can be reactivated', async () => {
  await seedRows(seeded, 'users', [{ ...users.worker, active: false }]);
  await launchAppAs(users.admin, `/users/${users.worker.id}`);

  await press('Reactivate');
  await screen.findByText('Jonas Weber has access again');

  expect(await screen.findByText('Active')).toBeOnTheScreen();
});
