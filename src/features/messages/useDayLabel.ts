import { useTranslation } from 'react-i18next';

import { addDays, toCalendarDate } from '@/domain/calendarDate';
import { useFormatters } from '@/hooks/useFormatters';

/** Returns "Today", "Yesterday", "Sat 9 Jan", or the date with its year if that is not the year of `today`. */
export function useDayLabel(instant: number, today: string): string {
  const { t } = useTranslation();
  const { formatDate, formatShortDay } = useFormatters();
  const date = toCalendarDate(instant);
  if (date === today) return t('tasks.today');
  if (date === addDays(today, -1)) return t('tasks.yesterday');
  return date.slice(0, 4) === today.slice(0, 4) ? formatShortDay(date) : formatDate(date);
}
