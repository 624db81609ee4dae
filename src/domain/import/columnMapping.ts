import { getMatchKey } from '../matchKeys';

export const IMPORT_FIELD_GROUPS = {
  property: [
    'street',
    'houseNumber',
    'houseNumberSuffix',
    'postcode',
    'city',
    'name',
    'propertyExternalId',
    'lat',
    'lng',
  ],
  unit: ['unitLabel', 'unitExternalId', 'floor', 'areaM2', 'occupied', 'vacant'],
  tenant: ['tenantName', 'tenantFirstName', 'tenantPhone', 'tenantEmail'],
} as const;
export const RECORD_KINDS = ['property', 'unit', 'tenant'] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];
export type ImportField = (typeof IMPORT_FIELD_GROUPS)[RecordKind][number];
export const IMPORT_FIELDS: readonly ImportField[] = Object.values(IMPORT_FIELD_GROUPS).flat();

/** The index of each field's column. */
export type ColumnIndexes = Partial<Record<ImportField, number>>;
/** The header of each field's column. */
export type ColumnMapping = Partial<Record<ImportField, string>>;

/** Comma-separated, most specific first. `getHeaderKey` covers the variants of each spelling. */
const HEADER_SPELLINGS: Record<ImportField, string> = {
  street:
    'street and number, street and house number, street address, street, street name, address, address line 1, property address, Straße und Hausnummer, Straße und Nummer, Straße, Straßenname, Str, Adresse, Anschrift, Objektadresse, Objektanschrift, Objektstraße',
  houseNumber: 'house number, Hausnummer, Hnr, Hsnr',
  houseNumberSuffix: 'house number suffix, Hausnummernzusatz, Hausnr Zusatz, Zusatz',
  postcode:
    'postcode, postal code, zip code, zip, postcode and city, postcode and town, zip and city, city and postcode, Postleitzahl, PLZ, Objekt PLZ, PLZ und Ort, Postleitzahl und Ort, PLZ und Stadt',
  city: 'city, town, town and city, Ort, Stadt, Objekt Ort, Gemeinde',
  name: 'property name, building name, property, building, development, Objektname, Objektbezeichnung, Objekt, Liegenschaft, Gebäude, Wohnanlage, name',
  propertyExternalId:
    'property id, property number, property code, property reference, building id, Objektnummer, Objekt ID, Objnr, Liegenschaftsnummer, Gebäude ID',
  lat: 'latitude, Breitengrad, geografische Breite',
  lng: 'longitude, lon, long, Längengrad, geografische Länge',
  unitLabel:
    'unit name, unit, flat, apartment, Name der Einheit, Einheit, Mieteinheit, Wohneinheit, Wohnung, Whg, WE, Lage',
  unitExternalId:
    'unit id, unit number, unit code, unit reference, flat number, apartment number, Einheitennummer, Einheit Nummer, Einheit ID, Einheiten ID, Wohnungsnummer, Wohnung Nummer, Whg Nummer, WE Nummer, ME Nummer, VE Nummer',
  floor: 'storey, level, Etage, Geschoss, Stockwerk, Stock',
  areaM2:
    'area, floor area, living area, size, Wohnfläche, Fläche, Mietfläche, Nutzfläche, Wfl, Größe, m2, qm, sqm',
  occupied: 'let, rented, occupancy, vermietet, belegt, bewohnt, Vermietungsstatus',
  vacant: 'vacancy, Leerstand, leer',
  tenantName:
    'tenant, tenant last name, resident, last name, surname, Mieter, Mietername, Mieter Nachname, Mieterin, Mietpartei, Nachname',
  tenantFirstName: 'first name, Mieter Vorname, Vorname',
  tenantPhone:
    'phone, phone number, telephone, mobile, Mieter Telefon, Telefon, Telefonnummer, Tel, Tel Nummer, Mobil, Handy',
  tenantEmail: 'email, email address, mail, Mieter E-Mail, E-Mail-Adresse',
};

/** Ignores case, accents, punctuation, "and", the spelling of "number" and a trailing "in m²". */
function getHeaderKey(header: string): string {
  const words = header
    .toLowerCase()
    .replace(/[_*?&+[\]]/g, ' ')
    .replace(/\b(and|und|u)\b/g, ' ')
    .replace(/#|\bno\b|number|nummer/g, 'nr')
    .replace(/²/g, '2');
  return getMatchKey(words).replace(/(.)(in)?(m2|qm|sqm)$/, '$1');
}

const HEADER_KEYS = IMPORT_FIELDS.map((field) => ({
  field,
  keys: [...HEADER_SPELLINGS[field].split(', '), field].map(getHeaderKey),
}));

/** Assigns the headers whose meaning depends on the other columns. */
function resolveGenericHeaders(columnIndexes: ColumnIndexes, headerKeys: string[]): ColumnIndexes {
  const resolved = { ...columnIndexes };
  const { street, name, tenantName, tenantFirstName, unitLabel, unitExternalId } = columnIndexes;
  // Beside a "Street" column, "Street number" is the house number and not "Street and number".
  const streetOnlyIndex = headerKeys.findIndex((key) => key === 'street' || key === 'streetname');
  if (street !== undefined && headerKeys[street] === 'streetnr' && streetOnlyIndex !== -1) {
    resolved.street = streetOnlyIndex;
    resolved.houseNumber = street;
  }
  // "No." is the house number directly after the street, and a row counter elsewhere.
  if (street !== undefined && headerKeys[street + 1] === 'nr') resolved.houseNumber ??= street + 1;
  // Beside a first name, "Name" is the last name.
  if (
    name !== undefined &&
    headerKeys[name] === 'name' &&
    tenantFirstName !== undefined &&
    tenantName === undefined
  ) {
    resolved.tenantName = name;
    delete resolved.name;
  }
  // In a list of units, "ID" could identify the unit or the property.
  const idIndex = headerKeys.findIndex((key) => key === 'id' || key === 'externalid');
  if (idIndex !== -1 && (unitLabel ?? unitExternalId) === undefined) resolved.propertyExternalId ??= idIndex;
  return resolved;
}

/** Assigns the columns that `columnMapping` names, and infers the other fields from the remaining headers. */
export function inferColumnIndexes(
  headers: readonly string[],
  columnMapping: ColumnMapping = {},
): ColumnIndexes {
  const headerKeys = headers.map(getHeaderKey);
  const givenIndexes: ColumnIndexes = {};
  for (const field of IMPORT_FIELDS) {
    const header = columnMapping[field];
    if (header === undefined) continue;
    const columnIndex = headers.includes(header)
      ? headers.indexOf(header)
      : headerKeys.indexOf(getHeaderKey(header));
    givenIndexes[field] = columnIndex === -1 ? undefined : columnIndex;
  }

  const remainingKeys = headerKeys.map((key, index) =>
    Object.values(givenIndexes).includes(index) ? '' : key,
  );
  const inferredIndexes: ColumnIndexes = {};
  for (const { field, keys } of HEADER_KEYS) {
    const matchingKey = keys.find((key) => remainingKeys.includes(key));
    if (matchingKey) inferredIndexes[field] = remainingKeys.indexOf(matchingKey);
  }
  return { ...resolveGenericHeaders(inferredIndexes, remainingKeys), ...givenIndexes };
}
