import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import { EMPTY_DATABASE, type Database } from './database/aggregate';

export interface StorageStatus {
  /** The last version of the database that storage has confirmed. */
  storedDatabase: Database;
  hasWriteFailed: boolean;
}

export const databaseStored = createAction<Database>('storageStatus/databaseStored');
export const storageWriteFailed = createAction('storageStatus/writeFailed');

const INITIAL_STATUS: StorageStatus = { storedDatabase: EMPTY_DATABASE, hasWriteFailed: false };

/** Not a `createSlice` reducer, because Immer would deep-freeze `storedDatabase`. */
export function storageStatusReducer(
  status: StorageStatus = INITIAL_STATUS,
  action: UnknownAction,
): StorageStatus {
  if (databaseStored.match(action)) return { storedDatabase: action.payload, hasWriteFailed: false };
  if (storageWriteFailed.match(action)) return { ...status, hasWriteFailed: true };
  return status;
}
