import pLimit from 'p-limit';

import { StorageError } from '@/services/errors';

import {
  assembleState,
  getRecordValue,
  listChangedRecordNames,
  SYNC_STATE_RECORD,
  type PersistedState,
} from './persistedState';
import type { RecordStore } from './recordStore';

export interface StorageEngine {
  getItem: () => Promise<PersistedState>;
  setItem: (key: string, state: PersistedState) => Promise<void>;
  /** Removes every record of the user. */
  removeItem: () => Promise<void>;
  /** Resolves when the last state passed to `setItem` is stored. Rejects with `StorageError`. */
  writePendingRecords: () => Promise<void>;
}

export interface StorageListener {
  onStored: (state: PersistedState) => void;
  onWriteFailed: () => void;
}

/**
 * Opens the redux-persist storage engine, which writes only the records whose reference changed. It reads
 * before it returns, because redux-persist overwrites storage with the initial state after a failed read.
 */
export async function openStorageEngine(
  recordStore: RecordStore,
  listener: StorageListener,
): Promise<StorageEngine> {
  let latestState = assembleState(await recordStore.readAll());
  const pendingNames = new Set<string>();
  const runExclusively = pLimit(1);

  async function writeRecords(): Promise<void> {
    if (pendingNames.size === 0) return;
    const state = latestState;
    const names = [...pendingNames];
    pendingNames.clear();
    try {
      const contentNames = names.filter((name) => name !== SYNC_STATE_RECORD);
      await recordStore.write(contentNames.map((name) => [name, getRecordValue(state, name)]));
      // A cursor that is stored before its rows would skip them after a crash.
      if (names.includes(SYNC_STATE_RECORD)) await recordStore.write([[SYNC_STATE_RECORD, state.syncState]]);
    } catch (error) {
      for (const name of names) pendingNames.add(name);
      listener.onWriteFailed();
      throw new StorageError(`Write of ${names.length} records failed`, { cause: error });
    }
    listener.onStored(state);
  }

  async function removeRecords(): Promise<void> {
    // The cursors go first, so that an interrupted removal is followed by a complete pull.
    await recordStore.write([[SYNC_STATE_RECORD, undefined]]);
    await recordStore.removeAll();
  }

  return {
    getItem: () => Promise.resolve(latestState),
    setItem(_key, { database, drafts, syncState }) {
      // redux-persist mutates the object that it passes, so the engine retains a copy.
      const nextState = { database, drafts, syncState };
      for (const name of listChangedRecordNames(latestState, nextState)) pendingNames.add(name);
      latestState = nextState;
      // `listener.onWriteFailed` has reported the failure, and the records stay pending.
      return runExclusively(writeRecords).catch(() => undefined);
    },
    removeItem: () => runExclusively(removeRecords),
    writePendingRecords: () => runExclusively(writeRecords),
  };
}
