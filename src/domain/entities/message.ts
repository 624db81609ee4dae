import type { SyncedRow } from '../primitives';

export interface Message extends SyncedRow {
  processId: string;
  authorId: string;
  body: string;
  attachmentIds: string[];
  createdAt: number;
  updatedAt: number;
}

/** How far one user has read a thread. `id` is that user's ID. */
export interface ReadReceipt extends SyncedRow {
  processId: string;
  /**
   * `syncedAt` of the last message read. `createdAt` would hide a message that was written offline and
   * arrived later.
   */
  readThrough: number;
  updatedAt: number;
}
