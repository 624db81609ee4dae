import { createSelector } from '@reduxjs/toolkit';

import { groupBy } from '@/domain/collections';
import type { AttachmentKind } from '@/domain/entities/attachment';
import type { ProcessEvent } from '@/domain/processes/events';
import { getProcessChange, isWriteTo, type LocalTable, type SyncOp } from '@/redux/database/syncOp';
import { selectOps } from '@/redux/selectors/syncStatus';

export type ChangeKind =
  | Exclude<LocalTable, 'processes' | 'attachments'>
  | ProcessEvent['type']
  | AttachmentKind
  | 'timer'
  | 'localCopy';

/** What the user thinks of as one change: an op, or the answers, the photos or the local copy of one process. */
export interface PendingChange {
  id: string;
  kind: ChangeKind;
  /** The first of `ops`, which all have its `state`, `lastError` and `parentId`. */
  firstOp: SyncOp;
  ops: SyncOp[];
}

const GROUPED_KINDS: readonly ChangeKind[] = ['fieldValues', 'photo', 'localCopy'];

function getChangeKind(syncOp: SyncOp): ChangeKind {
  if (syncOp.state === 'rejected') return 'localCopy';
  if (isWriteTo(syncOp, 'timeEntries') && syncOp.payload.end === null) return 'timer';
  switch (syncOp.table) {
    case 'processes':
      return getProcessChange(syncOp)?.type ?? syncOp.logEntry?.type ?? 'create';
    case 'attachments':
      return isWriteTo(syncOp, 'attachments') ? syncOp.payload.kind : 'photo';
    default:
      return syncOp.table;
  }
}

function getChangeId(syncOp: SyncOp): string {
  const kind = getChangeKind(syncOp);
  return GROUPED_KINDS.includes(kind)
    ? [kind, syncOp.parentId, syncOp.state, syncOp.lastError].join('/')
    : syncOp.id;
}

/** Returns the changes in the order in which the user made them. */
export function groupIntoChanges(ops: readonly SyncOp[]): PendingChange[] {
  const sortedOps = [...ops].sort((first, second) => first.createdAt - second.createdAt);
  return [...groupBy(sortedOps, getChangeId)].flatMap(([id, changeOps]) => {
    const [firstOp] = changeOps;
    return firstOp ? [{ id, kind: getChangeKind(firstOp), firstOp, ops: changeOps }] : [];
  });
}

export const selectPendingChanges = createSelector([selectOps], groupIntoChanges);
