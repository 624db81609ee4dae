import { StorageError } from './errors';
import type { KeyValueStorage } from './storage';

/**
 * When AsyncStorage on iOS fails to read a file, it drops the key from the manifest that it holds in memory. A
 * retry would then open the database without that record, and the next write would make the loss permanent. In
 * that case the returned storage rejects every call, until a restart of the app reloads the manifest.
 */
export function guardStorage(storage: KeyValueStorage): KeyValueStorage {
  let listedKeys: readonly string[] = [];
  let droppedKeyCount = 0;

  async function runIfIntact<Result>(operation: () => Promise<Result>): Promise<Result> {
    if (droppedKeyCount > 0) {
      throw new StorageError(
        `A failed read left droppedKeyCount (${droppedKeyCount}) keys out of the manifest`,
      );
    }
    return operation();
  }

  async function countDroppedKeys(requestedKeys: string[]): Promise<number> {
    const previousKeys = new Set(listedKeys);
    const currentKeys = new Set(await storage.getAllKeys());
    return requestedKeys.filter((key) => previousKeys.has(key) && !currentKeys.has(key)).length;
  }

  return {
    async getAllKeys() {
      listedKeys = await runIfIntact(() => storage.getAllKeys());
      return listedKeys;
    },
    multiGet: (keys) =>
      runIfIntact(() =>
        storage.multiGet(keys).catch(async (error: unknown) => {
          droppedKeyCount = await countDroppedKeys(keys);
          throw error;
        }),
      ),
    multiSet: (entries) => runIfIntact(() => storage.multiSet(entries)),
    multiRemove: (keys) => runIfIntact(() => storage.multiRemove(keys)),
  };
}
