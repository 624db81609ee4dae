import { getChangedFields } from '../changedFields';
import { groupBy } from '../collections';
import type { Contact, ContactDetails } from '../entities/contact';
import {
  DEFAULT_OCCUPIED,
  type Property,
  type PropertyDetails,
  type Unit,
  type UnitDetails,
} from '../entities/property';
import { getAddressKey, getCodeKey } from '../matchKeys';
import {
  getTenantKey,
  getUnitKey,
  type ImportedProperty,
  type ImportedTenant,
  type ImportedUnit,
} from './importedRecords';
import { RecordIndex } from './RecordIndex';

/** An `ambiguous` record matches several stored ones. It is skipped with its units and tenants. */
export const RECORD_STATUSES = ['new', 'changed', 'unchanged', 'ambiguous'] as const;
export type RecordStatus = (typeof RECORD_STATUSES)[number];

export interface RecordPlan<Source = object, Details = object> {
  source: Source;
  status: RecordStatus;
  stored: (Details & { id: string }) | undefined;
  /** The values after the import. */
  details: Details;
}

type TenantDetails = Omit<ContactDetails, 'propertyId' | 'unitId'>;
export type TenantPlan = RecordPlan<ImportedTenant, TenantDetails>;

export interface UnitPlan extends RecordPlan<ImportedUnit, UnitDetails> {
  tenants: TenantPlan[];
}

export interface PropertyPlan extends RecordPlan<ImportedProperty, PropertyDetails> {
  units: UnitPlan[];
  tenants: TenantPlan[];
}

export interface StoredRecords {
  properties: readonly Property[];
  units: readonly Unit[];
  contacts: readonly Contact[];
}

export function needsWrite({ status }: RecordPlan): boolean {
  return status === 'new' || status === 'changed';
}

/** Keeps the stored code if the imported one is absent, or is the same without its leading zeros. */
function mergeCode<Code extends string | null>(
  importedCode: Code,
  storedCode: string | null | undefined,
): Code | string {
  if (!storedCode) return importedCode;
  if (importedCode === null) return storedCode;
  const isShortened =
    getCodeKey(importedCode) === getCodeKey(storedCode) && importedCode.length < storedCode.length;
  return isShortened ? storedCode : importedCode;
}

function mergeProperty(source: ImportedProperty, stored: Property | undefined): PropertyDetails {
  const keepsStoredName = stored && source.name === source.street && stored.name !== stored.street;
  return {
    externalId: mergeCode(source.externalId, stored?.externalId),
    name: keepsStoredName ? stored.name : source.name,
    street: source.street,
    postcode: mergeCode(source.postcode, stored?.postcode),
    city: source.city,
    lat: source.lat ?? stored?.lat ?? null,
    lng: source.lng ?? stored?.lng ?? null,
  };
}

function mergeUnit(source: ImportedUnit, stored: Unit | undefined): UnitDetails {
  return {
    externalId: mergeCode(source.externalId, stored?.externalId),
    label:
      stored && source.label === source.externalId ? stored.label : mergeCode(source.label, stored?.label),
    floor: source.floor ?? stored?.floor ?? null,
    areaM2: source.areaM2 ?? stored?.areaM2 ?? null,
    occupied: source.occupied ?? stored?.occupied ?? DEFAULT_OCCUPIED,
  };
}

function mergeTenant(source: ImportedTenant, stored: Contact | undefined): TenantDetails {
  return {
    name: stored?.name ?? source.name,
    kind: stored?.kind ?? 'tenant',
    phone: mergeCode(source.phone, stored?.phone),
    email: source.email ?? stored?.email ?? null,
  };
}

/** Matches each stored record to at most one of `sources`. */
function planRecords<
  Key extends object,
  Source extends Key,
  Details extends object,
  Stored extends Key & Details & { id: string },
>(
  sources: readonly Source[],
  index: RecordIndex<Key, Stored>,
  mergeDetails: (source: Source, stored: Stored | undefined) => Details,
): RecordPlan<Source, Details>[] {
  // A match by external ID takes precedence over an earlier source's match by key.
  for (const source of sources) {
    const stored = index.findByExternalId(source);
    if (stored) index.removeKey(stored);
  }
  return sources.map((source) => {
    const stored = index.findMatch(source);
    if (stored === undefined || stored === 'ambiguous')
      return {
        source,
        status: stored ? 'ambiguous' : 'new',
        stored: undefined,
        details: mergeDetails(source, undefined),
      };
    index.removeKey(stored);
    const details = mergeDetails(source, stored);
    const isChanged = Object.keys(getChangedFields<Details>(stored, details)).length > 0;
    return { source, status: isChanged ? 'changed' : 'unchanged', stored, details };
  });
}

/** Decides what importing `sources` adds and changes. The preview and the server both call it. */
export function planImport(sources: readonly ImportedProperty[], stored: StoredRecords): PropertyPlan[] {
  const unitsByPropertyId = groupBy<Unit, string | undefined>(stored.units, ({ propertyId }) => propertyId);
  const contactsByParentId = groupBy(stored.contacts, ({ propertyId, unitId }) => unitId ?? propertyId);

  function planTenants(parent: RecordPlan<ImportedProperty | ImportedUnit>): TenantPlan[] {
    if (parent.status === 'ambiguous') return [];
    const contacts = parent.stored && contactsByParentId.get(parent.stored.id);
    return planRecords(parent.source.tenants, new RecordIndex(getTenantKey, contacts ?? []), mergeTenant);
  }

  function planUnits(property: RecordPlan<ImportedProperty>): UnitPlan[] {
    if (property.status === 'ambiguous') return [];
    const index = new RecordIndex(getUnitKey, unitsByPropertyId.get(property.stored?.id) ?? []);
    return planRecords(property.source.units, index, mergeUnit).map((unit) => ({
      ...unit,
      tenants: planTenants(unit),
    }));
  }

  return planRecords(sources, new RecordIndex(getAddressKey, stored.properties), mergeProperty).map(
    (property) => ({
      ...property,
      units: planUnits(property),
      tenants: planTenants(property),
    }),
  );
}
