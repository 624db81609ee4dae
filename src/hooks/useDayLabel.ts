import { useTranslation } from 'react-i18next';

import { addDays } from '@/domain/calendarDate';

import { useFormatters } from './useFormatters';

/** Names a calendar date relative to `today`: "Yesterday", "Sat 9 Jan", or with its year if that differs. */
export function useDayLabel(date: string, today: string): string {
  const { t } = useTranslation();
  const { formatDate, formatShortDay } = useFormatters();
  if (date === today) return t('tasks.today');
  if (date === addDays(today, -1)) return t('tasks.yesterday');
  if (date === addDays(today, 1)) return t('tasks.tomorrow');
  return date.slice(0, 4) === today.slice(0, 4) ? formatShortDay(date) : formatDate(date);
}
