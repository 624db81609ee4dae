import { groupBy, indexById } from '@/domain/collections';
import { isFinished, sortByStart, type FinishedTimeEntry, type TimeEntry } from '@/domain/entities/timeEntry';
import type { User } from '@/domain/entities/user';
import { sortByText } from '@/domain/searchText';
import { sumDurationMinutes } from '@/domain/time/duration';
import { findOverlappingIds } from '@/domain/time/overlaps';
import { filterByPeriod, getPeriod, type Period } from '@/domain/time/periods';
import { getRowLocation } from '@/redux/database/aggregate';
import { selectRow, selectUsers } from '@/redux/selectors/rows';
import type { RowFilter } from '@/services/backend';
import { fetchServerRow } from '@/sync/fetchServerRow';
import { pullPages } from '@/sync/pull/pullPages';
import { runConcurrently } from '@/sync/runConcurrently';
import type { SyncContext } from '@/sync/syncContext';

import { selectProcessLabel, type ProcessLabel } from '../processLabels';
import { selectUnsentEntries } from '../timeSelectors';

export interface PersonMonth {
  userId: string;
  name: string | undefined;
  /** In chronological order. */
  entries: (FinishedTimeEntry & { processLabel: ProcessLabel | undefined })[];
  overlappingIds: ReadonlySet<string>;
  totalMinutes: number;
}

export interface TeamMonth {
  monthStart: string;
  /** The users who have a finished entry, by name. */
  people: PersonMonth[];
  totalMinutes: number;
  /** Timers of the month that have no end yet, and are therefore in no total. */
  runningTimerCount: number;
  /** Field workers who could have recorded time, and whose phones may not have synced. */
  workerNamesWithoutEntries: string[];
}

/** Returns the server's entries of all users, with the current user's unsent changes applied. */
async function fetchEntries(context: SyncContext, period: Period): Promise<TimeEntry[]> {
  const filters: RowFilter[] = [
    ['start', '>=', period.start],
    ['start', '<', period.end],
  ];
  const versions: TimeEntry[] = [];
  await pullPages(context, { table: 'timeEntries', filters, orderBy: 'start' }, (rows) =>
    versions.push(...rows),
  );
  versions.push(...selectUnsentEntries(context.getState()));
  const latestVersions = [...indexById(versions).values()];
  return filterByPeriod(latestVersions, period).filter(({ deleted }) => !deleted);
}

/** Fetches the processes that the device does not hold, such as deleted and old ones. */
async function fetchProcessLabels(
  context: SyncContext,
  entries: TimeEntry[],
): Promise<Map<string | null, ProcessLabel>> {
  const state = context.getState();
  const labels = new Map<string | null, ProcessLabel>();
  const processIds = new Set(entries.flatMap(({ processId }) => processId ?? []));
  await runConcurrently([...processIds], async (id) => {
    const process =
      selectRow(state, 'processes', id) ??
      (await fetchServerRow(context, getRowLocation('processes', { id })));
    if (process) labels.set(id, selectProcessLabel(state, process));
  });
  return labels;
}

function listWorkerNamesWithoutEntries(
  users: readonly User[],
  entries: TimeEntry[],
  period: Period,
): string[] {
  const userIdsWithEntries = new Set(entries.map(({ userId }) => userId));
  const workers = users.filter(
    ({ role, active, firstSignInAt }) =>
      role === 'worker' && active && firstSignInAt !== null && firstSignInAt < period.end,
  );
  const names = workers.filter(({ id }) => !userIdsWithEntries.has(id)).map(({ name }) => name);
  return sortByText(names, (name) => name);
}

/**
 * Returns the whole month or rejects. Run it after a sync cycle, which supplies the names of users, properties
 * and templates. Colleagues' entries are not stored on the device, because no cycle would keep them current.
 */
export async function fetchTeamMonth(context: SyncContext, monthStart: string): Promise<TeamMonth> {
  const period = getPeriod(monthStart, 'month');
  const entries = await fetchEntries(context, period);
  const processLabels = await fetchProcessLabels(context, entries);
  const finishedEntries = sortByStart(entries.filter(isFinished)).map((entry) => ({
    ...entry,
    processLabel: processLabels.get(entry.processId),
  }));
  const people = [...groupBy(finishedEntries, ({ userId }) => userId)].map(([userId, personEntries]) => ({
    userId,
    name: selectRow(context.getState(), 'users', userId)?.name,
    entries: personEntries,
    overlappingIds: findOverlappingIds(personEntries),
    totalMinutes: sumDurationMinutes(personEntries),
  }));
  return {
    monthStart,
    people: sortByText(people, ({ name = '' }) => name),
    totalMinutes: sumDurationMinutes(finishedEntries),
    runningTimerCount: entries.length - finishedEntries.length,
    workerNamesWithoutEntries: listWorkerNamesWithoutEntries(
      selectUsers(context.getState()),
      entries,
      period,
    ),
  };
}
