import { formatAddress } from '@/domain/entities/property';

import { readRequiredRow } from '../database/readRows';
import type { ProcessTransaction } from './processTransaction';

/** Returns the address of the property, followed by the label of the unit if the process has one. */
export async function readSiteAddress({
  context,
  transaction,
  process,
}: ProcessTransaction): Promise<string> {
  const { getCollection } = context.database;
  const property = await readRequiredRow(transaction, getCollection('properties').doc(process.propertyId));
  if (!process.unitId) return formatAddress(property);
  const unit = await readRequiredRow(transaction, getCollection('units').doc(process.unitId));
  return `${formatAddress(property)}, ${unit.label}`;
}
