import dayjs from 'dayjs';
import { z } from 'zod';

import { toCalendarDateIn } from '../calendarDate';
import { listDefectChecks } from '../defects/defectChecks';
import type { Property } from '../entities/property';
import { PROCESS_KINDS, type FormTemplate } from '../entities/template';
import { listFormDefects, sortBySeverity, type FormDefect } from '../forms/formDefects';
import type { DefectCheck, FormValues } from '../forms/values';
import { calendarDateSchema, idSchema } from '../primitives';
import type { ProcessEvent } from '../processes/events';
import type { Process } from '../processes/process';
import { listKeyAnswers, type KeyAnswer } from './keyAnswers';

export const MAX_LOG_YEAR_COUNT = 2;

/** Both dates are inclusive. */
export const logQuerySchema = z
  .object({
    propertyId: idSchema,
    kind: z.enum(PROCESS_KINDS),
    firstDate: calendarDateSchema,
    lastDate: calendarDateSchema,
  })
  .refine(({ firstDate, lastDate }) => firstDate <= lastDate, {
    path: ['lastDate'],
    error: 'lastDate must not precede firstDate',
  })
  .refine(({ firstDate, lastDate }) => dayjs(lastDate).diff(firstDate, 'year') < MAX_LOG_YEAR_COUNT, {
    path: ['firstDate'],
    error: `firstDate must be within ${MAX_LOG_YEAR_COUNT} years of lastDate`,
  });
export type LogQuery = z.infer<typeof logQuerySchema>;

const LOG_OUTCOMES = ['on_time', 'late', 'missed', 'cancelled', 'deleted', 'open'] as const;
export type LogOutcome = (typeof LOG_OUTCOMES)[number];

export interface LogEntry {
  process: Process;
  outcome: LogOutcome;
  formTitle: string;
  /** The first submission, which shows when and where the work was done. A later one is a correction. */
  submission: Extract<ProcessEvent, { type: 'submit' }> | undefined;
  /** The events that changed the record or its due date. */
  amendments: Extract<ProcessEvent, { type: 'submit' | 'reschedule' | 'cancel' | 'delete' }>[];
  answers: KeyAnswer[];
  /** New defects and the answers about earlier ones, the most severe first. */
  defects: (FormDefect | DefectCheck)[];
}

/** A snapshot of the server's records, ordered by due date. */
export interface PropertyLog extends LogQuery {
  organizationName: string;
  property: Pick<Property, 'street' | 'postcode' | 'city'>;
  entries: LogEntry[];
  userNamesById: ReadonlyMap<string, string>;
  unitLabelsById: ReadonlyMap<string | null, string>;
  fetchedAt: number;
  exporterName: string;
}

/** Due dates end at midnight in the organization's `timeZone`. */
export interface LogClock {
  timeZone: string;
  today: string;
}

/** False for a process that was deleted before it could be missed, as when its schedule was paused. */
export function isLogged(process: Process, timeZone: string): boolean {
  if (!process.deleted || process.submissionCount > 0) return true;
  return toCalendarDateIn(timeZone, process.closedAt ?? process.updatedAt) > process.dueDate;
}

function getOutcome(
  process: Process,
  submission: LogEntry['submission'],
  { timeZone, today }: LogClock,
): LogOutcome {
  if (process.deleted) return 'deleted';
  if (process.status === 'cancelled') return 'cancelled';
  if (!submission) return process.dueDate < today ? 'missed' : 'open';
  // Device time, because work that was done offline reaches the server later.
  return toCalendarDateIn(timeZone, submission.deviceTime) > process.dueDate ? 'late' : 'on_time';
}

/** Omits the content of a process that was deleted or never submitted. */
export function createLogEntry(
  process: Process,
  { title, schema }: Pick<FormTemplate, 'title' | 'schema'>,
  values: FormValues,
  clock: LogClock,
): LogEntry {
  const events = process.history.filter(({ type }) => !process.deleted || type === 'delete');
  const submission = events.find((event) => event.type === 'submit');
  return {
    process,
    outcome: getOutcome(process, submission, clock),
    formTitle: title,
    submission,
    amendments: events
      .filter(
        (event) =>
          event.type === 'submit' ||
          event.type === 'reschedule' ||
          event.type === 'cancel' ||
          event.type === 'delete',
      )
      .filter((event) => event !== submission),
    answers: submission ? listKeyAnswers(schema, values) : [],
    defects: submission
      ? sortBySeverity([...listFormDefects(schema, values), ...listDefectChecks(values)])
      : [],
  };
}

export function compareLogEntries(first: LogEntry, second: LogEntry): number {
  const getTime = ({ submission, process }: LogEntry): number => submission?.deviceTime ?? process.createdAt;
  return first.process.dueDate.localeCompare(second.process.dueDate) || getTime(first) - getTime(second);
}

/** Omits the outcomes that do not occur. */
export function countOutcomes(entries: readonly LogEntry[]): { outcome: LogOutcome; entryCount: number }[] {
  return LOG_OUTCOMES.map((outcome) => ({
    outcome,
    entryCount: entries.filter((entry) => entry.outcome === outcome).length,
  })).filter(({ entryCount }) => entryCount > 0);
}
