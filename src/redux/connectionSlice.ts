import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { rowsPulled } from './database/actions';

export type CycleOutcome = 'completed' | 'unreachable' | 'session_expired' | 'user_inactive' | 'failed';

export interface ConnectionState {
  isNetworkConnected: boolean;
  isSyncing: boolean;
  /** Null until the first cycle since launch has ended. */
  lastOutcome: CycleOutcome | null;
  /** Rows received in the running cycle. */
  pulledRowCount: number;
}

const initialState: ConnectionState = {
  isNetworkConnected: true,
  isSyncing: false,
  lastOutcome: null,
  pulledRowCount: 0,
};

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    networkChanged(state, { payload }: PayloadAction<boolean>) {
      state.isNetworkConnected = payload;
    },
    cycleStarted(state) {
      state.isSyncing = true;
      state.pulledRowCount = 0;
    },
    cycleEnded(state, { payload }: PayloadAction<CycleOutcome>) {
      state.isSyncing = false;
      state.lastOutcome = payload;
    },
  },
  extraReducers(builder) {
    builder.addCase(rowsPulled, (state, { payload: { rows } }) => {
      if (state.isSyncing) state.pulledRowCount += rows.length;
    });
  },
});

export const { networkChanged, cycleStarted, cycleEnded } = connectionSlice.actions;
