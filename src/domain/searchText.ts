/** Lowercases `text` and removes accents and punctuation, so that "muhlenstr" occurs in "Mühlenstraße". */
export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ß/g, 'ss')
    .replace(/[\s.,;:/()·-]+/g, ' ')
    .trim();
}

/**
 * Normalizes the text of each item once, and returns a function that finds the items containing every term
 * of a query.
 */
export function createSearch<Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
): (query: string) => readonly Item[] {
  let entries: { item: Item; text: string }[] | undefined;
  return (query) => {
    const normalizedQuery = normalizeSearchText(query);
    if (normalizedQuery === '') return items;
    entries ??= items.map((item) => ({ item, text: normalizeSearchText(getText(item)) }));
    let matches = entries;
    for (const term of normalizedQuery.split(' '))
      matches = matches.filter(({ text }) => text.includes(term));
    return matches.map(({ item }) => item);
  };
}

/**
 * Returns a copy in natural order, in which "Flat 2" precedes "Flat 10". It compares precomputed keys, because
 * each `Intl.Collator` comparison in Hermes is a call into the platform.
 */
export function sortByText<Item>(items: readonly Item[], getText: (item: Item) => string): Item[] {
  return items
    .map((item) => ({
      item,
      sortKey: normalizeSearchText(getText(item)).replace(/\d+/g, (digits) => digits.padStart(10, '0')),
    }))
    .sort((first, second) => Number(first.sortKey > second.sortKey) - Number(first.sortKey < second.sortKey))
    .map(({ item }) => item);
}
