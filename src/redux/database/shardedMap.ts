const SHARD_COUNT = 64;

type Shard<Value> = Readonly<Record<string, Value>>;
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
  if (changedShards.size === 0) return map;
  const updatedMap = [...map];
  for (const [shardIndex, shard] of changedShards) updatedMap[shardIndex] = shard;
  return updatedMap;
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

/** Returns the shards of `next` that have another reference than in `previous`. */
export function listChangedShards<Value>(
  previous: ShardedMap<Value>,
  next: ShardedMap<Value>,
): [shardIndex: number, shard: Shard<Value>][] {
  const changedShards: [number, Shard<Value>][] = [];
  if (previous === next) return changedShards;
  next.forEach((shard, shardIndex) => {
    if (shard !== previous[shardIndex]) changedShards.push([shardIndex, shard]);
  });
  return changedShards;
}

export function diffShardedMaps<Value>(previous: ShardedMap<Value>, next: ShardedMap<Value>): string[] {
  return listChangedShards(previous, next).flatMap(([shardIndex, shard]) =>
    diffShards(previous[shardIndex] ?? {}, shard),
  );
}
