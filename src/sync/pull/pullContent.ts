import type { Process } from '@/domain/processes/process';
import { aggregateUpdated, rowsPulled } from '@/redux/database/actions';
import { getAggregate } from '@/redux/database/aggregate';
import type { LocalTable } from '@/redux/database/syncOp';
import type { Cursor } from '@/services/backend';

import { runConcurrently } from '../runConcurrently';
import type { SyncContext } from '../syncContext';
import { getFinalCursor, pullPages } from './pullPages';

const CONTENT_TABLES = {
  process: ['fieldValues', 'attachments', 'context'],
  thread: ['messages', 'readReceipts'],
} satisfies Record<string, LocalTable[]>;

export type ContentKind = keyof typeof CONTENT_TABLES;

/** Pulls the subcollections of the pulled document `process` that belong to the aggregate of `kind`. */
export async function pullContent(context: SyncContext, kind: ContentKind, process: Process): Promise<void> {
  const { dispatch, getState } = context;
  const id = { kind, key: process.id };

  function storeCursor(table: LocalTable, cursor: Cursor): void {
    const { cursors } = getAggregate(getState().database, id);
    dispatch(aggregateUpdated({ id, changes: { cursors: { ...cursors, [table]: cursor } } }));
  }

  await runConcurrently<LocalTable>(CONTENT_TABLES[kind], async (table) => {
    const startAfter = getAggregate(getState().database, id).cursors?.[table];
    const finalCursor = getFinalCursor(process.syncedAt ?? 0);
    await pullPages(
      context,
      { table, parentId: process.id, orderBy: 'syncedAt', startAfter },
      (rows, cursor) => {
        dispatch(rowsPulled({ table, rows }));
        if (cursor.value < finalCursor.value) storeCursor(table, cursor);
      },
    );
    if (startAfter?.value !== finalCursor.value) storeCursor(table, finalCursor);
  });
  if (getAggregate(getState().database, id).contentSyncedAt !== process.syncedAt) {
    dispatch(aggregateUpdated({ id, changes: { contentSyncedAt: process.syncedAt } }));
  }
}
