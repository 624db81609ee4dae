import { z } from 'zod';

import { METER_TYPES } from '../entities/meter';
import { MAX_NAME_LENGTH } from '../limits';
import { calendarDateSchema, idSchema, textSchema, timestampSchema } from '../primitives';
import type { GpsResult } from './gps';

const shortTextSchema = z.string().max(MAX_NAME_LENGTH);

/** Ordered from most to least severe. */
export const SEVERITIES = ['danger', 'urgent', 'routine', 'cosmetic'] as const;
export type Severity = (typeof SEVERITIES)[number];

const RATINGS = ['ok', 'defect', 'not_applicable'] as const;
export type Rating = (typeof RATINGS)[number];

export const sectionInstanceSchema = z.object({ name: shortTextSchema, sortOrder: z.number() });
export type SectionInstance = z.infer<typeof sectionInstanceSchema>;

/** `note` and `severity` apply to the rating `defect`, and are retained when the rating changes. */
export const checklistItemSchema = z.object({
  rating: z.enum(RATINGS),
  note: textSchema,
  severity: z.enum(SEVERITIES),
});
export type ChecklistItem = z.infer<typeof checklistItemSchema>;

export function createChecklistItem(rating: Rating): ChecklistItem {
  return { rating, note: '', severity: 'routine' };
}

export const defectRowSchema = z.object({
  location: shortTextSchema,
  description: textSchema,
  severity: z.enum(SEVERITIES),
  responsible: shortTextSchema,
  dueDate: calendarDateSchema.nullable(),
  sortOrder: z.number(),
});
export type DefectRow = z.infer<typeof defectRowSchema>;

export const DEFECT_OUTCOMES = ['still_there', 'fixed'] as const;

/** The answer about an earlier defect. It repeats the defect as shown on site, whose record can change later. */
export const defectCheckSchema = defectRowSchema
  .pick({ description: true, severity: true })
  .extend({ outcome: z.enum(DEFECT_OUTCOMES), location: textSchema, reportedAt: timestampSchema });
export type DefectCheck = z.infer<typeof defectCheckSchema>;

export const meterReadingSchema = z.object({
  meterType: z.enum(METER_TYPES),
  serialNumber: shortTextSchema,
  /** A string is input that does not parse as a number. */
  reading: z.union([z.number(), shortTextSchema]).nullable(),
  /** The previous reading shown on site. Approval overwrites the meter's own, so the report uses this one. */
  previousReading: z.number().nullable(),
  comment: textSchema,
});
export type MeterReading = z.infer<typeof meterReadingSchema>;

export function isLowerReading({ reading, previousReading }: MeterReading): boolean {
  return typeof reading === 'number' && previousReading !== null && reading < previousReading;
}

const signerShape = { signerName: shortTextSchema, signerRole: shortTextSchema, signedAt: timestampSchema };
export const signatureSchema = z.discriminatedUnion('outcome', [
  z.object({
    outcome: z.literal('signed'),
    ...signerShape,
    attachmentId: idSchema,
    contentHash: shortTextSchema,
  }),
  z.object({ outcome: z.enum(['refused', 'absent']), ...signerShape, note: textSchema }),
]);
export type Signature = z.infer<typeof signatureSchema>;

/**
 * Null is a cleared answer, or a removed section instance or defect row. A number field holds a string while
 * its input does not parse, so that the input is not lost.
 */
export type FormValue =
  | null
  | string
  | number
  | boolean
  | string[]
  | SectionInstance
  | ChecklistItem
  | DefectRow
  | DefectCheck
  | MeterReading
  | Signature
  | GpsResult;

export type FormValues = Readonly<Record<string, FormValue | undefined>>;

export function toFormValues(fieldValues: readonly { key: string; value: FormValue }[]): FormValues {
  const values: Record<string, FormValue> = {};
  for (const { key, value } of fieldValues) values[key] = value;
  return values;
}

/** `0` and `false` are answers; blank text and an empty list are not. */
export function isEmptyValue(value: FormValue | undefined): boolean {
  if (value === undefined || value === null) return true;
  if (typeof value === 'string') return value.trim() === '';
  return Array.isArray(value) && value.length === 0;
}

/** Returns `value` as the type of `schema`, or null if it is absent or has another shape. */
export function parseValue<Value>(schema: z.ZodType<Value>, value: FormValue | undefined): Value | null {
  if (value === undefined || value === null) return null;
  return schema.safeParse(value).data ?? null;
}
