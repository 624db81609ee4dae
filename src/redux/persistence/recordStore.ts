import { groupBy } from '@/domain/collections';
import type { Services } from '@/services';

import { decodeRecord, decodeValue, encodeRecord } from './recordFormat';

/** At most 750 kB in UTF-8. Android cannot read a row above about 2 MB. */
const MAX_ROW_LENGTH = 250_000;
const PART_SEPARATOR = '#part:';
/** After a failed write, iOS rewrites its manifest only if the next write includes a short value. */
const MANIFEST_REWRITE_ENTRY: [string, string] = ['keyround:manifestRewrite', '1'];

/** Stores named JSON values of any size. Each single record is replaced atomically. */
export interface RecordStore {
  readAll: () => Promise<[name: string, value: unknown][]>;
  /** An undefined value removes its record. */
  write: (records: [name: string, value: unknown][]) => Promise<void>;
  removeAll: () => Promise<void>;
}

function isPartKey(key: string): boolean {
  return key.includes(PART_SEPARATOR);
}

function splitText(text: string): string[] {
  return Array.from({ length: Math.ceil(text.length / MAX_ROW_LENGTH) }, (_, partIndex) =>
    text.slice(partIndex * MAX_ROW_LENGTH, (partIndex + 1) * MAX_ROW_LENGTH),
  );
}

function readValue(text: string, textsByKey: Map<string, string | null>): unknown {
  const record = decodeRecord(text);
  if ('value' in record) return record.value;
  const parts = record.partKeys.map((partKey) => {
    const partText = textsByKey.get(partKey);
    if (!partText) throw new Error(`partKey (${partKey}) is missing from storage`);
    return decodeValue(partText) as string;
  });
  return decodeValue(parts.join(''));
}

export function createRecordStore(
  { storage, createId }: Pick<Services, 'storage' | 'createId'>,
  keyPrefix: string,
): RecordStore {
  /** By record key, every part that may exist in storage, including those of failed writes. */
  let partKeysByRecord = new Map<string, string[]>();
  let hasWriteFailed = false;

  async function setRows(rows: [string, string][]): Promise<void> {
    if (rows.length === 0) return;
    const entries = hasWriteFailed ? [...rows, MANIFEST_REWRITE_ENTRY] : rows;
    hasWriteFailed = true;
    await storage.multiSet(entries);
    hasWriteFailed = false;
  }

  async function removeRows(keys: string[]): Promise<void> {
    if (keys.length > 0) await storage.multiRemove(keys);
  }

  /** Parts get new keys, so the previous version stays whole until the record itself is replaced. */
  function encodeRows(key: string, value: unknown): { row: [string, string]; parts: [string, string][] } {
    const text = encodeRecord({ value });
    if (text.length <= MAX_ROW_LENGTH) return { row: [key, text], parts: [] };
    const parts = splitText(text).map((part): [string, string] => [
      `${key}${PART_SEPARATOR}${createId()}`,
      encodeRecord({ value: part }),
    ]);
    const partKeys = parts.map(([partKey]) => partKey);
    partKeysByRecord.set(key, [...(partKeysByRecord.get(key) ?? []), ...partKeys]);
    return { row: [key, encodeRecord({ partKeys })], parts };
  }

  async function removeObsoleteParts(recordKey: string, obsoleteKeys: string[]): Promise<void> {
    await removeRows(obsoleteKeys);
    const remainingKeys = partKeysByRecord.get(recordKey)?.filter((key) => !obsoleteKeys.includes(key));
    partKeysByRecord.set(recordKey, remainingKeys ?? []);
  }

  async function listKeys(): Promise<string[]> {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  }

  return {
    async readAll() {
      const keys = await listKeys();
      const textsByKey = new Map(keys.length > 0 ? await storage.multiGet(keys) : []);
      partKeysByRecord = groupBy(keys.filter(isPartKey), (key) => key.slice(0, key.indexOf(PART_SEPARATOR)));
      const records: [string, unknown][] = [];
      for (const [key, text] of textsByKey) {
        if (text === null || isPartKey(key)) continue;
        records.push([key.slice(keyPrefix.length), readValue(text, textsByKey)]);
      }
      return records;
    },

    async write(namedRecords) {
      const records = namedRecords.map(([name, value]) => {
        const key = keyPrefix + name;
        return { key, value, obsoletePartKeys: partKeysByRecord.get(key) };
      });
      const encodedRecords = records
        .filter(({ value }) => value !== undefined)
        .map(({ key, value }) => encodeRows(key, value));
      await setRows(encodedRecords.flatMap(({ parts }) => parts));
      await setRows(encodedRecords.map(({ row }) => row));
      await removeRows(records.filter(({ value }) => value === undefined).map(({ key }) => key));
      for (const { key, obsoletePartKeys } of records) {
        if (obsoletePartKeys) await removeObsoleteParts(key, obsoletePartKeys);
      }
    },

    async removeAll() {
      const keys = await listKeys();
      // A record that outlives one of its parts would make every later read fail.
      await removeRows(keys.filter((key) => !isPartKey(key)));
      await removeRows(keys.filter(isPartKey));
    },
  };
}
