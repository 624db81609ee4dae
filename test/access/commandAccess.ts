import { randomUUID } from 'node:crypto';

import type { CommandInput, CommandName } from '@/domain/commands';
import type { ProcessChange } from '@/domain/processes/events';
import type { Process, ProcessStatus } from '@/domain/processes/process';

import { seedDefect } from '../../dev/seed/seedDefects';
import { seedAttachment } from '../../dev/seed/seedProcess';
import { seedSchedule } from '../../dev/seed/seedSchedule';
import { storeMedia } from '../../functions/src/media/mediaStorage';
import {
  ADMINS,
  ASSIGNEE,
  MANAGERS,
  MEMBERS,
  NO_ACTORS,
  PROCESS_READERS,
  type ActorName,
} from '../support/accessContext';
import { NO_GPS_FIX } from '../support/clientActions';
import { createNewProcess, OPTIONAL_FORM, type SeededInspection } from '../support/seedInspection';

/** Each call gets a new `process`, which has the contact `contactId`. `userId` is the caller. */
export interface InputContext {
  seeded: SeededInspection;
  process: Process;
  contactId: string;
  userId: string;
}

export interface AccessRule {
  name: CommandName;
  description: string;
  allowedActors: ActorName[];
  status: ProcessStatus;
  createInput: (context: InputContext) => CommandInput<CommandName> | Promise<CommandInput<CommandName>>;
}

const FILE_BYTES = Buffer.from('%PDF-1.4');
const FILE_DIGEST = { byteCount: FILE_BYTES.length, sha256: 'a'.repeat(64) };

function allowCommand<Name extends CommandName>(
  name: Name,
  allowedActors: ActorName[],
  createInput: (context: InputContext) => CommandInput<Name> | Promise<CommandInput<Name>>,
): AccessRule {
  return { name, description: name, allowedActors, status: 'in_progress', createInput };
}

function allowChange(
  status: ProcessStatus,
  allowedActors: ActorName[],
  createChange: (context: InputContext) => ProcessChange,
  type: string,
): AccessRule {
  return {
    ...allowCommand('changeProcess', allowedActors, (context) => ({
      processId: context.process.id,
      change: createChange(context),
      deviceTime: 0,
    })),
    description: `changeProcess (${type}) in status ${status}`,
    status,
  };
}

/** The command needs no existing record, so the admin of another organization runs it in their own. */
function includeForeignAdmin(allowedActors: ActorName[]): ActorName[] {
  return ['foreignAdmin', ...allowedActors];
}

async function seedScheduleReference({ seeded, process }: InputContext): Promise<{ scheduleId: string }> {
  const { id } = await seedSchedule(seeded, {
    templateId: process.templateId,
    propertyIds: [process.propertyId],
  });
  return { scheduleId: id };
}

const PROCESS_CHANGES: Record<
  ProcessChange['type'],
  [ProcessStatus, ActorName[], (context: InputContext) => ProcessChange]
> = {
  start: ['assigned', ASSIGNEE, () => ({ type: 'start' })],
  submit: ['in_progress', ASSIGNEE, () => ({ type: 'submit', gps: NO_GPS_FIX })],
  approve: ['submitted', MANAGERS, () => ({ type: 'approve', expectedSubmissionCount: 1 })],
  return: ['submitted', MANAGERS, () => ({ type: 'return', expectedSubmissionCount: 1, comment: 'Redo' })],
  assign: ['assigned', MANAGERS, ({ userId }) => ({ type: 'assign', assigneeId: userId })],
  reschedule: ['assigned', MANAGERS, () => ({ type: 'reschedule', dueDate: '2030-01-01' })],
  set_contacts: ['assigned', MANAGERS, () => ({ type: 'set_contacts', contactIds: [] })],
  cancel: ['assigned', MANAGERS, () => ({ type: 'cancel', comment: '' })],
  delete: ['assigned', MANAGERS, () => ({ type: 'delete' })],
};

/** Who may run each command. */
export const ACCESS_RULES: AccessRule[] = [
  ...Object.entries(PROCESS_CHANGES).flatMap(([type, [status, allowedActors, createChange]]) => [
    allowChange(status, allowedActors, createChange, type),
    allowChange('approved', type === 'delete' ? MANAGERS : NO_ACTORS, createChange, type),
  ]),
  allowCommand('createProcess', MANAGERS, ({ seeded }) => ({
    newProcess: createNewProcess(seeded, { assigneeId: null }),
    batch: { id: randomUUID(), processCount: 1 },
    followUpDefectIds: [],
    deviceTime: 0,
  })),
  allowCommand('markProcessChanged', PROCESS_READERS, ({ process }) => ({ processId: process.id })),

  allowCommand('saveSchedule', MANAGERS, ({ process: { templateId, propertyId, dueDate }, userId }) => ({
    scheduleId: randomUUID(),
    settings: {
      templateId,
      propertyIds: [propertyId],
      assigneeId: userId,
      frequency: 'on_demand',
      startDate: dueDate,
      isPaused: false,
    },
  })),
  allowCommand('deleteSchedule', MANAGERS, seedScheduleReference),
  allowCommand('generateSchedule', PROCESS_READERS, seedScheduleReference),
  allowCommand('createRoundProcess', ASSIGNEE, async (context) => {
    const { propertyId, dueDate, templateVersion } = context.process;
    const site = { roundId: randomUUID(), propertyId, dueDate, templateVersion };
    return { ...(await seedScheduleReference(context)), revision: 1, site, deviceTime: 0 };
  }),
  allowCommand('setDefectStatus', MANAGERS, async ({ seeded, process }) => ({
    defectId: (await seedDefect(seeded, { propertyId: process.propertyId, processId: process.id })).id,
    status: 'fixed' as const,
    changedAt: 0,
  })),

  allowCommand('createUploadUrl', PROCESS_READERS, ({ process }) => ({
    key: `${process.id}/report.pdf`,
    ...FILE_DIGEST,
  })),
  allowCommand('createDownloadUrl', PROCESS_READERS, async ({ seeded, process }) => ({
    key: (await seedAttachment(seeded, process, FILE_BYTES, {})).remoteKey,
  })),
  allowCommand('deleteMedia', includeForeignAdmin(ASSIGNEE), async ({ seeded, process }) => {
    const key = `${process.id}/report.pdf`;
    await storeMedia(seeded.database, key, FILE_BYTES, {
      ...FILE_DIGEST,
      uploaderId: seeded.users.worker.id,
    });
    return { key };
  }),

  allowCommand('sendContactEmail', MANAGERS, ({ process, contactId }) => ({
    processId: process.id,
    contactId,
    subject: 'Access',
    text: 'Is Monday possible?',
    deviceTime: 0,
  })),
  allowCommand('sendReport', PROCESS_READERS, async ({ seeded, process, contactId, userId }) => ({
    processId: process.id,
    attachmentId: (await seedAttachment(seeded, process, FILE_BYTES, { kind: 'pdf', createdBy: userId })).id,
    fileName: 'report.pdf',
    contactIds: [contactId],
    deviceTime: 0,
  })),

  // Its result makes a demoted user refresh their ID token.
  allowCommand('getSession', includeForeignAdmin([...MEMBERS, 'demotedAdmin']), () => ({})),
  allowCommand('updateProfile', includeForeignAdmin(MEMBERS), () => ({ name: 'Kim Lorenz', phone: null })),
  allowCommand('inviteUser', includeForeignAdmin(ADMINS), () => ({
    name: 'Kim Lorenz',
    email: `${randomUUID()}@invited.example`,
    phone: null,
    role: 'admin',
  })),
  allowCommand('resendInvitation', ADMINS, ({ seeded }) => ({ userId: seeded.users.worker.id })),
  allowCommand('changeUser', ADMINS, ({ seeded }) => ({
    userId: seeded.users.worker.id,
    changes: { role: 'worker' },
  })),

  allowCommand('publishTemplate', includeForeignAdmin(ADMINS), () => ({
    templateId: randomUUID(),
    knownVersion: 0,
    content: OPTIONAL_FORM,
  })),
  allowCommand('saveProperty', ADMINS, ({ process }) => ({
    id: process.propertyId,
    changes: { name: 'Lindenhof' },
  })),
  allowCommand('saveUnit', ADMINS, ({ process }) => ({
    id: randomUUID(),
    propertyId: process.propertyId,
    changes: { externalId: null, label: randomUUID(), floor: null, areaM2: null, occupied: false },
  })),
  allowCommand('saveContact', MEMBERS, ({ contactId }) => ({
    id: contactId,
    changes: { name: 'Kim Lorenz' },
  })),
  allowCommand('importProperties', includeForeignAdmin(ADMINS), () => ({
    properties: [],
    matchedPropertyIds: [],
  })),
];
