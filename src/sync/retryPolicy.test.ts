import type { SyncErrorCode, SyncOp } from '@/redux/database/syncOp';

import { getFailureChanges, getRetryDelayMs, RESTART_CHANGES } from './retryPolicy';

const FAILURE_TIME = 1_000_000;

function failOp(failureCount: number, errorCode: SyncErrorCode = 'unreachable') {
  const syncOp = { ...RESTART_CHANGES, attempts: failureCount - 1 } as SyncOp;
  return { ...syncOp, ...getFailureChanges(syncOp, errorCode, FAILURE_TIME) };
}

test.each([
  [1, 30_000],
  [2, 120_000],
  [3, 600_000],
  [4, Infinity],
])('after failure %i the delay is %d ms', (failureCount, expectedDelayMs) => {
  expect(getRetryDelayMs(failOp(failureCount), FAILURE_TIME)).toBe(expectedDelayMs);
});

test('a refusal fails the op at once', () => {
  expect(failOp(1, 'forbidden')).toMatchObject({ state: 'failed', lastError: 'forbidden' });
});

test('a clock that was set back does not postpone the retry', () => {
  expect(getRetryDelayMs(failOp(1), 0)).toBe(0);
});
