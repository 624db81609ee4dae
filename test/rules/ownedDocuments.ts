import { FirebaseError } from 'firebase/app';
import { doc, serverTimestamp, setDoc } from 'firebase/firestore/lite';
import { FieldValue } from 'firebase-admin/firestore';

import type { Process } from '@/domain/processes/process';
import { getCollectionPath, type TableName } from '@/domain/tables';

import type { TestActor } from '../support/accessContext';
import { admin } from '../support/admin';

export interface TestDocument {
  path: string;
  fields: object;
}

function createDocument(
  { orgId, id: processId }: Process,
  table: TableName,
  id: string,
  fields: object,
): TestDocument {
  return {
    path: `${getCollectionPath(orgId, table, processId)}/${id}`,
    fields: { id, processId, updatedAt: 1000, deleted: false, ...fields },
  };
}

function createAttachment(process: Process, ownerId: string, fieldKey: string | null): TestDocument {
  return createDocument(process, 'attachments', 'attachment', {
    fieldKey,
    messageId: null,
    kind: 'photo',
    remoteKey: `${process.id}/attachment.jpg`,
    caption: null,
    signerName: null,
    bytes: 1000,
    sha256: 'a'.repeat(64),
    isDetached: false,
    createdAt: 1000,
    createdBy: ownerId,
  });
}

/** A valid document of each kind that a client writes. */
export const OWNED_DOCUMENTS = {
  answer: (process, ownerId) =>
    createDocument(process, 'fieldValues', 'notes', {
      key: 'notes',
      value: 'Dry',
      capturedLat: null,
      capturedLng: null,
      updatedBy: ownerId,
    }),
  formPhoto: (process, ownerId) => createAttachment(process, ownerId, 'photo'),
  threadPhoto: (process, ownerId) => createAttachment(process, ownerId, null),
  message: (process, ownerId) =>
    createDocument(process, 'messages', 'message', {
      authorId: ownerId,
      body: 'On my way',
      attachmentIds: [],
      createdAt: 1000,
    }),
  readReceipt: (process, ownerId) => createDocument(process, 'readReceipts', ownerId, { readThrough: 1000 }),
  timeEntry: (process, ownerId) =>
    createDocument(process, 'timeEntries', process.id, {
      userId: ownerId,
      start: 0,
      end: 3_600_000,
      breakMin: 0,
      note: null,
      source: 'manual',
    }),
} satisfies Record<string, (process: Process, ownerId: string) => TestDocument>;

export type DocumentKind = keyof typeof OWNED_DOCUMENTS;
export const DOCUMENT_KINDS = Object.keys(OWNED_DOCUMENTS) as DocumentKind[];
export const MESSAGE_DELETION = { deleted: true, body: '' };

/** Resolves to false if the rules deny `request`, and rejects on any other error. */
export async function isPermitted(request: Promise<unknown>): Promise<boolean> {
  try {
    await request;
    return true;
  } catch (error) {
    if (error instanceof FirebaseError && error.code === 'permission-denied') return false;
    throw error;
  }
}

export function canWrite(
  { device }: TestActor,
  { path, fields }: TestDocument,
  changes: object = {},
): Promise<boolean> {
  const data = { ...fields, syncedAt: serverTimestamp(), ...changes };
  return isPermitted(setDoc(doc(device.connection.firestore, path), data, { merge: true }));
}

/** Stores `document` without the rules, and returns it. */
export async function seedDocument(document: TestDocument): Promise<TestDocument> {
  await admin.firestore
    .doc(document.path)
    .set({ syncedAt: FieldValue.serverTimestamp(), ...document.fields }, { merge: true });
  return document;
}
