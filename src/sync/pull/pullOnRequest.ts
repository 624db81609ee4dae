import type { Process } from '@/domain/processes/process';
import { aggregateUpdated } from '@/redux/database/actions';
import { getAggregate, PROCESS_CONTENT_KINDS } from '@/redux/database/aggregate';
import { selectProcessAggregate } from '@/redux/selectors/processes';

import type { SyncContext } from '../syncContext';
import { pullContent } from './pullContent';
import { pullPages, type PagedQuery } from './pullPages';
import { pullProcessRow, storeProcesses } from './pullProcessRow';
import { reconcileLocalCopies } from './reconcileLocalCopies';

// Run these with `SyncController.runTask`.

/** Polling a process renews `requestedAt` only this often, so that an idle poll writes nothing. */
const REQUEST_RENEWAL_MS = 3_600_000;

function deferEviction({ dispatch, getState, services }: SyncContext, processId: string): void {
  const deviceTime = services.clock.getTime();
  const { requestedAt = 0 } = selectProcessAggregate(getState(), processId);
  if (Math.abs(deviceTime - requestedAt) < REQUEST_RENEWAL_MS) return;
  dispatch(
    aggregateUpdated({ id: { kind: 'process', key: processId }, changes: { requestedAt: deviceTime } }),
  );
}

/** Pulls a process with its answers, attachments, context and thread. */
export async function pullProcess(context: SyncContext, processId: string): Promise<void> {
  const process = await pullProcessRow(context, processId);
  reconcileLocalCopies(context);
  if (!process) return;
  deferEviction(context, processId);
  await pullContent(context, 'process', process);
  await pullContent(context, 'thread', process);
}

/** Pulls the content only if the process document has changed, so that an idle poll costs one read. */
export async function pollProcess(context: SyncContext, processId: string): Promise<void> {
  const process = await pullProcessRow(context, processId);
  if (!process) return;
  const isOutdated = PROCESS_CONTENT_KINDS.some(
    (kind) =>
      getAggregate(context.getState().database, { kind, key: processId }).contentSyncedAt !==
      process.syncedAt,
  );
  if (isOutdated) await pullProcess(context, processId);
}

/** Pulls the documents of processes that the device does not hold by default, such as a property's history. */
export async function pullProcessQuery(
  context: SyncContext,
  query: Omit<PagedQuery<'processes'>, 'table'>,
): Promise<Process[]> {
  const processes: Process[] = [];
  await pullPages(context, { ...query, table: 'processes' }, (rows) => {
    storeProcesses(context, rows);
    for (const { id } of rows) deferEviction(context, id);
    processes.push(...rows);
  });
  return processes;
}
