import { Timestamp } from 'firebase/firestore/lite';

import { MAX_MESSAGE_PHOTO_COUNT } from '@/domain/entities/message';
import { MAX_NAME_LENGTH, MAX_OPTION_COUNT, MAX_TEXT_LENGTH, MAX_UPLOAD_BYTES } from '@/domain/limits';
import { getOrganizationPath } from '@/domain/tables';

import { createAccessContext, NO_ACTORS, type AccessContext } from '../support/accessContext';
import {
  canWrite,
  DOCUMENT_KINDS,
  MESSAGE_DELETION,
  OWNED_DOCUMENTS,
  seedDocument,
  type DocumentKind,
} from './ownedDocuments';

let context: AccessContext;

beforeAll(async () => {
  context = await createAccessContext();
});

async function createOwnDocument(kind: DocumentKind) {
  return OWNED_DOCUMENTS[kind](await context.createProcess(), context.actors.assignee.userId);
}

describe('forged fields', () => {
  test.each([
    ['', { plan: 'enterprise' }],
    ['/users/{userId}', { role: 'admin' }],
    ['/users/{userId}', { active: true }],
    ['/processes/{processId}', { status: 'approved' }],
    ['/processes/{processId}', { assigneeId: null }],
    ['/processes/{processId}', { history: [] }],
  ])('nobody can write to organizations/{orgId}%s the fields %j', async (pathPattern, fields) => {
    const { organization, process } = context.seeded;
    const path = getOrganizationPath(organization.id) + pathPattern.replace('{processId}', process.id);

    expect(
      await context.listAllowedActors((actor) =>
        canWrite(actor, { path: path.replace('{userId}', actor.userId), fields }),
      ),
    ).toEqual(NO_ACTORS);
  });

  test.each(DOCUMENT_KINDS)('nobody can create the %s of another user', async (kind) => {
    const document = OWNED_DOCUMENTS[kind](await context.createProcess(), 'another-user');

    expect(await context.listAllowedActors((actor) => canWrite(actor, document))).toEqual(NO_ACTORS);
  });

  test.each(['formPhoto', 'threadPhoto', 'message', 'timeEntry'] as const)(
    'nobody can take over the %s of another user',
    async (kind) => {
      const process = await context.createProcess();
      await seedDocument(OWNED_DOCUMENTS[kind](process, 'another-user'));

      expect(
        await context.listAllowedActors((actor) =>
          canWrite(actor, OWNED_DOCUMENTS[kind](process, actor.userId)),
        ),
      ).toEqual(NO_ACTORS);
    },
  );
});

describe.each(DOCUMENT_KINDS)('a new %s', (kind) => {
  test.each([
    ['an unknown field', { role: 'admin' }],
    ['a missing field', { processId: undefined }],
    ['another ID', { id: 'another-id' }],
    ['a syncedAt of the client', { syncedAt: Timestamp.fromMillis(0) }],
    ['an updatedAt that is not a time', { updatedAt: 'now' }],
  ])('is denied with %s', async (_, changes) => {
    expect(await canWrite(context.actors.assignee, await createOwnDocument(kind), changes)).toBe(false);
  });
});

test.each<[DocumentKind, object]>([
  ['answer', { key: 'count' }],
  ['answer', { processId: 'another-process' }],
  ['answer', { deleted: true }],
  ['answer', { capturedLat: '52.5' }],
  ['answer', { value: { nested: { note: 'Dry' } } }],
  ['formPhoto', { remoteKey: 'another-process/attachment.jpg' }],
  ['formPhoto', { kind: 'video' }],
  ['formPhoto', { sha256: 'abc' }],
  ['formPhoto', { bytes: 0 }],
  ['message', { processId: 'another-process' }],
  ['message', { body: 5 }],
  ['readReceipt', { readThrough: 'now' }],
  ['timeEntry', { end: 0 }],
  ['timeEntry', { end: null }],
  ['timeEntry', { breakMin: 60 }],
  ['timeEntry', { breakMin: -1 }],
  ['timeEntry', { source: 'import' }],
])('a new %s is denied with %j', async (kind, changes) => {
  expect(await canWrite(context.actors.assignee, await createOwnDocument(kind), changes)).toBe(false);
});

test.each<[DocumentKind, object]>([
  ['answer', { updatedAt: 999 }],
  ['timeEntry', { updatedAt: 999 }],
  ['formPhoto', { sha256: 'b'.repeat(64) }],
  ['formPhoto', { fieldKey: 'signature' }],
  ['formPhoto', { deleted: true }],
  ['message', { body: 'Edited' }],
  ['message', { deleted: true }],
])('the owner cannot update a stored %s with %j', async (kind, changes) => {
  const document = await seedDocument(await createOwnDocument(kind));

  expect(await canWrite(context.actors.assignee, document, changes)).toBe(false);
});

test.each([
  [12, true],
  [16, false],
])(
  '%i minutes after the receipt of a message, its deletion is allowed: %s',
  async (minuteCount, isAllowed) => {
    const { path, fields } = await createOwnDocument('message');
    await seedDocument({
      path,
      fields: { ...fields, syncedAt: new Date(Date.now() - minuteCount * 60_000) },
    });

    expect(await canWrite(context.actors.assignee, { path, fields }, MESSAGE_DELETION)).toBe(isAllowed);
  },
);

test.each<[DocumentKind, string, number, (size: number) => object]>([
  ['answer', 'characters', MAX_TEXT_LENGTH, (size) => ({ value: 'ü'.repeat(size) })],
  [
    'answer',
    'characters in a property',
    MAX_TEXT_LENGTH,
    (size) => ({ value: { rating: 'defect', note: 'ü'.repeat(size), severity: 'urgent' } }),
  ],
  [
    'answer',
    'options',
    MAX_OPTION_COUNT,
    (size) => ({ value: Array(size).fill('ü'.repeat(MAX_NAME_LENGTH)) }),
  ],
  ['answer', 'properties', 8, (size) => ({ value: { ...Array(size).fill('Dry') } })],
  ['formPhoto', 'characters in its caption', MAX_TEXT_LENGTH, (size) => ({ caption: 'ü'.repeat(size) })],
  [
    'formPhoto',
    'characters in its signerName',
    MAX_NAME_LENGTH,
    (size) => ({ signerName: 'ü'.repeat(size) }),
  ],
  ['formPhoto', 'bytes', MAX_UPLOAD_BYTES, (size) => ({ bytes: size })],
  ['message', 'characters', MAX_TEXT_LENGTH, (size) => ({ body: 'ü'.repeat(size) })],
  [
    'message',
    'photos',
    MAX_MESSAGE_PHOTO_COUNT,
    (size) => ({ attachmentIds: Array(size).fill('attachment') }),
  ],
  ['timeEntry', 'characters in its note', MAX_TEXT_LENGTH, (size) => ({ note: 'ü'.repeat(size) })],
])('the limit of one %s, in %s, is %i', async (kind, _, limit, createChanges) => {
  const { assignee } = context.actors;
  const document = await createOwnDocument(kind);

  expect(await canWrite(assignee, document, createChanges(limit + 1))).toBe(false);
  expect(await canWrite(assignee, document, createChanges(limit))).toBe(true);
});

test('a batch that updates 10 of the most complex answers stays within the evaluation limits', async () => {
  const { device, userId } = context.actors.assignee;
  const process = await context.createProcess();
  const { fields } = OWNED_DOCUMENTS.answer(process, userId);
  const writes = Array.from({ length: 10 }, (_, index) => ({
    orgId: process.orgId,
    table: 'fieldValues' as const,
    parentId: process.id,
    rowId: `item${index}`,
    fields: { ...fields, id: `item${index}`, key: `item${index}`, value: { ...Array(8).fill('Dry') } },
  }));
  await device.remoteDatabase.writeRows(writes);

  await expect(device.remoteDatabase.writeRows(writes)).resolves.toBeUndefined();
});
