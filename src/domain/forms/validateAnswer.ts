import { findPreviousMeter, type Meter } from '../entities/meter';
import { MAX_TEXT_LENGTH } from '../limits';
import { calendarDateSchema } from '../primitives';
import { gpsResultSchema, isGpsDisabled } from './gps';
import type { FieldDef } from './schema';
import {
  checklistItemSchema,
  defectRowSchema,
  isEmptyValue,
  isLowerReading,
  meterReadingSchema,
  parseValue,
  signatureSchema,
  type FormValue,
} from './values';

export type ValidationCode =
  | 'required'
  | 'invalid_value'
  | 'invalid_number'
  | 'below_min'
  | 'above_max'
  | 'too_long'
  | 'too_many'
  | 'too_many_photos'
  | 'note_required'
  | 'meter_comment_required'
  | 'gps_required'
  | 'signature_outdated';

export interface AnswerContext {
  meters: readonly Meter[];
  isGpsRequired: boolean;
  getContentHash: () => string;
}

type Answer = FormValue | undefined;

function validateNumber(field: FieldDef, value: Answer): ValidationCode | null {
  if (typeof value !== 'number' || !Number.isFinite(value)) return 'invalid_number';
  if (field.min !== undefined && value < field.min) return 'below_min';
  if (field.max !== undefined && value > field.max) return 'above_max';
  return null;
}

function validateMeterReading(
  field: FieldDef,
  value: Answer,
  meters: readonly Meter[],
): ValidationCode | null {
  const meterReading = parseValue(meterReadingSchema, value);
  if (!meterReading) return 'invalid_value';
  const { reading, comment } = meterReading;
  if (isEmptyValue(reading)) return field.required ? 'required' : null;
  if (typeof reading !== 'number' || reading < 0) return 'invalid_number';
  const previousReading = findPreviousMeter(meters, meterReading)?.reading ?? null;
  if (isLowerReading({ ...meterReading, previousReading }) && isEmptyValue(comment))
    return 'meter_comment_required';
  return validateNumber(field, reading);
}

function validateSignature(field: FieldDef, value: Answer, context: AnswerContext): ValidationCode | null {
  const signature = parseValue(signatureSchema, value);
  if (!signature) return 'invalid_value';
  if (signature.outcome === 'signed') {
    return signature.contentHash === context.getContentHash() ? null : 'signature_outdated';
  }
  if (!field.canDecline) return 'invalid_value';
  return isEmptyValue(signature.note) ? 'note_required' : null;
}

function validateGpsStamp(value: Answer, isGpsRequired: boolean): ValidationCode | null {
  const result = parseValue(gpsResultSchema, value);
  if (!result) return 'invalid_value';
  return isGpsRequired && isGpsDisabled(result) ? 'gps_required' : null;
}

function validateChecklistItem(value: Answer): ValidationCode | null {
  const item = parseValue(checklistItemSchema, value);
  if (!item) return 'invalid_value';
  return item.rating === 'defect' && isEmptyValue(item.note) ? 'note_required' : null;
}

function validateDefectRow(value: Answer): ValidationCode | null {
  const row = parseValue(defectRowSchema, value);
  if (!row) return 'invalid_value';
  return isEmptyValue(row.description) ? 'note_required' : null;
}

function isOption(field: FieldDef, value: unknown): boolean {
  return typeof value === 'string' && field.options !== undefined && field.options.includes(value);
}

/** Validates one stored value: a field's answer, a checklist item or a defect row. */
export function validateAnswer(
  field: FieldDef,
  value: Answer,
  context: AnswerContext,
): ValidationCode | null {
  if (isEmptyValue(value)) return field.required ? 'required' : null;
  switch (field.type) {
    case 'text':
      if (typeof value !== 'string') return 'invalid_value';
      return value.length > MAX_TEXT_LENGTH ? 'too_long' : null;
    case 'number':
      return validateNumber(field, value);
    case 'yes_no':
      return typeof value === 'boolean' ? null : 'invalid_value';
    case 'single_choice':
      return isOption(field, value) ? null : 'invalid_value';
    case 'multi_choice':
      return Array.isArray(value) && value.every((option) => isOption(field, option))
        ? null
        : 'invalid_value';
    case 'date':
      return calendarDateSchema.safeParse(value).success ? null : 'invalid_value';
    case 'meter_reading':
      return validateMeterReading(field, value, context.meters);
    case 'signature':
      return validateSignature(field, value, context);
    case 'gps_stamp':
      return validateGpsStamp(value, context.isGpsRequired);
    case 'checklist':
      return validateChecklistItem(value);
    case 'defect_list':
      return validateDefectRow(value);
    case 'photo':
      // A photo field has attachments and no value.
      return 'invalid_value';
  }
}
