import { hasRole } from '@/domain/entities/user';
import { isRefusal } from '@/domain/refusal';
import type { TableName, Tables } from '@/domain/tables';
import { rowsPulled } from '@/redux/database/actions';
import { getAggregate } from '@/redux/database/aggregate';
import type { LocalTable } from '@/redux/database/syncOp';
import { createAggregateSelector } from '@/redux/selectors/rows';
import { cursorAdvanced, syncStateChanged } from '@/redux/syncStateSlice';
import type { RowFilter } from '@/services/backend';

import { runConcurrently } from '../runConcurrently';
import type { SyncContext } from '../syncContext';
import { evictDefects } from './evictDefects';
import { evictProcesses } from './evictProcesses';
import { pullContent, type ContentKind } from './pullContent';
import { getFinalCursor, pullPages } from './pullPages';
import { pullProcessRow, setAccessRevoked, storeProcesses } from './pullProcessRow';
import { reconcileLocalCopies } from './reconcileLocalCopies';
import { FULL_CLOSED_PROCESS_COUNT, LISTED_CLOSED_PROCESS_COUNT, planRetention } from './retention';

const MEMBER_TABLES: LocalTable[] = [
  'users',
  'templates',
  'properties',
  'units',
  'contacts',
  'meters',
  'schedules',
  'timeEntries',
];

const selectServerProcesses = createAggregateSelector('process', ({ rows, isAccessRevoked }) =>
  isAccessRevoked ? [] : Object.values(rows.processes ?? {}),
);

function getFilters({ user }: SyncContext, table: TableName): RowFilter[] {
  if (table === 'timeEntries') return [['userId', '==', user.id]];
  return table === 'processes' && !hasRole(user, 'manager') ? [['assigneeId', '==', user.id]] : [];
}

async function pullTable<Table extends TableName>(
  context: SyncContext,
  table: Table,
  serverTime: number,
  storeRows: (rows: Tables[Table][]) => void,
): Promise<void> {
  const { dispatch, getState, user } = context;
  const startAfter = getState().syncState.cursors[table];
  const finalCursor = getFinalCursor(serverTime);
  const query = {
    table,
    parentId: user.id,
    filters: getFilters(context, table),
    orderBy: 'syncedAt',
    startAfter,
  };
  await pullPages(context, query, storeRows, (cursor) => {
    if (cursor.value < finalCursor.value) dispatch(cursorAdvanced({ table, cursor }));
  });
  dispatch(cursorAdvanced({ table, cursor: finalCursor }));
}

/** Pulls the open and the most recently closed processes, instead of the organization's whole history. */
async function backfillProcesses(context: SyncContext, serverTime: number): Promise<void> {
  const filters = getFilters(context, 'processes');
  const maxRowCount = hasRole(context.user, 'manager')
    ? LISTED_CLOSED_PROCESS_COUNT
    : FULL_CLOSED_PROCESS_COUNT;
  await pullPages(
    context,
    { table: 'processes', filters: [...filters, ['closedAt', '==', null]], orderBy: 'syncedAt' },
    (rows) => storeProcesses(context, rows),
  );
  await pullPages(
    context,
    {
      table: 'processes',
      filters: [...filters, ['deleted', '==', false], ['closedAt', '>', 0]],
      orderBy: 'closedAt',
      direction: 'desc',
      maxRowCount,
    },
    (rows) => storeProcesses(context, rows),
  );
  context.dispatch(cursorAdvanced({ table: 'processes', cursor: getFinalCursor(serverTime) }));
}

async function pullProcesses(context: SyncContext, serverTime: number): Promise<void> {
  const scope = hasRole(context.user, 'manager') ? 'organization' : 'assigned';
  if (scope === 'assigned') {
    // Tombstones go first, so that a process assigned back to the user ends up readable.
    await pullTable(context, 'processTombstones', serverTime, (tombstones) => {
      for (const { id } of tombstones) setAccessRevoked(context, id, true);
    });
  }
  const { backfilledScope } = context.getState().syncState;
  if (backfilledScope !== null) {
    await pullTable(context, 'processes', serverTime, (rows) => storeProcesses(context, rows));
  }
  if (backfilledScope !== scope) {
    if (backfilledScope === 'organization') await evictDefects(context);
    await backfillProcesses(context, serverTime);
    context.dispatch(syncStateChanged({ backfilledScope: scope }));
  }
}

async function pullOutdatedContent(
  context: SyncContext,
  kind: ContentKind,
  processIds: Set<string>,
): Promise<void> {
  const state = context.getState();
  const outdatedProcesses = selectServerProcesses(state)
    .filter(
      ({ id, syncedAt }) =>
        processIds.has(id) && getAggregate(state.database, { kind, key: id }).contentSyncedAt !== syncedAt,
    )
    // Open work first, in case the connection is lost.
    .sort((first, second) => (first.closedAt ?? 0) - (second.closedAt ?? 0));
  await runConcurrently(outdatedProcesses, async (process) => {
    try {
      await pullContent(context, kind, process);
    } catch (error) {
      // The process may have been reassigned since its document was pulled.
      if (!isRefusal(error, 'forbidden') || (await pullProcessRow(context, process.id))) throw error;
    }
  });
}

/** `serverTime` is the start of the cycle. Without changes, this costs one query per table. */
export async function pullChanges(context: SyncContext, serverTime: number): Promise<void> {
  const { dispatch, getState, user } = context;
  const tables: LocalTable[] = hasRole(user, 'manager') ? [...MEMBER_TABLES, 'defects'] : MEMBER_TABLES;
  await runConcurrently(tables, (table) =>
    pullTable(context, table, serverTime, (rows) => dispatch(rowsPulled({ table, rows }))),
  );
  await pullProcesses(context, serverTime);
  reconcileLocalCopies(context);

  const plan = planRetention(selectServerProcesses(getState()), user);
  await pullOutdatedContent(context, 'process', plan.formIds);
  await pullOutdatedContent(context, 'thread', plan.threadIds);
  await evictProcesses(context, plan);
}
