import { seedOrganization, seedRows } from '../../dev/seed/seedOrganization';
import { admin } from '../support/admin';
import { fetchServerRows } from '../support/seedInspection';
import { createTestClient, signInDevice } from '../support/testClient';

let seeded;
let adminDevice;

beforeEach(async () => {
  seeded = await seedOrganization(admin);
  adminDevice = await signInDevice(seeded.users.admin);
});

function changeUser(user, changes, device = adminDevice) {
  return device.commands.execute('changeUser', { userId: user.id, changes });
}

test.each([
  ['inviteUser', { name: 'Lena Vogt', email: 'lena@forbidden.example', phone: null, role: 'worker' }],
  ['resendInvitation', { userId: 'any-user' }],
  ['changeUser', { userId: 'any-user', changes: { role: 'admin' } }],
])('a manager cannot execute %s', async (name, input) => {
  const { commands } = await signInDevice(seeded.users.manager);

  await expect(commands.execute(name, input)).rejects.toMatchObject({ code: 'forbidden' });
});

test('an admin cannot change a user of another organization', async () => {
  const other = await seedOrganization(admin);

  await expect(changeUser(other.users.worker, { active: false })).rejects.toMatchObject({
    code: 'not_found',
  });
});

test('the address of a user cannot be changed', async () => {
  await expect(changeUser(seeded.users.worker, { email: 'other@example.com' })).rejects.toMatchObject({
    code: 'invalid_input',
  });
});

test("a role change reaches the user's device with its next cycle", async () => {
  const workerClient = await createTestClient(seeded.users.worker);

  await changeUser(seeded.users.worker, { role: 'manager' });

  expect(await workerClient.runCycle()).toBe('completed');
  expect(workerClient.state.settings.profile.user.role).toBe('manager');
});

test('a deactivation ends commands and reads with an unexpired ID token', async () => {
  const { commands, remoteDatabase } = await signInDevice(seeded.users.worker);
  const propertyQuery = { orgId: seeded.organization.id, table: 'properties', orderBy: 'syncedAt', limit: 1 };

  await changeUser(seeded.users.worker, { active: false });

  await expect(commands.execute('getSession', {})).rejects.toMatchObject({ code: 'user_inactive' });
  await expect(remoteDatabase.fetchRows(propertyQuery)).rejects.toMatchObject({ code: 'forbidden' });
});

test('a reactivated user signs in with the previous password', async () => {
  await changeUser(seeded.users.worker, { active: false });
  await changeUser(seeded.users.worker, { active: true });

  const workerClient = await createTestClient(seeded.users.worker);

  expect(workerClient.state.settings.profile.user.active).toBe(true);
});

test.each([{ active: false }, { role: 'manager' }])(
  'the last active admin cannot get %j',
  async (changes) => {
    await expect(changeUser(seeded.users.admin, changes)).rejects.toMatchObject({ code: 'last_admin' });
  },
);

test.each([{ active: false }, { firstSignInAt: null }])(
  'a second admin with %j is no successor',
  async (fields) => {
    await seedRows(seeded, 'users', [{ ...seeded.users.manager, role: 'admin', ...fields }]);

    await expect(changeUser(seeded.users.admin, { role: 'worker' })).rejects.toMatchObject({
      code: 'last_admin',
    });
  },
);

test('an admin with a successor can give up the role', async () => {
  await changeUser(seeded.users.manager, { role: 'admin' });

  await changeUser(seeded.users.admin, { role: 'worker' });

  expect((await admin.auth.getUser(seeded.users.admin.id)).customClaims.role).toBe('worker');
});

test('one admin remains when two deactivate each other concurrently', async () => {
  await changeUser(seeded.users.manager, { role: 'admin' });
  const secondDevice = await signInDevice(seeded.users.manager);

  await Promise.allSettled([
    changeUser(seeded.users.manager, { active: false }),
    changeUser(seeded.users.admin, { active: false }, secondDevice),
  ]);

  expect(await fetchServerRows(seeded, 'users')).toContainEqual(
    expect.objectContaining({ role: 'admin', active: true }),
  );
});
