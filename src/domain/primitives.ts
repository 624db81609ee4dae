import { z } from 'zod';

import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from './limits';

/** IDs become Firestore path segments and file names, so they contain no separator. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,199}$/);
export const nameSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH);
export const textSchema = z.string().max(MAX_TEXT_LENGTH);
export const emailSchema = z.email().max(MAX_NAME_LENGTH);
/** Epoch milliseconds. */
export const timestampSchema = z.int().min(0).max(8.64e15);
/** `YYYY-MM-DD`, independent of any time zone. */
export const calendarDateSchema = z.iso.date();

export const LANGUAGES = ['en', 'de'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

/** Fields of every document that devices pull. */
export interface SyncedRow {
  id: string;
  /** Deletion is a flag, because a cursor query cannot report a removed document. */
  deleted: boolean;
  /** Server time of the last write. Absent until the device has pulled the row. */
  syncedAt?: number;
}
