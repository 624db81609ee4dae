import { z } from 'zod';

import { idSchema } from '../primitives';
import {
  importedPropertySchema,
  type ImportedProperty,
  type ImportedTenant,
  type ImportedUnit,
} from './importedRecords';
import { needsWrite, type PropertyPlan, type TenantPlan } from './planImport';

/** A batch is one transaction, which must end well within the request timeout. */
const MAX_BATCH_RECORD_COUNT = 400;

function countUnitRecords({ tenants }: ImportedUnit): number {
  return 1 + tenants.length;
}

function countPropertyRecords({ units, tenants }: ImportedProperty): number {
  return units.reduce((sum, unit) => sum + countUnitRecords(unit), 1 + tenants.length);
}

export const importBatchSchema = z.strictObject({
  properties: z
    .array(importedPropertySchema)
    .refine(
      (properties) =>
        properties.reduce((sum, property) => sum + countPropertyRecords(property), 0) <=
        MAX_BATCH_RECORD_COUNT,
      `The record count exceeds MAX_BATCH_RECORD_COUNT (${MAX_BATCH_RECORD_COUNT})`,
    ),
  /** The stored properties that the preview matched. A query finds an external ID only in its exact spelling. */
  matchedPropertyIds: z.array(idSchema).max(MAX_BATCH_RECORD_COUNT),
});
export type ImportBatch = z.infer<typeof importBatchSchema>;

function listTenantsToWrite(tenants: readonly TenantPlan[]): ImportedTenant[] {
  return tenants.filter(needsWrite).map(({ source }) => source);
}

/**
 * Packs the new and changed records, with the property and unit that they belong to, into batches. A large
 * property continues in the next batch.
 */
export function createImportBatches(plan: readonly PropertyPlan[]): ImportBatch[] {
  const batches: ImportBatch[] = [];
  let recordCount = 0;

  /** Appends the property without children to a batch that has space for `childCount` more records. */
  function appendProperty({ source, stored }: PropertyPlan, childCount: number): ImportedProperty {
    let batch = batches.at(-1);
    if (!batch || recordCount + 1 + childCount > MAX_BATCH_RECORD_COUNT) {
      batch = { properties: [], matchedPropertyIds: [] };
      batches.push(batch);
      recordCount = 0;
    }
    const entry = { ...source, units: [], tenants: [] };
    batch.properties.push(entry);
    if (stored) batch.matchedPropertyIds.push(stored.id);
    recordCount += 1;
    return entry;
  }

  // Stored properties come first, because a new one may have the previous address of a changed one.
  for (const property of [...plan.filter(({ stored }) => stored), ...plan.filter(({ stored }) => !stored)]) {
    const tenants = listTenantsToWrite(property.tenants);
    const units = property.units
      .filter((unit) => needsWrite(unit) || unit.tenants.some(needsWrite))
      .map((unit) => ({ ...unit.source, tenants: listTenantsToWrite(unit.tenants) }));
    if (!needsWrite(property) && units.length === 0 && tenants.length === 0) continue;

    let entry = appendProperty(property, 0);
    const reserveRecords = (childCount: number): ImportedProperty => {
      if (recordCount + childCount > MAX_BATCH_RECORD_COUNT) entry = appendProperty(property, childCount);
      recordCount += childCount;
      return entry;
    };
    for (const unit of units) reserveRecords(countUnitRecords(unit)).units.push(unit);
    for (const tenant of tenants) reserveRecords(1).tenants.push(tenant);
  }
  return batches;
}
