import { combineReducers } from '@reduxjs/toolkit';

import { connectionSlice } from './connectionSlice';
import { databaseReducer } from './database/databaseReducer';
import { draftsSlice } from './draftsSlice';
import { settingsSlice } from './settingsSlice';
import { storageStatusReducer } from './storageStatusReducer';
import { syncStateSlice } from './syncStateSlice';

export const rootReducer = combineReducers({
  settings: settingsSlice.reducer,
  database: databaseReducer,
  drafts: draftsSlice.reducer,
  syncState: syncStateSlice.reducer,
  connection: connectionSlice.reducer,
  storageStatus: storageStatusReducer,
});

export type RootState = ReturnType<typeof rootReducer>;
