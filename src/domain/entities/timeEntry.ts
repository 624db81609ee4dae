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
