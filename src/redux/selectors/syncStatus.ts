import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import type { Attachment } from '@/domain/entities/attachment';

import { AGGREGATE_KINDS, getAggregate, getAggregateId } from '../database/aggregate';
import type { RowLocation, SyncOp } from '../database/syncOp';
import type { RootState } from '../rootReducer';
import { selectProcessAggregate } from './processes';
import { createAggregateSelector } from './rows';

const opSelectors = AGGREGATE_KINDS.map((kind) => createAggregateSelector(kind, ({ ops }) => ops));
const concatenateOps = lruMemoize((...opLists: (readonly SyncOp[])[]) => opLists.flat());

/** Returns the ops in any state. Those of one aggregate are in queue order. */
export function selectOps(state: RootState): readonly SyncOp[] {
  return concatenateOps(...opSelectors.map((selectKindOps) => selectKindOps(state)));
}

/** Counts the changes still to be sent, failed ones included. A local copy does not count. */
export const selectPendingCount = createSelector(
  [selectOps],
  (ops) => ops.filter(({ state }) => state !== 'rejected').length,
);

export const selectFailedCount = createSelector(
  [selectOps],
  (ops) => ops.filter(({ state }) => state === 'failed').length,
);

export function selectIsOffline({ connection }: RootState): boolean {
  return !connection.isNetworkConnected || connection.lastOutcome === 'unreachable';
}

export function selectHasSynced(state: RootState): boolean {
  return state.syncState.lastSyncAt !== null;
}

export type RowSyncState = SyncOp['state'] | 'synced';

function getSyncState(ops: readonly SyncOp[]): RowSyncState {
  const statesByPriority = ['failed', 'rejected', 'pending'] as const;
  return statesByPriority.find((state) => ops.some((syncOp) => syncOp.state === state)) ?? 'synced';
}

/** Covers the processes with their answers and attachments. */
export function selectProcessSyncState(state: RootState, ...processIds: string[]): RowSyncState {
  return getSyncState(processIds.flatMap((processId) => selectProcessAggregate(state, processId).ops));
}

export function selectRowOps(state: RootState, location: RowLocation): SyncOp[] {
  const { ops } = getAggregate(state.database, getAggregateId(location));
  return ops.filter(({ table, rowId }) => table === location.table && rowId === location.rowId);
}

export function selectRowSyncState(state: RootState, location: RowLocation): RowSyncState {
  return getSyncState(selectRowOps(state, location));
}

export type UploadState = 'pending' | 'uploaded' | 'failed';

export function selectUploadState(
  state: RootState,
  { id, processId }: Pick<Attachment, 'id' | 'processId'>,
): UploadState {
  if (selectProcessAggregate(state, processId).rows.attachments?.[id]) return 'uploaded';
  const ops = selectRowOps(state, { table: 'attachments', rowId: id, parentId: processId });
  return ops.some((syncOp) => syncOp.state !== 'rejected' && syncOp.lastError !== null)
    ? 'failed'
    : 'pending';
}

/** `saved` only once storage has confirmed the current version of the process. */
export function selectSaveState(state: RootState, processId: string): 'saved' | 'saving' | 'failed' {
  const { storedDatabase, hasWriteFailed } = state.storageStatus;
  if (hasWriteFailed) return 'failed';
  const storedAggregate = getAggregate(storedDatabase, { kind: 'process', key: processId });
  return storedAggregate === selectProcessAggregate(state, processId) ? 'saved' : 'saving';
}
