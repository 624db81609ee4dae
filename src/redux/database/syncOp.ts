import type { CommandCall } from '@/domain/commands';
import type { ProcessChange, ProcessLogEntry } from '@/domain/processes/events';
import type { Process } from '@/domain/processes/process';
import type { RefusalCode } from '@/domain/refusal';
import type { TableName, Tables } from '@/domain/tables';

/** Tombstones are applied when pulled, and not stored. */
export type LocalTable = Exclude<TableName, 'processTombstones'>;
/** Tables whose documents their owner writes directly. The others change only through commands. */
export type OwnedTable = 'fieldValues' | 'attachments' | 'messages' | 'readReceipts' | 'timeEntries';

export type SyncErrorCode = RefusalCode | 'unreachable' | 'file_missing' | 'storage_full' | 'unexpected';

export interface RowLocation<Table extends LocalTable = LocalTable> {
  table: Table;
  rowId: string;
  /** ID of the process or property that the row belongs to; the row's own ID if it has no parent. */
  parentId: string;
}

export interface SyncOp extends RowLocation {
  id: string;
  actorId: string;
  op: 'upsert' | 'delete';
  /** The fields that selectors apply over the server row. Without a `command`, the whole document to write. */
  payload: object;
  /** The command that performs the change, or null for a direct write. */
  command: CommandCall | null;
  /** History entry that the command appends to its process, shown as unsent while the op is queued. */
  logEntry?: ProcessLogEntry;
  /** Ops of one queue are pushed in order. A queue never spans aggregates. */
  queueId: string;
  /** The op waits while any of these IDs names a queued op, or a row that exists only on this device. */
  dependsOn: string[];
  /** `failed` waits for the user's Retry. `rejected` is an answer that its process no longer accepts. */
  state: 'pending' | 'failed' | 'rejected';
  attempts: number;
  lastAttemptAt: number | null;
  lastError: SyncErrorCode | null;
  /** For an attachment: its file is stored on the server, so its document may be too. */
  isFileUploaded: boolean;
  createdAt: number;
}

/** Narrows `syncOp` to a direct write of a document in `table`. */
export function isWriteTo<Table extends OwnedTable>(
  syncOp: SyncOp,
  table: Table,
): syncOp is SyncOp & { payload: Tables[Table] } {
  return syncOp.table === table && syncOp.command === null;
}

/** True for the write of an answer, or of a photo or signature of the form. */
export function isFormWrite(syncOp: SyncOp): boolean {
  return (
    syncOp.table === 'fieldValues' || (isWriteTo(syncOp, 'attachments') && syncOp.payload.fieldKey !== null)
  );
}

export function getProcessChange({ command }: SyncOp): ProcessChange | null {
  return command?.name === 'changeProcess' ? command.input.change : null;
}

/** True if the server has applied the op, but its response was lost. */
export function isInHistory({ id }: SyncOp, process: Process | undefined): boolean {
  return process?.history.some((event) => event.id === id) ?? false;
}
