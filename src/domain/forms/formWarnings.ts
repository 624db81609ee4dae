import { gpsResultSchema, type GpsResult } from './gps';
import { listFieldGroups } from './resolveForm';
import type { FieldType, FormSchema } from './schema';
import {
  isLowerReading,
  meterReadingSchema,
  parseValue,
  signatureSchema,
  type FormValue,
  type FormValues,
} from './values';

type WarningCause =
  | { code: 'lower_reading' | 'refused' | 'absent'; note: string }
  | { code: 'imprecise_location'; gps: GpsResult };

/** A valid answer that a reviewer should look at. */
export type FormWarning = WarningCause & { valueKey: string; label: string };

export function isImpreciseLocation(gps: GpsResult): boolean {
  return gps.status === 'unavailable' || gps.isApproximate;
}

function findWarningCause(fieldType: FieldType, value: FormValue | undefined): WarningCause | null {
  if (fieldType === 'meter_reading') {
    const answer = parseValue(meterReadingSchema, value);
    return answer && isLowerReading(answer) ? { code: 'lower_reading', note: answer.comment } : null;
  }
  if (fieldType === 'signature') {
    const signature = parseValue(signatureSchema, value);
    return signature && signature.outcome !== 'signed'
      ? { code: signature.outcome, note: signature.note }
      : null;
  }
  const gps = fieldType === 'gps_stamp' ? parseValue(gpsResultSchema, value) : null;
  return gps && isImpreciseLocation(gps) ? { code: 'imprecise_location', gps } : null;
}

export function listFormWarnings(schema: FormSchema, values: FormValues): FormWarning[] {
  return listFieldGroups(schema, values).flatMap(({ instance, fields }) =>
    fields.flatMap(({ field, valueKey }) => {
      const cause = findWarningCause(field.type, values[valueKey]);
      return cause
        ? [{ ...cause, valueKey, label: instance ? `${instance.name} · ${field.label}` : field.label }]
        : [];
    }),
  );
}
