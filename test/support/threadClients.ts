import type { Message } from '@/domain/entities/message';
import { sendMessage } from '@/features/messages/messageThunks';
import { selectThread } from '@/features/messages/threadSelectors';
import { selectCurrentUser } from '@/redux/selectors/session';

import { fetchServerProcess, OPTIONAL_FORM, seedInspection, type SeededInspection } from './seedInspection';
import { createTestClient, type TestClient } from './testClient';
import { waitUntil } from './waitUntil';

export interface ThreadClients {
  seeded: SeededInspection;
  processId: string;
  worker: TestClient;
  manager: TestClient;
  /** Queues a message without syncing. */
  writeMessage: (client: TestClient, text: string, photoUris?: string[]) => Promise<Message>;
  /** Pushes the queued messages, and waits for the trigger that makes other devices pull the thread. */
  pushMessages: (client: TestClient) => Promise<void>;
  listMessages: (client: TestClient) => Message[];
}

/** Seeds a process, and returns synced clients of its assignee and its creator. */
export async function createThreadClients(): Promise<ThreadClients> {
  const seeded = await seedInspection({ status: 'in_progress' }, OPTIONAL_FORM);
  const processId = seeded.process.id;
  const [worker, manager] = await Promise.all([
    createTestClient(seeded.users.worker),
    createTestClient(seeded.users.manager),
  ]);
  const listMessages = (client: TestClient): Message[] => selectThread(client.state, processId).messages;
  return {
    seeded,
    processId,
    worker,
    manager,
    listMessages,
    async writeMessage(client, text, photoUris) {
      await client.dispatch(sendMessage(processId, text, photoUris));
      return waitUntil(() => listMessages(client).at(-1));
    },
    async pushMessages(client) {
      await client.runCycle();
      const authorId = selectCurrentUser(client.state).id;
      await waitUntil(async () => (await fetchServerProcess(seeded))?.messageAuthorIds.includes(authorId));
    },
  };
}
