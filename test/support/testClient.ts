import type { User } from '@/domain/entities/user';
import type { CycleOutcome } from '@/redux/connectionSlice';
import type { RootState } from '@/redux/rootReducer';
import type { AppDispatch } from '@/redux/store';
import { openSession, type Session } from '@/sync/session';

import { TEST_PASSWORD } from '../../dev/testLogins';
import { createTestDevice, type TestDevice } from './testDevice';

/** Returns a device on which `user` has signed in, and which has not synced yet. */
export async function signInDevice(user: User, device = createTestDevice()): Promise<TestDevice> {
  const session = await openSession(device);
  await device.authenticator.signInWithPassword(user.email, TEST_PASSWORD);
  await session.completeSignIn();
  return device;
}

/** The app without its screens: the real store, persistence and sync. Cycles run only on request. */
export class TestClient {
  readonly device: TestDevice;
  session: Session;

  constructor(device: TestDevice, session: Session) {
    this.device = device;
    this.session = session;
  }

  get state(): RootState {
    return this.session.store.getState();
  }

  get dispatch(): AppDispatch {
    return this.session.store.dispatch;
  }

  runCycle(): Promise<CycleOutcome> {
    return this.session.sync.requestCycle();
  }

  /** Closes the app after its changes are stored. */
  async close(): Promise<void> {
    await this.session.persistence.waitUntilStored();
    this.session.close();
  }

  async restart(): Promise<void> {
    await this.close();
    this.session = await openSession(this.device);
  }

  async signOut(): Promise<void> {
    await this.session.signOut();
    this.session = await openSession(this.device);
  }

  async signIn(user: User): Promise<void> {
    await this.device.authenticator.signInWithPassword(user.email, TEST_PASSWORD);
    await this.session.completeSignIn();
    this.session = await openSession(this.device);
  }
}

/** Returns a client of `user` that has completed its first sync. */
export async function createTestClient(user: User, device = createTestDevice()): Promise<TestClient> {
  const client = new TestClient(device, await openSession(await signInDevice(user, device)));
  const outcome = await client.runCycle();
  if (outcome !== 'completed') {
    throw new Error(`The first cycle had outcome (${outcome})`, { cause: device.diagnostics.errors[0] });
  }
  return client;
}
