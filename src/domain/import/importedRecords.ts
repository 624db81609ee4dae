import { z } from 'zod';

import { contactDetailsSchema } from '../entities/contact';
import { propertyDetailsSchema, unitDetailsSchema } from '../entities/property';
import { getMatchKey } from '../matchKeys';
import { normalizeSearchText } from '../searchText';

// In these records, null means that the file does not state the value, so the stored one is kept.

/** A unit and its tenants must fit into one batch. */
export const MAX_TENANTS_PER_UNIT = 50;

const importedTenantSchema = contactDetailsSchema.pick({ name: true, phone: true, email: true });
export type ImportedTenant = z.infer<typeof importedTenantSchema>;

const importedUnitSchema = unitDetailsSchema.extend({
  occupied: z.boolean().nullable(),
  tenants: z.array(importedTenantSchema).max(MAX_TENANTS_PER_UNIT),
});
/** Without a label in the file, `label` equals `externalId`. */
export type ImportedUnit = z.infer<typeof importedUnitSchema>;

export const importedPropertySchema = propertyDetailsSchema.extend({
  units: z.array(importedUnitSchema),
  /** Tenants in rows without a unit. */
  tenants: z.array(importedTenantSchema),
});
/** Without a name in the file, `name` equals `street`. */
export type ImportedProperty = z.infer<typeof importedPropertySchema>;

export function getUnitKey({ label }: { label: string }): string {
  return getMatchKey(label).replace(/(^|\D)0+(?=\d)/g, '$1');
}

/** Returns the same key for "Müller, Anna" and "Anna Müller". */
export function getTenantKey({ name }: { name: string }): string {
  return normalizeSearchText(name).split(' ').map(getMatchKey).sort().join(' ');
}
