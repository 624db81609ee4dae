import { StorageError } from './errors';
import type { KeyValueStorage } from './storage';

/**
 * When AsyncStorage on iOS fails to read a file, it drops the key from the manifest that it holds in memory. A
 * retry would then open the database without that record, and the next write would make the loss permanent. In
 * that case the returned storage rejects every call, until a restart of the app reloads the manifest.
 */
export function guardStorage(storage: KeyValueStorage): KeyValueStorage {
  let droppedKeyCount = 0;

  async function runIfIntact<Result>(operation: () => Promise<Result>): Promise<Result> {
    if (droppedKeyCount > 0) {
      throw new StorageError(
        `A failed read removed droppedKeyCount (${droppedKeyCount}) keys from the manifest`,
      );
    }
    return operation();
  }

  const readEntries: KeyValueStorage['multiGet'] = async (keys) => {
    const previousKeys = await storage.getAllKeys();
    try {
      return await storage.multiGet(keys);
    } catch (error) {
      const remainingKeys = new Set(await storage.getAllKeys());
      droppedKeyCount = previousKeys.filter((key) => !remainingKeys.has(key)).length;
      throw error;
    }
  };

  return {
    getAllKeys: () => runIfIntact(() => storage.getAllKeys()),
    multiGet: (keys) => runIfIntact(() => readEntries(keys)),
    multiSet: (entries) => runIfIntact(() => storage.multiSet(entries)),
    multiRemove: (keys) => runIfIntact(() => storage.multiRemove(keys)),
  };
}
