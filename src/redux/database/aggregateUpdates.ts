import isEqual from 'lodash.isequal';

import type { SyncedRow } from '@/domain/primitives';
import type { ProcessChangeType } from '@/domain/processes/events';
import { isAssigneeChange, type EditRefusal } from '@/domain/processes/transitions';

import type { Aggregate } from './aggregate';
import { getProcessChange, isFormWrite, isInHistory, type LocalTable, type SyncOp } from './syncOp';

/** Returns `aggregate` itself if no row differs, so that an overlapping pull causes no write or render. */
export function storeRows(aggregate: Aggregate, table: LocalTable, rows: readonly SyncedRow[]): Aggregate {
  const storedRows = aggregate.rows[table];
  const changedRows = rows.filter((row) => !isEqual(row, storedRows?.[row.id]));
  if (changedRows.length === 0) return aggregate;
  const rowsById = { ...storedRows, ...Object.fromEntries(changedRows.map((row) => [row.id, row])) };
  return { ...aggregate, rows: { ...aggregate.rows, [table]: rowsById } };
}

function findCoalescableOp(ops: readonly SyncOp[], newOp: SyncOp): SyncOp | undefined {
  if (newOp.command) return undefined;
  const candidate = ops.findLast(
    ({ queueId, command, table, rowId }) =>
      queueId === newOp.queueId && (command !== null || (table === newOp.table && rowId === newOp.rowId)),
  );
  return candidate?.command ? undefined : candidate;
}

function getChangeType(syncOp: SyncOp | undefined): ProcessChangeType | undefined {
  return syncOp && getProcessChange(syncOp)?.type;
}

function isAssigneeChangeOp(syncOp: SyncOp | undefined): boolean {
  const changeType = getChangeType(syncOp);
  return changeType !== undefined && isAssigneeChange(changeType);
}

/**
 * A direct write replaces the previous write of its row, unless a command lies between them. The replacement
 * has its own ID, so acknowledging an op that was in flight does not remove it.
 */
export function appendOp(aggregate: Aggregate, newOp: SyncOp): Aggregate {
  const replacedOp = findCoalescableOp(aggregate.ops, newOp);
  const remainingOps = aggregate.ops.filter((syncOp) => syncOp !== replacedOp);
  const changeType = getChangeType(newOp);
  const isRefusalObsolete = changeType !== undefined && changeType === getChangeType(aggregate.refusedOp);
  return {
    ...aggregate,
    refusedOp: isRefusalObsolete ? undefined : aggregate.refusedOp,
    ops: [...remainingOps, { ...newOp, isFileUploaded: replacedOp?.isFileUploaded ?? false }],
  };
}

export function updateOp(aggregate: Aggregate, opId: string, changes: Partial<SyncOp>): Aggregate {
  return {
    ...aggregate,
    ops: aggregate.ops.map((syncOp) => (syncOp.id === opId ? { ...syncOp, ...changes } : syncOp)),
  };
}

export function removeOp(aggregate: Aggregate, opId: string): Aggregate {
  return { ...aggregate, ops: aggregate.ops.filter(({ id }) => id !== opId) };
}

/** The rules accepted the write, so the server document now equals its payload. */
export function acknowledgeWrite(aggregate: Aggregate, syncOp: SyncOp): Aggregate {
  const acknowledged = storeRows(removeOp(aggregate, syncOp.id), syncOp.table, [syncOp.payload as SyncedRow]);
  return syncOp.table === 'timeEntries' ? acknowledged : { ...acknowledged, hasUnannouncedWrites: true };
}

/**
 * Turns the unsent answers into the read-only local copy. A queued Start or Submit is removed with them, since
 * it would otherwise submit the form without these answers.
 */
export function rejectFormWrites(aggregate: Aggregate, refusal: EditRefusal): Aggregate {
  const ops = aggregate.ops
    .filter((syncOp) => !isAssigneeChangeOp(syncOp))
    .map((syncOp): SyncOp =>
      isFormWrite(syncOp) ? { ...syncOp, state: 'rejected', lastError: refusal } : syncOp,
    );
  // The local copy explains a refused Start. If its answers are requeued, the user must learn to submit again.
  const submitOp = aggregate.ops.find(
    (syncOp) =>
      getChangeType(syncOp) === 'submit' && !isInHistory(syncOp, aggregate.rows.processes?.[syncOp.rowId]),
  );
  if (submitOp) return { ...aggregate, ops, refusedOp: { ...submitOp, lastError: 'invalid_transition' } };
  const refusedOp = getChangeType(aggregate.refusedOp) === 'start' ? undefined : aggregate.refusedOp;
  return { ...aggregate, ops, refusedOp };
}
