import { hasRole, type Actor } from '../entities/user';
import type { RefusalCode } from '../refusal';
import type { EventMetadata, ProcessChange, ProcessChangeType } from './events';
import { isClosed, PROCESS_STATUSES, type Process, type ProcessStatus } from './process';

export const EDITABLE_STATUSES: readonly ProcessStatus[] = ['assigned', 'in_progress', 'returned'];
const OPEN_STATUSES: readonly ProcessStatus[] = ['draft', 'submitted', ...EDITABLE_STATUSES];

/** Who may request each change, and in which statuses. */
const TRANSITIONS: Record<
  ProcessChangeType,
  { actor: 'assignee' | 'manager'; from: readonly ProcessStatus[] }
> = {
  start: { actor: 'assignee', from: EDITABLE_STATUSES },
  submit: { actor: 'assignee', from: ['in_progress'] },
  approve: { actor: 'manager', from: ['submitted'] },
  return: { actor: 'manager', from: ['submitted'] },
  assign: { actor: 'manager', from: OPEN_STATUSES },
  reschedule: { actor: 'manager', from: OPEN_STATUSES },
  set_contacts: { actor: 'manager', from: OPEN_STATUSES },
  cancel: { actor: 'manager', from: OPEN_STATUSES },
  delete: { actor: 'manager', from: PROCESS_STATUSES },
};

export function isAssigneeChange(type: ProcessChangeType): boolean {
  return TRANSITIONS[type].actor === 'assignee';
}

export type EditRefusal = Extract<RefusalCode, 'closed' | 'reassigned' | 'already_submitted'>;

/** Returns why the user cannot edit the answers of `process`, or null if they can. */
export function getEditRefusal(process: Process, userId: string): EditRefusal | null {
  if (process.assigneeId !== userId) return 'reassigned';
  if (isClosed(process)) return 'closed';
  return EDITABLE_STATUSES.includes(process.status) ? null : 'already_submitted';
}

function getActorRefusal(process: Process, type: ProcessChangeType, actor: Actor): RefusalCode | null {
  if (isAssigneeChange(type)) return getEditRefusal(process, actor.id);
  const isOwnDraftDeletion =
    type === 'delete' && process.status === 'draft' && process.createdBy === actor.id;
  return hasRole(actor, 'manager') || isOwnDraftDeletion ? null : 'forbidden';
}

function getStatusRefusal(process: Process, type: ProcessChangeType): RefusalCode | null {
  if (!process.deleted && TRANSITIONS[type].from.includes(process.status)) return null;
  return isClosed(process) ? 'closed' : 'invalid_transition';
}

export function canRequestChange(process: Process, type: ProcessChangeType, actor: Actor): boolean {
  return (getActorRefusal(process, type, actor) ?? getStatusRefusal(process, type)) === null;
}

/** Returns why `change` does not apply to the current state of `process`, whoever requests it. */
export function getStateRefusal(process: Process, change: ProcessChange): RefusalCode | null {
  const statusRefusal = getStatusRefusal(process, change.type);
  if (statusRefusal) return statusRefusal;
  if (change.type === 'return' && change.comment.trim() === '') return 'comment_required';
  if ('expectedSubmissionCount' in change && change.expectedSubmissionCount !== process.submissionCount) {
    return 'stale_submission';
  }
  return null;
}

export function getChangeRefusal(process: Process, change: ProcessChange, actor: Actor): RefusalCode | null {
  return getActorRefusal(process, change.type, actor) ?? getStateRefusal(process, change);
}

function getFieldsSetByChange(process: Process, change: ProcessChange, time: number): Partial<Process> {
  switch (change.type) {
    case 'assign':
      return {
        assigneeId: change.assigneeId,
        status: process.status === 'draft' ? 'assigned' : process.status,
      };
    case 'reschedule':
      return { dueDate: change.dueDate };
    case 'set_contacts':
      return { contactIds: change.contactIds };
    case 'start':
      return { status: 'in_progress', startedAt: process.startedAt ?? time };
    case 'submit':
      return {
        status: 'submitted',
        submittedAt: time,
        submissionCount: process.submissionCount + 1,
        returnComment: null,
      };
    case 'approve':
      return { status: 'approved', approvedAt: time, closedAt: time };
    case 'return':
      return { status: 'returned', returnComment: change.comment.trim() };
    case 'cancel':
      return { status: 'cancelled', closedAt: time };
    case 'delete':
      return { deleted: true, closedAt: process.closedAt ?? time };
  }
}

/** Applies a change that `getChangeRefusal` accepts. Starting a started process returns `process` itself. */
export function applyChange(process: Process, change: ProcessChange, metadata: EventMetadata): Process {
  if (change.type === 'start' && process.status === 'in_progress') return process;
  const time = metadata.serverTime ?? metadata.deviceTime;
  return {
    ...process,
    ...getFieldsSetByChange(process, change, time),
    history: [...process.history, { ...metadata, ...change }],
    updatedAt: time,
  };
}
