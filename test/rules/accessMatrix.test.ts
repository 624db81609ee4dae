import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  where,
} from 'firebase/firestore/lite';

import { PROCESS_STATUSES } from '@/domain/processes/process';
import { getCollectionPath, getOrganizationPath, type TableName } from '@/domain/tables';

import {
  ASSIGNEE,
  createAccessContext,
  MEMBERS,
  NO_ACTORS,
  PROCESS_READERS,
  type AccessContext,
  type ActorName,
} from '../support/accessContext';
import { PRIVATE_COLLECTIONS, READERS } from './collectionAccess';
import {
  canWrite,
  DOCUMENT_KINDS,
  isPermitted,
  MESSAGE_DELETION,
  OWNED_DOCUMENTS,
  seedDocument,
  type DocumentKind,
} from './ownedDocuments';

let context: AccessContext;

beforeAll(async () => {
  context = await createAccessContext();
});

/** The written document is valid in no collection, so the writers are those for whom a collection is open. */
async function listActorsByOperation(path: string) {
  const { listAllowedActors, actors } = context;
  const document = await seedDocument({
    path,
    fields: { userId: actors.assignee.userId, authorId: actors.assignee.userId },
  });
  return {
    get: await listAllowedActors(({ device }) => isPermitted(getDoc(doc(device.connection.firestore, path)))),
    list: await listAllowedActors(({ device }) =>
      isPermitted(getDocs(doc(device.connection.firestore, path).parent)),
    ),
    create: await listAllowedActors((actor) => canWrite(actor, { ...document, path: `${path}-new` })),
    update: await listAllowedActors((actor) => canWrite(actor, document)),
    delete: await listAllowedActors(({ device }) =>
      isPermitted(deleteDoc(doc(device.connection.firestore, path))),
    ),
  };
}

describe('collections', () => {
  const NO_WRITERS = { create: NO_ACTORS, update: NO_ACTORS, delete: NO_ACTORS };

  test.each(Object.keys(READERS) as TableName[])(
    '%s has its readers, and accepts no arbitrary write or deletion',
    async (table) => {
      const { organization, process, users } = context.seeded;
      const parentId = table === 'processTombstones' ? users.worker.id : process.id;
      const rowId = table === 'users' ? users.worker.id : process.id;
      const [get, list] = READERS[table];

      expect(
        await listActorsByOperation(`${getCollectionPath(organization.id, table, parentId)}/${rowId}`),
      ).toEqual({ get, list, ...NO_WRITERS });
    },
  );

  test('members read only their own organization document', async () => {
    expect(await listActorsByOperation(getOrganizationPath(context.seeded.organization.id))).toEqual({
      get: MEMBERS,
      list: NO_ACTORS,
      ...NO_WRITERS,
    });
  });

  test.each(PRIVATE_COLLECTIONS)('nobody has access to %s', async (pathPattern) => {
    const path = pathPattern.replace('{organization}', getOrganizationPath(context.seeded.organization.id));

    expect(await listActorsByOperation(`${path}/document`)).toEqual({
      get: NO_ACTORS,
      list: NO_ACTORS,
      ...NO_WRITERS,
    });
  });

  test.each([
    ['processes', 'assigneeId'],
    ['timeEntries', 'userId'],
  ] as const)('a worker lists %s only with a filter on their own %s', async (table, field) => {
    const path = getCollectionPath(context.seeded.organization.id, table);
    const filter = where(field, '==', context.actors.assignee.userId);

    expect(
      await context.listAllowedActors(({ device }) =>
        isPermitted(getDocs(query(collection(device.connection.firestore, path), filter))),
      ),
    ).toEqual(PROCESS_READERS);
  });

  test.each(Object.keys(READERS))('an admin cannot query %s across organizations', async (table) => {
    expect(
      await isPermitted(getDocs(collectionGroup(context.actors.admin.device.connection.firestore, table))),
    ).toBe(false);
  });

  test('a deactivated user still reads their own user document', async () => {
    const { device, userId } = context.actors.deactivatedAdmin;
    const path = getCollectionPath(context.seeded.organization.id, 'users');

    expect(await isPermitted(getDoc(doc(device.connection.firestore, path, userId)))).toBe(true);
  });
});

describe('owned documents', () => {
  test.each<[DocumentKind, ActorName[]]>([
    ['answer', ASSIGNEE],
    ['formPhoto', ASSIGNEE],
    ['threadPhoto', PROCESS_READERS],
    ['message', PROCESS_READERS],
    ['readReceipt', PROCESS_READERS],
    ['timeEntry', MEMBERS],
  ])('their own %s can be created by %j', async (kind, expectedActors) => {
    expect(
      await context.listAllowedActors(async (actor) =>
        canWrite(actor, OWNED_DOCUMENTS[kind](await context.createProcess(), actor.userId)),
      ),
    ).toEqual(expectedActors);
  });

  test.each<[DocumentKind, ActorName[], object]>([
    ['answer', ASSIGNEE, { value: 'Wet' }],
    ['formPhoto', ASSIGNEE, { caption: 'Hall', isDetached: true }],
    ['threadPhoto', NO_ACTORS, { caption: 'Hall' }],
    ['message', ASSIGNEE, MESSAGE_DELETION],
    ['readReceipt', ASSIGNEE, { readThrough: 2000 }],
    ['timeEntry', ASSIGNEE, { deleted: true }],
  ])('the %s of the assignee can be updated by %j', async (kind, expectedActors, changes) => {
    const allowedActors = await context.listAllowedActors(async (actor) => {
      const document = OWNED_DOCUMENTS[kind](await context.createProcess(), context.actors.assignee.userId);
      return canWrite(actor, await seedDocument(document), changes);
    });

    expect(allowedActors).toEqual(expectedActors);
  });

  test.each(DOCUMENT_KINDS)('a deactivated assignee cannot create their own %s', async (kind) => {
    const actor = context.actors.deactivatedAdmin;
    const process = await context.createProcess({ assigneeId: actor.userId });

    expect(await canWrite(actor, OWNED_DOCUMENTS[kind](process, actor.userId))).toBe(false);
  });

  test.each([
    ['create', 'answer'],
    ['update', 'answer'],
    ['create', 'formPhoto'],
    ['update', 'formPhoto'],
  ] as const)('the assignee can %s their %s only in an editable status', async (operation, kind) => {
    const { assignee } = context.actors;
    const allowedStatuses = [];
    for (const status of PROCESS_STATUSES) {
      const document = OWNED_DOCUMENTS[kind](await context.createProcess({ status }), assignee.userId);
      if (operation === 'update') await seedDocument(document);
      if (await canWrite(assignee, document)) allowedStatuses.push(status);
    }

    expect(allowedStatuses).toEqual(['assigned', 'in_progress', 'returned']);
  });

  test.each(DOCUMENT_KINDS.filter((kind) => kind !== 'timeEntry'))(
    'a deleted process accepts no %s',
    async (kind) => {
      const { assignee } = context.actors;
      const process = await context.createProcess({ deleted: true });

      expect(await canWrite(assignee, OWNED_DOCUMENTS[kind](process, assignee.userId))).toBe(false);
    },
  );
});
