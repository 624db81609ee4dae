import { isRefusal } from '@/domain/refusal';
import { aggregateUpdated } from '@/redux/database/actions';
import {
  getAggregate,
  getAggregateId,
  PROCESS_CONTENT_KINDS,
  type AggregateId,
} from '@/redux/database/aggregate';
import type { SyncOp } from '@/redux/database/syncOp';
import { createAggregateSelector } from '@/redux/selectors/rows';
import { UnreachableError } from '@/services/errors';

import { runConcurrently } from '../runConcurrently';
import type { SyncContext } from '../syncContext';
import { getNextOps, getQueueKey, isOpReady, selectLocalOnlyIds, selectQueues } from './planPush';
import { pushCommand } from './pushCommand';
import { pushWrites } from './pushWrites';

/** Pushes the queue that `member` belongs to until it is empty or blocked. */
async function pushQueue(
  context: SyncContext,
  member: SyncOp,
  canSend: (syncOp: SyncOp) => boolean,
  unattemptedOpIds: Set<string>,
): Promise<void> {
  const { getState, services } = context;
  const readQueue = (): SyncOp[] =>
    getAggregate(getState().database, getAggregateId(member)).ops.filter(
      (syncOp) => getQueueKey(syncOp) === getQueueKey(member),
    );
  for (;;) {
    const ops = getNextOps(readQueue(), canSend);
    const [firstOp] = ops;
    if (!firstOp) return;
    for (const { id } of ops) unattemptedOpIds.delete(id);
    await (firstOp.command ? pushCommand(context, firstOp, firstOp.command) : pushWrites(context, ops));

    const isUnreachable = readQueue().some(
      ({ id, lastError }) => id === firstOp.id && lastError === 'unreachable',
    );
    // If the connection is gone, this rejects and ends the cycle before the other ops use up a retry.
    if (isUnreachable) await services.commands.execute('getSession', {});
  }
}

const unannouncedSelectors = PROCESS_CONTENT_KINDS.map((kind) =>
  createAggregateSelector(kind, ({ hasUnannouncedWrites }, key) =>
    hasUnannouncedWrites ? [{ kind, key }] : [],
  ),
);

async function announceWrites({ dispatch, services }: SyncContext, id: AggregateId): Promise<void> {
  try {
    await services.commands.execute('markProcessChanged', { processId: id.key });
  } catch (error) {
    if (error instanceof UnreachableError) return;
    // Reassignment has advanced the process's syncedAt already.
    if (!isRefusal(error, 'reassigned', 'not_found')) throw error;
  }
  dispatch(aggregateUpdated({ id, changes: { hasUnannouncedWrites: false } }));
}

/** Attempts each op that is queued and due at most once. Ops enqueued meanwhile wait for the next cycle. */
export async function pushOps(context: SyncContext): Promise<void> {
  const { getState, services } = context;
  const unattemptedOpIds = new Set(selectQueues(getState()).flatMap((queue) => queue.map(({ id }) => id)));
  // Each pass can create records that the ops of other queues depend on.
  for (;;) {
    const localOnlyIds = selectLocalOnlyIds(getState());
    const canSend = (syncOp: SyncOp): boolean =>
      unattemptedOpIds.has(syncOp.id) && isOpReady(syncOp, localOnlyIds, services.clock.getTime());
    const readyOps = selectQueues(getState()).flatMap((queue) => getNextOps(queue, canSend).slice(0, 1));
    if (readyOps.length === 0) break;
    await runConcurrently(readyOps, (syncOp) => pushQueue(context, syncOp, canSend, unattemptedOpIds));
  }
  const unannouncedIds = unannouncedSelectors.flatMap((selectIds) => selectIds(getState()));
  await runConcurrently(unannouncedIds, (id) => announceWrites(context, id));
}
