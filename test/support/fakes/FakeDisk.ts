import type { KeyValueStorage } from '@/services/storage';

import { ANDROID_MAX_ROW_BYTES } from './FakeStorage';

const MAX_INLINE_LENGTH = 1024;

/** By key, the inline value, or null for a value that has its own file. */
type Manifest = Map<string, string | null>;

/**
 * The files under AsyncStorage, with the weaknesses of both platforms: the manifest and value files of
 * RNCAsyncStorage.mm on iOS, and the row limit of Android. A write step replaces or removes one file atomically.
 */
export class FakeDisk {
  manifest: Manifest = new Map();
  files = new Map<string, string>();
  /** Write steps that succeed before the app counts as killed. */
  remainingStepCount = Infinity;
  /** The next read of each of these keys fails. */
  readonly failingReadKeys = new Set<string>();
  isFull: () => boolean = () => false;
  onWriteStep: () => void = () => undefined;
  private runningStorage: KeyValueStorage | null = null;

  /** Returns the AsyncStorage of a new launch. That of the previous launch can no longer write. */
  openStorage(): KeyValueStorage {
    this.runningStorage = new ManifestStorage(this);
    return this.runningStorage;
  }

  /** Returns what a crash at this moment would leave behind. */
  createSnapshot(): FakeDisk {
    return Object.assign(new FakeDisk(), { manifest: this.manifest, files: new Map(this.files) });
  }

  /** Returns false, without running `writeStep`, if the launch of `storage` has ended. */
  runWriteStep(storage: KeyValueStorage, writeStep: () => unknown): boolean {
    if (storage !== this.runningStorage || this.remainingStepCount === 0) return false;
    this.remainingStepCount -= 1;
    writeStep();
    this.onWriteStep();
    return true;
  }
}

function reportResults(results: boolean[]): Promise<void> {
  return results.every(Boolean) ? Promise.resolve() : Promise.reject(new Error('A write step failed'));
}

/** Like the native module, it continues with the next key after an error, and reports errors at the end. */
class ManifestStorage implements KeyValueStorage {
  private readonly disk: FakeDisk;
  private readonly manifest: Manifest;
  private readonly cache = new Map<string, string>();

  constructor(disk: FakeDisk) {
    this.disk = disk;
    this.manifest = new Map(disk.manifest);
  }

  getAllKeys = (): Promise<string[]> => Promise.resolve([...this.manifest.keys()]);

  multiGet = (keys: string[]): Promise<[string, string | null][]> =>
    Promise.all(keys.map(async (key): Promise<[string, string | null]> => [key, await this.readValue(key)]));

  multiSet = (entries: [string, string][]): Promise<void> => {
    const results: boolean[] = [];
    let hasManifestChanged = false;
    for (const [key, value] of entries) {
      if (value.length <= MAX_INLINE_LENGTH) {
        this.removeFile(key);
        this.manifest.set(key, value);
        hasManifestChanged = true;
        continue;
      }
      const isWritten = this.writeFile(() => this.disk.files.set(key, value));
      results.push(isWritten);
      this.cache.set(key, value);
      if (isWritten && this.manifest.get(key) !== null) {
        this.manifest.set(key, null);
        hasManifestChanged = true;
      }
    }
    if (hasManifestChanged) results.push(this.writeManifest());
    return reportResults(results);
  };

  multiRemove = (keys: string[]): Promise<void> => {
    const storedKeys = keys.filter((key) => this.manifest.has(key));
    for (const key of storedKeys) {
      this.removeFile(key);
      this.manifest.delete(key);
    }
    return reportResults(storedKeys.length > 0 ? [this.writeManifest()] : []);
  };

  private readValue(key: string): Promise<string | null> {
    const inlineValue = this.manifest.get(key);
    if (inlineValue !== null) return Promise.resolve(inlineValue ?? null);
    if (this.disk.failingReadKeys.delete(key)) {
      this.manifest.delete(key);
      return Promise.reject(new Error(`The file of key (${key}) is unreadable`));
    }
    const value = this.cache.get(key) ?? this.disk.files.get(key) ?? null;
    if (value === null) this.manifest.delete(key);
    return Buffer.byteLength(value ?? '') > ANDROID_MAX_ROW_BYTES
      ? Promise.reject(new Error(`The row of key (${key}) exceeds the cursor window`))
      : Promise.resolve(value);
  }

  private writeFile(writeStep: () => unknown): boolean {
    return !this.disk.isFull() && this.disk.runWriteStep(this, writeStep);
  }

  private writeManifest(): boolean {
    return this.writeFile(() => (this.disk.manifest = new Map(this.manifest)));
  }

  private removeFile(key: string): void {
    this.cache.delete(key);
    if (this.manifest.get(key) === null) this.disk.runWriteStep(this, () => this.disk.files.delete(key));
  }
}
