import type { SyncedRow } from '../primitives';

export interface Property extends SyncedRow {
  orgId: string;
  /** ID in the system that the property was imported from. */
  externalId: string | null;
  name: string;
  street: string;
  postcode: string;
  city: string;
  lat: number | null;
  lng: number | null;
  updatedAt: number;
}

export interface Unit extends SyncedRow {
  propertyId: string;
  externalId: string | null;
  label: string;
  floor: number | null;
  areaM2: number | null;
  occupied: boolean;
  updatedAt: number;
}

export function formatAddress(property: Pick<Property, 'street' | 'postcode' | 'city'>): string {
  return `${property.street}, ${property.postcode} ${property.city}`;
}
