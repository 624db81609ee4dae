import type { Property } from './entities/property';
import { normalizeSearchText } from './searchText';

/** Returns the same key for an ID or postcode in any case, and after a spreadsheet removed its leading zeros. */
export function getCodeKey(code: string): string {
  return code
    .toLowerCase()
    .replace(/\s/g, '')
    .replace(/^0+(?=\d+$)/, '');
}

/**
 * Returns the same key for spellings that differ in case, accents, transcribed umlauts, spacing or punctuation.
 * A separator between digits is kept, because "1-5" and "15" are different house numbers.
 */
export function getMatchKey(text: string): string {
  return normalizeSearchText(text)
    .replace(/([aou])e/g, '$1')
    .replace(/(\d) (?=\d)/g, '$1-')
    .replace(/ /g, '');
}

/** Returns the same key for "Mühlenstraße 4a" and "MUEHLENSTR. 4 A" with one postcode. */
export function getAddressKey({ street, postcode }: Pick<Property, 'street' | 'postcode'>): string {
  const streetKey = getMatchKey(street).replace(/strasse/g, 'str');
  return `${getCodeKey(postcode)}|${streetKey}`;
}
