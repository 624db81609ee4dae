import type { ProcessChange } from '@/domain/processes/events';
import type { ProcessStatus } from '@/domain/processes/process';

import type { LoginName } from '../../dev/testLogins';
import { sendChange } from './commandClient';
import { fetchServerProcess, OPTIONAL_FORM, seedInspection, type SeededInspection } from './seedInspection';
import { createTestClient, type TestClient } from './testClient';

export interface SyncTest {
  seeded: SeededInspection;
  processId: string;
  client: TestClient;
  /** Changes the process on the server, from another device. */
  changeAsManager: (change: ProcessChange) => Promise<void>;
  changeAsWorker: (change: ProcessChange) => Promise<void>;
}

/** Seeds a process of the worker with `OPTIONAL_FORM`, and returns a synced client of `login`. */
export async function createSyncTest({
  login = 'worker',
  status = 'in_progress',
}: { login?: LoginName; status?: ProcessStatus } = {}): Promise<SyncTest> {
  const seeded = await seedInspection({ status }, OPTIONAL_FORM);
  const processId = seeded.process.id;
  return {
    seeded,
    processId,
    client: await createTestClient(seeded.users[login]),
    changeAsManager: (change) => sendChange(seeded.users.manager, processId, change),
    changeAsWorker: (change) => sendChange(seeded.users.worker, processId, change),
  };
}

/** Returns the names of the requests that `client` sends during `action`, by default one cycle. */
export async function recordRequests(
  client: TestClient,
  action: () => Promise<unknown> = () => client.runCycle(),
): Promise<string[]> {
  const { requestNames } = client.device.network;
  const startIndex = requestNames.length;
  await action();
  return requestNames.slice(startIndex);
}

export async function listHistoryTypes(seeded: SeededInspection): Promise<string[] | undefined> {
  return (await fetchServerProcess(seeded))?.history.map(({ type }) => type);
}
