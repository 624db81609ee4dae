import type { SyncedRow } from '../primitives';

// firestore.rules repeats both limits.
export const MAX_MESSAGE_PHOTO_COUNT = 10;
const DELETION_WINDOW_MS = 15 * 60_000;

export interface Message extends SyncedRow {
  processId: string;
  authorId: string;
  body: string;
  attachmentIds: string[];
  createdAt: number;
  updatedAt: number;
}

/** One user's read position in a thread. `id` is that user's ID. */
export interface ReadReceipt extends SyncedRow {
  processId: string;
  /**
   * `syncedAt` of the last message read. `createdAt` would hide a message that was written offline and
   * arrived later.
   */
  readThrough: number;
  updatedAt: number;
}

/** The app counts from `createdAt`. The rules count from the server's receipt, which is never earlier. */
export function isWithinDeletionWindow({ createdAt }: Message, serverTime: number): boolean {
  return serverTime - createdAt <= DELETION_WINDOW_MS;
}

function isCoveredByReceipt({ syncedAt = Infinity }: Message, receipt: ReadReceipt | undefined): boolean {
  return receipt !== undefined && syncedAt <= receipt.readThrough;
}

/** `receipt` is that of `userId`, if they have opened the thread. */
export function isUnread(message: Message, userId: string, receipt: ReadReceipt | undefined): boolean {
  return message.authorId !== userId && !isCoveredByReceipt(message, receipt);
}

/** Returns the IDs of the users other than the author who have read `message`. */
export function getReadBy(message: Message, receipts: readonly ReadReceipt[]): string[] {
  return receipts
    .filter((receipt) => receipt.id !== message.authorId && isCoveredByReceipt(message, receipt))
    .map(({ id }) => id);
}
