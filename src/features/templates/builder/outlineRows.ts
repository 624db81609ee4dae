import { groupBy } from '@/domain/collections';
import type { FieldDef, FormSchema, SectionDef } from '@/domain/forms/schema';
import { listFields } from '@/domain/templates/templateContent';
import type { TemplateError, TemplateErrorCode } from '@/domain/templates/validateTemplate';

interface BaseRow {
  key: string;
  section: SectionDef;
}

interface MovableRow extends BaseRow {
  canMoveUp: boolean;
  canMoveDown: boolean;
}

export interface SectionRow extends MovableRow {
  type: 'section';
}

export interface FieldRow extends MovableRow {
  type: 'field';
  field: FieldDef;
  /** Label of the field that the condition refers to. */
  controllingLabel: string | undefined;
  errorCode: TemplateErrorCode | undefined;
}

export type OutlineRow = SectionRow | FieldRow | (BaseRow & { type: 'sectionFooter' });

/** Flattens the sections, so that one virtualized list shows a template of any size. */
export function listOutlineRows(schema: FormSchema, errors: readonly TemplateError[]): OutlineRow[] {
  const labelsByKey = new Map(listFields(schema).map(({ key, label }) => [key, label]));
  const errorsByKey = groupBy(errors, ({ field }) => field?.key);
  return schema.sections.flatMap((section, sectionIndex): OutlineRow[] => {
    const canMoveUp = sectionIndex > 0;
    const canMoveDown = sectionIndex < schema.sections.length - 1;
    const fieldRows = section.fields.map((field, fieldIndex): FieldRow => ({
      type: 'field',
      key: field.key,
      section,
      field,
      canMoveUp: canMoveUp || fieldIndex > 0,
      canMoveDown: canMoveDown || fieldIndex < section.fields.length - 1,
      controllingLabel: field.showIf && labelsByKey.get(field.showIf.key),
      errorCode: errorsByKey.get(field.key)?.[0]?.code,
    }));
    return [
      { type: 'section', key: section.key, section, canMoveUp, canMoveDown },
      ...fieldRows,
      { type: 'sectionFooter', key: `${section.key}:footer`, section },
    ];
  });
}
