import type { Transaction } from 'firebase-admin/firestore';

import { RefusalError } from '@/domain/refusal';

import type { OrganizationDatabase } from '../database/organizationDatabase';
import { readRequiredRow } from '../database/readRows';

/** Throws `RefusalError` unless the referenced rows exist and the unit belongs to the property. */
export async function validateSite(
  transaction: Transaction,
  database: OrganizationDatabase,
  { propertyId, unitId }: { propertyId: string | null; unitId: string | null },
): Promise<void> {
  if (propertyId) await readRequiredRow(transaction, database.getCollection('properties').doc(propertyId));
  if (!unitId) return;
  const unit = await readRequiredRow(transaction, database.getCollection('units').doc(unitId));
  if (unit.propertyId !== propertyId) {
    throw new RefusalError(
      'invalid_input',
      `unitId (${unitId}) does not belong to propertyId (${String(propertyId)})`,
    );
  }
}
