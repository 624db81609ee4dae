import type { KeyValueStorage } from '@/services/storage';

export const ANDROID_MAX_ROW_BYTES = 2_000_000;

/** AsyncStorage in memory. Like Android, it stores a row above 2 MB but cannot read it. */
export class FakeStorage implements KeyValueStorage {
  readonly rows = new Map<string, string>();
  /** The entries of each successful `multiSet`. */
  readonly writes: [string, string][][] = [];
  areReadsFailing = false;
  areWritesFailing = false;

  getAllKeys = (): Promise<string[]> => Promise.resolve([...this.rows.keys()]);

  multiGet = (keys: string[]): Promise<[string, string | null][]> => {
    const oversizedKey = keys.find(
      (key) => Buffer.byteLength(this.rows.get(key) ?? '') > ANDROID_MAX_ROW_BYTES,
    );
    if (oversizedKey)
      return Promise.reject(new Error(`The row of key (${oversizedKey}) exceeds the cursor window`));
    if (this.areReadsFailing) return Promise.reject(new Error('areReadsFailing is set'));
    return Promise.resolve(keys.map((key) => [key, this.rows.get(key) ?? null]));
  };

  multiSet = (entries: [string, string][]): Promise<void> => {
    if (this.areWritesFailing) return Promise.reject(new Error('areWritesFailing is set'));
    for (const [key, value] of entries) this.rows.set(key, value);
    this.writes.push(entries);
    return Promise.resolve();
  };

  multiRemove = (keys: string[]): Promise<void> => {
    if (this.areWritesFailing) return Promise.reject(new Error('areWritesFailing is set'));
    for (const key of keys) this.rows.delete(key);
    return Promise.resolve();
  };
}
