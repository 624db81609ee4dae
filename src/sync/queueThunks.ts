import { aggregateUpdated, opsRemoved, opsUpdated } from '@/redux/database/actions';
import { getServerRow, type AggregateId } from '@/redux/database/aggregate';
import { isWriteTo, type SyncOp } from '@/redux/database/syncOp';
import { getMediaPath } from '@/redux/persistence/filePaths';
import type { RootState } from '@/redux/rootReducer';
import { selectProcessAggregate } from '@/redux/selectors/processes';
import { selectCurrentUser } from '@/redux/selectors/session';
import { selectOps } from '@/redux/selectors/syncStatus';
import type { AppThunk } from '@/redux/store';

import { RESTART_CHANGES } from './retryPolicy';

/** Makes failed and delayed ops due at once. The triggers then start a cycle. */
export function retryOps(ops: readonly SyncOp[]): AppThunk {
  return (dispatch) => {
    const attemptedOps = ops.filter(({ state, attempts }) => state !== 'rejected' && attempts > 0);
    dispatch(opsUpdated(attemptedOps.map((syncOp) => ({ syncOp, changes: RESTART_CHANGES }))));
  };
}

/** Returns `ops` and, for a record that never reached the server, all other ops of it and of its children. */
export function selectOpsToDiscard(state: RootState, ops: readonly SyncOp[]): SyncOp[] {
  const opIds = new Set(ops.map(({ id }) => id));
  const localOnlyIds = new Set(
    ops
      .filter((syncOp) => syncOp.table !== 'fieldValues' && syncOp.table !== 'readReceipts')
      .filter((syncOp) => !getServerRow(state.database, syncOp))
      .map(({ rowId }) => rowId),
  );
  return selectOps(state).filter(
    ({ id, rowId, parentId }) => opIds.has(id) || localOnlyIds.has(rowId) || localOnlyIds.has(parentId),
  );
}

/** Undoes changes that the user has confirmed to discard, and deletes the files that only they referred to. */
export function discardOps(ops: readonly SyncOp[]): AppThunk<Promise<void>> {
  return async (dispatch, getState, { files, persistence }) => {
    const state = getState();
    const discardedOps = selectOpsToDiscard(state, ops);
    dispatch(opsRemoved(discardedOps));
    await persistence.waitUntilStored();
    for (const syncOp of discardedOps) {
      if (isWriteTo(syncOp, 'attachments') && !getServerRow(state.database, syncOp)) {
        await files.deleteFile(getMediaPath(selectCurrentUser(state).id, syncOp.payload));
      }
    }
  };
}

export function dismissRefusal(id: AggregateId): AppThunk {
  return (dispatch) => {
    dispatch(aggregateUpdated({ id, changes: { refusedOp: undefined } }));
  };
}

export function removeLocalCopy(processId: string): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const { ops } = selectProcessAggregate(getState(), processId);
    dispatch(dismissRefusal({ kind: 'process', key: processId }));
    return dispatch(discardOps(ops.filter(({ state }) => state === 'rejected')));
  };
}
