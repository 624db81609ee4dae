import type { UnknownAction } from '@reduxjs/toolkit';

import { groupBy } from '@/domain/collections';
import type { SyncedRow } from '@/domain/primitives';

import * as actions from './actions';
import {
  EMPTY_DATABASE,
  getAggregate,
  getAggregateId,
  getRowLocation,
  KINDS_BY_TABLE,
  type Aggregate,
  type AggregateId,
  type Database,
} from './aggregate';
import {
  acknowledgeWrite,
  appendOp,
  rejectFormWrites,
  removeOp,
  storeRows,
  updateOp,
} from './aggregateUpdates';
import { setEntries } from './shardedMap';
import type { LocalTable, SyncOp } from './syncOp';

/** A function that returns undefined removes the aggregate. */
type AggregateUpdate = [AggregateId, (aggregate: Aggregate) => Aggregate | undefined];

function listOpUpdates(
  ops: readonly SyncOp[],
  applyOp: (aggregate: Aggregate, syncOp: SyncOp) => Aggregate,
): AggregateUpdate[] {
  return ops.map((syncOp) => [getAggregateId(syncOp), (aggregate) => applyOp(aggregate, syncOp)]);
}

function listRowUpdates(table: LocalTable, rows: SyncedRow[]): AggregateUpdate[] {
  const rowsByKey = groupBy(rows, (row) => getAggregateId(getRowLocation(table, row)).key);
  return [...rowsByKey].map(([key, aggregateRows]) => [
    { kind: KINDS_BY_TABLE[table], key },
    (aggregate) => storeRows(aggregate, table, aggregateRows),
  ]);
}

function listUpdates(action: UnknownAction): AggregateUpdate[] {
  if (actions.opsEnqueued.match(action)) return listOpUpdates(action.payload, appendOp);
  if (actions.writesAcknowledged.match(action)) return listOpUpdates(action.payload, acknowledgeWrite);
  if (actions.rowsPulled.match(action)) return listRowUpdates(action.payload.table, action.payload.rows);
  if (actions.opsRemoved.match(action)) {
    return listOpUpdates(action.payload, (aggregate, { id }) => removeOp(aggregate, id));
  }
  if (actions.opRefused.match(action)) {
    return listOpUpdates([action.payload], (aggregate, refusedOp) => ({
      ...removeOp(aggregate, refusedOp.id),
      refusedOp,
    }));
  }
  if (actions.opsUpdated.match(action)) {
    return action.payload.map(({ syncOp, changes }) => [
      getAggregateId(syncOp),
      (aggregate) => updateOp(aggregate, syncOp.id, changes),
    ]);
  }
  if (actions.opCompleted.match(action)) {
    const { syncOp, serverRow } = action.payload;
    return listOpUpdates([syncOp], (aggregate) =>
      storeRows(removeOp(aggregate, syncOp.id), syncOp.table, serverRow ? [serverRow] : []),
    );
  }
  if (actions.formWritesRejected.match(action)) {
    const { processId, refusal } = action.payload;
    return [[{ kind: 'process', key: processId }, (aggregate) => rejectFormWrites(aggregate, refusal)]];
  }
  if (actions.aggregateUpdated.match(action)) {
    return [[action.payload.id, (aggregate) => ({ ...aggregate, ...action.payload.changes })]];
  }
  if (actions.aggregatesEvicted.match(action)) {
    return action.payload.map((id) => [
      id,
      (aggregate) => (aggregate.ops.length > 0 ? aggregate : undefined),
    ]);
  }
  return [];
}

/** Not a `createSlice` reducer, because Immer would deep-freeze the whole rehydrated database. */
export function databaseReducer(initialDatabase: Database = EMPTY_DATABASE, action: UnknownAction): Database {
  return listUpdates(action).reduce((database, [id, updateAggregate]) => {
    const aggregate = getAggregate(database, id);
    const updatedAggregate = updateAggregate(aggregate);
    if (updatedAggregate === aggregate) return database;
    return { ...database, [id.kind]: setEntries(database[id.kind], [[id.key, updatedAggregate]]) };
  }, initialDatabase);
}
