import { getAddressKey } from '../matchKeys';
import type { ImportField } from './columnMapping';
import { RejectedRowError, type RowDiagnostic } from './diagnostics';
import {
  getTenantKey,
  getUnitKey,
  MAX_TENANTS_PER_UNIT,
  type ImportedProperty,
  type ImportedTenant,
  type ImportedUnit,
} from './importedRecords';
import type { ImportedRow } from './parseRow';
import { RecordIndex } from './RecordIndex';

type ImportedRecord = ImportedProperty | ImportedUnit | ImportedTenant;

/** How two rows that name the same record are combined. Each map gives the column of a record field. */
interface MergeRules<Item> {
  getKey: (item: Item) => string;
  keyField: ImportField;
  formatKey: (item: Item) => string;
  /** A difference means that the rows describe different things, and rejects the later row. */
  strictFields: [keyof Item, ImportField][];
  /** A difference gives a warning, and the first value is kept. */
  lenientFields: [keyof Item, ImportField][];
}

const PROPERTY_RULES: MergeRules<ImportedProperty> = {
  getKey: getAddressKey,
  keyField: 'street',
  formatKey: ({ street, postcode }) => `${street}, ${postcode}`,
  strictFields: [],
  lenientFields: [
    ['name', 'name'],
    ['city', 'city'],
    ['lat', 'lat'],
    ['lng', 'lng'],
  ],
};

const UNIT_RULES: MergeRules<ImportedUnit> = {
  getKey: getUnitKey,
  keyField: 'unitLabel',
  formatKey: ({ label }) => label,
  strictFields: [
    ['floor', 'floor'],
    ['areaM2', 'areaM2'],
  ],
  lenientFields: [['occupied', 'occupied']],
};

const TENANT_RULES: MergeRules<ImportedTenant> = {
  getKey: getTenantKey,
  keyField: 'tenantName',
  formatKey: ({ name }) => name,
  strictFields: [],
  lenientFields: [
    ['phone', 'tenantPhone'],
    ['email', 'tenantEmail'],
  ],
};

/** False for a value that the row left out, including the name that a property takes from its street. */
function isStated<Item extends ImportedRecord>(item: Item, key: keyof Item): boolean {
  return item[key] !== null && !(key === 'name' && 'street' in item && item.name === item.street);
}

export interface RowMerger {
  /** The distinct properties of the merged rows, with their units and tenants. */
  properties: ImportedProperty[];
  /** Returns the row with the merged records in place of its own. Throws `RejectedRowError`, having merged nothing. */
  mergeRow: (row: ImportedRow) => { mergedRow: ImportedRow; warnings: RowDiagnostic[] };
}

interface PreparedMerge<Item> {
  /** The record of an earlier row, or else the new one. */
  record: Item;
  isNew: boolean;
  warnings: RowDiagnostic[];
  applyMerge: () => void;
}

/** Combines the rows of a file, which repeat a property for each unit and a unit for each tenant. */
export function createRowMerger(): RowMerger {
  const properties: ImportedProperty[] = [];
  const firstLineNumbers = new Map<ImportedRecord, number>();
  const indexesByList = new Map<ImportedRecord[], unknown>();

  function getIndex<Item extends ImportedRecord>(
    siblings: Item[],
    rules: MergeRules<Item>,
  ): RecordIndex<Item, Item> {
    if (!indexesByList.has(siblings)) indexesByList.set(siblings, new RecordIndex(rules.getKey, siblings));
    return indexesByList.get(siblings) as RecordIndex<Item, Item>;
  }

  function prepareMerge<Item extends ImportedRecord>(
    siblings: Item[],
    item: Item,
    rules: MergeRules<Item>,
    lineNumber: number,
  ): PreparedMerge<Item> {
    const index = getIndex(siblings, rules);
    const match = index.findMatch(item);
    if (match === undefined) {
      const applyMerge = (): void => {
        siblings.push(item);
        index.add(item);
        firstLineNumbers.set(item, lineNumber);
      };
      return { record: item, isNew: true, warnings: [], applyMerge };
    }

    const keyCell = { lineNumber, field: rules.keyField, value: rules.formatKey(item) };
    if (match === 'ambiguous') throw new RejectedRowError({ ...keyCell, code: 'ambiguous_match' });
    const conflict = {
      ...keyCell,
      code: 'conflicting_value',
      firstLineNumber: firstLineNumbers.get(match),
    } as const;
    if (rules.getKey(match) !== rules.getKey(item)) throw new RejectedRowError(conflict);

    const listConflicts = (fields: [keyof Item, ImportField][]): RowDiagnostic[] =>
      fields
        .filter(([key]) => isStated(match, key) && isStated(item, key) && match[key] !== item[key])
        .map(([key, field]) => ({ ...conflict, field, value: String(item[key]) }));
    const [strictConflict] = listConflicts(rules.strictFields);
    if (strictConflict) throw new RejectedRowError(strictConflict);

    const applyMerge = (): void => {
      for (const key of Object.keys(item) as (keyof Item)[]) {
        if (!isStated(match, key) && isStated(item, key)) match[key] = item[key];
      }
      index.add(match);
    };
    return { record: match, isNew: false, warnings: listConflicts(rules.lenientFields), applyMerge };
  }

  function mergeRow({ lineNumber, ...row }: ImportedRow): ReturnType<RowMerger['mergeRow']> {
    const property = prepareMerge(properties, row.property, PROPERTY_RULES, lineNumber);
    const unit = row.unit && prepareMerge(property.record.units, row.unit, UNIT_RULES, lineNumber);
    const { tenants } = (unit ?? property).record;
    const tenant = row.tenant && prepareMerge(tenants, row.tenant, TENANT_RULES, lineNumber);
    if (unit && tenant?.isNew && tenants.length >= MAX_TENANTS_PER_UNIT)
      throw new RejectedRowError({ lineNumber, code: 'too_many_tenants' });

    const merges = [property, unit, tenant].filter((merge) => merge !== null);
    for (const { applyMerge } of merges) applyMerge();
    return {
      mergedRow: {
        lineNumber,
        property: property.record,
        unit: unit?.record ?? null,
        tenant: tenant?.record ?? null,
      },
      warnings: merges.flatMap(({ warnings }) => warnings),
    };
  }

  return { properties, mergeRow };
}
