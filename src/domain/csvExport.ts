import Papa from 'papaparse';

import type { Language } from './primitives';

/** A string is always text. Pass a quantity as a number, so that a spreadsheet can calculate with it. */
export type CsvCell = string | number | null;

/** Without it, Excel reads a UTF-8 file in the system's legacy code page. */
const BYTE_ORDER_MARK = '\ufeff';
/** A spreadsheet evaluates a cell that starts with one of these characters, also after white space. */
const FORMULA_PATTERN = /^(\s*[=+\-@]|[\t\r])/;

/** Excel parses a CSV file with the list and decimal separators of the user's region. */
const SEPARATORS = {
  en: { delimiter: ',', decimalSeparator: '.' },
  de: { delimiter: ';', decimalSeparator: ',' },
} satisfies Record<Language, unknown>;

// Papa's escapeFormulae does not fit: it would also turn the formatted number "-4,5" into text.
function formatCell(cell: CsvCell, decimalSeparator: string): string {
  if (cell === null) return '';
  if (typeof cell === 'number') return String(cell).replace('.', decimalSeparator);
  return FORMULA_PATTERN.test(cell) ? `'${cell}` : cell;
}

/** Text with any common delimiter is quoted, because some spreadsheets split at all of them. */
function needsQuotes(text: string): boolean {
  const isDecimalNumber = /^-?\d+,\d+$/.test(text);
  return !isDecimalNumber && /[,;\t]/.test(text);
}

/** Returns a CSV file that Excel opens correctly in `language`. The first of `rows` is the header. */
export function createCsv(rows: readonly (readonly CsvCell[])[], language: Language): string {
  const { delimiter, decimalSeparator } = SEPARATORS[language];
  const textRows = rows.map((row) => row.map((cell) => formatCell(cell, decimalSeparator)));
  return `${BYTE_ORDER_MARK}${Papa.unparse(textRows, { delimiter, quotes: needsQuotes })}\r\n`;
}
