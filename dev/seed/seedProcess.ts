import { randomUUID } from 'node:crypto';

import { addDays, toCalendarDate } from '@/domain/calendarDate';
import { createMediaKey, type Attachment } from '@/domain/entities/attachment';
import type { FormTemplate } from '@/domain/entities/template';
import type { FormValue } from '@/domain/forms/values';
import type { ProcessChange } from '@/domain/processes/events';
import { createProcess, type Process, type ProcessStatus } from '@/domain/processes/process';
import { applyChange, isAssigneeChange } from '@/domain/processes/transitions';

import { computeSha256 } from '../../functions/src/computeSha256';
import { storeMedia } from '../../functions/src/media/mediaStorage';
import { seedRows, type SeededOrganization } from './seedOrganization';

const EVENT_INTERVAL_MS = 47 * 60_000;

export interface ProcessSeed extends Partial<Process> {
  template: FormTemplate;
  propertyId: string;
}

function listChanges(status: ProcessStatus, comment: string, fixTime: number): ProcessChange[] {
  const start: ProcessChange = { type: 'start' };
  const submit: ProcessChange = {
    type: 'submit',
    gps: { status: 'available', lat: 52.56712, lng: 13.40558, accuracyM: 8, fixTime, isApproximate: false },
  };
  const changesByStatus: Record<ProcessStatus, ProcessChange[]> = {
    draft: [],
    assigned: [],
    in_progress: [start],
    submitted: [start, submit],
    returned: [start, submit, { type: 'return', expectedSubmissionCount: 1, comment }],
    approved: [start, submit, { type: 'approve', expectedSubmissionCount: 1 }],
    cancelled: [{ type: 'cancel', comment: '' }],
  };
  return changesByStatus[status];
}

/** Creates a process of the manager for the worker, with the history that leads to `status`. */
export async function seedProcess(
  seeded: SeededOrganization,
  {
    template,
    status = 'assigned',
    returnComment,
    createdAt = Date.now() - 4 * EVENT_INTERVAL_MS,
    ...fields
  }: ProcessSeed,
): Promise<Process> {
  const { manager, worker } = seeded.users;
  const assigneeId = fields.assigneeId ?? worker.id;
  const newProcess = {
    id: randomUUID(),
    templateId: template.templateId,
    templateVersion: template.version,
    unitId: null,
    assigneeId: status === 'draft' ? null : assigneeId,
    dueDate: addDays(toCalendarDate(Date.now()), 3),
    contactIds: [],
    ...fields,
  };
  const createMetadata = (actorId: string, eventIndex: number) => {
    const time = createdAt + eventIndex * EVENT_INTERVAL_MS;
    return { id: randomUUID(), actorId, deviceTime: time, serverTime: time };
  };
  const process = listChanges(
    status,
    returnComment ?? 'Please add a photo.',
    createdAt + 2 * EVENT_INTERVAL_MS,
  ).reduce<Process>(
    (current, change, changeIndex) =>
      applyChange(
        current,
        change,
        createMetadata(isAssigneeChange(change.type) ? assigneeId : manager.id, changeIndex + 1),
      ),
    { ...createProcess(newProcess, seeded.organization.id, createMetadata(manager.id, 0)), ...fields },
  );
  await seedRows(seeded, 'processes', [process]);
  return process;
}

export function seedAnswers(
  seeded: SeededOrganization,
  process: Process,
  values: Record<string, FormValue>,
): Promise<void> {
  const fieldValues = Object.entries(values).map(([key, value]) => ({
    id: key,
    processId: process.id,
    key,
    value,
    capturedLat: null,
    capturedLng: null,
    updatedAt: process.startedAt ?? process.createdAt,
    updatedBy: process.assigneeId ?? process.createdBy,
    deleted: false,
  }));
  return seedRows(seeded, 'fieldValues', fieldValues, process.id);
}

/** Stores `bytes` as media, and an attachment of the assignee that refers to it. */
export async function seedAttachment(
  seeded: SeededOrganization,
  process: Process,
  bytes: Buffer,
  { kind = 'photo', ...fields }: Partial<Attachment>,
): Promise<Attachment> {
  const id = randomUUID();
  const createdAt = process.startedAt ?? process.createdAt;
  const attachment: Attachment = {
    id,
    processId: process.id,
    fieldKey: null,
    messageId: null,
    kind,
    remoteKey: createMediaKey(process.id, id, kind),
    caption: null,
    signerName: null,
    bytes: bytes.length,
    sha256: computeSha256(bytes),
    isDetached: false,
    createdAt,
    createdBy: process.assigneeId ?? process.createdBy,
    updatedAt: createdAt,
    deleted: false,
    ...fields,
  };
  const manifest = {
    byteCount: attachment.bytes,
    sha256: attachment.sha256,
    uploaderId: attachment.createdBy,
  };
  await storeMedia(seeded.database, attachment.remoteKey, bytes, manifest);
  await seedRows(seeded, 'attachments', [attachment], process.id);
  return attachment;
}
