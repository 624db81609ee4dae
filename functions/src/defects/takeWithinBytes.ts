/** Returns the leading items whose JSON fits in `maxBytes`. */
export function takeWithinBytes<Item>(items: readonly Item[], maxBytes: number): Item[] {
  let byteCount = 0;
  return items.filter((item) => {
    byteCount += Buffer.byteLength(JSON.stringify(item));
    return byteCount <= maxBytes;
  });
}
