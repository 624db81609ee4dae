import { groupBy } from '@/domain/collections';
import { getAggregate, getAggregateId, getServerRow } from '@/redux/database/aggregate';
import type { SyncOp } from '@/redux/database/syncOp';
import type { RootState } from '@/redux/rootReducer';
import { selectOps } from '@/redux/selectors/syncStatus';

import { getRetryDelayMs } from '../retryPolicy';

/** The rules read two documents per write, and Firestore allows a batch 20 such reads. */
export const MAX_BATCH_SIZE = 10;

function getQueueKey({ parentId, queueId }: SyncOp): string {
  return `${parentId}/${queueId}`;
}

export function selectQueues(state: RootState): SyncOp[][] {
  return [...groupBy(selectOps(state), getQueueKey).values()];
}

/** Returns the queue that `queuedOp` belongs or belonged to. */
export function selectQueue(state: RootState, queuedOp: SyncOp): SyncOp[] {
  const { ops } = getAggregate(state.database, getAggregateId(queuedOp));
  return ops.filter((syncOp) => getQueueKey(syncOp) === getQueueKey(queuedOp));
}

/** Returns the IDs of the queued ops, and of the rows that they create on the server. */
export function selectLocalOnlyIds(state: RootState): Set<string> {
  const ops = selectOps(state);
  const creationOps = ops.filter(
    (syncOp) => syncOp.table !== 'fieldValues' && !getServerRow(state.database, syncOp),
  );
  return new Set([...ops.map(({ id }) => id), ...creationOps.map(({ rowId }) => rowId)]);
}

/** True if the op is due and every record that it refers to has reached the server. */
export function isOpReady(syncOp: SyncOp, localOnlyIds: Set<string>, deviceTime: number): boolean {
  return getRetryDelayMs(syncOp, deviceTime) === 0 && !syncOp.dependsOn.some((id) => localOnlyIds.has(id));
}

/**
 * Returns the ops of `queue` to send next: its answers, one batch of other writes, one attachment or one
 * command. A command waits for all writes before it.
 */
export function getNextOps(queue: readonly SyncOp[], canSend: (syncOp: SyncOp) => boolean): SyncOp[] {
  const activeOps = queue.filter(({ state }) => state !== 'rejected');
  const commandIndex = activeOps.findIndex(({ command }) => command !== null);
  const leadingOps = commandIndex === -1 ? activeOps : activeOps.slice(0, Math.max(commandIndex, 1));
  const readyOps = leadingOps.filter(canSend);
  // Answers go before files, because a weak connection may carry only the former.
  const answerOps = readyOps.filter(({ table }) => table === 'fieldValues');
  if (answerOps.length > 0) return answerOps;
  // Unlike answers, messages cannot go in concurrent batches: a thread lists them in the order of receipt.
  const documentOps = readyOps.filter(({ table }) => table !== 'attachments');
  return documentOps.length > 0 ? documentOps.slice(0, MAX_BATCH_SIZE) : readyOps.slice(0, 1);
}
