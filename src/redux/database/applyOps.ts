import { weakMapMemoize } from '@reduxjs/toolkit';

import type { SyncedRow } from '@/domain/primitives';
import type { Process } from '@/domain/processes/process';
import { applyChange, getStateRefusal } from '@/domain/processes/transitions';
import type { Tables } from '@/domain/tables';

import type { Aggregate, RowsById } from './aggregate';
import { isInHistory, type LocalTable, type SyncOp } from './syncOp';

/** Memoized, so that a row keeps its reference while other rows of its aggregate change. */
const applyOp = weakMapMemoize(
  (syncOp: SyncOp, row: SyncedRow | undefined): SyncedRow | Process | undefined => {
    const { id, actorId, command, payload, logEntry, createdAt } = syncOp;
    const process = syncOp.table === 'processes' ? (row as Process | undefined) : undefined;
    if (isInHistory(syncOp, process)) return process;
    if (process && logEntry) {
      const event = { ...logEntry, id, actorId, deviceTime: createdAt, serverTime: null };
      return { ...process, history: [...process.history, event] };
    }
    if (command?.name !== 'changeProcess') return { ...row, ...payload } as SyncedRow;

    const { change, deviceTime } = command.input;
    if (!process || getStateRefusal(process, change)) return process;
    return applyChange(process, change, { id, actorId, deviceTime, serverTime: null });
  },
);

/** Returns the server row with the queued ops applied, also if it is deleted. */
export function getRow<Table extends LocalTable>(
  aggregate: Aggregate,
  table: Table,
  rowId: string,
): Tables[Table] | undefined {
  const serverRows: RowsById<Table> | undefined = aggregate.rows[table];
  let row: SyncedRow | undefined = serverRows?.[rowId];
  for (const syncOp of aggregate.ops) {
    if (syncOp.rowId === rowId && syncOp.table === table) row = applyOp(syncOp, row);
  }
  return row as Tables[Table] | undefined;
}

const listTableRows = weakMapMemoize((aggregate: Aggregate, table: LocalTable): SyncedRow[] => {
  const rowsById: Record<string, SyncedRow | undefined> = { ...aggregate.rows[table] };
  for (const syncOp of aggregate.ops) {
    if (syncOp.table === table) rowsById[syncOp.rowId] = applyOp(syncOp, rowsById[syncOp.rowId]);
  }
  return Object.values(rowsById).filter((row): row is SyncedRow => row?.deleted === false);
});

/** Returns the server rows with the queued ops applied, without deleted rows. */
export function listRows<Table extends LocalTable>(
  aggregate: Aggregate,
  table: Table,
): readonly Tables[Table][] {
  return listTableRows(aggregate, table) as Tables[Table][];
}
