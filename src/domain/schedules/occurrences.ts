import dayjs from 'dayjs';

import { addDays, toCalendarDate, toCalendarDateIn } from '../calendarDate';
import type { ScheduleSettings } from '../entities/schedule';

export const GENERATION_DAY_COUNT = 14;

const PERIOD_UNITS = { daily: 'day', weekly: 'week', monthly: 'month', yearly: 'year' } as const;

type Recurrence = Pick<ScheduleSettings, 'frequency' | 'startDate' | 'isPaused'>;

/** Returns the first date of the schedule on or after `earliestDate`. A short month uses its last day. */
export function findNextDate(
  { frequency, startDate, isPaused }: Recurrence,
  earliestDate: string,
): string | null {
  if (isPaused || frequency === 'on_demand') return null;
  const unit = PERIOD_UNITS[frequency];
  for (let periodIndex = Math.max(0, dayjs(earliestDate).diff(startDate, unit)); ; periodIndex += 1) {
    const date = toCalendarDate(dayjs(startDate).add(periodIndex, unit).toDate());
    if (date >= earliestDate) return date;
  }
}

/** Returns the date through which processes must exist at `instant`. */
export function getGenerationHorizon(timeZone: string, instant: number): string {
  return addDays(toCalendarDateIn(timeZone, instant), GENERATION_DAY_COUNT);
}
