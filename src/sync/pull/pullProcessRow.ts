import type { Process } from '@/domain/processes/process';
import { aggregateUpdated, rowsPulled } from '@/redux/database/actions';
import { selectProcessAggregate } from '@/redux/selectors/processes';

import { fetchServerRow } from '../fetchServerRow';
import type { SyncContext } from '../syncContext';

export function setAccessRevoked(
  { dispatch, getState }: SyncContext,
  processId: string,
  isAccessRevoked: boolean,
): void {
  const aggregate = selectProcessAggregate(getState(), processId);
  if (!aggregate.rows.processes || (aggregate.isAccessRevoked ?? false) === isAccessRevoked) return;
  dispatch(aggregateUpdated({ id: { kind: 'process', key: processId }, changes: { isAccessRevoked } }));
}

export function storeProcesses(context: SyncContext, processes: Process[]): void {
  context.dispatch(rowsPulled({ table: 'processes', rows: processes }));
  for (const { id } of processes) setAccessRevoked(context, id, false);
}

/** Fetches and stores one process document. Returns null if the user cannot read it. */
export async function pullProcessRow(context: SyncContext, processId: string): Promise<Process | null> {
  const process = await fetchServerRow(context, {
    table: 'processes',
    rowId: processId,
    parentId: processId,
  });
  if (process) storeProcesses(context, [process]);
  else setAccessRevoked(context, processId, true);
  return process;
}
