import { MAX_NAME_LENGTH } from '../limits';
import type { ColumnIndexes, ImportField } from './columnMapping';
import type { CsvRow } from './readCsvTable';

const ADDRESS_FIELDS = ['street', 'postcode', 'city'] as const;
export type AddressField = (typeof ADDRESS_FIELDS)[number];
/** A part that the row lacks is empty. */
type AddressText = Record<AddressField, string>;

/** Four or five digits, with an optional country prefix or ZIP extension, or a British postcode. */
const POSTCODE = String.raw`(?:[A-Z]{1,2}-)?\d{4,5}(?:-\d{4})?|[A-Z]{1,2}\d[A-Z\d]? ?\d[A-Z]{2}`;
const POSTCODE_FIRST_PATTERN = new RegExp(`^(${POSTCODE}),? (.+)$`);
const POSTCODE_LAST_PATTERN = new RegExp(`^(.+?),? (${POSTCODE})$`);
const ENGLISH_STREET_PATTERN =
  /\b(street|st|road|rd|avenue|ave|boulevard|blvd|lane|drive|place|way|close|court|terrace|square)\.?$/i;

export function getCell({ cells }: CsvRow, columnIndexes: ColumnIndexes, field: ImportField): string {
  const columnIndex = columnIndexes[field];
  return columnIndex === undefined ? '' : (cells[columnIndex] ?? '');
}

function splitPostcodeAndCity(text: string): Omit<AddressText, 'street'> | null {
  if (text.length > MAX_NAME_LENGTH) return null;
  const [, leadingPostcode, trailingCity] = POSTCODE_FIRST_PATTERN.exec(text) ?? [];
  if (leadingPostcode && trailingCity) return { postcode: leadingPostcode, city: trailingCity };
  const [, city, postcode] = POSTCODE_LAST_PATTERN.exec(text) ?? [];
  return city && postcode ? { postcode, city } : null;
}

/** Separates "01067 Dresden" and "Mühlenweg 4, 01067 Dresden" where the row has no cell for each part. */
export function splitAddress(row: CsvRow, columnIndexes: ColumnIndexes): AddressText {
  const street = getCell(row, columnIndexes, 'street');
  const postcode = getCell(row, columnIndexes, 'postcode');
  const city = getCell(row, columnIndexes, 'city');
  const localityCells = [...new Set([postcode, city])].filter((cell) => cell !== '' && cell !== street);
  if (localityCells.length === 2) return { street, postcode, city };
  if (localityCells[0]) return { street, postcode, city, ...splitPostcodeAndCity(localityCells[0]) };

  const commaIndex = street.lastIndexOf(',');
  const locality = commaIndex === -1 ? null : splitPostcodeAndCity(street.slice(commaIndex + 1).trim());
  return locality ? { street: street.slice(0, commaIndex), ...locality } : { street, postcode: '', city: '' };
}

export interface AddressFormat {
  /** `included`: the street column has the house number already. */
  houseNumberPosition: 'before' | 'after' | 'included';
  /** What a postcode of four digits means in this file. */
  shortPostcodes: 'complete' | 'zero_removed' | 'unknown';
}

function isTrueForMost<Item>(items: readonly Item[], predicate: (item: Item) => boolean): boolean {
  return items.filter(predicate).length > items.length / 2;
}

function inferHouseNumberPosition(
  rows: readonly CsvRow[],
  columnIndexes: ColumnIndexes,
): AddressFormat['houseNumberPosition'] {
  const addresses = rows
    .map((row) => ({
      street: getCell(row, columnIndexes, 'street'),
      houseNumber: getCell(row, columnIndexes, 'houseNumber'),
    }))
    .filter(({ houseNumber }) => houseNumber !== '');
  if (isTrueForMost(addresses, ({ street, houseNumber }) => ` ${street} `.includes(` ${houseNumber} `)))
    return 'included';
  return isTrueForMost(addresses, ({ street }) => ENGLISH_STREET_PATTERN.test(street)) ? 'before' : 'after';
}

function inferShortPostcodes(
  rows: readonly CsvRow[],
  columnIndexes: ColumnIndexes,
): AddressFormat['shortPostcodes'] {
  const postcodes = rows.map((row) => getCell(row, columnIndexes, 'postcode'));
  // A spreadsheet that removes leading zeros removes all of them.
  if (postcodes.some((postcode) => /^0\d+$/.test(postcode))) return 'complete';
  return postcodes.some((postcode) => /^\d{5}$/.test(postcode)) ? 'zero_removed' : 'unknown';
}

export function inferAddressFormat(rows: readonly CsvRow[], columnIndexes: ColumnIndexes): AddressFormat {
  return {
    houseNumberPosition: inferHouseNumberPosition(rows, columnIndexes),
    shortPostcodes: inferShortPostcodes(rows, columnIndexes),
  };
}

export function addHouseNumber(
  street: string,
  houseNumber: string,
  { houseNumberPosition }: AddressFormat,
): string {
  if (street === '' || houseNumber === '' || houseNumberPosition === 'included') return street;
  return houseNumberPosition === 'before' ? `${houseNumber} ${street}` : `${street} ${houseNumber}`;
}

/** Returns the parts of an address that no row has with these columns. */
export function listMissingAddressFields(
  rows: readonly CsvRow[],
  columnIndexes: ColumnIndexes,
): AddressField[] {
  return ADDRESS_FIELDS.filter((field) =>
    rows.every((row) => splitAddress(row, columnIndexes)[field] === ''),
  );
}
