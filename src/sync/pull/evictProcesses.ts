import { canReadProcess } from '@/domain/processes/process';
import { aggregatesEvicted, aggregateUpdated } from '@/redux/database/actions';
import { getAggregate, PROCESS_CONTENT_KINDS, type Aggregate } from '@/redux/database/aggregate';
import { listEntries } from '@/redux/database/shardedMap';
import { draftRemoved, getMessageDraftKey } from '@/redux/draftsSlice';
import { getProcessDirectory } from '@/redux/persistence/filePaths';
import type { RootState } from '@/redux/rootReducer';

import type { SyncContext } from '../syncContext';
import type { RetentionPlan } from './retention';

/** How long a process that the user requested stays on the device. */
const REQUEST_RETENTION_MS = 7 * 24 * 3_600_000;

function selectHasOps({ database }: RootState, processId: string): boolean {
  return PROCESS_CONTENT_KINDS.some(
    (kind) => getAggregate(database, { kind, key: processId }).ops.length > 0,
  );
}

function getEviction(
  { getState, services, user }: SyncContext,
  plan: RetentionPlan,
  processId: string,
  aggregate: Aggregate,
): 'process' | 'content' | null {
  if (aggregate.refusedOp || selectHasOps(getState(), processId)) return null;
  const process = aggregate.rows.processes?.[processId];
  if (!process || process.deleted || aggregate.isAccessRevoked || !canReadProcess(process, user))
    return 'process';
  if (Math.abs(services.clock.getTime() - (aggregate.requestedAt ?? Infinity)) < REQUEST_RETENTION_MS)
    return null;
  if (!plan.documentIds.has(processId)) return 'process';
  return !plan.formIds.has(processId) && aggregate.cursors ? 'content' : null;
}

/** Removes what `plan` does not retain, with its files. A process with an op in any state is never evicted. */
export async function evictProcesses(context: SyncContext, plan: RetentionPlan): Promise<void> {
  const { dispatch, getState, services, user } = context;
  const evictedIds: string[] = [];
  for (const [processId, aggregate] of listEntries(getState().database.process)) {
    const eviction = getEviction(context, plan, processId, aggregate);
    if (!eviction) continue;
    const id = { kind: 'process', key: processId } as const;
    dispatch(aggregatesEvicted([{ kind: 'thread', key: processId }]));
    if (eviction === 'process') {
      dispatch(aggregatesEvicted([id]));
      dispatch(draftRemoved(getMessageDraftKey(processId)));
    } else {
      const rows = { processes: aggregate.rows.processes };
      dispatch(aggregateUpdated({ id, changes: { rows, cursors: undefined, contentSyncedAt: undefined } }));
    }
    evictedIds.push(processId);
  }
  if (evictedIds.length === 0) return;
  // Until the eviction is stored, a restart could restore ops that need these files.
  await services.persistence.waitUntilStored();
  for (const processId of evictedIds) {
    // The user may have attached a file since the eviction.
    if (selectHasOps(getState(), processId)) continue;
    await services.files.deleteDirectory(getProcessDirectory(user.id, processId));
  }
}
