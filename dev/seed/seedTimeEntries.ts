import { randomUUID } from 'node:crypto';

import type { TimeEntry } from '@/domain/entities/timeEntry';

import { seedRows, type SeededOrganization } from './seedOrganization';

export interface TimeEntrySeed extends Partial<Omit<TimeEntry, 'start' | 'end'>> {
  /** Epoch milliseconds or an ISO date-time, which is local unless it has an offset. */
  start: number | string;
  /** As `start`; null for a running timer. */
  end: number | string | null;
}

export function createTimeEntry({ start, end, ...fields }: TimeEntrySeed): TimeEntry {
  return {
    id: randomUUID(),
    userId: 'worker',
    processId: null,
    start: new Date(start).getTime(),
    end: end === null ? null : new Date(end).getTime(),
    breakMin: 0,
    note: null,
    source: end === null ? 'timer' : 'manual',
    updatedAt: new Date(end ?? start).getTime(),
    deleted: false,
    ...fields,
  };
}

/** An entry without a `userId` belongs to the worker. */
export function seedTimeEntries(seeded: SeededOrganization, seeds: TimeEntrySeed[]): Promise<void> {
  const entries = seeds.map((seed) => createTimeEntry({ userId: seeded.users.worker.id, ...seed }));
  return seedRows(seeded, 'timeEntries', entries);
}
