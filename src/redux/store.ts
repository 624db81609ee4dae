import {
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistReducer, persistStore, type Persistor } from 'redux-persist';

import type { Services } from '@/services';

import { PERSISTED_SLICES } from './persistence/persistedState';
import { createRecordStore } from './persistence/recordStore';
import { readSettings } from './persistence/settingsStorage';
import { openStorageEngine } from './persistence/storageEngine';
import { rootReducer, type RootState } from './rootReducer';
import { settingsChanged } from './settingsSlice';
import { databaseStored, storageWriteFailed } from './storageStatusReducer';

export interface Persistence {
  /** Resolves when the current state is in storage. Rejects with `StorageError`. */
  waitUntilStored: () => Promise<void>;
  /** Stops persisting further changes. */
  pause: () => void;
  /** Removes the user's records from storage. */
  purge: () => Promise<void>;
}

export interface ThunkServices extends Services {
  persistence: Persistence;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkServices, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkServices, UnknownAction>;
export type AppStore = Omit<Store<RootState>, 'dispatch'> & { dispatch: AppDispatch };

/** Creates the store of the signed-in user, if any. Rejects, having written nothing, if storage is unreadable. */
export async function openStore(services: Services): Promise<{ store: AppStore; persistence: Persistence }> {
  const settings = await readSettings(services.storage);
  const recordStore = createRecordStore(services, `keyround:users:${settings.profile?.user.id ?? ''}:`);
  const engine = await openStorageEngine(recordStore, {
    onStored: ({ database }) => store.dispatch(databaseStored(database)),
    onWriteFailed: () => store.dispatch(storageWriteFailed()),
  });
  const persistence: Persistence = {
    async waitUntilStored() {
      // flush() passes the state to the engine, but resolves even if the write fails.
      await persistor.flush();
      await engine.writePendingRecords();
    },
    pause() {
      void persistor.flush();
      persistor.pause();
    },
    purge: engine.removeItem,
  };

  const persistConfig = {
    key: 'root',
    storage: engine,
    whitelist: [...PERSISTED_SLICES],
    serialize: false,
    deserialize: false,
    timeout: 0,
  };
  const store = configureStore({
    reducer: persistReducer<RootState>(persistConfig, rootReducer),
    // Both checks traverse the whole database on every action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { ...services, persistence } },
        immutableCheck: false,
        serializableCheck: false,
      }),
  }) as AppStore;
  const persistor = await new Promise<Persistor>((resolve) => {
    const createdPersistor = persistStore(store, null, () => resolve(createdPersistor));
  });
  store.dispatch(settingsChanged(settings));
  store.dispatch(databaseStored(store.getState().database));
  return { store, persistence };
}
