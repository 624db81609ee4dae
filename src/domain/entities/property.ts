import { z } from 'zod';

import { nameSchema, type SyncedRow } from '../primitives';

export const MAX_POSTCODE_LENGTH = 12;
export const FLOOR_RANGE = { min: -20, max: 200 };
const MAX_AREA_M2 = 1_000_000;
/** The `occupied` value of a new unit whose input omits it. */
export const DEFAULT_OCCUPIED = true;

/** The fields that an admin enters or imports. */
export const propertyDetailsSchema = z.strictObject({
  /** ID in the system that the property was imported from. */
  externalId: nameSchema.nullable(),
  name: nameSchema,
  street: nameSchema,
  postcode: nameSchema.max(MAX_POSTCODE_LENGTH),
  city: nameSchema,
  lat: z.number().min(-90).max(90).nullable(),
  lng: z.number().min(-180).max(180).nullable(),
});
export type PropertyDetails = z.infer<typeof propertyDetailsSchema>;

export interface Property extends SyncedRow, PropertyDetails {
  orgId: string;
  /** `getAddressKey` of the property. The server sets it, and queries it during an import. */
  addressKey?: string;
  updatedAt: number;
}

export const unitDetailsSchema = z.strictObject({
  /** Unique within the property. */
  externalId: nameSchema.nullable(),
  label: nameSchema,
  /** 0 is the ground floor. */
  floor: z.int().min(FLOOR_RANGE.min).max(FLOOR_RANGE.max).nullable(),
  areaM2: z.number().min(0).max(MAX_AREA_M2).nullable(),
  occupied: z.boolean(),
});
export type UnitDetails = z.infer<typeof unitDetailsSchema>;

export interface Unit extends SyncedRow, UnitDetails {
  propertyId: string;
  updatedAt: number;
}

/** A unit, or the whole property if `unitId` is absent. */
export interface Site {
  propertyId: string;
  unitId?: string;
}

/** A row of a unit also belongs to the site of its whole property. */
export function isAtSite(row: { propertyId: string | null; unitId: string | null }, site: Site): boolean {
  return row.propertyId === site.propertyId && (site.unitId === undefined || row.unitId === site.unitId);
}

export function formatAddress(property: Pick<Property, 'street' | 'postcode' | 'city'>): string {
  return `${property.street}, ${property.postcode} ${property.city}`;
}

/** Returns the line below the street. A property without a name of its own has its street as `name`. */
export function formatPropertySubtitle({ name, street, postcode, city }: PropertyDetails): string {
  return name === street ? `${postcode} ${city}` : `${name} · ${postcode} ${city}`;
}
