import type { TFunction } from 'i18next';

import { toCalendarDate } from '@/domain/calendarDate';
import type { CsvCell } from '@/domain/csvExport';
import { getDurationMinutes, toDecimalHours } from '@/domain/time/duration';
import { toTimeOfDay } from '@/domain/time/entryInput';

import type { PersonMonth } from './fetchTeamMonth';

const COLUMNS = [
  'person',
  'date',
  'startTime',
  'endTime',
  'breakMin',
  'netMinutes',
  'decimalHours',
  'property',
  'process',
  'source',
  'note',
] as const;

function createRow(cells: Partial<Record<(typeof COLUMNS)[number], CsvCell>>): CsvCell[] {
  return COLUMNS.map((column) => cells[column] ?? null);
}

/** Returns a header, a row for each entry, and a total for each person. */
export function createTimesheetRows(
  people: readonly Pick<PersonMonth, 'name' | 'entries' | 'totalMinutes'>[],
  t: TFunction,
): CsvCell[][] {
  const entryRows = people.flatMap(({ name, entries }) =>
    entries.map((entry) =>
      createRow({
        person: name ?? t('common.unknownUser'),
        // Excel reads YYYY-MM-DD as a date in every region.
        date: toCalendarDate(entry.start),
        startTime: toTimeOfDay(entry.start),
        endTime: toTimeOfDay(entry.end),
        breakMin: entry.breakMin,
        netMinutes: getDurationMinutes(entry),
        decimalHours: toDecimalHours(getDurationMinutes(entry)),
        property: entry.processLabel?.siteLabel,
        process: entry.processLabel?.templateTitle,
        source: t(`time.source.${entry.source}`),
        note: entry.note,
      }),
    ),
  );
  const totalRows = people.map(({ name, totalMinutes }) =>
    createRow({
      person: t('time.export.total', { name: name ?? t('common.unknownUser') }),
      netMinutes: totalMinutes,
      decimalHours: toDecimalHours(totalMinutes),
    }),
  );
  // The empty row keeps the totals out of the range that a spreadsheet sorts and filters.
  return [COLUMNS.map((column) => t(`time.fields.${column}`)), ...entryRows, createRow({}), ...totalRows];
}
