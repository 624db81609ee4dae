export function splitIntoChunks<Item>(items: readonly Item[], chunkSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, chunkIndex) =>
    items.slice(chunkIndex * chunkSize, (chunkIndex + 1) * chunkSize),
  );
}

/** `Map.groupBy`, which Hermes and Node 20 lack. */
export function groupBy<Item, Key>(items: Iterable<Item>, getKey: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function haveEqualItems<Item>(
  first: readonly Item[],
  second: readonly Item[],
  isEqual: (firstItem: Item, secondItem: Item) => boolean = Object.is,
): boolean {
  if (first === second) return true;
  return first.length === second.length && first.every((item, index) => isEqual(item, second[index] as Item));
}

/** Removes `item` if `items` contains it, and appends it otherwise. */
export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((candidate) => candidate !== item) : [...items, item];
}

/** Of rows with the same ID, the last one is kept. The key type allows a lookup by a nullable reference. */
export function indexById<Row extends { id: string }>(rows: readonly Row[]): Map<string | null, Row> {
  return new Map(rows.map((row) => [row.id, row]));
}

export function insertItem<Item>(items: readonly Item[], index: number, item: Item): Item[] {
  return [...items.slice(0, index), item, ...items.slice(index)];
}

/** Returns a copy in which `item` has `targetIndex`. */
export function moveItem<Item>(items: readonly Item[], item: Item, targetIndex: number): Item[] {
  const otherItems = items.filter((candidate) => candidate !== item);
  return insertItem(otherItems, targetIndex, item);
}
