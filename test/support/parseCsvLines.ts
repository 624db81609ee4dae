import { parsePropertyCsv, type ParsedImport } from '@/domain/import/parsePropertyCsv';

export const ADDRESS_HEADER = 'Straße;PLZ;Ort';
export const ADDRESS = 'Mühlenweg 4;01067;Dresden';

export function parseLines(lines: string[], options?: Parameters<typeof parsePropertyCsv>[1]): ParsedImport {
  return parsePropertyCsv(Buffer.from(lines.join('\n')), options);
}

/** Parses rows of one property. `header` and `rows` hold the cells after the address. */
export function parseUnits(header: string, ...rows: string[]): ParsedImport {
  return parseLines([`${ADDRESS_HEADER};${header}`, ...rows.map((row) => `${ADDRESS};${row}`)]);
}
