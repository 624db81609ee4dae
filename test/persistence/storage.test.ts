import { randomUUID } from 'node:crypto';

import { rowsPulled } from '@/redux/database/actions';
import { saveAnswers } from '@/redux/processThunks';
import { selectFormValues, selectProcess } from '@/redux/selectors/processes';
import { selectContacts, selectUnits } from '@/redux/selectors/rows';
import { selectPendingCount, selectSaveState } from '@/redux/selectors/syncStatus';
import { guardStorage } from '@/services/guardStorage';
import { openSession } from '@/sync/session';

import { FakeDisk } from '../support/fakes/FakeDisk';
import {
  createContact,
  createLocalClient,
  createStartedProcess,
  LOCAL_KEY_PREFIX,
} from '../support/localClient';
import type { TestClient } from '../support/testClient';

async function createLargeDatabase() {
  const client = await createLocalClient();
  const ids = Array.from({ length: 8000 }, () => randomUUID());
  const units = ids.map((id, index) => ({
    id,
    propertyId: ids[index % 1000],
    label: `Flat ${index}`,
    deleted: false,
  }));
  client.dispatch(rowsPulled({ table: 'units', rows: units }));
  client.dispatch(rowsPulled({ table: 'contacts', rows: ids.map(createContact) }));
  client.dispatch(rowsPulled({ table: 'processes', rows: ids.slice(0, 2000).map(createStartedProcess) }));
  await client.session.persistence.waitUntilStored();
  return client;
}

async function measureEdit(client: TestClient) {
  const { writes } = client.device.storage;
  writes.length = 0;
  client.dispatch(saveAnswers('process', { notes: 'Dry' }));
  await client.close();
  return writes.flat().map(([key, value]) => ({ key, byteCount: Buffer.byteLength(value) }));
}

describe('size', () => {
  test('8,000 units, 8,000 contacts and a pending op survive a restart', async () => {
    const client = await createLargeDatabase();
    client.dispatch(saveAnswers('process', { notes: 'Dry' }));

    await client.restart();

    expect(selectUnits(client.state)).toHaveLength(8000);
    expect(selectContacts(client.state)).toHaveLength(8000);
    expect(selectPendingCount(client.state)).toBe(1);
  });

  test('an edit writes one key, with the same bytes in a large database as in an empty one', async () => {
    const smallDatabaseWrites = await measureEdit(await createLocalClient());

    expect(smallDatabaseWrites).toHaveLength(1);
    expect(await measureEdit(await createLargeDatabase())).toEqual(smallDatabaseWrites);
  });

  test('a process with 3 MB of answers survives a restart, in rows under 1 MB', async () => {
    const client = await createLocalClient();
    const answers = Object.fromEntries(
      Array.from({ length: 150 }, (_, index) => [`note${index}`, '€"🔑'.repeat(2500)]),
    );
    client.dispatch(saveAnswers('process', answers));

    await client.restart();

    expect(selectFormValues(client.state, 'process')).toEqual(answers);
    const rowSizes = [...client.device.storage.rows.values()].map((value) => Buffer.byteLength(value));
    expect(Math.max(...rowSizes)).toBeLessThan(1_000_000);
  });
});

describe('save state', () => {
  test('an edit counts as saved only after storage confirms it', async () => {
    const client = await createLocalClient();

    client.dispatch(saveAnswers('process', { notes: 'Dry' }));
    expect(selectSaveState(client.state, 'process')).toBe('saving');

    await client.session.persistence.waitUntilStored();
    expect(selectSaveState(client.state, 'process')).toBe('saved');
  });

  test('a failed write is repeated with the next change of any record', async () => {
    const client = await createLocalClient();
    client.device.storage.areWritesFailing = true;
    client.dispatch(saveAnswers('process', { notes: 'Dry' }));
    await expect(client.session.persistence.waitUntilStored()).rejects.toMatchObject({
      name: 'StorageError',
    });
    client.device.storage.areWritesFailing = false;

    client.dispatch(rowsPulled({ table: 'contacts', rows: [createContact('contact')] }));
    await client.restart();

    expect(selectFormValues(client.state, 'process')).toEqual({ notes: 'Dry' });
  });
});

test('after iOS fails to read a file, the database opens only after a restart, with that record', async () => {
  const disk = new FakeDisk();
  const client = await createLocalClient(guardStorage(disk.openStorage()));
  client.dispatch(saveAnswers('process', { notes: 'Dry' }));
  disk.failingReadKeys.add(`${LOCAL_KEY_PREFIX}process:process`);
  await expect(client.restart()).rejects.toThrow('unreadable');

  await expect(openSession(client.device)).rejects.toMatchObject({ name: 'StorageError' });

  const { store } = await openSession({ ...client.device, storage: guardStorage(disk.openStorage()) });
  expect(selectFormValues(store.getState(), 'process')).toEqual({ notes: 'Dry' });
});

test('an ID that names a property of Object.prototype finds no process', async () => {
  expect(selectProcess((await createLocalClient()).state, 'constructor')).toBeUndefined();
});
