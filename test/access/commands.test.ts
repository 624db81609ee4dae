import { callFunction } from '@/api/callFunction';
import { COMMANDS } from '@/domain/commands';
import { RefusalError } from '@/domain/refusal';

import { seedContact } from '../../dev/seed/seedRecords';
import { createAccessContext, type AccessContext, type TestActor } from '../support/accessContext';
import { sendChange } from '../support/commandClient';
import { fetchServerProcess } from '../support/seedInspection';
import { ACCESS_RULES, type AccessRule } from './commandAccess';

let context: AccessContext;
let contactId: string;

beforeAll(async () => {
  context = await createAccessContext();
  contactId = (await seedContact(context.seeded)).id;
});

async function createInput(rule: AccessRule, { userId }: TestActor) {
  const process = await context.createProcess({ status: rule.status, contactIds: [contactId] });
  return rule.createInput({ seeded: context.seeded, process, contactId, userId });
}

/** A server error is not a refusal, and fails the test. */
function rethrowUnlessRefused(error: Error): false {
  if (error instanceof RefusalError || Object(error.cause).code === 'functions/unauthenticated') return false;
  throw error;
}

/** The outbox is left out, because its trigger writes at any time. */
async function listUpdateTimes() {
  const collections = await context.seeded.database.organizationRef.listCollections();
  const snapshots = await Promise.all(
    collections.filter(({ id }) => id !== 'mailOutbox').map((collection) => collection.select().get()),
  );
  return snapshots.flatMap(({ docs }) =>
    docs.map(({ ref, updateTime }) => `${ref.path} ${updateTime.valueOf()}`),
  );
}

test('ACCESS_RULES names every command', () => {
  expect(new Set(ACCESS_RULES.map(({ name }) => name))).toEqual(new Set(Object.keys(COMMANDS)));
});

test.each(ACCESS_RULES)('$description is allowed only for $allowedActors', async (rule) => {
  const allowedActors = await context.listAllowedActors(async (actor) =>
    actor.device.commands
      .execute(rule.name, await createInput(rule, actor))
      .then(() => true, rethrowUnlessRefused),
  );

  expect(allowedActors).toEqual(rule.allowedActors);
});

test.each(ACCESS_RULES.filter(({ allowedActors }) => allowedActors.includes('foreignAdmin')))(
  '$description by the admin of another organization changes nothing in this one',
  async (rule) => {
    const { foreignAdmin } = context.actors;
    const input = await createInput(rule, foreignAdmin);
    const previousUpdateTimes = await listUpdateTimes();

    await foreignAdmin.device.commands.execute(rule.name, input);

    expect(await listUpdateTimes()).toEqual(previousUpdateTimes);
  },
);

test.each(ACCESS_RULES.filter(({ status }) => status === 'in_progress'))(
  '$description refuses an unknown input field',
  async (rule) => {
    const { admin } = context.actors;
    const input = { ...(await createInput(rule, admin)), orgId: 'another-organization' };

    await expect(
      callFunction(admin.device.connection, 'executeCommand', { name: rule.name, input, opId: 'op' }),
    ).rejects.toMatchObject({ code: 'invalid_input' });
  },
);

test.each([
  { name: 'constructor', input: {}, opId: 'op' },
  { name: 'getSession', input: {}, opId: '../op' },
  { name: 'markProcessChanged', input: { processId: 'a/fieldValues/b' }, opId: 'op' },
])('the request %j is refused', async (request) => {
  await expect(
    callFunction(context.actors.admin.device.connection, 'executeCommand', request),
  ).rejects.toMatchObject({ code: 'invalid_input' });
});

test('the op ID of one user does not suppress the command of another', async () => {
  const { worker, manager } = context.seeded.users;
  const { id: processId } = await context.createProcess();
  await sendChange(worker, processId, { type: 'start' }, 'shared-op');

  await sendChange(manager, processId, { type: 'delete' }, 'shared-op');

  expect(await fetchServerProcess({ ...context.seeded, process: { id: processId } })).toMatchObject({
    deleted: true,
  });
});
