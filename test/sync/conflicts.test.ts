import { Timestamp } from 'firebase-admin/firestore';

import { getAggregate } from '@/redux/database/aggregate';
import { changeProcess, saveAnswers, submitProcess } from '@/redux/processThunks';
import {
  selectFormValues,
  selectLocalCopyReason,
  selectProcess,
  selectProcessAggregate,
} from '@/redux/selectors/processes';
import { selectChildRows } from '@/redux/selectors/rows';
import { selectOps, selectPendingCount } from '@/redux/selectors/syncStatus';
import { removeLocalCopy } from '@/sync/queueThunks';

import { seedAnswers } from '../../dev/seed/seedProcess';
import {
  addPhoto,
  enqueueMessage,
  enqueueWrite,
  NO_GPS_FIX,
  readLocalFile,
  YEAR_MS,
} from '../support/clientActions';
import { fetchServerProcess, fetchServerValues } from '../support/seedInspection';
import { createSyncTest, type SyncTest } from '../support/syncTest';
import { createTestClient } from '../support/testClient';

describe('two devices', () => {
  async function createTwoClients() {
    const { client, ...syncTest } = await createSyncTest();
    return { ...syncTest, phone: client, tablet: await createTestClient(syncTest.seeded.users.worker) };
  }

  test('answers merge per key', async () => {
    const { phone, tablet, processId } = await createTwoClients();
    phone.dispatch(saveAnswers(processId, { notes: 'Dry' }));
    tablet.dispatch(saveAnswers(processId, { count: 2 }));

    await phone.runCycle();
    await tablet.runCycle();

    expect(selectFormValues(tablet.state, processId)).toEqual({ notes: 'Dry', count: 2 });
  });

  test('the later edit wins, although the earlier one arrives last', async () => {
    const { phone, tablet, processId, seeded } = await createTwoClients();
    phone.dispatch(saveAnswers(processId, { count: 1, notes: 'Dry' }));
    tablet.device.clock.advanceTime(600_000);
    tablet.dispatch(saveAnswers(processId, { count: 2 }));

    await tablet.runCycle();
    await phone.runCycle();

    expect(await fetchServerValues(seeded)).toEqual({ count: 2, notes: 'Dry' });
    expect(selectFormValues(phone.state, processId)).toEqual({ count: 2, notes: 'Dry' });
    expect(selectOps(phone.state)).toEqual([]);
  });

  test('an edit wins over the pulled answer of a phone whose clock is a year fast', async () => {
    const { phone, tablet, processId, seeded } = await createTwoClients();
    phone.device.clock.setTime(Date.now() + YEAR_MS);
    phone.dispatch(saveAnswers(processId, { count: 2 }));
    await phone.runCycle();
    await tablet.runCycle();

    tablet.dispatch(saveAnswers(processId, { count: 3 }));
    await tablet.runCycle();
    await phone.runCycle();

    expect(await fetchServerValues(seeded)).toEqual({ count: 3 });
    expect(selectFormValues(phone.state, processId)).toEqual({ count: 3 });
    expect(selectFormValues(tablet.state, processId)).toEqual({ count: 3 });
  });

  test('after one sync, a fast clock no longer wins over a later edit', async () => {
    const { phone, tablet, processId, seeded } = await createTwoClients();
    phone.device.clock.setTime(Date.now() + YEAR_MS);
    await phone.runCycle();
    phone.dispatch(saveAnswers(processId, { count: 2 }));
    tablet.device.clock.advanceTime(600_000);
    tablet.dispatch(saveAnswers(processId, { count: 3 }));

    await phone.runCycle();
    await tablet.runCycle();

    expect(await fetchServerValues(seeded)).toEqual({ count: 3 });
  });
});

describe('local copies', () => {
  const cancelProcess = ({ changeAsManager }: SyncTest) => changeAsManager({ type: 'cancel', comment: '' });
  const deleteProcess = ({ changeAsManager }: SyncTest) => changeAsManager({ type: 'delete' });
  const submitElsewhere = ({ changeAsWorker }: SyncTest) =>
    changeAsWorker({ type: 'submit', gps: NO_GPS_FIX });
  const reassignProcess = ({ changeAsManager, seeded }: SyncTest) =>
    changeAsManager({ type: 'assign', assigneeId: seeded.users.secondWorker.id });
  async function approveProcess(syncTest: SyncTest) {
    await submitElsewhere(syncTest);
    await syncTest.changeAsManager({ type: 'approve', expectedSubmissionCount: 1 });
  }

  /** The worker answers and submits offline, while `changeOnServer` makes the process read-only. */
  async function createLocalCopy(changeOnServer: (syncTest: SyncTest) => Promise<void>) {
    const syncTest = await createSyncTest();
    const { client, processId } = syncTest;
    client.dispatch(saveAnswers(processId, { notes: 'Dry' }));
    const photo = await addPhoto(client, processId);
    client.dispatch(submitProcess(processId, NO_GPS_FIX));
    await changeOnServer(syncTest);
    await client.runCycle();
    await client.restart();
    return { ...syncTest, photo };
  }

  test.each([
    ['approved', 'closed', approveProcess],
    ['cancelled', 'closed', cancelProcess],
    ['deleted', 'closed', deleteProcess],
    ['reassigned', 'reassigned', reassignProcess],
    ['submitted elsewhere', 'already_submitted', submitElsewhere],
  ])(
    'unsent work on a process that was %s stays readable, with the reason %s',
    async (_, reason, changeOnServer) => {
      const { client, processId, seeded, photo } = await createLocalCopy(changeOnServer);

      expect(selectLocalCopyReason(client.state, processId)).toBe(reason);
      expect(selectFormValues(client.state, processId)).toEqual({ notes: 'Dry' });
      expect(await readLocalFile(client, photo)).not.toBeNull();
      expect(selectPendingCount(client.state)).toBe(0);
      expect(await fetchServerValues(seeded)).toEqual({});
    },
  );

  test('a local copy cannot be edited', async () => {
    const { client, processId } = await createLocalCopy(reassignProcess);

    expect(() => client.dispatch(saveAnswers(processId, { count: 1 }))).toThrow('is not editable');
  });

  test('removing a local copy removes its process and its files', async () => {
    const { client, processId, photo } = await createLocalCopy(reassignProcess);

    await client.dispatch(removeLocalCopy(processId));

    expect(selectProcess(client.state, processId)).toBeUndefined();
    expect(await readLocalFile(client, photo)).toBeNull();
  });

  test('a local copy is sent when the process is assigned back', async () => {
    const { client, seeded, changeAsManager } = await createLocalCopy(reassignProcess);
    await changeAsManager({ type: 'assign', assigneeId: seeded.users.worker.id });

    await client.runCycle();
    await client.runCycle();

    expect(await fetchServerValues(seeded)).toEqual({ notes: 'Dry' });
  });

  test('the refused Submit of a local copy is reported after the process is assigned back', async () => {
    const { client, processId, seeded, changeAsManager } = await createLocalCopy(reassignProcess);
    await changeAsManager({ type: 'assign', assigneeId: seeded.users.worker.id });

    await client.runCycle();
    await client.runCycle();

    expect(selectProcessAggregate(client.state, processId)).toMatchObject({
      ops: [],
      refusedOp: { command: { input: { change: { type: 'submit' } } } },
    });
  });
});

describe('refusals', () => {
  test('an approval queued offline does not apply to a later submission', async () => {
    const { client, processId, seeded, changeAsManager, changeAsWorker } = await createSyncTest({
      login: 'admin',
      status: 'submitted',
    });
    client.dispatch(changeProcess(processId, { type: 'approve', expectedSubmissionCount: 1 }));
    await changeAsManager({ type: 'return', expectedSubmissionCount: 1, comment: 'Add a photo' });
    await changeAsWorker({ type: 'start' });
    await changeAsWorker({ type: 'submit', gps: NO_GPS_FIX });

    await client.runCycle();

    expect(await fetchServerProcess(seeded)).toMatchObject({ status: 'submitted' });
    expect(selectProcessAggregate(client.state, processId)).toMatchObject({
      ops: [],
      refusedOp: { lastError: 'stale_submission' },
    });
  });

  test('submitting again clears the explanation of a refused Submit', async () => {
    const { client, processId, seeded } = await createSyncTest();
    await seedAnswers(seeded, seeded.process, { count: 'not a number' });
    client.dispatch(submitProcess(processId, NO_GPS_FIX));
    await client.runCycle();
    expect(selectProcessAggregate(client.state, processId).refusedOp?.lastError).toBe('invalid_form');

    client.dispatch(saveAnswers(processId, { count: 2 }));
    client.dispatch(submitProcess(processId, NO_GPS_FIX));

    expect(selectProcessAggregate(client.state, processId).refusedOp).toBeUndefined();
  });

  test('a message whose deletion arrives too late returns with that explanation', async () => {
    const { client, processId, seeded } = await createSyncTest();
    const message = enqueueMessage(client, processId, 'On my way');
    await client.runCycle();
    const syncedAt = Timestamp.fromMillis(Date.now() - 16 * 60_000);
    await seeded.database.getCollection('messages', processId).doc(message.id).update({ syncedAt });

    enqueueWrite(client, 'messages', { ...message, body: '', deleted: true });
    await client.runCycle();

    expect(selectChildRows(client.state, 'messages', processId)).toMatchObject([{ body: 'On my way' }]);
    expect(getAggregate(client.state.database, { kind: 'thread', key: processId }).refusedOp?.lastError).toBe(
      'deletion_expired',
    );
  });

  test('after a reassignment, an unsent message waits for the user and a read receipt does not', async () => {
    const { client, processId, seeded, changeAsManager } = await createSyncTest();
    enqueueMessage(client, processId);
    enqueueWrite(client, 'readReceipts', {
      id: seeded.users.worker.id,
      processId,
      readThrough: 1,
      updatedAt: 1,
      deleted: false,
    });
    await changeAsManager({ type: 'assign', assigneeId: seeded.users.secondWorker.id });

    await client.runCycle();

    expect(selectOps(client.state)).toMatchObject([
      { table: 'messages', state: 'failed', lastError: 'reassigned' },
    ]);
  });
});
