import type { TFunction } from 'i18next';

import type { FieldDef } from '@/domain/forms/schema';
import { checklistItemSchema, parseValue, type FormValue } from '@/domain/forms/values';
import { formatAnswer } from '@/i18n/formatAnswer';
import type { Formatters } from '@/i18n/formatters';

/** "OK", "Defect (Two cracked tiles)" or "3". */
export function formatConditionValue(
  t: TFunction,
  formatters: Formatters,
  field: FieldDef,
  value: FormValue | undefined,
): string {
  const item = parseValue(checklistItemSchema, value);
  if (!item) return formatAnswer(t, formatters, field, value) ?? '';
  const rating = t(`terms.rating.${item.rating}`);
  return item.rating === 'defect' && item.note !== '' ? `${rating} (${item.note})` : rating;
}
