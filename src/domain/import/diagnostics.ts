import type { ImportField } from './columnMapping';

export type RowDiagnosticCode =
  | 'missing_value'
  | 'invalid_value'
  | 'ambiguous_number'
  | 'conflicting_value'
  | 'ambiguous_match'
  | 'extra_cells'
  | 'too_many_tenants'
  | 'padded_postcode'
  | 'short_postcodes';

/** An error rejects its row. With a warning the row is imported, usually without `value`. */
export interface RowDiagnostic {
  /** The line of the file at which the row starts, counted from 1. */
  lineNumber: number;
  code: RowDiagnosticCode;
  field?: ImportField;
  value?: string;
  /** For `conflicting_value`: the line at which the record first occurs. */
  firstLineNumber?: number;
}

export class RejectedRowError extends Error {
  override readonly name = 'RejectedRowError';
  readonly diagnostic: RowDiagnostic;

  constructor(diagnostic: RowDiagnostic) {
    super(`lineNumber (${diagnostic.lineNumber}) is rejected with code (${diagnostic.code})`);
    this.diagnostic = diagnostic;
  }
}

export type ImportFileErrorCode =
  'too_large' | 'too_many_rows' | 'too_many_columns' | 'workbook' | 'not_text' | 'no_rows' | 'invalid_quotes';

/** The file is refused as a whole. */
export class ImportFileError extends Error {
  override readonly name = 'ImportFileError';
  readonly code: ImportFileErrorCode;
  readonly lineNumber: number | undefined;

  constructor(code: ImportFileErrorCode, message: string, lineNumber?: number) {
    super(message);
    this.code = code;
    this.lineNumber = lineNumber;
  }
}
