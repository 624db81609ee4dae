import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { analyse, type EncodingName } from 'chardet';
import Papa from 'papaparse';

import { IMPORT_FIELDS, inferColumnIndexes, type ColumnMapping } from './columnMapping';
import { ImportFileError } from './diagnostics';

export const MAX_IMPORT_BYTES = 20_000_000;
export const MAX_IMPORT_ROW_COUNT = 100_000;
export const MAX_IMPORT_COLUMN_COUNT = 1_000;

/** Among all encodings that chardet knows, German addresses often rank first as ISO-8859-2 or Shift_JIS. */
const ENCODINGS: EncodingName[] = ['UTF-8', 'UTF-16LE', 'UTF-16BE', 'windows-1252', 'ISO-8859-1'];
const LINE_FEED = 0x0a;
const DIGIT_ZERO = 0x30;
/** No field accepts a value this long, so a truncated cell is still reported as invalid. */
const MAX_CELL_LENGTH = 500;
const DELIMITERS = [';', ',', '\t', '|'];
/** The header is expected among this many leading rows. */
const HEADER_SEARCH_ROW_COUNT = 50;
/** One known header can also be a word in a title or data row. */
const MIN_KNOWN_HEADER_COUNT = 2;
/** ZIP (.xlsx, .ods, .numbers) and the compound file format (.xls). */
const WORKBOOK_SIGNATURES = [
  [0x50, 0x4b, 0x03, 0x04],
  [0xd0, 0xcf, 0x11, 0xe0],
];
/** Matches every cell that `normalizeCell` could change. Most cells do not, and skip that work. */
const IRREGULAR_TEXT_PATTERN = /[^ -~\u00a1-\u00ff]|^[ =']| {2}| $/;
const EMPTY_VALUE_PATTERN = /^([-\u2013\u2014]+|#?n\/a|#nv|null|k\. ?a\.)$/i;

export interface CsvRow {
  /** The line of the file at which the row starts, counted from 1. */
  lineNumber: number;
  cells: string[];
}

export interface CsvTable {
  /** One per column. A header is empty if the file gives none. */
  headers: string[];
  /** The rows below the header that are not empty. */
  rows: CsvRow[];
}

export function assertImportSize(byteCount: number): void {
  if (byteCount > MAX_IMPORT_BYTES)
    throw new ImportFileError(
      'too_large',
      `byteCount (${byteCount}) exceeds MAX_IMPORT_BYTES (${MAX_IMPORT_BYTES})`,
    );
}

function assertRowCount(rowCount: number): void {
  if (rowCount > MAX_IMPORT_ROW_COUNT)
    throw new ImportFileError(
      'too_many_rows',
      `rowCount (${rowCount}) exceeds MAX_IMPORT_ROW_COUNT (${MAX_IMPORT_ROW_COUNT})`,
    );
}

/** Every data row has a digit in its postcode, so this estimates the row count without the cost of decoding. */
function countLinesWithDigit(bytes: Uint8Array): number {
  let lineCount = 0;
  let isLineCounted = false;
  for (const byte of bytes) {
    if (byte === LINE_FEED) {
      isLineCounted = false;
    } else if (!isLineCounted && byte >= DIGIT_ZERO && byte <= DIGIT_ZERO + 9) {
      isLineCounted = true;
      lineCount += 1;
    }
  }
  return lineCount;
}

function decodeText(bytes: Uint8Array): string {
  return legacyHookDecode(bytes, analyse(bytes).find(({ name }) => ENCODINGS.includes(name))?.name);
}

function cleanCell(cell: string): string {
  const text = IRREGULAR_TEXT_PATTERN.test(cell) ? normalizeCell(cell) : cell;
  return EMPTY_VALUE_PATTERN.test(text) ? '' : text.slice(0, MAX_CELL_LENGTH);
}

function normalizeCell(cell: string): string {
  return (
    cell
      .normalize('NFC')
      .replace(/[\u200b\u200e\u200f\u202a-\u202e]/g, '')
      .replace(/[\s\p{Cc}]+/gu, ' ')
      .trim()
      // Exports write ="01067" or '01067 to keep a spreadsheet from reading a number.
      .replace(/^="(.*)"$|^'(?=[\d+-])/, '$1')
  );
}

function countFilledCells(cells: readonly string[]): number {
  return cells.filter((cell) => cell !== '').length;
}

interface HeaderCandidate {
  delimiter: string;
  rowIndex: number;
  cells: string[];
  knownHeaderCount: number;
}

/**
 * Finds the delimiter and the row that give the most known headers, or else the first row of the widest table.
 * Papa Parse's own guess compares row lengths, which title rows and decimal commas distort.
 */
function findFirstTableRow(
  text: string,
  columnMapping: ColumnMapping | undefined,
): HeaderCandidate | undefined {
  const candidates = DELIMITERS.flatMap((delimiter) => {
    const { data } = Papa.parse<string[]>(text, {
      delimiter,
      newline: '\n',
      preview: HEADER_SEARCH_ROW_COUNT,
      fastMode: false,
    });
    return data.map((rawCells, rowIndex): HeaderCandidate => {
      const cells = rawCells.slice(0, MAX_IMPORT_COLUMN_COUNT).map(cleanCell);
      const columnIndexes = inferColumnIndexes(cells, columnMapping);
      const mappedCount = IMPORT_FIELDS.filter((field) => columnIndexes[field] !== undefined).length;
      return {
        delimiter,
        rowIndex,
        cells,
        knownHeaderCount: mappedCount < MIN_KNOWN_HEADER_COUNT ? 0 : mappedCount,
      };
    });
  });
  const [best] = [...candidates].sort(
    (first, second) =>
      second.knownHeaderCount - first.knownHeaderCount ||
      countFilledCells(second.cells) - countFilledCells(first.cells),
  );
  if (!best || best.knownHeaderCount > 0) return best;
  return candidates.find(
    ({ delimiter, cells }) =>
      delimiter === best.delimiter && countFilledCells(cells) > countFilledCells(best.cells) / 2,
  );
}

function readDataRows(text: string, delimiter: string, firstRowIndex: number, headers: string[]): CsvRow[] {
  const rows: CsvRow[] = [];
  let rowIndex = -1;
  let nextLineNumber = 1;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    fastMode: false,
    step({ data: rawCells, errors }) {
      const lineNumber = nextLineNumber;
      rowIndex += 1;
      nextLineNumber += rawCells.join('').split('\n').length;
      // An unbalanced quote joins the following rows into one cell, so no later row can be trusted.
      if (errors.length > 0)
        throw new ImportFileError(
          'invalid_quotes',
          `lineNumber (${lineNumber}) has an unbalanced quote`,
          lineNumber,
        );
      if (rawCells.findLastIndex((cell) => cell !== '') >= MAX_IMPORT_COLUMN_COUNT)
        throw new ImportFileError(
          'too_many_columns',
          `lineNumber (${lineNumber}) exceeds MAX_IMPORT_COLUMN_COUNT (${MAX_IMPORT_COLUMN_COUNT})`,
        );
      const cells = rawCells.slice(0, MAX_IMPORT_COLUMN_COUNT).map(cleanCell);
      // Reports repeat the header on every page.
      const isHeader = cells.every((cell, columnIndex) => cell === (headers[columnIndex] ?? ''));
      if (rowIndex < firstRowIndex || isHeader || countFilledCells(cells) === 0) return;
      rows.push({ lineNumber, cells });
      assertRowCount(rows.length);
    },
  });
  return rows;
}

/** Throws `ImportFileError`. The headers in `columnMapping` help to find the header row. */
export function readCsvTable(bytes: Uint8Array, columnMapping?: ColumnMapping): CsvTable {
  assertImportSize(bytes.length);
  if (WORKBOOK_SIGNATURES.some((signature) => signature.every((byte, index) => bytes[index] === byte)))
    throw new ImportFileError('workbook', 'The file has the signature of a workbook, not of a CSV file');
  assertRowCount(countLinesWithDigit(bytes) - HEADER_SEARCH_ROW_COUNT);
  const text = decodeText(bytes)
    .replace(/\r\r\n|\r\n?/g, '\n')
    // Papa Parse recognizes an opening quote only directly after the delimiter.
    .replace(/(^|[\n;,\t|]) +"(?!"[^\s;,|])/g, '$1"');
  if (text.includes('\0')) throw new ImportFileError('not_text', 'The file contains NUL characters');

  const firstRow = findFirstTableRow(text, columnMapping);
  if (!firstRow) throw new ImportFileError('no_rows', 'The file is empty');
  const isDataRow = firstRow.knownHeaderCount === 0 && firstRow.cells.some((cell) => /^\d{4,5}\b/.test(cell));
  const headers = isDataRow ? firstRow.cells.map(() => '') : firstRow.cells;
  const rows = readDataRows(text, firstRow.delimiter, firstRow.rowIndex, headers);
  if (rows.length === 0) throw new ImportFileError('no_rows', 'The file has no row below its header');
  return { headers, rows };
}
