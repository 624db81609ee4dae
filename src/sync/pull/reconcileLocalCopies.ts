import { groupBy } from '@/domain/collections';
import { getEditRefusal, isAssigneeChange } from '@/domain/processes/transitions';
import { formWritesRejected, opsUpdated } from '@/redux/database/actions';
import { getProcessChange, isFormWrite, type SyncOp } from '@/redux/database/syncOp';
import { selectProcessAggregate } from '@/redux/selectors/processes';
import { selectOps } from '@/redux/selectors/syncStatus';

import { RESTART_CHANGES } from '../retryPolicy';
import type { SyncContext } from '../syncContext';

function isManagerChange(syncOp: SyncOp): boolean {
  const change = getProcessChange(syncOp);
  return change !== null && !isAssigneeChange(change.type);
}

/** Rejects the unsent answers of processes that are no longer editable, and requeues those that are again. */
export function reconcileLocalCopies({ dispatch, getState, user }: SyncContext): void {
  const formWritesByProcess = groupBy(selectOps(getState()).filter(isFormWrite), ({ parentId }) => parentId);
  for (const [processId, formWrites] of formWritesByProcess) {
    const { rows, ops, isAccessRevoked } = selectProcessAggregate(getState(), processId);
    const serverProcess = rows.processes?.[processId];
    // A queued assignment or return may make the process editable before the answers are pushed.
    if (!serverProcess || ops.some(isManagerChange)) continue;
    const refusal = isAccessRevoked ? 'reassigned' : getEditRefusal(serverProcess, user.id);
    if (!refusal) {
      const rejectedOps = formWrites.filter(({ state }) => state === 'rejected');
      dispatch(opsUpdated(rejectedOps.map((syncOp) => ({ syncOp, changes: RESTART_CHANGES }))));
    } else if (formWrites.some(({ state, lastError }) => state !== 'rejected' || lastError !== refusal)) {
      dispatch(formWritesRejected({ processId, refusal }));
    }
  }
}
