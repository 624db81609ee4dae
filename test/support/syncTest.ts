import type { ProcessChange } from '@/domain/processes/events';
import type { ProcessStatus } from '@/domain/processes/process';

import type { LoginName } from '../../dev/testLogins';
import { fetchServerProcess, OPTIONAL_FORM, seedInspection, type SeededInspection } from './seedInspection';
import { createTestClient, signInDevice, type TestClient } from './testClient';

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
  const createChanger = (actor: LoginName) => async (change: ProcessChange) => {
    const { commands } = await signInDevice(seeded.users[actor]);
    await commands.execute('changeProcess', { processId, change, deviceTime: Date.now() });
  };
  return {
    seeded,
    processId,
    client: await createTestClient(seeded.users[login]),
    changeAsManager: createChanger('manager'),
    changeAsWorker: createChanger('worker'),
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
