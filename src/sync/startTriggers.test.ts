import { cycleEnded, cycleStarted, type CycleOutcome } from '@/redux/connectionSlice';
import { opsUpdated } from '@/redux/database/actions';
import { saveAnswers } from '@/redux/processThunks';
import { selectOps } from '@/redux/selectors/syncStatus';

import { enqueueMessage } from '../../test/support/clientActions';
import { createLocalClient } from '../../test/support/localClient';
import type { TestClient } from '../../test/support/testClient';
import { getFailureChanges } from './retryPolicy';
import { startTriggers } from './startTriggers';

let client: TestClient;
let stopTriggers: () => void;
/** Seconds since launch at which a cycle was requested. */
let cycleTimes: number[];

function endCycle(outcome: CycleOutcome) {
  client.dispatch(cycleStarted());
  client.dispatch(cycleEnded(outcome));
}

function advanceSeconds(seconds: number) {
  jest.advanceTimersByTime(seconds * 1000);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: 0 });
  client = await createLocalClient();
  cycleTimes = [];
  stopTriggers = startTriggers(client.session.store, client.device, () => cycleTimes.push(Date.now() / 1000));
});

afterEach(() => jest.useRealTimers());

test('a cycle runs at launch, and five minutes after the previous one', () => {
  endCycle('completed');
  advanceSeconds(400);

  expect(cycleTimes).toEqual([0, 300]);
});

test('a change made offline is sent on reconnect', () => {
  client.device.network.setConnected(false);
  enqueueMessage(client, 'process');
  advanceSeconds(10);
  client.device.network.setConnected(true);

  expect(cycleTimes).toEqual([0, 10]);
});

test('no cycle runs in the background, and one runs on return to the foreground', () => {
  endCycle('completed');
  client.device.lifecycle.setValue(false);
  advanceSeconds(1000);
  client.device.lifecycle.setValue(true);

  expect(cycleTimes).toEqual([0, 1000]);
});

test('leaving the app sends unsent changes at once', () => {
  client.dispatch(saveAnswers('process', { notes: 'Dry' }));
  advanceSeconds(2);
  client.device.lifecycle.setValue(false);

  expect(cycleTimes).toEqual([0, 2]);
});

test('a message is sent after one second', () => {
  enqueueMessage(client, 'process');
  advanceSeconds(10);

  expect(cycleTimes).toEqual([0, 1]);
});

test('continuous typing does not postpone the cycle beyond 15 seconds', () => {
  for (let count = 0; count < 20; count += 1) {
    client.dispatch(saveAnswers('process', { count }));
    advanceSeconds(1);
  }

  expect(cycleTimes).toEqual([0, 15]);
});

test('a cycle runs when a retry is due', () => {
  enqueueMessage(client, 'process');
  advanceSeconds(1);
  const failures = selectOps(client.state).map((syncOp) => ({
    syncOp,
    changes: getFailureChanges(syncOp, 'unreachable', Date.now()),
  }));
  client.dispatch(opsUpdated(failures));
  endCycle('completed');
  advanceSeconds(100);

  expect(cycleTimes).toEqual([0, 1, 31]);
});

test('with unsent changes, an unreachable server is tried again after 30 seconds', () => {
  enqueueMessage(client, 'process');
  advanceSeconds(1);
  endCycle('unreachable');
  advanceSeconds(100);

  expect(cycleTimes).toEqual([0, 1, 31]);
});

test('stopped triggers run no cycle', () => {
  endCycle('completed');
  stopTriggers();
  enqueueMessage(client, 'process');
  advanceSeconds(1000);

  expect(cycleTimes).toEqual([0]);
});
