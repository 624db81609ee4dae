import type { SyncedRow } from '../primitives';

export interface TimeEntry extends SyncedRow {
  userId: string;
  processId: string | null;
  start: number;
  /** Null while the timer runs. */
  end: number | null;
  breakMin: number;
  note: string | null;
  source: 'timer' | 'manual';
  updatedAt: number;
}

export type FinishedTimeEntry = TimeEntry & { end: number };

export function isFinished(entry: TimeEntry): entry is FinishedTimeEntry {
  return entry.end !== null;
}

/** Returns a copy in chronological order. The ID breaks a tie, so that every device gets the same order. */
export function sortByStart<Entry extends Pick<TimeEntry, 'id' | 'start'>>(
  entries: readonly Entry[],
): Entry[] {
  return [...entries].sort((first, second) => first.start - second.start || (first.id < second.id ? -1 : 1));
}
