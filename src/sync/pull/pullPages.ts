import type { TableName, Tables } from '@/domain/tables';
import { pagePulled } from '@/redux/connectionSlice';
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

/** Fetches the rows of `query`, and passes each non-empty page to `storePage` with the position after it. */
export async function pullPages<Table extends TableName>(
  { dispatch, services, user }: SyncContext,
  { maxRowCount = Infinity, ...query }: PagedQuery<Table>,
  storePage: (rows: Tables[Table][], cursor: Cursor) => void,
): Promise<void> {
  let startAfter = query.startAfter;
  for (let remainingCount = maxRowCount; remainingCount > 0; remainingCount -= PAGE_SIZE) {
    const limit = Math.min(PAGE_SIZE, remainingCount);
    const rows = await services.remoteDatabase.fetchRows({ ...query, orgId: user.orgId, startAfter, limit });
    const lastRow = rows.at(-1);
    if (!lastRow) return;
    startAfter = { value: Reflect.get(lastRow, query.orderBy) as Cursor['value'], rowId: lastRow.id };
    storePage(rows, startAfter);
    dispatch(pagePulled(rows.length));
    if (rows.length < limit) return;
  }
}
