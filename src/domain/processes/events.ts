import { z } from 'zod';

import { gpsResultSchema } from '../forms/gps';
import { MAX_PROCESS_CONTACT_COUNT } from '../limits';
import { calendarDateSchema, idSchema, textSchema } from '../primitives';

export const contactIdsSchema = z.array(idSchema).max(MAX_PROCESS_CONTACT_COUNT);

/** What a user can request of an existing process. */
export const processChangeSchema = z.discriminatedUnion('type', [
  z.strictObject({ type: z.literal('assign'), assigneeId: idSchema }),
  z.strictObject({ type: z.literal('reschedule'), dueDate: calendarDateSchema }),
  z.strictObject({ type: z.literal('set_contacts'), contactIds: contactIdsSchema }),
  z.strictObject({ type: z.literal('start') }),
  z.strictObject({ type: z.literal('submit'), gps: gpsResultSchema }),
  // expectedSubmissionCount prevents a decision queued offline from applying to a later submission.
  z.strictObject({ type: z.literal('approve'), expectedSubmissionCount: z.int() }),
  z.strictObject({ type: z.literal('return'), expectedSubmissionCount: z.int(), comment: textSchema }),
  z.strictObject({ type: z.literal('cancel'), comment: textSchema }),
  z.strictObject({ type: z.literal('delete') }),
]);
export type ProcessChange = z.infer<typeof processChangeSchema>;
export type ProcessChangeType = ProcessChange['type'];

export interface EventMetadata {
  /** ID of the SyncOp that caused the event. */
  id: string;
  actorId: string;
  /** The uncorrected device clock at the time of the action. */
  deviceTime: number;
  /** Null until the server has applied the event. */
  serverTime: number | null;
}

/** History entries that change no other field of the process. */
export type ProcessLogEntry =
  | { type: 'create'; assigneeId: string | null }
  | { type: 'send_report'; recipientNames: string[] }
  | { type: 'send_email'; recipientNames: string[]; subject: string };

export type ProcessEvent = EventMetadata & (ProcessChange | ProcessLogEntry);
