import type { FieldDef, FormSchema } from '../forms/schema';
import { validateForm } from '../forms/validateForm';
import type { FormValue, FormValues } from '../forms/values';
import { listFields } from '../templates/templateContent';

/** Returns the part of `schema` that is entered once for a round. It has only fields with a single value. */
export function getSharedSchema({ sections }: FormSchema): FormSchema {
  return { sections: sections.filter(({ isSharedByRound }) => isSharedByRound) };
}

function listSharedKeys(schema: FormSchema): string[] {
  return listFields(getSharedSchema(schema)).map(({ key }) => key);
}

export function pickSharedValues(schema: FormSchema, values: FormValues): Record<string, FormValue> {
  const answeredKeys = listSharedKeys(schema).filter((key) => key in values);
  return Object.fromEntries(answeredKeys.map((key) => [key, values[key] ?? null]));
}

/** A field, and those of its answers that make a site's form valid without further input. */
export interface CompletingChoice {
  field: FieldDef;
  answers: (string | boolean)[];
}

export function findCompletingChoice(schema: FormSchema, sharedValues: FormValues): CompletingChoice | null {
  const sharedKeys = listSharedKeys(schema);
  const listMissingKeys = (values: FormValues): string[] =>
    validateForm(schema, values)
      .map(({ key }) => key)
      .filter((key) => !sharedKeys.includes(key));

  const [missingKey] = listMissingKeys(sharedValues);
  const field = listFields(schema).find(({ key }) => key === missingKey);
  if (field?.type !== 'single_choice' && field?.type !== 'yes_no') return null;
  const candidates = field.type === 'yes_no' ? [true, false] : (field.options ?? []);
  const answers = candidates.filter(
    (answer) => listMissingKeys({ ...sharedValues, [field.key]: answer }).length === 0,
  );
  return answers.length > 0 ? { field, answers } : null;
}
