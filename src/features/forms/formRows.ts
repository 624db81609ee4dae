import { getDefectCheckKey, listDefectChecks } from '@/domain/defects/defectChecks';
import type { OpenDefect } from '@/domain/entities/processContext';
import type { FieldGroup, ResolvedSection } from '@/domain/forms/resolveForm';
import type { FieldDef, SectionDef } from '@/domain/forms/schema';
import type { FormValues } from '@/domain/forms/values';

/** The card that a row lies in: a plain section, or one instance of a repeatable section. */
interface CardReference {
  cardKey: string;
  cardTitle: string;
}

/** A row that holds an answer. Its `key` is the value key. */
export interface AnswerRow extends CardReference {
  type: 'field' | 'checklistItem' | 'defect';
  key: string;
  label: string;
  field: FieldDef;
  /** Position in its checklist or defect list; 0 for a field. */
  itemIndex: number;
}

/** The form flattened into the rows of a virtualized list. */
export type FormRow =
  | AnswerRow
  | {
      type: 'listFooter';
      key: string;
      field: FieldDef;
      valueKey: string;
      itemCount: number;
      cardTitle: string;
    }
  | { type: 'cardHeader'; key: string; section: SectionDef; cardTitle: string }
  | { type: 'cardFooter' | 'defectCheckHeader' | 'defectCheck'; key: string }
  | {
      type: 'repeatableHeader' | 'repeatableFooter';
      key: string;
      section: SectionDef;
      instanceCount: number;
    };

export function isAnswerRow(row: FormRow): row is AnswerRow {
  return 'cardKey' in row;
}

/** Returns the rows that follow the `fieldRow` of a checklist or defect list. */
function listItemRows(fieldRow: AnswerRow, itemKeys: readonly string[]): FormRow[] {
  const { key: valueKey, field, cardTitle } = fieldRow;
  const type = field.type === 'checklist' ? 'checklistItem' : 'defect';
  return [
    ...itemKeys.map((key, itemIndex): AnswerRow => ({
      ...fieldRow,
      type,
      key,
      itemIndex,
      label: field.options?.[itemIndex] ?? field.label,
    })),
    { type: 'listFooter', key: `${valueKey}/footer`, field, valueKey, itemCount: itemKeys.length, cardTitle },
  ];
}

function listCardRows(section: SectionDef, { instance, fields }: FieldGroup): FormRow[] {
  const areAllFieldsHidden = fields.length === 0 && section.fields.length > 0;
  if (areAllFieldsHidden && !instance) return [];
  const cardKey = instance?.valueKey ?? section.key;
  const cardTitle = instance?.name ?? section.title;
  const rows: FormRow[] = [{ type: 'cardHeader', key: cardKey, section, cardTitle }];
  for (const { field, valueKey: key, itemKeys } of fields) {
    const fieldRow: AnswerRow = {
      cardKey,
      cardTitle,
      type: 'field',
      key,
      label: field.label,
      field,
      itemIndex: 0,
    };
    rows.push(fieldRow);
    if (field.type === 'checklist' || field.type === 'defect_list')
      rows.push(...listItemRows(fieldRow, itemKeys));
  }
  rows.push({ type: 'cardFooter', key: `${cardKey}/footer` });
  return rows;
}

/** An answered defect keeps its row after it has left `openDefects`, because the answer is signed and printed. */
export function listDefectCheckRows(values: FormValues, openDefects: readonly OpenDefect[] = []): FormRow[] {
  const valueKeys = new Set([
    ...openDefects.map(({ id }) => getDefectCheckKey(id)),
    ...listDefectChecks(values).map(({ valueKey }) => valueKey),
  ]);
  if (valueKeys.size === 0) return [];
  return [
    { type: 'defectCheckHeader', key: '/defectChecks' },
    ...[...valueKeys].map((key): FormRow => ({ type: 'defectCheck', key })),
    { type: 'cardFooter', key: '/defectChecks/footer' },
  ];
}

export function listSectionRows({ section, groups }: ResolvedSection): FormRow[] {
  const cardRows = groups.flatMap((group) => listCardRows(section, group));
  if (!section.isRepeatable) return cardRows;
  return [
    { type: 'repeatableHeader', key: section.key, section, instanceCount: groups.length },
    ...cardRows,
    { type: 'repeatableFooter', key: `${section.key}/footer`, section, instanceCount: groups.length },
  ];
}
