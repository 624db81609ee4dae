import dayjs from 'dayjs';

const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';

/** Returns the calendar date of `instant` in the local time zone. */
export function toCalendarDate(instant: number | Date): string {
  return dayjs(instant).format(CALENDAR_DATE_FORMAT);
}

/** Returns local noon of `calendarDate`; midnight does not exist on some daylight-saving dates. */
export function toLocalDate(calendarDate: string): Date {
  return dayjs(calendarDate).hour(12).toDate();
}

export function addDays(calendarDate: string, dayCount: number): string {
  return dayjs(calendarDate).add(dayCount, 'day').format(CALENDAR_DATE_FORMAT);
}

export function toCalendarDateIn(timeZone: string, instant: number): string {
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  });
  return format.format(instant).replace(/(\d+)\/(\d+)\/(\d+)/, '$3-$1-$2');
}
