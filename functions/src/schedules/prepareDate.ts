import type { Transaction } from 'firebase-admin/firestore';
import isEqual from 'lodash.isequal';

import type { Schedule } from '@/domain/entities/schedule';
import type { FormTemplate } from '@/domain/entities/template';
import type { EventMetadata, ProcessChangeType } from '@/domain/processes/events';
import { createProcess, type Process } from '@/domain/processes/process';
import { applyChange } from '@/domain/processes/transitions';
import { RefusalError } from '@/domain/refusal';
import { findNextDate } from '@/domain/schedules/occurrences';
import { describeSiteProcess } from '@/domain/schedules/rounds';

import type { CommandContext } from '../commands/commandContext';
import { readRequiredRow, readRows } from '../database/readRows';
import { prepareProcessCreation } from '../processes/prepareProcessCreation';
import { prepareTombstones } from '../processes/prepareTombstones';
import { NO_WRITES, type PreparedWrites } from '../processes/processTransaction';

/** Distinguishes the history events of a schedule from those of a manager, which the schedule never undoes. */
const SCHEDULE_EVENT_PREFIX = 'schedule-revision-';

export interface ScheduleTransaction {
  context: CommandContext;
  transaction: Transaction;
  schedule: Schedule;
}

export async function readLatestTemplate({
  context,
  transaction,
  schedule,
}: ScheduleTransaction): Promise<FormTemplate> {
  const versions = context.database.getCollection('templates').where('templateId', '==', schedule.templateId);
  const [template] = await readRows(transaction, versions.orderBy('version', 'desc').limit(1));
  if (!template) throw new RefusalError('not_found', `templateId (${schedule.templateId}) has no version`);
  return template;
}

function hasManualChange({ history }: Process, ...types: ProcessChangeType[]): boolean {
  return history.some(
    (event) => types.some((type) => type === event.type) && !event.id.startsWith(SCHEDULE_EVENT_PREFIX),
  );
}

/** Returns `existing` as the schedule now requires it. `expected` is undefined if the site is no longer due. */
function getUpdatedProcess(
  existing: Process,
  expected: Process | undefined,
  metadata: EventMetadata,
): Process {
  if (hasManualChange(existing, 'start', 'cancel', 'delete')) return existing;
  if (!expected) return existing.deleted ? existing : applyChange(existing, { type: 'delete' }, metadata);
  if (existing.deleted)
    return {
      ...expected,
      templateVersion: existing.templateVersion,
      messageAuthorIds: existing.messageAuthorIds,
    };
  const reordered = { ...existing, round: expected.round };
  const { assigneeId } = expected;
  const needsAssignment =
    assigneeId !== null && assigneeId !== existing.assigneeId && !hasManualChange(existing, 'assign');
  return needsAssignment ? applyChange(reordered, { type: 'assign', assigneeId }, metadata) : reordered;
}

async function listExpectedProcesses(
  scheduleTransaction: ScheduleTransaction,
  roundId: string,
  dueDate: string,
  metadata: EventMetadata,
): Promise<Process[]> {
  const { context, transaction, schedule } = scheduleTransaction;
  if (findNextDate(schedule, dueDate) !== dueDate) return [];
  const [template, assignee] = await Promise.all([
    readLatestTemplate(scheduleTransaction),
    readRequiredRow(transaction, context.database.getCollection('users').doc(schedule.assigneeId)),
  ]);
  return schedule.propertyIds.map((propertyId) => {
    const { newProcess, fields } = describeSiteProcess(schedule, {
      roundId,
      propertyId,
      dueDate,
      templateVersion: template.version,
    });
    // The work of a deactivated assignee is still due, so it becomes a draft that a manager can assign.
    const assigneeId = assignee.active ? assignee.id : null;
    return { ...createProcess({ ...newProcess, assigneeId }, context.organization.id, metadata), ...fields };
  });
}

/** Prepares the writes that reconcile the processes of `dueDate` with the schedule. */
export async function prepareDate(
  scheduleTransaction: ScheduleTransaction,
  dueDate: string,
): Promise<PreparedWrites[]> {
  const { context, transaction, schedule } = scheduleTransaction;
  const processes = context.database.getCollection('processes');
  const roundId = `${schedule.id}_${dueDate}`;
  const serverTime = Date.now();
  const metadata = {
    id: SCHEDULE_EVENT_PREFIX + String(schedule.revision),
    actorId: schedule.updatedBy,
    deviceTime: serverTime,
    serverTime,
  };
  const [existingProcesses, expectedProcesses] = await Promise.all([
    readRows(transaction, processes.where('round.roundId', '==', roundId)),
    listExpectedProcesses(scheduleTransaction, roundId, dueDate, metadata),
  ]);

  const missingProcesses = expectedProcesses.filter(
    ({ id }) => !existingProcesses.some((existing) => existing.id === id),
  );
  const creations = await Promise.all(
    missingProcesses.map((process) => prepareProcessCreation({ context, transaction, process })),
  );
  const updates = existingProcesses.map((existing): PreparedWrites => {
    const process = getUpdatedProcess(
      existing,
      expectedProcesses.find(({ id }) => id === existing.id),
      metadata,
    );
    if (isEqual(process, existing)) return NO_WRITES;
    const writeTombstones =
      process.assigneeId === existing.assigneeId
        ? NO_WRITES
        : prepareTombstones({ context, transaction, process }, existing);
    return () => {
      transaction.set(processes.doc(process.id), process);
      writeTombstones();
    };
  });
  return [...creations, ...updates];
}
