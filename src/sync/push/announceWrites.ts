import { isRefusal } from '@/domain/refusal';
import { aggregateUpdated } from '@/redux/database/actions';
import { PROCESS_CONTENT_KINDS, type AggregateId } from '@/redux/database/aggregate';
import { createAggregateSelector } from '@/redux/selectors/rows';
import { UnreachableError } from '@/services/errors';

import { runConcurrently } from '../runConcurrently';
import type { SyncContext } from '../syncContext';

const unannouncedSelectors = PROCESS_CONTENT_KINDS.map((kind) =>
  createAggregateSelector(kind, ({ hasUnannouncedWrites }, key) =>
    hasUnannouncedWrites ? [{ kind, key }] : [],
  ),
);

async function markProcessChanged({ dispatch, services }: SyncContext, id: AggregateId): Promise<void> {
  try {
    await services.commands.execute('markProcessChanged', { processId: id.key });
  } catch (error) {
    if (error instanceof UnreachableError) return;
    // Reassignment has advanced the process's syncedAt already.
    if (!isRefusal(error, 'reassigned', 'not_found')) throw error;
  }
  dispatch(aggregateUpdated({ id, changes: { hasUnannouncedWrites: false } }));
}

/** Advances the `syncedAt` of each process whose content was pushed, so that other devices pull that content. */
export async function announceWrites(context: SyncContext): Promise<void> {
  const unannouncedIds = unannouncedSelectors.flatMap((selectIds) => selectIds(context.getState()));
  await runConcurrently(unannouncedIds, (id) => markProcessChanged(context, id));
}
