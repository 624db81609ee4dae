/** Each record carries the version, so that a migration can stop between two writes and resume. */
const FORMAT_VERSION = 1;

/**
 * AsyncStorage on iOS keeps values of up to 1,024 characters in a manifest and longer ones in files. A crash
 * while a value crosses that length loses it, so every value is padded beyond it.
 */
const MIN_VALUE_LENGTH = 1025;

/** A record too long for one storage row lists the keys of its parts instead of holding a value. */
export type StoredRecord = { value: unknown } | { partKeys: string[] };

/** The data was stored by a newer version of the app, and must not be modified. */
export class NewerFormatError extends Error {
  override readonly name = 'NewerFormatError';
}

export function encodeRecord(record: StoredRecord): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, ...record }).padEnd(MIN_VALUE_LENGTH);
}

export function decodeRecord(text: string): StoredRecord {
  const record = JSON.parse(text) as StoredRecord & { formatVersion: number };
  if (record.formatVersion > FORMAT_VERSION) {
    throw new NewerFormatError(
      `formatVersion (${record.formatVersion}) exceeds FORMAT_VERSION (${FORMAT_VERSION})`,
    );
  }
  return record;
}

/** Decodes a record that is not split into parts. */
export function decodeValue(text: string): unknown {
  const record = decodeRecord(text);
  if (!('value' in record)) throw new Error('Expected a record with a value, but it has partKeys');
  return record.value;
}
