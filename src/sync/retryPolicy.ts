import type { SyncErrorCode, SyncOp } from '@/redux/database/syncOp';

/** Delay after the first, second and third failure. After the fourth, only the user restarts the op. */
const RETRY_DELAYS_MS = [30_000, 120_000, 600_000];

const TRANSIENT_ERRORS: readonly SyncErrorCode[] = [
  'unreachable',
  'stale_claims',
  'storage_full',
  'unexpected',
];

export const RESTART_CHANGES = {
  state: 'pending',
  attempts: 0,
  lastAttemptAt: null,
  lastError: null,
} satisfies Partial<SyncOp>;

export function isTransientError(errorCode: SyncErrorCode): boolean {
  return TRANSIENT_ERRORS.includes(errorCode);
}

/** Returns the fields of an op after an attempt that failed at `deviceTime`. */
export function getFailureChanges(
  syncOp: SyncOp,
  errorCode: SyncErrorCode,
  deviceTime: number,
): Partial<SyncOp> {
  const attempts = syncOp.attempts + 1;
  const canRetry = isTransientError(errorCode) && attempts <= RETRY_DELAYS_MS.length;
  return {
    state: canRetry ? 'pending' : 'failed',
    attempts,
    lastAttemptAt: deviceTime,
    lastError: errorCode,
  };
}

/** Returns the time until the next automatic attempt: 0 if it is due, Infinity if there is none. */
export function getRetryDelayMs({ state, attempts, lastAttemptAt }: SyncOp, deviceTime: number): number {
  if (state !== 'pending') return Infinity;
  // A device clock that was set back must not postpone the attempt.
  if (lastAttemptAt === null || deviceTime < lastAttemptAt) return 0;
  return Math.max(0, lastAttemptAt + (RETRY_DELAYS_MS[attempts - 1] ?? 0) - deviceTime);
}
