import pLimit from 'p-limit';

import type { CycleOutcome } from '@/redux/connectionSlice';
import { selectCurrentUser } from '@/redux/selectors/session';
import { selectOps } from '@/redux/selectors/syncStatus';
import type { AppStore } from '@/redux/store';
import { UnreachableError } from '@/services/errors';

import { retryOps } from './queueThunks';
import { runCycle } from './runCycle';
import type { SyncContext } from './syncContext';

export interface SyncController {
  /** Resolves when a cycle that started after this call has ended. Never rejects. */
  requestCycle: () => Promise<CycleOutcome>;
  /** Like `requestCycle`, but rejects with `UnreachableError` unless the cycle completes. */
  completeCycle: () => Promise<void>;
  /** "Sync now": restarts the failed and the delayed ops, then runs a cycle. */
  syncNow: () => Promise<CycleOutcome>;
  /** Runs `task` between cycles, so that a row that it pulls cannot overwrite a newer one. */
  runTask: <Result>(task: (context: SyncContext) => Promise<Result>) => Promise<Result>;
}

export function createSyncController(store: AppStore): SyncController {
  const runExclusively = pLimit(1);
  let queuedCycle: Promise<CycleOutcome> | null = null;

  function requestCycle(): Promise<CycleOutcome> {
    queuedCycle ??= runExclusively(() => {
      queuedCycle = null;
      return store.dispatch(runCycle());
    });
    return queuedCycle;
  }

  return {
    requestCycle,
    async completeCycle() {
      const outcome = await requestCycle();
      if (outcome !== 'completed') throw new UnreachableError(`The sync cycle had outcome (${outcome})`);
    },
    syncNow() {
      store.dispatch(retryOps(selectOps(store.getState())));
      return requestCycle();
    },
    runTask: (task) =>
      runExclusively(() =>
        store.dispatch(async (dispatch, getState, services) => {
          const user = selectCurrentUser(getState());
          await services.authenticator.ensureToken(user.id);
          return task({ dispatch, getState, services, user });
        }),
      ),
  };
}
