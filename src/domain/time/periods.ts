import dayjs from 'dayjs';

import { addDays, toCalendarDate } from '../calendarDate';
import type { FinishedTimeEntry, TimeEntry } from '../entities/timeEntry';
import { sumDurationMinutes } from './duration';

export const DAYS_PER_WEEK = 7;

/** Epoch milliseconds; `end` is exclusive. */
export interface Period {
  start: number;
  end: number;
}

export interface DaySummary {
  date: string;
  entries: FinishedTimeEntry[];
  totalMinutes: number;
}

/** Returns the Monday of the week that contains `calendarDate`. */
export function getWeekStart(calendarDate: string): string {
  const daysSinceMonday = (dayjs(calendarDate).day() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  return addDays(calendarDate, -daysSinceMonday);
}

/** Returns the first day of the month that lies `monthOffset` months after that of `calendarDate`. */
export function getMonthStart(calendarDate: string, monthOffset: number = 0): string {
  return toCalendarDate(dayjs(calendarDate).startOf('month').add(monthOffset, 'month').toDate());
}

/** Returns the day, week or month that begins on `firstDate`, in the local time zone. */
export function getPeriod(firstDate: string, unit: 'day' | 'week' | 'month'): Period {
  const start = dayjs(firstDate);
  return { start: start.valueOf(), end: start.add(1, unit).startOf('day').valueOf() };
}

/** An entry counts entirely in the period in which it starts. */
export function filterByPeriod<Entry extends TimeEntry>(entries: readonly Entry[], period: Period): Entry[] {
  return entries.filter(({ start }) => start >= period.start && start < period.end);
}

export function summarizeDay(entries: readonly FinishedTimeEntry[], date: string): DaySummary {
  const dayEntries = filterByPeriod(entries, getPeriod(date, 'day'));
  return { date, entries: dayEntries, totalMinutes: sumDurationMinutes(dayEntries) };
}

export function summarizeWeek(entries: readonly FinishedTimeEntry[], weekStart: string): DaySummary[] {
  const weekEntries = filterByPeriod(entries, getPeriod(weekStart, 'week'));
  return Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) =>
    summarizeDay(weekEntries, addDays(weekStart, dayIndex)),
  );
}
