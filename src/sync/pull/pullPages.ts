import type { TableName, Tables } from '@/domain/tables';
import type { Cursor, RowQuery } from '@/services/backend';

import type { SyncContext } from '../syncContext';

const PAGE_SIZE = 500;
const PULL_OVERLAP_MS = 5 * 60_000;

export type PagedQuery<Table extends TableName> = Omit<RowQuery<Table>, 'orgId' | 'limit'> & {
  maxRowCount?: number;
};

/** The cursor lags `serverTime` by PULL_OVERLAP_MS because `syncedAt` is request time, not commit time. */
export function getFinalCursor(serverTime: number): Cursor {
  return { value: serverTime - PULL_OVERLAP_MS, rowId: null };
}

/**
 * Fetches the rows of `query`, and passes each non-empty page to `storeRows`. Between two pages, it passes the
 * position from which an interrupted pull can resume to `storeCursor`.
 */
export async function pullPages<Table extends TableName>(
  { services, user }: SyncContext,
  { maxRowCount = Infinity, ...query }: PagedQuery<Table>,
  storeRows: (rows: Tables[Table][]) => void,
  storeCursor?: (cursor: Cursor) => void,
): Promise<void> {
  let startAfter = query.startAfter;
  for (let remainingCount = maxRowCount; remainingCount > 0; remainingCount -= PAGE_SIZE) {
    const limit = Math.min(PAGE_SIZE, remainingCount);
    const rows = await services.remoteDatabase.fetchRows({ ...query, orgId: user.orgId, startAfter, limit });
    const lastRow = rows.at(-1);
    if (!lastRow) return;
    storeRows(rows);
    if (rows.length < limit) return;
    startAfter = { value: Reflect.get(lastRow, query.orderBy) as Cursor['value'], rowId: lastRow.id };
    storeCursor?.(startAfter);
  }
}
