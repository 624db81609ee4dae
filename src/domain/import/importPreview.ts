import { getChangedFields } from '../changedFields';
import { RECORD_KINDS, type ImportField, type RecordKind } from './columnMapping';
import type { RowDiagnostic } from './diagnostics';
import { createImportBatches, type ImportBatch } from './importBatches';
import { countRecords, listRecordPlans, type ImportCounts } from './importCounts';
import type { ParsedImport } from './parsePropertyCsv';
import type { ImportedRow } from './parseRow';
import { planImport, type RecordPlan, type StoredRecords } from './planImport';

type RecordValue = string | number | boolean | null;

export interface FieldChange {
  field: ImportField;
  previousValue: RecordValue;
  nextValue: RecordValue;
}

export interface PreviewRow extends ImportedRow {
  newKinds: RecordKind[];
  changes: FieldChange[];
}

export interface ImportPreview {
  counts: ImportCounts;
  /** A row that both adds and overwrites is `changed`. */
  rows: Record<'new' | 'changed' | 'unchanged', PreviewRow[]> &
    Record<'rejected' | 'warning', RowDiagnostic[]>;
  /** Empty if the import would change nothing. */
  batches: ImportBatch[];
}

/** The record fields whose `ImportField` has another name. */
const RENAMED_FIELDS: Record<RecordKind, Partial<Record<string, ImportField>>> = {
  property: { externalId: 'propertyExternalId' },
  unit: { externalId: 'unitExternalId', label: 'unitLabel' },
  tenant: { phone: 'tenantPhone', email: 'tenantEmail' },
};

function listFieldChanges(kind: RecordKind, { stored, details }: RecordPlan): FieldChange[] {
  if (!stored) return [];
  return Object.entries(getChangedFields(stored, details)).map(([key, nextValue]) => ({
    field: RENAMED_FIELDS[kind][key] ?? (key as ImportField),
    previousValue: Reflect.get(stored, key) as RecordValue,
    nextValue: nextValue as RecordValue,
  }));
}

/** Describes the effect of each row. A record that several rows name counts for the first of them. */
export function createImportPreview(parsed: ParsedImport, stored: StoredRecords): ImportPreview {
  const plan = planImport(parsed.properties, stored);
  const unreportedPlans = new Map<object | null, RecordPlan>(
    Object.values(listRecordPlans(plan))
      .flat()
      .map((record) => [record.source, record]),
  );
  const rows: ImportPreview['rows'] = {
    new: [],
    changed: [],
    unchanged: [],
    rejected: [...parsed.errors],
    warning: parsed.warnings,
  };

  for (const row of parsed.rows) {
    const { lineNumber, property, unit } = row;
    if (unreportedPlans.get(property)?.status === 'ambiguous') {
      rows.rejected.push({ lineNumber, code: 'ambiguous_match', field: 'street', value: property.street });
      continue;
    }
    if (unreportedPlans.get(unit)?.status === 'ambiguous') {
      rows.rejected.push({ lineNumber, code: 'ambiguous_match', field: 'unitLabel', value: unit?.label });
      continue;
    }
    const previewRow: PreviewRow = { ...row, newKinds: [], changes: [] };
    for (const kind of RECORD_KINDS) {
      const record = unreportedPlans.get(row[kind]);
      unreportedPlans.delete(row[kind]);
      if (record?.status === 'new') previewRow.newKinds.push(kind);
      if (record?.status === 'changed') previewRow.changes.push(...listFieldChanges(kind, record));
    }
    if (previewRow.changes.length > 0) rows.changed.push(previewRow);
    else if (previewRow.newKinds.length > 0) rows.new.push(previewRow);
    else rows.unchanged.push(previewRow);
  }
  rows.rejected.sort((first, second) => first.lineNumber - second.lineNumber);
  return { counts: countRecords(plan), rows, batches: createImportBatches(plan) };
}
