import type { z } from 'zod';

import { contactDetailsSchema } from '../entities/contact';
import { propertyDetailsSchema, unitDetailsSchema } from '../entities/property';
import { nameSchema } from '../primitives';
import {
  addHouseNumber,
  getCell,
  inferAddressFormat,
  splitAddress,
  type AddressFormat,
} from './addressCells';
import type { ColumnIndexes, ImportField } from './columnMapping';
import { RejectedRowError, type RowDiagnostic, type RowDiagnosticCode } from './diagnostics';
import type { ImportedProperty, ImportedTenant, ImportedUnit } from './importedRecords';
import {
  inferDecimalSeparator,
  isAmbiguousArea,
  parseArea,
  parseCellNumber,
  type DecimalSeparator,
} from './numberCells';
import type { CsvRow, CsvTable } from './readCsvTable';
import { isPositionOnly, isVacancyWord, parseFloor, parseOccupancy } from './unitCells';

export interface ImportSettings {
  columnIndexes: ColumnIndexes;
  /** The city of rows that have none. */
  defaultCity: string;
}

/** The settings, and the formats that are inferred from whole columns. */
export interface TableFormat extends ImportSettings, AddressFormat {
  columnCount: number;
  areaDecimalSeparator: DecimalSeparator | null;
}

/** The records that one row names. */
export interface ImportedRow {
  lineNumber: number;
  property: ImportedProperty;
  unit: ImportedUnit | null;
  tenant: ImportedTenant | null;
}

interface RowContext {
  row: CsvRow;
  format: TableFormat;
  getText: (field: ImportField) => string;
  addWarning: (code: RowDiagnosticCode, field: ImportField) => void;
}

export function inferTableFormat({ headers, rows }: CsvTable, settings: ImportSettings): TableFormat {
  return {
    ...settings,
    ...inferAddressFormat(rows, settings.columnIndexes),
    columnCount: headers.length,
    areaDecimalSeparator: inferDecimalSeparator(
      rows.map((row) => getCell(row, settings.columnIndexes, 'areaM2')),
    ),
  };
}

/** Rejects the row unless `text` is valid. */
function readRequiredText(
  { row: { lineNumber } }: RowContext,
  field: ImportField,
  text: string,
  schema = nameSchema,
): string {
  if (text === '') throw new RejectedRowError({ lineNumber, code: 'missing_value', field });
  const result = schema.safeParse(text);
  if (!result.success) throw new RejectedRowError({ lineNumber, code: 'invalid_value', field, value: text });
  return result.data;
}

function readOptionalText(
  context: RowContext,
  field: ImportField,
  text = context.getText(field),
): string | null {
  return text === '' ? null : readRequiredText(context, field, text);
}

/** Returns null for an empty cell, and also, with a warning, for an invalid one. */
function readOptionalValue<Value>(
  { getText, addWarning }: RowContext,
  field: ImportField,
  schema: z.ZodType<Value | null>,
  parseText: (text: string) => unknown = (text) => text,
): Value | null {
  const text = getText(field);
  if (text === '') return null;
  const value = schema.safeParse(parseText(text)).data ?? null;
  if (value === null) addWarning('invalid_value', field);
  return value;
}

/** Text without a digit, or a decimal number, belongs to another column. */
const postcodeSchema = propertyDetailsSchema.shape.postcode.regex(/^(?=.*\d)[a-z\d -]+$/i);

function readPostcode(context: RowContext, text: string): string {
  const { format, getText, addWarning } = context;
  if (/^\d{4}$/.test(getText('postcode')) && format.shortPostcodes === 'zero_removed') {
    addWarning('padded_postcode', 'postcode');
    return `0${text}`;
  }
  return readRequiredText(context, 'postcode', text.replace(/^(D|DE|A|AT|CH)-(?=\d)/, ''), postcodeSchema);
}

function readCoordinates(context: RowContext): Pick<ImportedProperty, 'lat' | 'lng'> {
  const lat = readOptionalValue(context, 'lat', propertyDetailsSchema.shape.lat, parseCellNumber);
  const lng = readOptionalValue(context, 'lng', propertyDetailsSchema.shape.lng, parseCellNumber);
  if (lat !== null && context.getText('lng') === '') context.addWarning('missing_value', 'lng');
  if (lng !== null && context.getText('lat') === '') context.addWarning('missing_value', 'lat');
  // Exports write 0, 0 for an address that was never geocoded.
  const isPosition = lat !== null && lng !== null && (lat !== 0 || lng !== 0);
  return isPosition ? { lat, lng } : { lat: null, lng: null };
}

function readProperty(context: RowContext): ImportedProperty {
  const { row, format, getText } = context;
  const address = splitAddress(row, format.columnIndexes);
  // A numeric suffix needs a separator, or number 4 with suffix 1 would read 41.
  const houseNumber =
    getText('houseNumber') &&
    getText('houseNumber') + getText('houseNumberSuffix').replace(/^(?=\d|\w{2})/, ' ');
  const street = readRequiredText(context, 'street', addHouseNumber(address.street, houseNumber, format));
  return {
    externalId: readOptionalText(context, 'propertyExternalId'),
    name: readOptionalText(context, 'name') ?? street,
    street,
    postcode: readPostcode(context, address.postcode),
    city: readRequiredText(context, 'city', address.city || format.defaultCity.trim()),
    ...readCoordinates(context),
    units: [],
    tenants: [],
  };
}

function readTenant(context: RowContext): ImportedTenant | null {
  const fullName = `${context.getText('tenantFirstName')} ${context.getText('tenantName')}`.trim();
  const name = readOptionalText(context, 'tenantName', fullName);
  if (name === null) {
    if (context.getText('tenantPhone') || context.getText('tenantEmail'))
      context.addWarning('missing_value', 'tenantName');
    return null;
  }
  if (isVacancyWord(name)) return null;
  return {
    name,
    phone: readOptionalValue(context, 'tenantPhone', contactDetailsSchema.shape.phone),
    email: readOptionalValue(context, 'tenantEmail', contactDetailsSchema.shape.email),
  };
}

function readArea(context: RowContext): number | null {
  const { areaDecimalSeparator } = context.format;
  if (areaDecimalSeparator === null && isAmbiguousArea(context.getText('areaM2'))) {
    context.addWarning('ambiguous_number', 'areaM2');
    return null;
  }
  return readOptionalValue(context, 'areaM2', unitDetailsSchema.shape.areaM2, (text) =>
    parseArea(text, areaDecimalSeparator),
  );
}

function readOccupancy(context: RowContext, field: 'occupied' | 'vacant'): boolean | null {
  return readOptionalValue(context, field, unitDetailsSchema.shape.occupied, (text) =>
    parseOccupancy(text, field),
  );
}

function readUnit(context: RowContext): ImportedUnit | null {
  const { format, getText, addWarning } = context;
  const externalId = readOptionalText(context, 'unitExternalId');
  const label = readOptionalText(context, 'unitLabel') ?? externalId;
  if (label === null) {
    const hasUnitColumn =
      (format.columnIndexes.unitLabel ?? format.columnIndexes.unitExternalId) !== undefined;
    if (hasUnitColumn && (getText('floor') || getText('areaM2'))) addWarning('missing_value', 'unitLabel');
    return null;
  }
  return {
    externalId,
    label: isPositionOnly(label)
      ? readRequiredText(context, 'unitLabel', `${getText('floor')} ${label}`)
      : label,
    floor: readOptionalValue(context, 'floor', unitDetailsSchema.shape.floor, parseFloor),
    areaM2: readArea(context),
    occupied: readOccupancy(context, 'occupied') ?? readOccupancy(context, 'vacant'),
    tenants: [],
  };
}

/** Throws `RejectedRowError`. */
export function parseRow(
  row: CsvRow,
  format: TableFormat,
): { importedRow: ImportedRow; warnings: RowDiagnostic[] } {
  const { lineNumber, cells } = row;
  // An unquoted delimiter inside a value has moved the following cells into the wrong columns.
  if (cells.slice(format.columnCount).some((cell) => cell !== ''))
    throw new RejectedRowError({ lineNumber, code: 'extra_cells' });

  const warnings: RowDiagnostic[] = [];
  const getText = (field: ImportField): string => getCell(row, format.columnIndexes, field);
  const context: RowContext = {
    row,
    format,
    getText,
    addWarning: (code, field) => warnings.push({ lineNumber, code, field, value: getText(field) }),
  };
  const importedRow = {
    lineNumber,
    property: readProperty(context),
    unit: readUnit(context),
    tenant: readTenant(context),
  };
  return { importedRow, warnings };
}
