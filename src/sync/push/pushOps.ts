import { splitIntoChunks } from '@/domain/collections';
import type { SyncOp } from '@/redux/database/syncOp';
import { selectRowOps } from '@/redux/selectors/syncStatus';

import { runConcurrently } from '../runConcurrently';
import type { SyncContext } from '../syncContext';
import { announceWrites } from './announceWrites';
import {
  getNextOps,
  isOpReady,
  MAX_BATCH_SIZE,
  selectLocalOnlyIds,
  selectQueue,
  selectQueues,
} from './planPush';
import { pushCommand } from './pushCommand';
import { pushWrites } from './pushWrites';

/** Pushes one command, or one batch of writes. */
async function pushBatch(context: SyncContext, batch: SyncOp[]): Promise<void> {
  const [firstOp] = batch;
  await (firstOp?.command ? pushCommand(context, firstOp, firstOp.command) : pushWrites(context, batch));

  const isUnreachable = batch.some((syncOp) =>
    selectRowOps(context.getState(), syncOp).some(
      ({ id, lastError }) => id === syncOp.id && lastError === 'unreachable',
    ),
  );
  // If the connection is gone, this rejects and ends the cycle before the other ops use up a retry.
  if (isUnreachable) await context.services.commands.execute('getSession', {});
}

/** Attempts each op that is queued and due at most once. Ops enqueued meanwhile wait for the next cycle. */
export async function pushOps(context: SyncContext): Promise<void> {
  const { getState, services } = context;
  const unattemptedOpIds = new Set(selectQueues(getState()).flatMap((queue) => queue.map(({ id }) => id)));
  let lastCommandPush = Promise.resolve();

  /** Pushes the queue that `queuedOp` belongs to until it is empty or blocked. */
  async function pushQueue(queuedOp: SyncOp, canSend: (syncOp: SyncOp) => boolean): Promise<void> {
    for (;;) {
      const ops = getNextOps(selectQueue(getState(), queuedOp), canSend);
      if (ops.length === 0) return;
      for (const { id } of ops) unattemptedOpIds.delete(id);
      if (ops[0]?.command) {
        // Commands go one at a time, because their transactions would abort each other, as in a bulk approval.
        lastCommandPush = lastCommandPush.then(() => pushBatch(context, ops));
        await lastCommandPush;
      } else {
        await runConcurrently(splitIntoChunks(ops, MAX_BATCH_SIZE), (batch) => pushBatch(context, batch));
      }
    }
  }

  // Each pass can create records that the ops of other queues depend on.
  for (;;) {
    const localOnlyIds = selectLocalOnlyIds(getState());
    const canSend = (syncOp: SyncOp): boolean =>
      unattemptedOpIds.has(syncOp.id) && isOpReady(syncOp, localOnlyIds, services.clock.getTime());
    const readyOps = selectQueues(getState()).flatMap((queue) => getNextOps(queue, canSend).slice(0, 1));
    if (readyOps.length === 0) break;
    await runConcurrently(readyOps, (syncOp) => pushQueue(syncOp, canSend));
  }
  await announceWrites(context);
}
