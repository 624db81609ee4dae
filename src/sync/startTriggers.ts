import { networkChanged } from '@/redux/connectionSlice';
import type { SyncOp } from '@/redux/database/syncOp';
import { selectOps } from '@/redux/selectors/syncStatus';
import type { AppStore } from '@/redux/store';
import type { Services } from '@/services';
import type { Unsubscribe } from '@/services/system';

import { getNextOps, isOpReady, selectLocalOnlyIds, selectQueues } from './push/planPush';
import { getRetryDelayMs } from './retryPolicy';

const SYNC_INTERVAL_MS = 5 * 60_000;
const LOCAL_CHANGE_DELAY_MS = 1000;
/** Answers change with every keystroke, and each cycle costs billed reads. */
const ANSWER_DELAY_MS = 15_000;
/** With unsent changes, a cycle that did not complete is repeated sooner than SYNC_INTERVAL_MS. */
const FAILED_CYCLE_DELAY_MS = 30_000;

function getChangeDelayMs({ table }: SyncOp): number {
  return table === 'fieldValues' ? ANSWER_DELAY_MS : LOCAL_CHANGE_DELAY_MS;
}

/**
 * Runs a cycle at launch, on reconnect, on return to the foreground, after a local change, when a retry is due,
 * and every SYNC_INTERVAL_MS in the foreground. Returns a function that stops the triggers.
 */
export function startTriggers(store: AppStore, services: Services, requestCycle: () => unknown): Unsubscribe {
  const { clock, network, lifecycle } = services;
  let isForeground = true;
  let timer: { dueTime: number; cancel: Unsubscribe } | null = null;

  function cancelTimer(): void {
    timer?.cancel();
    timer = null;
  }

  function runCycleNow(): void {
    cancelTimer();
    requestCycle();
  }

  /** An earlier timer stays, so that continuous typing cannot postpone the cycle. */
  function scheduleCycle(delayMs: number): void {
    const dueTime = clock.getTime() + delayMs;
    if (!isForeground || (timer && timer.dueTime <= dueTime)) return;
    cancelTimer();
    timer = { dueTime, cancel: clock.startTimer(runCycleNow, delayMs) };
  }

  function getDelayAfterCycle(): number {
    const state = store.getState();
    const deviceTime = clock.getTime();
    const retryDelays = selectOps(state).map((syncOp) => getRetryDelayMs(syncOp, deviceTime));
    if (state.connection.lastOutcome !== 'completed') {
      const canRetrySoon = state.connection.isNetworkConnected && retryDelays.some(Number.isFinite);
      return canRetrySoon ? FAILED_CYCLE_DELAY_MS : SYNC_INTERVAL_MS;
    }
    const localOnlyIds = selectLocalOnlyIds(state);
    const readyDelays = selectQueues(state)
      .flatMap((queue) => getNextOps(queue, (syncOp) => isOpReady(syncOp, localOnlyIds, deviceTime)))
      .map(getChangeDelayMs);
    return [...readyDelays, ...retryDelays.filter((delayMs) => delayMs > 0)].reduce(
      (minimum, delayMs) => Math.min(minimum, delayMs),
      SYNC_INTERVAL_MS,
    );
  }

  let previousOps = selectOps(store.getState());
  let wasSyncing = false;
  const scheduledOps = new WeakSet(previousOps);
  const unsubscribeStore = store.subscribe(() => {
    const { isSyncing, isNetworkConnected } = store.getState().connection;
    if (wasSyncing && !isSyncing) scheduleCycle(getDelayAfterCycle());
    wasSyncing = isSyncing;

    const ops = selectOps(store.getState());
    if (ops === previousOps || !isNetworkConnected) return;
    previousOps = ops;
    for (const syncOp of ops) {
      if (scheduledOps.has(syncOp)) continue;
      scheduledOps.add(syncOp);
      if (syncOp.state === 'pending' && syncOp.attempts === 0) scheduleCycle(getChangeDelayMs(syncOp));
    }
  });
  const unsubscribeNetwork = network.subscribe((isConnected) => {
    const wasConnected = store.getState().connection.isNetworkConnected;
    store.dispatch(networkChanged(isConnected));
    if (isConnected && !wasConnected) runCycleNow();
  });
  const unsubscribeLifecycle = lifecycle.subscribe((isNowForeground) => {
    isForeground = isNowForeground;
    // On leaving the app, the system allows a few more seconds in which to send the latest changes.
    if (isForeground || selectOps(store.getState()).length > 0) runCycleNow();
    else cancelTimer();
  });
  runCycleNow();

  return () => {
    unsubscribeStore();
    unsubscribeNetwork();
    unsubscribeLifecycle();
    cancelTimer();
  };
}
