import { randomUUID } from 'node:crypto';

import type { Query, Transaction } from 'firebase-admin/firestore';

import { splitIntoChunks } from '@/domain/collections';
import type { ImportBatch } from '@/domain/import/importBatches';
import { countRecords, type ImportCounts } from '@/domain/import/importCounts';
import {
  needsWrite,
  planImport,
  type PropertyPlan,
  type StoredRecords,
  type TenantPlan,
} from '@/domain/import/planImport';
import { getAddressKey } from '@/domain/matchKeys';

import type { OrganizationDatabase } from '../database/organizationDatabase';
import { readRows } from '../database/readRows';
import { createRecordWriter, type RecordWriter } from './createRecordWriter';

/** Firestore's limit for an `in` filter. */
const MAX_FILTER_VALUE_COUNT = 30;

/** Reads the properties that `batch` can match, with their units and contacts. */
async function readCandidates(
  transaction: Transaction,
  { getCollection }: OrganizationDatabase,
  batch: ImportBatch,
): Promise<StoredRecords> {
  async function readRowsByField<Row>(
    query: Query<Row>,
    field: keyof Row & string,
    values: string[],
  ): Promise<Row[]> {
    const chunks = splitIntoChunks([...new Set(values)], MAX_FILTER_VALUE_COUNT);
    return (
      await Promise.all(chunks.map((chunk) => readRows(transaction, query.where(field, 'in', chunk))))
    ).flat();
  }

  const externalIds = batch.properties.flatMap(({ externalId }) => externalId ?? []);
  const matches = await Promise.all([
    readRowsByField(getCollection('properties'), 'id', batch.matchedPropertyIds),
    readRowsByField(getCollection('properties'), 'externalId', externalIds),
    readRowsByField(getCollection('properties'), 'addressKey', batch.properties.map(getAddressKey)),
  ]);
  const propertiesById = new Map(matches.flat().map((property) => [property.id, property]));
  const [units, contacts] = await Promise.all([
    readRowsByField(getCollection('units'), 'propertyId', [...propertiesById.keys()]),
    readRowsByField(getCollection('contacts'), 'propertyId', [...propertiesById.keys()]),
  ]);
  return { properties: [...propertiesById.values()], units, contacts };
}

function writePropertyPlan(writer: RecordWriter, property: PropertyPlan): void {
  const propertyId = property.stored?.id ?? randomUUID();

  function writeTenants(tenants: TenantPlan[], unitId: string | null): void {
    for (const { stored, details } of tenants.filter(needsWrite))
      writer.writeContact(stored?.id ?? randomUUID(), { ...details, propertyId, unitId });
  }

  if (needsWrite(property)) writer.writeProperty(propertyId, property.details);
  writeTenants(property.tenants, null);
  for (const unit of property.units) {
    const unitId = unit.stored?.id ?? randomUUID();
    if (needsWrite(unit)) writer.writeUnit(unitId, propertyId, unit.details);
    writeTenants(unit.tenants, unitId);
  }
}

/**
 * Matches and writes in one serializable transaction, so neither a stale local database nor a concurrent import
 * creates a duplicate.
 */
export async function importBatch(
  transaction: Transaction,
  database: OrganizationDatabase,
  batch: ImportBatch,
): Promise<ImportCounts> {
  const plan = planImport(batch.properties, await readCandidates(transaction, database, batch));
  const writer = createRecordWriter(transaction, database);
  for (const property of plan) writePropertyPlan(writer, property);
  return countRecords(plan);
}
