import { joinLabels } from '../joinLabels';
import { listFieldGroups, type ResolvedField } from './resolveForm';
import type { FormSchema } from './schema';
import {
  checklistItemSchema,
  defectRowSchema,
  parseValue,
  SEVERITIES,
  type DefectRow,
  type FormValues,
} from './values';

/** A checklist item rated Defect, or a row of a defect list. Its photos have `valueKey` as their `fieldKey`. */
export interface FormDefect extends Omit<DefectRow, 'sortOrder'> {
  valueKey: string;
}

function listFieldDefects(
  { field, itemKeys }: ResolvedField,
  values: FormValues,
  instanceName?: string,
): FormDefect[] {
  return itemKeys.flatMap((valueKey, itemIndex): FormDefect[] => {
    if (field.type === 'checklist') {
      const item = parseValue(checklistItemSchema, values[valueKey]);
      if (item?.rating !== 'defect') return [];
      const location = joinLabels(instanceName ?? field.label, field.options?.[itemIndex]);
      return [
        {
          valueKey,
          location,
          description: item.note,
          severity: item.severity,
          responsible: '',
          dueDate: null,
        },
      ];
    }
    const row = parseValue(defectRowSchema, values[valueKey]);
    if (!row) return [];
    const { sortOrder, ...defect } = row;
    return [{ ...defect, valueKey, location: joinLabels(instanceName, row.location) }];
  });
}

export function canRecordDefects({ sections }: FormSchema): boolean {
  return sections.some(({ fields }) =>
    fields.some(({ type }) => type === 'checklist' || type === 'defect_list'),
  );
}

/** Returns the defects of the visible fields in form order. */
export function listFormDefects(schema: FormSchema, values: FormValues): FormDefect[] {
  return listFieldGroups(schema, values).flatMap(({ instance, fields }) =>
    fields.flatMap((field) => listFieldDefects(field, values, instance?.name)),
  );
}

/** Returns a copy with the most severe defects first. */
export function sortBySeverity<Item extends Pick<DefectRow, 'severity'>>(defects: readonly Item[]): Item[] {
  return [...defects].sort(
    (first, second) => SEVERITIES.indexOf(first.severity) - SEVERITIES.indexOf(second.severity),
  );
}
