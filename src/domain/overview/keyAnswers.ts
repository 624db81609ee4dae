import { resolveForm } from '../forms/resolveForm';
import type { FieldDef, FieldType, FormSchema } from '../forms/schema';
import { isEmptyValue, type FormValue, type FormValues } from '../forms/values';

const KEY_FIELD_TYPES: readonly FieldType[] = [
  'text',
  'number',
  'yes_no',
  'single_choice',
  'multi_choice',
  'date',
  'meter_reading',
];

export interface KeyAnswer {
  field: FieldDef;
  value: FormValue | undefined;
}

/** Returns the visible answers that can be stated as text, except those of repeatable sections. */
export function listKeyAnswers(schema: FormSchema, values: FormValues): KeyAnswer[] {
  return resolveForm(schema, values)
    .filter(({ section }) => !section.isRepeatable)
    .flatMap(({ groups }) => groups.flatMap(({ fields }) => fields))
    .map(({ field, valueKey }) => ({ field, value: values[valueKey] }))
    .filter(({ field, value }) => KEY_FIELD_TYPES.includes(field.type) && !isEmptyValue(value));
}
