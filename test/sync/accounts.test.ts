import type { Defect } from '@/domain/entities/defect';
import type { User } from '@/domain/entities/user';
import { saveAnswers } from '@/redux/processThunks';
import { selectFormValues, selectProcesses } from '@/redux/selectors/processes';
import { selectDefects } from '@/redux/selectors/rows';
import { selectOps } from '@/redux/selectors/syncStatus';

import { seedRows, type SeededOrganization } from '../../dev/seed/seedOrganization';
import type { LoginName } from '../../dev/testLogins';
import { addPhoto, readLocalFile } from '../support/clientActions';
import { fetchServerRows, fetchServerValues } from '../support/seedInspection';
import { createSyncTest, recordRequests } from '../support/syncTest';

function updateUser(seeded: SeededOrganization, login: LoginName, changes: Partial<User>) {
  return seedRows(seeded, 'users', [{ ...seeded.users[login], ...changes }]);
}

describe('role changes', () => {
  test('a promoted worker gets the processes of the organization in one cycle', async () => {
    const { client, seeded, processId } = await createSyncTest({ login: 'secondWorker' });
    await updateUser(seeded, 'secondWorker', { role: 'manager' });

    await client.runCycle();

    expect(selectProcesses(client.state)).toMatchObject([{ id: processId }]);
  });

  test('a demoted manager loses the processes of others and the defect register', async () => {
    const { client, seeded } = await createSyncTest({ login: 'manager' });
    await seedRows(seeded, 'defects', [
      { id: 'defect', propertyId: seeded.property.id, deleted: false } as Defect,
    ]);
    await client.runCycle();
    expect(selectDefects(client.state)).toHaveLength(1);
    await updateUser(seeded, 'manager', { role: 'worker' });

    await client.runCycle();

    expect(selectProcesses(client.state)).toEqual([]);
    expect(selectDefects(client.state)).toEqual([]);
  });

  test('deactivation stops the cycle and uses up no retry', async () => {
    const { client, seeded, processId } = await createSyncTest();
    client.dispatch(saveAnswers(processId, { notes: 'Dry' }));
    client.device.network.injectFault('writeRows', () => updateUser(seeded, 'worker', { active: false }));

    expect(await client.runCycle()).toBe('user_inactive');
    expect(selectOps(client.state)).toMatchObject([{ state: 'pending', attempts: 0 }]);
  });

  test('an expired session keeps its ops, and sends them after the next sign-in', async () => {
    const { client, seeded, processId } = await createSyncTest();
    client.dispatch(saveAnswers(processId, { notes: 'Dry' }));
    await client.device.authenticator.signOut();
    expect(await client.runCycle()).toBe('session_expired');

    await client.signIn(seeded.users.worker);
    await client.runCycle();

    expect(await fetchServerValues(seeded)).toEqual({ notes: 'Dry' });
  });
});

describe('sign-out', () => {
  test('without unsynced changes, it removes the records and files of the user', async () => {
    const { client, processId } = await createSyncTest();
    const photo = await addPhoto(client, processId);
    await client.runCycle();

    await client.signOut();

    expect([...client.device.storage.rows.keys()]).toEqual(['keyround:settings']);
    expect(await readLocalFile(client, photo)).toBeNull();
  });

  test('it keeps a local copy', async () => {
    const { client, seeded, processId, changeAsManager } = await createSyncTest();
    client.dispatch(saveAnswers(processId, { notes: 'Dry' }));
    await changeAsManager({ type: 'cancel', comment: '' });
    await client.runCycle();

    await client.signOut();
    await client.signIn(seeded.users.worker);

    expect(selectFormValues(client.state, processId)).toEqual({ notes: 'Dry' });
  });

  test('it is refused while a change is not stored', async () => {
    const { client, processId } = await createSyncTest();
    client.device.storage.areWritesFailing = true;
    client.dispatch(saveAnswers(processId, { notes: 'Dry' }));

    await expect(client.signOut()).rejects.toMatchObject({ name: 'StorageError' });
  });
});

describe('a shared phone', () => {
  async function switchUserWithUnsyncedWork() {
    const syncTest = await createSyncTest();
    const { client, seeded, processId } = syncTest;
    client.dispatch(saveAnswers(processId, { notes: 'Dry' }));
    await addPhoto(client, processId);
    await client.signOut();
    await client.signIn(seeded.users.secondWorker);
    await client.runCycle();
    return syncTest;
  }

  test('the second user neither sees nor sends the unsynced work of the first', async () => {
    const { client, seeded } = await switchUserWithUnsyncedWork();

    expect(selectProcesses(client.state)).toEqual([]);
    expect(selectOps(client.state)).toEqual([]);
    expect(await fetchServerValues(seeded)).toEqual({});
  });

  test('the first user sends their work after the second has signed out', async () => {
    const { client, seeded, processId } = await switchUserWithUnsyncedWork();
    await client.signOut();

    await client.signIn(seeded.users.worker);
    await client.runCycle();

    expect(await fetchServerValues(seeded)).toEqual({ notes: 'Dry' });
    expect(await fetchServerRows(seeded, 'attachments', processId)).toHaveLength(1);
  });

  test('a cycle that outlives its session sends nothing with the token of the next user', async () => {
    const { client, seeded, processId } = await createSyncTest();
    client.dispatch(saveAnswers(processId, { notes: 'Dry' }));
    client.device.network.injectFault('getSession', async () => {
      await client.signOut();
      await client.signIn(seeded.users.manager);
    });

    expect(await recordRequests(client)).not.toContain('writeRows');
  });
});
