import type { Transaction } from 'firebase-admin/firestore';

import type { ContactDetails } from '@/domain/entities/contact';
import type { PropertyDetails, UnitDetails } from '@/domain/entities/property';
import { getAddressKey } from '@/domain/matchKeys';

import type { OrganizationDatabase } from '../database/organizationDatabase';

/** Writes whole documents: the given details and the fields that the server sets. */
export interface RecordWriter {
  writeProperty: (id: string, details: PropertyDetails) => void;
  writeUnit: (id: string, propertyId: string, details: UnitDetails) => void;
  writeContact: (id: string, details: ContactDetails) => void;
}

export function createRecordWriter(
  transaction: Transaction,
  { orgId, getCollection }: OrganizationDatabase,
): RecordWriter {
  const rowFields = { deleted: false, updatedAt: Date.now() };
  return {
    writeProperty(id, details) {
      const property = { ...details, ...rowFields, id, orgId, addressKey: getAddressKey(details) };
      transaction.set(getCollection('properties').doc(id), property);
    },
    writeUnit(id, propertyId, details) {
      transaction.set(getCollection('units').doc(id), { ...details, ...rowFields, id, propertyId });
    },
    writeContact(id, details) {
      transaction.set(getCollection('contacts').doc(id), { ...details, ...rowFields, id, orgId });
    },
  };
}
