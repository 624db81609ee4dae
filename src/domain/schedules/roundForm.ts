import type { FieldDef, FormSchema } from '../forms/schema';
import { validateForm } from '../forms/validateForm';
import { getRootKey } from '../forms/valueKeys';
import type { FormValue, FormValues } from '../forms/values';

/** A photo, a signature and a position are evidence of one site, also inside a shared section. */
function isShareable({ type }: FieldDef): boolean {
  return type !== 'photo' && type !== 'signature' && type !== 'gps_stamp';
}

/** Returns the part of `schema` that is entered once for a round. */
export function getSharedSchema({ sections }: FormSchema): FormSchema {
  return {
    sections: sections
      .filter(({ isSharedByRound }) => isSharedByRound)
      .map((section) => ({ ...section, fields: section.fields.filter(isShareable) })),
  };
}

function createSharedKeyFilter(schema: FormSchema): (valueKey: string) => boolean {
  const rootKeys = new Set(
    getSharedSchema(schema).sections.flatMap((section) => [section, ...section.fields].map(({ key }) => key)),
  );
  return (valueKey) => rootKeys.has(getRootKey(valueKey));
}

export function pickSharedValues(schema: FormSchema, values: FormValues): Record<string, FormValue> {
  const sharedKeys = Object.keys(values).filter(createSharedKeyFilter(schema));
  return Object.fromEntries(sharedKeys.map((key) => [key, values[key] ?? null]));
}

/** A field, and those of its answers that leave nothing else to fill in at a site. */
export interface CompletingChoice {
  field: FieldDef;
  answers: (string | boolean)[];
}

export function findCompletingChoice(schema: FormSchema, sharedValues: FormValues): CompletingChoice | null {
  const isSharedKey = createSharedKeyFilter(schema);
  const listMissingKeys = (values: FormValues): string[] =>
    validateForm(schema, values)
      .map(({ key }) => key)
      .filter((key) => !isSharedKey(key));

  const [missingKey] = listMissingKeys(sharedValues);
  const field = schema.sections.flatMap(({ fields }) => fields).find(({ key }) => key === missingKey);
  if (field?.type !== 'single_choice' && field?.type !== 'yes_no') return null;
  const candidates = field.type === 'yes_no' ? [true, false] : (field.options ?? []);
  const answers = candidates.filter(
    (answer) => listMissingKeys({ ...sharedValues, [field.key]: answer }).length === 0,
  );
  return answers.length > 0 ? { field, answers } : null;
}
