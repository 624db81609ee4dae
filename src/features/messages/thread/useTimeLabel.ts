import { toCalendarDate } from '@/domain/calendarDate';
import { useFormatters } from '@/hooks/useFormatters';

/** Returns the time of `instant`, with its date if the entry arrived, and is listed, on another day. */
export function useTimeLabel(instant: number, listedAt: number): string {
  const { formatDateTime, formatTime } = useFormatters();
  return toCalendarDate(instant) === toCalendarDate(listedAt) ? formatTime(instant) : formatDateTime(instant);
}
