import { getCodeKey } from '../matchKeys';

interface Identified {
  externalId?: string | null;
}

function appendToGroup<Item>(groups: Map<string, Set<Item>>, key: string, item: Item): void {
  groups.set(key, (groups.get(key) ?? new Set<Item>()).add(item));
}

/**
 * Finds the record that another one describes: by external ID, or else by a natural key such as the address.
 * Two records with different external IDs never match.
 */
export class RecordIndex<Key extends object, Item extends Key & Identified> {
  private readonly getKey: (record: Key) => string;
  private readonly byExternalId = new Map<string, Item>();
  private readonly byKey = new Map<string, Set<Item>>();
  private readonly withoutIdByKey = new Map<string, Set<Item>>();

  constructor(getKey: (record: Key) => string, items: readonly Item[]) {
    this.getKey = getKey;
    for (const item of items) this.add(item);
  }

  /** Must be called again after `item.externalId` is set. */
  add(item: Item): void {
    const key = this.getKey(item);
    appendToGroup(this.byKey, key, item);
    if (item.externalId) {
      this.byExternalId.set(getCodeKey(item.externalId), item);
      this.withoutIdByKey.get(key)?.delete(item);
    } else {
      appendToGroup(this.withoutIdByKey, key, item);
    }
  }

  /** Removes `item` from the index by key. It stays in the index by external ID. */
  removeKey(item: Item): void {
    const key = this.getKey(item);
    this.byKey.get(key)?.delete(item);
    this.withoutIdByKey.get(key)?.delete(item);
  }

  findByExternalId({ externalId }: Identified): Item | undefined {
    return externalId ? this.byExternalId.get(getCodeKey(externalId)) : undefined;
  }

  findMatch(record: Key & Identified): Item | 'ambiguous' | undefined {
    const identifiedItem = this.findByExternalId(record);
    if (identifiedItem) return identifiedItem;
    const candidates = (record.externalId ? this.withoutIdByKey : this.byKey).get(this.getKey(record));
    return candidates && candidates.size > 1 ? 'ambiguous' : candidates?.values().next().value;
  }
}
