import { haveEqualItems } from '@/domain/collections';
import type { Tables } from '@/domain/tables';

import {
  getAggregate,
  getAggregateId,
  KINDS_BY_TABLE,
  type Aggregate,
  type AggregateKind,
} from '../database/aggregate';
import { getRow, listRows } from '../database/applyOps';
import { listChangedShards, type ShardedMap } from '../database/shardedMap';
import type { LocalTable } from '../database/syncOp';
import type { RootState } from '../rootReducer';

/** Returns a row that is not deleted. `parentId` is required for a row of a process or property. */
export function selectRow<Table extends LocalTable>(
  state: RootState,
  table: Table,
  rowId: string | null | undefined,
  parentId: string | null | undefined = rowId,
): Tables[Table] | undefined {
  if (!rowId || !parentId) return undefined;
  const row = getRow(getAggregate(state.database, getAggregateId({ table, parentId })), table, rowId);
  return row?.deleted ? undefined : row;
}

/**
 * Returns the rows of one process or property. The array changes with any row of the aggregate, so compare it
 * with `shallowEqual` where that matters.
 */
export function selectChildRows<Table extends LocalTable>(
  state: RootState,
  table: Table,
  parentId: string,
): readonly Tables[Table][] {
  return listRows(getAggregate(state.database, getAggregateId({ table, parentId })), table);
}

/**
 * Creates a selector that concatenates `listItems` of all aggregates of `kind`. It recomputes only changed
 * shards, and returns the same array while the items are the same.
 */
export function createAggregateSelector<Item>(
  kind: AggregateKind,
  listItems: (aggregate: Aggregate, key: string) => readonly Item[],
): (state: RootState) => readonly Item[] {
  let previousMap: ShardedMap<Aggregate> = [];
  const itemsByShard: Item[][] = [];
  let allItems: readonly Item[] = [];

  return (state) => {
    const map = state.database[kind];
    if (map === previousMap) return allItems;
    let hasChanged = false;
    for (const [shardIndex, shard] of listChangedShards(previousMap, map)) {
      const items = Object.entries(shard).flatMap(([key, aggregate]) => listItems(aggregate, key));
      hasChanged ||= !haveEqualItems(items, itemsByShard[shardIndex] ?? []);
      itemsByShard[shardIndex] = items;
    }
    previousMap = map;
    if (hasChanged) allItems = itemsByShard.flat();
    return allItems;
  };
}

/** The rows are in no particular order. */
function createTableSelector<Table extends LocalTable>(
  table: Table,
): (state: RootState) => readonly Tables[Table][] {
  return createAggregateSelector(KINDS_BY_TABLE[table], (aggregate) => listRows(aggregate, table));
}

export const selectUsers = createTableSelector('users');
export const selectTemplateVersions = createTableSelector('templates');
export const selectProperties = createTableSelector('properties');
export const selectUnits = createTableSelector('units');
export const selectDefects = createTableSelector('defects');
export const selectContacts = createTableSelector('contacts');
export const selectSchedules = createTableSelector('schedules');
export const selectTimeEntries = createTableSelector('timeEntries');
