import type { TFunction } from 'i18next';

import { gpsResultSchema } from '@/domain/forms/gps';
import type { FieldDef } from '@/domain/forms/schema';
import { isEmptyValue, meterReadingSchema, parseValue, type FormValue } from '@/domain/forms/values';

import { formatGps } from './formatGps';
import type { Formatters } from './formatters';

/** Returns null for an empty value or an object. */
export function formatScalar(
  t: TFunction,
  formatters: Formatters,
  value: FormValue | undefined,
): string | null {
  if (isEmptyValue(value)) return null;
  if (typeof value === 'number') return formatters.formatDecimal(value);
  if (typeof value === 'boolean') return t(value ? 'common.yes' : 'common.no');
  if (Array.isArray(value)) return value.join(', ');
  return typeof value === 'string' ? value : null;
}

/** Returns a field's answer as text, or null if it is empty. Photos, signatures and list items have no text. */
export function formatAnswer(
  t: TFunction,
  formatters: Formatters,
  field: FieldDef,
  value: FormValue | undefined,
): string | null {
  if (field.type === 'date')
    return typeof value === 'string' && value !== '' ? formatters.formatDate(value) : null;
  if (field.type === 'gps_stamp') {
    const result = parseValue(gpsResultSchema, value);
    return (
      result &&
      `${formatGps(t, result)}${result.status === 'available' ? ` · ${formatters.formatDateTime(result.fixTime)}` : ''}`
    );
  }
  if (field.type === 'meter_reading') {
    const answer = parseValue(meterReadingSchema, value);
    const reading = formatScalar(t, formatters, answer?.reading);
    if (!answer || reading === null) return null;
    return `${reading} (${[t(`terms.meterType.${answer.meterType}`), answer.serialNumber].filter(Boolean).join(', ')})`;
  }
  return formatScalar(t, formatters, value);
}
