import type { Language, SyncedRow } from '../primitives';

export interface Organization extends SyncedRow {
  name: string;
  /** Language of the e-mails that the server sends. */
  language: Language;
  /** IANA time zone in which the server derives calendar dates. */
  timeZone: string;
  createdAt: number;
}
