import type { Tables } from '@/domain/tables';
import type { Cursor } from '@/services/backend';

import { createShardedMap, getEntry, hashKey, type ShardedMap } from './shardedMap';
import type { LocalTable, RowLocation, SyncOp } from './syncOp';

export const AGGREGATE_KINDS = [
  'user',
  'template',
  'property',
  'contact',
  'schedule',
  'timeEntry',
  'process',
  'thread',
] as const;
export type AggregateKind = (typeof AGGREGATE_KINDS)[number];

/** The kinds whose key is a process ID. */
export const PROCESS_CONTENT_KINDS = ['process', 'thread'] as const;

export interface AggregateId {
  kind: AggregateKind;
  key: string;
}

export type RowsById<Table extends LocalTable> = Readonly<Record<string, Tables[Table]>>;

/** The unit of storage. Rows and their ops share one storage key, because only a single write is atomic. */
export interface Aggregate {
  /** The last known server rows, without local changes. */
  rows: { [Table in LocalTable]?: RowsById<Table> };
  ops: readonly SyncOp[];
  /** A status change or deletion that the server refused, until the user dismisses the explanation. */
  refusedOp?: SyncOp;
  /** Pull positions of the subcollections of a process or thread. */
  cursors?: Partial<Record<LocalTable, Cursor>>;
  /** `syncedAt` of the process when all subcollections of this aggregate last arrived. */
  contentSyncedAt?: number;
  /** Rows were pushed, and `markProcessChanged` has not succeeded since. */
  hasUnannouncedWrites?: boolean;
  /** The process was reassigned, and this user can no longer read it. */
  isAccessRevoked?: boolean;
  /** Device time at which the user last requested the process, which defers its eviction. */
  requestedAt?: number;
}

export type Database = Readonly<Record<AggregateKind, ShardedMap<Aggregate>>>;

export const EMPTY_AGGREGATE: Aggregate = { rows: {}, ops: [] };
export const EMPTY_DATABASE = Object.fromEntries(
  AGGREGATE_KINDS.map((kind) => [kind, createShardedMap<Aggregate>()]),
) as Database;

export const KINDS_BY_TABLE: Record<LocalTable, AggregateKind> = {
  users: 'user',
  templates: 'template',
  properties: 'property',
  units: 'property',
  meters: 'property',
  defects: 'property',
  contacts: 'contact',
  schedules: 'schedule',
  timeEntries: 'timeEntry',
  processes: 'process',
  fieldValues: 'process',
  attachments: 'process',
  context: 'process',
  messages: 'thread',
  readReceipts: 'thread',
};

/** Small, numerous rows share an aggregate by ID hash, because iOS stores each key as its own file. */
const BUCKETED_KINDS: readonly AggregateKind[] = ['user', 'contact', 'timeEntry'];
const BUCKET_COUNT = 256;

export function getAggregateId({ table, parentId }: Pick<RowLocation, 'table' | 'parentId'>): AggregateId {
  const kind = KINDS_BY_TABLE[table];
  return { kind, key: BUCKETED_KINDS.includes(kind) ? String(hashKey(parentId) % BUCKET_COUNT) : parentId };
}

export interface RowReference {
  id: string;
  processId?: string | null;
  propertyId?: string | null;
}

function getParentId(table: LocalTable, row: RowReference): string {
  const kind = KINDS_BY_TABLE[table];
  if (kind === 'property') return row.propertyId ?? row.id;
  if (kind === 'process' || kind === 'thread') return row.processId ?? row.id;
  return row.id;
}

export function getRowLocation<Table extends LocalTable>(
  table: Table,
  row: RowReference,
): RowLocation<Table> {
  return { table, rowId: row.id, parentId: getParentId(table, row) };
}

export function getAggregate(database: Database, { kind, key }: AggregateId): Aggregate {
  return getEntry(database[kind], key) ?? EMPTY_AGGREGATE;
}

export function getServerRow<Table extends LocalTable>(
  database: Database,
  location: RowLocation<Table>,
): Tables[Table] | undefined {
  const rowsById: RowsById<Table> | undefined = getAggregate(database, getAggregateId(location)).rows[
    location.table
  ];
  return rowsById?.[location.rowId];
}
