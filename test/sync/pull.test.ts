import { Timestamp } from 'firebase-admin/firestore';

import { saveAnswers } from '@/redux/processThunks';
import {
  selectContentState,
  selectFormValues,
  selectProcess,
  selectProcesses,
} from '@/redux/selectors/processes';
import { selectContacts } from '@/redux/selectors/rows';
import { pollProcess, pullProcess } from '@/sync/pull/pullOnRequest';

import { seedRows } from '../../dev/seed/seedOrganization';
import { seedAnswers, seedAttachment } from '../../dev/seed/seedProcess';
import { seedContact } from '../../dev/seed/seedRecords';
import { getManifestRef } from '../../functions/src/media/mediaStorage';
import { addPhoto, readLocalFile } from '../support/clientActions';
import { createImageBytes } from '../support/sampleFiles';
import { createSyncTest, recordRequests } from '../support/syncTest';
import { createTestClient } from '../support/testClient';

function copyRow<Row>(row: Row, copyCount: number) {
  return Array.from({ length: copyCount }, (_, index) => ({ ...row, id: `copy${index}` }));
}

describe('paging', () => {
  /** Seeds 1,101 contacts with one `syncedAt`, which lies before the overlap of a cursor. */
  async function createPagingTest() {
    const { client, seeded } = await createSyncTest();
    const contacts = seeded.database.getCollection('contacts').withConverter(null);
    const contact = {
      ...(await seedContact(seeded)),
      syncedAt: Timestamp.fromMillis(Date.now() - 3_600_000),
    };
    const batch = contacts.firestore.batch();
    for (const row of [contact, ...copyRow(contact, 1100)]) batch.set(contacts.doc(row.id), row);
    await batch.commit();
    await client.signOut();
    await client.signIn(seeded.users.worker);
    return client;
  }

  test('rows that share one syncedAt arrive completely across pages', async () => {
    const client = await createPagingTest();

    await client.runCycle();

    expect(selectContacts(client.state)).toHaveLength(1101);
  });

  test('an interrupted pull resumes after its last stored page', async () => {
    const client = await createPagingTest();
    const { remoteDatabase, network } = client.device;
    const { fetchRows } = remoteDatabase;
    const pageSizes: number[] = [];
    remoteDatabase.fetchRows = async (query) => {
      const rows = await fetchRows(query);
      if (query.table === 'contacts' && pageSizes.push(rows.length) === 1) network.setConnected(false);
      return rows;
    };
    await client.runCycle();
    await client.restart();
    network.setConnected(true);

    await client.runCycle();

    expect(pageSizes).toEqual([500, 500, 101]);
  });

  test('a row that commits after a cycle, with an earlier syncedAt, is still pulled', async () => {
    const { client, seeded } = await createSyncTest();
    const { id } = await seedContact(seeded);
    await seeded.database
      .getCollection('contacts')
      .doc(id)
      .update({ syncedAt: Timestamp.fromMillis(Date.now() - 240_000) });

    await client.runCycle();

    expect(selectContacts(client.state)).toMatchObject([{ id }]);
  });
});

describe('cost', () => {
  test.each([
    ['worker', 1],
    ['worker', 30],
    ['manager', 1],
    ['manager', 30],
  ] as const)(
    'an idle cycle of a %s with %i submitted processes makes 11 requests and reads no content',
    async (login, processCount) => {
      const { client, seeded } = await createSyncTest({ login, status: 'submitted' });
      await seedRows(seeded, 'processes', copyRow(seeded.process, processCount - 1));
      await client.runCycle();
      const fetchRows = jest.spyOn(client.device.remoteDatabase, 'fetchRows');

      const requestNames = await recordRequests(client);

      expect(selectProcesses(client.state)).toHaveLength(processCount);
      expect(requestNames).toHaveLength(11);
      expect(fetchRows.mock.calls.map(([{ table }]) => table).join()).not.toMatch(
        /fieldValues|attachments|context|messages|readReceipts/,
      );
    },
  );

  test('an idle cycle stores only the cursors', async () => {
    const { client, seeded } = await createSyncTest();
    const { writes } = client.device.storage;
    await client.restart();
    writes.length = 0;

    await client.runCycle();
    await client.close();

    expect(new Set(writes.flat().map(([key]) => key))).toEqual(
      new Set([`keyround:users:${seeded.users.worker.id}:sync:state`]),
    );
  });

  test('an idle poll of an open process makes one request', async () => {
    const { client, processId } = await createSyncTest();
    const pollOnce = () => client.session.sync.runTask((context) => pollProcess(context, processId));
    await pollOnce();

    expect(await recordRequests(client, pollOnce)).toEqual(['fetchRow']);
  });
});

describe('content', () => {
  test('content counts as missing until every subcollection has arrived', async () => {
    const { client, processId, changeAsWorker } = await createSyncTest({ login: 'manager' });
    await changeAsWorker({ type: 'submit', gps: { status: 'unavailable', reason: 'no_fix' } });
    const { remoteDatabase } = client.device;
    const { fetchRows } = remoteDatabase;
    remoteDatabase.fetchRows = (query) =>
      query.table === 'attachments' ? Promise.reject(new Error('Lost')) : fetchRows(query);

    await client.runCycle();
    expect(selectContentState(client.state, processId)).toBe('missing');

    remoteDatabase.fetchRows = fetchRows;
    await client.runCycle();
    expect(selectContentState(client.state, processId)).toBe('current');
  });

  test('another device gets answers whose announcement failed before a restart', async () => {
    const { client, processId, seeded } = await createSyncTest();
    const tablet = await createTestClient(seeded.users.worker);
    client.dispatch(saveAnswers(processId, { notes: 'Dry' }));
    client.device.network.injectFault('markProcessChanged', 'lost_request');
    await client.runCycle();
    await client.restart();

    await client.runCycle();
    await tablet.runCycle();

    expect(selectFormValues(tablet.state, processId)).toEqual({ notes: 'Dry' });
  });

  test('the prefetch downloads the photos of open processes, and skips a missing one', async () => {
    const { seeded } = await createSyncTest();
    const bytes = createImageBytes('jpg');
    const missingPhoto = await seedAttachment(seeded, seeded.process, bytes, { id: 'a', fieldKey: 'photo' });
    const photo = await seedAttachment(seeded, seeded.process, bytes, { id: 'b', fieldKey: 'photo' });
    await getManifestRef(seeded.database, missingPhoto.remoteKey).delete();
    const client = await createTestClient(seeded.users.worker);

    await client.session.media.prefetchFiles();

    expect(await readLocalFile(client, photo)).toEqual(bytes);
  });
});

describe('eviction', () => {
  test('a tombstone removes a reassigned process and its files', async () => {
    const { client, processId, seeded, changeAsManager } = await createSyncTest();
    const photo = await addPhoto(client, processId);
    await client.runCycle();
    await changeAsManager({ type: 'assign', assigneeId: seeded.users.secondWorker.id });

    await client.runCycle();

    expect([...client.device.storage.rows.keys()].join()).not.toContain(processId);
    expect(await readLocalFile(client, photo)).toBeNull();
  });

  test('a process that is assigned back returns with its answers', async () => {
    const { client, processId, seeded, changeAsManager } = await createSyncTest();
    await seedAnswers(seeded, seeded.process, { notes: 'Dry' });
    await changeAsManager({ type: 'assign', assigneeId: seeded.users.secondWorker.id });
    await client.runCycle();
    await changeAsManager({ type: 'assign', assigneeId: seeded.users.worker.id });

    await client.runCycle();

    expect(selectFormValues(client.state, processId)).toEqual({ notes: 'Dry' });
  });

  test('a deleted process leaves the device', async () => {
    const { client, changeAsManager } = await createSyncTest();
    await changeAsManager({ type: 'delete' });

    await client.runCycle();

    expect(selectProcesses(client.state)).toEqual([]);
  });

  test.each([
    [6, { notes: 'Dry' }],
    [8, {}],
  ])(
    '%i days after a manager opened a process of a worker, the device holds the answers %j',
    async (dayCount, expectedValues) => {
      const { client, processId, seeded } = await createSyncTest({ login: 'manager' });
      await seedAnswers(seeded, seeded.process, { notes: 'Dry' });
      await client.session.sync.runTask((context) => pullProcess(context, processId));
      client.device.clock.advanceTime(dayCount * 86_400_000);

      await client.runCycle();

      expect(selectProcess(client.state, processId)).toBeDefined();
      expect(selectFormValues(client.state, processId)).toEqual(expectedValues);
    },
  );
});
