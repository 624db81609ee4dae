import { z } from 'zod';

import { MAX_FIELD_COUNT, MAX_OPTION_COUNT, MAX_SECTION_COUNT } from '../limits';
import { nameSchema, textSchema } from '../primitives';

export const FIELD_TYPES = [
  'text',
  'number',
  'yes_no',
  'single_choice',
  'multi_choice',
  'date',
  'meter_reading',
  'photo',
  'signature',
  'gps_stamp',
  'checklist',
  'defect_list',
] as const;
export type FieldType = (typeof FIELD_TYPES)[number];

/** Unique among all sections and fields of a template. Keys index plain objects of answers. */
const keySchema = z
  .string()
  .regex(/^[A-Za-z0-9][\w-]{0,63}$/)
  .refine((key) => !(key in Object.prototype), 'key must not name a property of Object.prototype');

const fieldDefSchema = z.strictObject({
  key: keySchema,
  label: nameSchema,
  type: z.enum(FIELD_TYPES),
  required: z.boolean(),
  /** The choices of a choice field, or the items of a checklist. */
  options: z.array(nameSchema).max(MAX_OPTION_COUNT).optional(),
  min: z.number().optional(),
  max: z.number().optional(),
  showIf: z
    .strictObject({ key: keySchema, equals: z.union([textSchema, z.number(), z.boolean()]) })
    .optional(),
  /** Whether "refused" or "absent" with a note satisfies a signature field. */
  canDecline: z.boolean().optional(),
});
export type FieldDef = z.infer<typeof fieldDefSchema>;

const sectionDefSchema = z.strictObject({
  key: keySchema,
  title: nameSchema,
  description: textSchema.optional(),
  /** The worker adds, names and removes instances of a repeatable section. */
  isRepeatable: z.boolean().optional(),
  /** Names offered for a new instance, such as "Kitchen". */
  instanceNames: z.array(nameSchema).max(MAX_OPTION_COUNT).optional(),
  /** The answers are entered once for all processes of a round. */
  isSharedByRound: z.boolean().optional(),
  fields: z.array(fieldDefSchema).max(MAX_FIELD_COUNT),
});
export type SectionDef = z.infer<typeof sectionDefSchema>;

export const formSchemaSchema = z.strictObject({
  sections: z.array(sectionDefSchema).max(MAX_SECTION_COUNT),
});
export type FormSchema = z.infer<typeof formSchemaSchema>;
