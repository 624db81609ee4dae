import type { SyncedRow } from '../primitives';

/** What the server tells a process about earlier work at the same property or unit. */
export interface ProcessContext extends SyncedRow {
  processId: string;
  /** Media of other processes that the readers of this process may download. */
  mediaKeys: string[];
}
