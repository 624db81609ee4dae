import { isRefusal } from '@/domain/refusal';
import { opsUpdated } from '@/redux/database/actions';
import type { SyncOp } from '@/redux/database/syncOp';
import { SessionExpiredError } from '@/services/errors';

import { getFailureChanges } from '../retryPolicy';
import type { SyncContext } from '../syncContext';
import { getErrorCode } from '../syncErrors';

/** An account error applies to every op, so it ends the cycle and uses up no retry. */
export function throwIfAccountError(error: unknown): void {
  if (error instanceof SessionExpiredError || isRefusal(error, 'user_inactive')) throw error;
}

export function recordFailure({ dispatch, services }: SyncContext, ops: SyncOp[], error: unknown): void {
  throwIfAccountError(error);
  const errorCode = getErrorCode(error);
  if (errorCode === 'unexpected') services.diagnostics.reportError(error);
  const deviceTime = services.clock.getTime();
  dispatch(
    opsUpdated(ops.map((syncOp) => ({ syncOp, changes: getFailureChanges(syncOp, errorCode, deviceTime) }))),
  );
}
