import { z } from 'zod';

import { hasRole, type Actor } from '../entities/user';
import { calendarDateSchema, idSchema, type SyncedRow } from '../primitives';
import { contactIdsSchema, type EventMetadata, type ProcessEvent } from './events';

export const PROCESS_STATUSES = [
  'draft',
  'assigned',
  'in_progress',
  'submitted',
  'returned',
  'approved',
  'cancelled',
] as const;
export type ProcessStatus = (typeof PROCESS_STATUSES)[number];

export const newProcessSchema = z.strictObject({
  id: idSchema,
  templateId: idSchema,
  templateVersion: z.int().positive(),
  propertyId: idSchema,
  unitId: idSchema.nullable(),
  assigneeId: idSchema.nullable(),
  dueDate: calendarDateSchema,
  contactIds: contactIdsSchema,
});
export type NewProcess = z.infer<typeof newProcessSchema>;

export interface Process extends SyncedRow, NewProcess {
  orgId: string;
  status: ProcessStatus;
  createdBy: string;
  createdAt: number;
  startedAt: number | null;
  submittedAt: number | null;
  approvedAt: number | null;
  /** Time of approval, cancellation or deletion; null while the process is open. */
  closedAt: number | null;
  returnComment: string | null;
  submissionCount: number;
  history: ProcessEvent[];
  /** Users who wrote in the thread; empty while it has no message. */
  messageAuthorIds: string[];
  /** Set for a process that a schedule generated. `siteIndex` is its position in the round. */
  round: { scheduleId: string; roundId: string; siteIndex: number } | null;
  /** The defects that a follow-up was created for. */
  followUpDefectIds: string[];
  updatedAt: number;
}

export function createProcess(newProcess: NewProcess, orgId: string, metadata: EventMetadata): Process {
  const createdAt = metadata.serverTime ?? metadata.deviceTime;
  return {
    ...newProcess,
    orgId,
    status: newProcess.assigneeId ? 'assigned' : 'draft',
    createdBy: metadata.actorId,
    createdAt,
    startedAt: null,
    submittedAt: null,
    approvedAt: null,
    closedAt: null,
    returnComment: null,
    submissionCount: 0,
    history: [{ ...metadata, type: 'create', assigneeId: newProcess.assigneeId }],
    messageAuthorIds: [],
    round: null,
    followUpDefectIds: [],
    updatedAt: createdAt,
    deleted: false,
  };
}

export function isClosed(process: Process): boolean {
  return process.closedAt !== null;
}

export function canReadProcess(process: Process, user: Actor): boolean {
  return process.assigneeId === user.id || hasRole(user, 'manager');
}

/** True if the user created the process, is assigned to it or wrote in its thread. */
export function isParticipant(process: Process, userId: string): boolean {
  return (
    process.createdBy === userId || process.assigneeId === userId || process.messageAuthorIds.includes(userId)
  );
}
