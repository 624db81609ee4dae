import isEqual from 'lodash.isequal';
import { z } from 'zod';

import { PROCESS_KINDS, type TemplateContent } from '../entities/template';
import { formSchemaSchema, type FieldDef, type FieldType, type FormSchema } from '../forms/schema';
import { nameSchema } from '../primitives';

export const templateContentSchema = z.strictObject({
  kind: z.enum(PROCESS_KINDS),
  title: nameSchema,
  isGpsRequired: z.boolean(),
  schema: formSchemaSchema,
});

/** Omits the properties that a published version has besides its content. */
export function pickContent({ kind, title, isGpsRequired, schema }: TemplateContent): TemplateContent {
  return { kind, title, isGpsRequired, schema };
}

export function isSameContent(first: TemplateContent, second: TemplateContent): boolean {
  return isEqual(pickContent(first), pickContent(second));
}

export function listFields(schema: FormSchema): FieldDef[] {
  return schema.sections.flatMap(({ fields }) => fields);
}

export function hasOptions(type: FieldType): boolean {
  return type === 'single_choice' || type === 'multi_choice' || type === 'checklist';
}

export function hasRange(type: FieldType): boolean {
  return type === 'number' || type === 'meter_reading';
}
