export const SHARD_COUNT = 64;

export type Shard<Value> = Readonly<Record<string, Value>>;
/** An immutable map split by key hash, so that an update copies, and a diff compares, only one shard. */
export type ShardedMap<Value> = readonly Shard<Value>[];

/** Storage keys of bucketed aggregates derive from this hash, so it is part of the stored format. */
export function hashKey(key: string): number {
  let hash = 0;
  for (let index = 0; index < key.length; index += 1) hash = (hash * 31 + key.charCodeAt(index)) >>> 0;
  return hash;
}

function getShardIndex(key: string): number {
  return hashKey(key) % SHARD_COUNT;
}

export function createShardedMap<Value>(): ShardedMap<Value> {
  return Array.from({ length: SHARD_COUNT }, () => ({}));
}

export function getEntry<Value>(map: ShardedMap<Value>, key: string): Value | undefined {
  const shard = map[getShardIndex(key)];
  // A key from a link can name a property of Object.prototype.
  return shard && Object.hasOwn(shard, key) ? shard[key] : undefined;
}

/** An undefined value removes its key. */
export function setEntries<Value>(
  map: ShardedMap<Value>,
  entries: Iterable<readonly [string, Value | undefined]>,
): ShardedMap<Value> {
  const changedShards = new Map<number, Record<string, Value>>();
  for (const [key, value] of entries) {
    const shardIndex = getShardIndex(key);
    const shard = changedShards.get(shardIndex) ?? { ...map[shardIndex] };
    changedShards.set(shardIndex, shard);
    if (value === undefined) Reflect.deleteProperty(shard, key);
    else shard[key] = value;
  }
  return changedShards.size === 0
    ? map
    : map.map((shard, shardIndex) => changedShards.get(shardIndex) ?? shard);
}

export function listEntries<Value>(map: ShardedMap<Value>): [string, Value][] {
  return map.flatMap((shard) => Object.entries(shard));
}

/** Returns the keys that were added, removed or given another reference. */
export function diffShards<Value>(previous: Shard<Value>, next: Shard<Value>): string[] {
  if (previous === next) return [];
  return [
    ...Object.keys(next).filter((key) => next[key] !== previous[key]),
    ...Object.keys(previous).filter((key) => !(key in next)),
  ];
}

export function diffShardedMaps<Value>(previous: ShardedMap<Value>, next: ShardedMap<Value>): string[] {
  if (previous === next) return [];
  return next.flatMap((shard, shardIndex) => diffShards(previous[shardIndex] ?? {}, shard));
}
