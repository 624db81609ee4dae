import { seedOrganization, type SeededOrganization } from '../../dev/seed/seedOrganization';
import { admin } from '../support/admin';
import { createCommandClient } from '../support/commandClient';

const NEW_PROFILE = { name: 'Jonas Weber-Kaya', phone: '+49 30 23125 140' };

async function connectWorker() {
  const seeded = await seedOrganization(admin);
  return { seeded, commands: await createCommandClient(seeded.users.worker) };
}

async function fetchWorker({ database, users }: SeededOrganization) {
  return (await database.getCollection('users').doc(users.worker.id).get()).data();
}

test('updateProfile changes only the caller’s name and phone', async () => {
  const { seeded, commands } = await connectWorker();

  await commands.execute('updateProfile', NEW_PROFILE);

  expect(await fetchWorker(seeded)).toMatchObject({ ...seeded.users.worker, ...NEW_PROFILE });
});

test.each([
  ['a role', { role: 'admin' }],
  ['a blank name', { name: '  ' }],
  ['a phone without digits', { phone: 'office' }],
])('updateProfile with %s is refused', async (_, changes) => {
  const { commands } = await connectWorker();

  await expect(commands.execute('updateProfile', { ...NEW_PROFILE, ...changes })).rejects.toMatchObject({
    code: 'invalid_input',
  });
});

test('a repeated updateProfile does not undo a later one', async () => {
  const { seeded, commands } = await connectWorker();
  await commands.execute('updateProfile', NEW_PROFILE, 'first-op');
  await commands.execute('updateProfile', { name: 'Jonas Kaya', phone: null });

  await commands.execute('updateProfile', NEW_PROFILE, 'first-op');

  expect(await fetchWorker(seeded)).toMatchObject({ name: 'Jonas Kaya', phone: null });
});
