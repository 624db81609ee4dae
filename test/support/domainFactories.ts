import type { Attachment } from '@/domain/entities/attachment';
import type { Meter } from '@/domain/entities/meter';
import type { FieldDef, FieldType, FormSchema } from '@/domain/forms/schema';
import { createProcess, type Process } from '@/domain/processes/process';

// In-memory records for tests that need no emulator.

export function createField(key: string, type: FieldType, fields: Partial<FieldDef> = {}): FieldDef {
  return { key, label: key, type, required: true, ...fields };
}

export function createSchema(...fields: FieldDef[]): FormSchema {
  return { sections: [{ key: 'general', title: 'General', fields }] };
}

export function createTestProcess(fields: Partial<Process> = {}): Process {
  const newProcess = {
    id: 'process',
    templateId: 'template',
    templateVersion: 1,
    propertyId: 'property',
    unitId: null,
    assigneeId: 'worker',
    dueDate: '2027-02-01',
    contactIds: [],
  };
  const process = createProcess(newProcess, 'org', {
    id: 'creation',
    actorId: 'manager',
    deviceTime: 1,
    serverTime: 1,
  });
  const closedAt = fields.status === 'approved' || fields.status === 'cancelled' || fields.deleted ? 2 : null;
  return { ...process, closedAt, ...fields };
}

export function createTestPhoto(fieldKey: string, fields: Partial<Attachment> = {}): Attachment {
  return {
    id: 'photo',
    processId: 'process',
    fieldKey,
    messageId: null,
    kind: 'photo',
    remoteKey: 'process/photo.jpg',
    caption: null,
    signerName: null,
    bytes: 1,
    sha256: 'a'.repeat(64),
    isDetached: false,
    createdAt: 1,
    createdBy: 'worker',
    updatedAt: 1,
    deleted: false,
    ...fields,
  };
}

export function createTestMeter(fields: Partial<Meter> = {}): Meter {
  return {
    id: 'meter',
    propertyId: 'property',
    unitId: null,
    meterType: 'gas',
    serialNumber: 'G-1',
    reading: 100,
    readAt: Date.parse('2026-03-01T12:00Z'),
    processId: 'earlier',
    deleted: false,
    ...fields,
  };
}
