import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { TableName } from '@/domain/tables';
import type { Cursor } from '@/services/backend';

/** Which processes the user may read: their own, or the whole organization's. */
export type PullScope = 'assigned' | 'organization';

export interface SyncState {
  cursors: Partial<Record<TableName, Cursor>>;
  /** The scope whose existing processes have been pulled completely; null before the first sync ends. */
  backfilledScope: PullScope | null;
  /** Server time minus device time. */
  clockOffsetMs: number;
  /** Device time at which the last complete cycle ended. */
  lastSyncAt: number | null;
}

export const INITIAL_SYNC_STATE: SyncState = {
  cursors: {},
  backfilledScope: null,
  clockOffsetMs: 0,
  lastSyncAt: null,
};

export const syncStateSlice = createSlice({
  name: 'syncState',
  initialState: INITIAL_SYNC_STATE,
  reducers: {
    cursorAdvanced(state, { payload }: PayloadAction<{ table: TableName; cursor: Cursor }>) {
      state.cursors[payload.table] = payload.cursor;
    },
    syncStateChanged: (state, { payload }: PayloadAction<Partial<SyncState>>) => ({ ...state, ...payload }),
  },
});

export const { cursorAdvanced, syncStateChanged } = syncStateSlice.actions;
