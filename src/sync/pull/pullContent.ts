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

  const tables: LocalTable[] = CONTENT_TABLES[kind];
  const finalCursor = getFinalCursor(process.syncedAt ?? 0);
  await runConcurrently(tables, async (table) => {
    const startAfter = getAggregate(getState().database, id).cursors?.[table];
    await pullPages(
      context,
      { table, parentId: process.id, orderBy: 'syncedAt', startAfter },
      (rows) => dispatch(rowsPulled({ table, rows })),
      (cursor) => {
        if (cursor.value < finalCursor.value) storeCursor(table, cursor);
      },
    );
  });
  if (getAggregate(getState().database, id).contentSyncedAt !== process.syncedAt) {
    const cursors = Object.fromEntries(tables.map((table) => [table, finalCursor]));
    dispatch(aggregateUpdated({ id, changes: { cursors, contentSyncedAt: process.syncedAt } }));
  }
}
