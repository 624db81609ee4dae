import { parseDecimal } from '../forms/parseDecimal';

export type DecimalSeparator = '.' | ',';

/** "1.234" and "1,234" are 1234 in one locale and 1.234 in another. */
const AMBIGUOUS_NUMBER_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** `parseDecimal` that also reads "6.45E+01", and the negative numbers "1-" and "(1)" of accounting systems. */
export function parseCellNumber(text: string): number | null {
  const [mantissaText = '', exponent] = text.replace(/^\((.*)\)$|^(.*)-$/, '-$1$2').split(/e(?=[+-]?\d+$)/i);
  const mantissa = parseDecimal(mantissaText);
  return mantissa === null || exponent === undefined ? mantissa : Number(`${mantissa}e${exponent}`);
}

/** Removes the unit, and spaces or apostrophes that group digits. */
function getAreaDigits(text: string): string {
  return text.replace(/ ?(m²|m2|qm|sqm)$/i, '').replace(/[ '\u2019](?=\d{3}(\D|$))/g, '');
}

/** Returns the decimal separator of the unambiguous cells of a column, or null if they show none or both. */
export function inferDecimalSeparator(cells: readonly string[]): DecimalSeparator | null {
  const numbers = cells
    .map(getAreaDigits)
    .filter((digits) => !AMBIGUOUS_NUMBER_PATTERN.test(digits) && parseDecimal(digits) !== null);
  const hasDecimalPoint = numbers.some((digits) => /\.\d+$/.test(digits));
  const hasDecimalComma = numbers.some((digits) => /,\d+$/.test(digits));
  if (hasDecimalPoint === hasDecimalComma) return null;
  return hasDecimalPoint ? '.' : ',';
}

export function isAmbiguousArea(text: string): boolean {
  return AMBIGUOUS_NUMBER_PATTERN.test(getAreaDigits(text));
}

/** Returns null if `text` is no number, or is ambiguous without a `decimalSeparator`. */
export function parseArea(text: string, decimalSeparator: DecimalSeparator | null): number | null {
  const digits = getAreaDigits(text);
  if (!AMBIGUOUS_NUMBER_PATTERN.test(digits)) return parseCellNumber(digits);
  if (decimalSeparator === null) return null;
  return parseDecimal(digits.includes(decimalSeparator) ? digits : digits.replace(/[.,]/, ''));
}
