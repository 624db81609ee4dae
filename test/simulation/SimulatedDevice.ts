import type { User } from '@/domain/entities/user';
import { listEntries } from '@/redux/database/shardedMap';
import { selectIsSignedIn } from '@/redux/selectors/session';
import { StorageError, UnreachableError } from '@/services/errors';
import { guardStorage } from '@/services/guardStorage';
import { interceptBackend } from '@/sync/interceptBackend';
import { openSession } from '@/sync/session';

import { TEST_PASSWORD } from '../../dev/testLogins';
import { FakeDisk } from '../support/fakes/FakeDisk';
import { TestClient } from '../support/testClient';
import { createTestDevice } from '../support/testDevice';

/** No command reads or changes these. Answering their queries locally saves 5 of the 11 requests of a cycle. */
const UNUSED_TABLES = ['users', 'properties', 'units', 'contacts', 'meters'];

/** A phone whose app can be killed at any request or write step, and launched again. */
export class SimulatedDevice {
  readonly user: User;
  readonly services = createTestDevice();
  readonly disk = new FakeDisk();
  /** IDs of the ops whose refusal the app has shown. */
  readonly refusedOpIds = new Set<string>();
  private storage = guardStorage(this.disk.openStorage());
  private client: TestClient | null = null;

  constructor(user: User) {
    this.user = user;
    const { remoteDatabase } = this.services;
    const { fetchRows } = remoteDatabase;
    remoteDatabase.fetchRows = (query) =>
      UNUSED_TABLES.includes(query.table) ? Promise.resolve([]) : fetchRows(query);
  }

  /** Code that is still running can then neither write nor send, until `openClient` launches the app again. */
  killApp(): void {
    this.disk.remainingStepCount = 0;
  }

  /** Returns the signed-in client, after launching the app and signing in if necessary. */
  async openClient(): Promise<TestClient> {
    if (this.disk.remainingStepCount === 0 && !this.client?.state.connection.isSyncing) {
      this.disk.remainingStepCount = Infinity;
      this.storage = guardStorage(this.disk.openStorage());
      this.client = null;
    }
    this.client ??= await this.createClient();
    if (selectIsSignedIn(this.client.state)) return this.client;

    await this.services.authenticator.signInWithPassword(this.user.email, TEST_PASSWORD);
    await this.client.session.completeSignIn();
    this.client = null;
    return this.openClient();
  }

  /** Does nothing during a cycle, because an interleaved step would deadlock with it. */
  async runCycle(): Promise<void> {
    const client = await this.openClient();
    if (!client.state.connection.isSyncing) await client.runCycle();
  }

  async signOut(): Promise<void> {
    await this.client?.session.signOut();
    this.client = null;
  }

  private async createClient(): Promise<TestClient> {
    const services = interceptBackend(
      { ...this.services, storage: this.storage },
      (requestName, sendRequest) =>
        this.disk.remainingStepCount > 0
          ? sendRequest()
          : Promise.reject(new UnreachableError(`requestName (${requestName}) belongs to a killed app`)),
    );
    // After a failed read the user presses Retry, and restarts the app if that fails too.
    const session = await openSession(services)
      .catch(() => openSession(services))
      .catch((error: unknown) => {
        this.killApp();
        throw new StorageError('The session could not be opened', { cause: error });
      });
    session.store.subscribe(() => {
      for (const [, { refusedOp }] of listEntries(session.store.getState().database.process)) {
        if (refusedOp) this.refusedOpIds.add(refusedOp.id);
      }
    });
    return new TestClient(this.services, session);
  }
}
