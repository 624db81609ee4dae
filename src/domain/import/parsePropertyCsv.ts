import { getCell, splitAddress } from './addressCells';
import { inferColumnIndexes, type ColumnMapping } from './columnMapping';
import { createRowMerger } from './createRowMerger';
import { RejectedRowError, type RowDiagnostic } from './diagnostics';
import type { ImportedProperty, ImportedUnit } from './importedRecords';
import {
  inferTableFormat,
  parseRow,
  type ImportedRow,
  type ImportSettings,
  type TableFormat,
} from './parseRow';
import { readCsvTable, type CsvRow, type CsvTable } from './readCsvTable';

export interface ParsedImport {
  properties: ImportedProperty[];
  /** The units of all `properties`. */
  units: ImportedUnit[];
  /** The accepted rows. */
  rows: ImportedRow[];
  warnings: RowDiagnostic[];
  /** One for each rejected row. */
  errors: RowDiagnostic[];
}

const TOTAL_PATTERN = /^((sub|grand )?totals?|sum|(zwischen|gesamt)?summe|gesamt|insgesamt)\b/i;

function isTotalRow(row: CsvRow, { columnIndexes }: ImportSettings): boolean {
  const firstText = row.cells.find((cell) => cell !== '') ?? '';
  if (!TOTAL_PATTERN.test(firstText)) return false;
  const { street, city } = splitAddress(row, columnIndexes);
  return [street, city].every((text) => text === '' || text === firstText);
}

const CODE_FIELDS = [
  'propertyExternalId',
  'houseNumber',
  'postcode',
  'unitLabel',
  'unitExternalId',
  'tenantPhone',
] as const;

/** Removes the number format of columns that hold codes: "12.0" for house number 12, "10.115" for a postcode. */
function restoreCodes(rows: readonly CsvRow[], { columnIndexes }: ImportSettings): CsvRow[] {
  // Unit "1.0" is a label of its own if other units are "1.1" and "1.2".
  const zeroFractionColumns = CODE_FIELDS.filter((field) =>
    rows.every((row) => /^(\d+[.,]0+)?$/.test(getCell(row, columnIndexes, field))),
  ).map((field) => columnIndexes[field]);
  function restoreCode(cell: string, columnIndex: number): string {
    if (zeroFractionColumns.includes(columnIndex)) return cell.replace(/[.,]0+$/, '');
    return columnIndex === columnIndexes.postcode ? cell.replace(/^(\d{1,2})[., ](\d{3})$/, '$1$2') : cell;
  }
  return rows.map((row) => ({ ...row, cells: row.cells.map(restoreCode) }));
}

/** A column of four-digit postcodes is ambiguous: complete in Austria, but without the leading zero in Saxony. */
function listShortPostcodeWarnings(rows: readonly CsvRow[], format: TableFormat): RowDiagnostic[] {
  const getPostcode = (row: CsvRow): string => getCell(row, format.columnIndexes, 'postcode');
  const row =
    format.shortPostcodes === 'unknown' && rows.find((candidate) => /^\d{4}$/.test(getPostcode(candidate)));
  return row
    ? [{ lineNumber: row.lineNumber, code: 'short_postcodes', field: 'postcode', value: getPostcode(row) }]
    : [];
}

export function parseTable(table: CsvTable, settings: ImportSettings): ParsedImport {
  const dataRows = restoreCodes(
    table.rows.filter((row) => !isTotalRow(row, settings)),
    settings,
  );
  const format = inferTableFormat({ ...table, rows: dataRows }, settings);
  const { properties, mergeRow } = createRowMerger();
  const rows: ImportedRow[] = [];
  const warnings = listShortPostcodeWarnings(dataRows, format);
  const errors: RowDiagnostic[] = [];
  for (const row of dataRows) {
    try {
      const parsed = parseRow(row, format);
      const merged = mergeRow(parsed.importedRow);
      rows.push(merged.mergedRow);
      warnings.push(...parsed.warnings, ...merged.warnings);
    } catch (error) {
      if (!(error instanceof RejectedRowError)) throw error;
      errors.push(error.diagnostic);
    }
  }
  const units = properties.flatMap((property) => property.units);
  // A file that lists tenants implies that a unit without one is vacant.
  if (dataRows.some((row) => getCell(row, settings.columnIndexes, 'tenantName') !== '')) {
    for (const unit of units) unit.occupied ??= unit.tenants.length > 0;
  }
  return { properties, units, rows, warnings, errors };
}

/**
 * Reads a file with one row per property, unit or tenant. Fields that `columnMapping` omits are inferred from
 * the headers. Throws `ImportFileError` if the file is refused as a whole.
 */
export function parsePropertyCsv(
  bytes: Uint8Array,
  { columnMapping, defaultCity = '' }: { columnMapping?: ColumnMapping; defaultCity?: string } = {},
): ParsedImport {
  const table = readCsvTable(bytes, columnMapping);
  return parseTable(table, { columnIndexes: inferColumnIndexes(table.headers, columnMapping), defaultCity });
}
