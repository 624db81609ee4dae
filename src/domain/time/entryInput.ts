import dayjs from 'dayjs';
import { z } from 'zod';

import { addDays, toCalendarDate } from '../calendarDate';
import type { FinishedTimeEntry } from '../entities/timeEntry';
import { calendarDateSchema, idSchema, textSchema } from '../primitives';
import { getElapsedMinutes } from './duration';

const timeOfDaySchema = z.iso.time({ precision: -1, error: 'required' });

const entryInputSchema = z.object({
  processId: idSchema.nullable(),
  date: calendarDateSchema,
  startTime: timeOfDaySchema,
  endTime: timeOfDaySchema,
  isEndingNextDay: z.boolean(),
  breakText: z.string().trim().regex(/^\d*$/, 'invalid_break'),
  note: textSchema.trim(),
});

/** A time entry as the user enters it, in the local time zone. */
export type EntryInput = z.infer<typeof entryInputSchema>;
export type EntryFields = Pick<
  FinishedTimeEntry,
  'processId' | 'start' | 'end' | 'breakMin' | 'note' | 'source'
>;
/** The messages of the issues that `createEntrySchema` reports. */
export type EntryErrorCode = 'required' | 'invalid_break' | 'end_not_after_start' | 'break_too_long';

export function toTimeOfDay(instant: number): string {
  return dayjs(instant).format('HH:mm');
}

/**
 * Returns the instant of a local date and `HH:mm`. A time in the hour that repeats at the end of daylight saving
 * means its first occurrence, unless that is not after `lowerBound`.
 */
export function toInstant(calendarDate: string, timeOfDay: string, lowerBound: number = -Infinity): number {
  const instant = dayjs(`${calendarDate} ${timeOfDay}`).valueOf();
  const nextHour = dayjs(instant).add(1, 'hour').valueOf();
  return instant <= lowerBound && toTimeOfDay(nextHour) === timeOfDay ? nextHour : instant;
}

export function toEntryInput({ processId, start, end, breakMin, note }: EntryFields): EntryInput {
  return {
    processId,
    date: toCalendarDate(start),
    startTime: toTimeOfDay(start),
    endTime: toTimeOfDay(end),
    isEndingNextDay: toCalendarDate(end) !== toCalendarDate(start),
    breakText: breakMin > 0 ? String(breakMin) : '',
    note: note ?? '',
  };
}

/** An unedited time keeps its instant, because `HH:mm` has no seconds and is ambiguous in a repeated hour. */
function toEntryFields(input: EntryInput, original: EntryFields | undefined): EntryFields {
  const isUnchanged = (...names: (keyof EntryInput)[]): boolean =>
    names.every((name) => original && toEntryInput(original)[name] === input[name]);
  const endDate = addDays(input.date, input.isEndingNextDay ? 1 : 0);
  const start =
    original && isUnchanged('date', 'startTime') ? original.start : toInstant(input.date, input.startTime);
  const end =
    original && isUnchanged('date', 'endTime', 'isEndingNextDay')
      ? original.end
      : toInstant(endDate, input.endTime, start);
  return {
    processId: input.processId,
    start,
    end,
    breakMin: Number(input.breakText),
    note: input.note || null,
    // `source` stays `timer` only while both instants are the measured ones.
    source: start === original?.start && end === original.end ? original.source : 'manual',
  };
}

/** Validates the input for a new entry, or for an edit of `original`. */
export function createEntrySchema(original?: EntryFields): z.ZodType<EntryFields, EntryInput> {
  return entryInputSchema.transform((input, context) => {
    const addIssue = (name: keyof EntryInput, message: EntryErrorCode): void =>
      context.addIssue({ code: 'custom', path: [name], message });
    const fields = toEntryFields(input, original);
    if (fields.end <= fields.start) addIssue('endTime', 'end_not_after_start');
    // A timer that ran for only seconds has no elapsed minute, and is valid without a break.
    else if (fields.breakMin >= Math.max(getElapsedMinutes(fields), 1))
      addIssue('breakText', 'break_too_long');
    return fields;
  });
}
