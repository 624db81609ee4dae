import { randomUUID } from 'node:crypto';

import type { User } from '@/domain/entities/user';
import type { Process } from '@/domain/processes/process';

import { seedOrganization, seedRows } from '../../dev/seed/seedOrganization';
import { seedProcess } from '../../dev/seed/seedProcess';
import { TEST_PASSWORD } from '../../dev/testLogins';
import { setClaims } from '../../functions/src/session/setClaims';
import { admin } from './admin';
import { OPTIONAL_FORM, seedInspection, type SeededInspection } from './seedInspection';
import { signInDevice } from './testClient';
import { createTestDevice, type TestDevice } from './testDevice';

/** The last two signed in before their change, so their ID tokens are valid and still have the old claims. */
export const ACTOR_NAMES = [
  'signedOut',
  'foreignAdmin',
  'unassignedWorker',
  'previousAssignee',
  'assignee',
  'manager',
  'admin',
  'demotedAdmin',
  'deactivatedAdmin',
] as const;
export type ActorName = (typeof ACTOR_NAMES)[number];

export const NO_ACTORS: ActorName[] = [];
export const ASSIGNEE: ActorName[] = ['assignee'];
export const ADMINS: ActorName[] = ['admin'];
export const MANAGERS: ActorName[] = ['manager', 'admin'];
export const PROCESS_READERS: ActorName[] = ['assignee', ...MANAGERS];
export const MEMBERS: ActorName[] = ['unassignedWorker', 'previousAssignee', ...PROCESS_READERS];

export interface TestActor {
  userId: string;
  device: TestDevice;
}

export interface AccessContext {
  seeded: SeededInspection;
  actors: Record<ActorName, TestActor>;
  /** Seeds a process that was reassigned from `previousAssignee` to `assignee`. */
  createProcess: (fields?: Partial<Process>) => Promise<Process>;
  /** Returns the actors for whom `isAllowed` resolves to true, in the order of `ACTOR_NAMES`. */
  listAllowedActors: (isAllowed: (actor: TestActor) => Promise<boolean>) => Promise<ActorName[]>;
}

async function signInActor(user: User): Promise<TestActor> {
  return { userId: user.id, device: await signInDevice(user) };
}

/** Signs in a new user with the role of `model`, and then applies `changes` to their document only. */
async function createActor(
  seeded: SeededInspection,
  model: User,
  changes: Partial<User>,
): Promise<TestActor> {
  const email = `${randomUUID().slice(0, 8)}.${model.email}`;
  const { uid } = await admin.auth.createUser({ email, password: TEST_PASSWORD });
  const user = { ...model, id: uid, authSubject: uid, email };
  await setClaims(admin.auth, user);
  await seedRows(seeded, 'users', [user]);
  const actor = await signInActor(user);
  await seedRows(seeded, 'users', [{ ...user, ...changes }]);
  return actor;
}

export async function createAccessContext(): Promise<AccessContext> {
  const seeded = await seedInspection({}, OPTIONAL_FORM);
  const { users, template, property } = seeded;
  const actors = {
    signedOut: { userId: users.worker.id, device: createTestDevice() },
    foreignAdmin: await signInActor((await seedOrganization(admin)).users.admin),
    unassignedWorker: await createActor(seeded, users.worker, {}),
    previousAssignee: await signInActor(users.secondWorker),
    assignee: await signInActor(users.worker),
    manager: await signInActor(users.manager),
    admin: await signInActor(users.admin),
    demotedAdmin: await createActor(seeded, users.admin, { role: 'worker' }),
    deactivatedAdmin: await createActor(seeded, users.admin, { active: false }),
  };
  return {
    seeded,
    actors,
    async createProcess(fields) {
      const previousFields = { assigneeId: users.secondWorker.id, messageAuthorIds: [users.secondWorker.id] };
      const process = await seedProcess(seeded, {
        template,
        propertyId: property.id,
        status: 'in_progress',
        ...previousFields,
        ...fields,
      });
      const reassignedProcess = { ...process, assigneeId: users.worker.id, ...fields };
      await seedRows(seeded, 'processes', [reassignedProcess]);
      return reassignedProcess;
    },
    async listAllowedActors(isAllowed) {
      const allowedNames: ActorName[] = [];
      for (const name of ACTOR_NAMES) if (await isAllowed(actors[name])) allowedNames.push(name);
      return allowedNames;
    },
  };
}
