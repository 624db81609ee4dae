import { randomUUID } from 'node:crypto';

import { opsEnqueued } from '@/redux/database/actions';
import { createChangeOp } from '@/redux/database/createProcessOps';
import { changeProcess, createProcesses, saveAnswers, submitProcess } from '@/redux/processThunks';
import { selectProcess, selectProcessAggregate } from '@/redux/selectors/processes';
import { selectOps, selectPendingCount } from '@/redux/selectors/syncStatus';
import { discardOps } from '@/sync/queueThunks';

import { addPhoto, enqueueMessage, enqueueTimeEntry, NO_GPS_FIX } from '../support/clientActions';
import { fetchServerProcess, fetchServerRows, fetchServerValues } from '../support/seedInspection';
import { createSyncTest, listHistoryTypes, recordRequests, type SyncTest } from '../support/syncTest';

function createProcessOffline({ client, seeded }: SyncTest, assigneeId: string) {
  const { templateId, templateVersion, propertyId, dueDate } = seeded.process;
  const id = randomUUID();
  client.dispatch(
    createProcesses([
      { id, templateId, templateVersion, propertyId, dueDate, assigneeId, unitId: null, contactIds: [] },
    ]),
  );
  return id;
}

describe('order', () => {
  test('answers go before files, and Submit goes last', async () => {
    const { client, processId } = await createSyncTest();
    await addPhoto(client, processId);
    client.dispatch(saveAnswers(processId, { notes: 'Dry' }));
    client.dispatch(submitProcess(processId, NO_GPS_FIX));

    const requestNames = await recordRequests(client);

    expect(requestNames.slice(0, 5)).toEqual([
      'getSession',
      'writeRows',
      'upload',
      'writeRows',
      'changeProcess',
    ]);
  });

  test('25 answers go in 3 batches', async () => {
    const { client, processId, seeded } = await createSyncTest();
    for (let index = 0; index < 25; index += 1)
      client.dispatch(saveAnswers(processId, { [`item${index}`]: index }));

    const requestNames = await recordRequests(client);

    expect(requestNames.filter((name) => name === 'writeRows')).toHaveLength(3);
    expect(await fetchServerRows(seeded, 'fieldValues', processId)).toHaveLength(25);
  });

  test('a command waits for the response to the previous one', async () => {
    const context = await createSyncTest({ login: 'manager' });
    const { client, seeded } = context;
    createProcessOffline(context, seeded.users.worker.id);
    createProcessOffline(context, seeded.users.worker.id);
    const pendingCounts: number[] = [];
    const recordPendingCount = () => pendingCounts.push(selectPendingCount(client.state));
    client.device.network.injectFault('createProcess', recordPendingCount);
    client.device.network.injectFault('createProcess', recordPendingCount);

    await client.runCycle();

    expect(pendingCounts).toEqual([2, 1]);
  });

  test('a connection lost during a command uses up no retry of the waiting commands', async () => {
    const context = await createSyncTest({ login: 'manager' });
    const { client, seeded } = context;
    createProcessOffline(context, seeded.users.worker.id);
    createProcessOffline(context, seeded.users.worker.id);
    client.device.network.injectFault('createProcess', () => client.device.network.setConnected(false));

    await client.runCycle();

    expect(
      selectOps(client.state)
        .map(({ attempts }) => attempts)
        .sort(),
    ).toEqual([0, 1]);
  });

  test('Submit waits for an answer whose push failed', async () => {
    const { client, processId, seeded } = await createSyncTest();
    client.dispatch(saveAnswers(processId, { notes: 'Dry' }));
    client.dispatch(submitProcess(processId, NO_GPS_FIX));
    client.device.network.injectFault('writeRows', 'lost_request');

    await client.runCycle();

    expect(await fetchServerProcess(seeded)).toMatchObject({ status: 'in_progress' });
  });

  test('a failing upload blocks neither the thread nor time entries', async () => {
    const { client, processId } = await createSyncTest();
    await addPhoto(client, processId);
    enqueueMessage(client, processId);
    enqueueTimeEntry(client, processId);
    client.device.network.injectFault('upload', 'lost_request');

    await client.runCycle();

    expect(selectOps(client.state)).toMatchObject([{ table: 'attachments' }]);
  });

  test('an edit made while the previous one is in flight is pushed by the next cycle', async () => {
    const { client, processId, seeded } = await createSyncTest();
    client.dispatch(saveAnswers(processId, { notes: 'Dr' }));
    client.device.network.injectFault('writeRows', () =>
      client.dispatch(saveAnswers(processId, { notes: 'Dry' })),
    );

    await client.runCycle();
    await client.runCycle();

    expect(await fetchServerValues(seeded)).toEqual({ notes: 'Dry' });
  });

  test('typing during a cycle does not postpone an upload', async () => {
    const { client, processId } = await createSyncTest();
    await addPhoto(client, processId);
    client.dispatch(saveAnswers(processId, { notes: 'Dr' }));
    client.device.network.injectFault('writeRows', () =>
      client.dispatch(saveAnswers(processId, { notes: 'Dry' })),
    );

    expect(await recordRequests(client)).toContain('upload');
  });

  test('cycles requested during a cycle run once, after it', async () => {
    const { client } = await createSyncTest();
    const laterCycles: Promise<unknown>[] = [];
    client.device.network.injectFault('getSession', () =>
      laterCycles.push(client.runCycle(), client.runCycle()),
    );

    const requestNames = await recordRequests(client, async () => {
      await client.runCycle();
      await Promise.all(laterCycles);
    });

    const idleCycle = ['getSession', ...Array(10).fill('fetchRows')];
    expect(requestNames).toEqual([...idleCycle, ...idleCycle]);
  });
});

describe('dependencies', () => {
  test('a process created offline reaches the server with all of its work in one cycle', async () => {
    const syncTest = await createSyncTest({ login: 'manager' });
    const { client, seeded } = syncTest;
    const processId = createProcessOffline(syncTest, seeded.users.manager.id);
    await addPhoto(client, processId);
    enqueueMessage(client, processId);
    enqueueTimeEntry(client, processId);
    client.dispatch(submitProcess(processId, NO_GPS_FIX));

    await client.runCycle();

    expect(selectOps(client.state)).toEqual([]);
    expect(await fetchServerProcess({ ...seeded, process: { id: processId } })).toMatchObject({
      status: 'submitted',
    });
  });

  test('a message uses up no retry while its process has not reached the server', async () => {
    const syncTest = await createSyncTest({ login: 'manager' });
    const { client, seeded } = syncTest;
    enqueueMessage(client, createProcessOffline(syncTest, seeded.users.worker.id));
    client.device.network.injectFault('createProcess', 'lost_request');

    await client.runCycle();

    expect(selectOps(client.state)).toMatchObject([
      { table: 'processes', attempts: 1 },
      { table: 'messages', attempts: 0 },
    ]);
  });

  test('an op waits for an op of another queue that it depends on', async () => {
    const { client, processId } = await createSyncTest({ login: 'manager' });
    enqueueTimeEntry(client);
    const dependsOn = selectOps(client.state).map(({ id }) => id);
    const cancelOp = createChangeOp(client.state, client.device, processId, { type: 'cancel', comment: '' });
    client.dispatch(opsEnqueued([{ ...cancelOp, dependsOn }]));
    client.device.network.injectFault('writeRows', 'lost_request');

    expect(await recordRequests(client)).not.toContain('changeProcess');
  });

  test('discarding a refused creation also discards the ops that wait for it', async () => {
    const syncTest = await createSyncTest({ login: 'manager' });
    const { client } = syncTest;
    enqueueMessage(client, createProcessOffline(syncTest, 'unknown-user'));
    await client.runCycle();

    await client.dispatch(discardOps(selectOps(client.state).filter(({ state }) => state === 'failed')));

    expect(selectOps(client.state)).toEqual([]);
  });
});

describe('lost responses', () => {
  test('a Submit that is repeated after the return is not applied again', async () => {
    const { client, processId, seeded, changeAsManager } = await createSyncTest();
    client.dispatch(submitProcess(processId, NO_GPS_FIX));
    client.device.network.injectFault('changeProcess', 'lost_response');
    await client.runCycle();
    await changeAsManager({ type: 'return', expectedSubmissionCount: 1, comment: 'Add a photo' });

    await client.session.sync.syncNow();

    expect(await listHistoryTypes(seeded)).toEqual(['create', 'start', 'submit', 'return']);
    expect(selectProcess(client.state, processId)?.status).toBe('returned');
    expect(selectPendingCount(client.state)).toBe(0);
    expect(selectProcessAggregate(client.state, processId).refusedOp).toBeUndefined();
  });

  test('a message whose repeat the rules deny counts as sent', async () => {
    const { client, processId, seeded } = await createSyncTest();
    enqueueMessage(client, processId);
    client.device.network.injectFault('writeRows', 'lost_response');
    await client.runCycle();

    await client.session.sync.syncNow();

    expect(selectOps(client.state)).toEqual([]);
    expect(await fetchServerRows(seeded, 'messages', processId)).toHaveLength(1);
  });

  test('the history shows an applied change once while its op is still queued', async () => {
    const { client, processId } = await createSyncTest({ login: 'manager', status: 'assigned' });
    client.dispatch(changeProcess(processId, { type: 'reschedule', dueDate: '2030-01-01' }));
    client.device.network.injectFault('changeProcess', 'lost_response');

    await client.runCycle();

    expect(selectProcess(client.state, processId)?.history).toMatchObject([
      { type: 'create' },
      { type: 'reschedule' },
    ]);
  });
});
