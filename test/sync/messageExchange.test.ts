import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { createMediaKey } from '@/domain/entities/attachment';
import { saveMessageDraft, selectMessageDraft, sendMessageDraft } from '@/features/messages/messageDraft';
import { selectDeliveryState } from '@/features/messages/messageSelectors';
import { markThreadRead, retryMessage } from '@/features/messages/messageThunks';
import { selectThreadSummaries, selectUnreadCount } from '@/features/messages/threadSelectors';
import { saveAnswers } from '@/redux/processThunks';
import { pullProcess } from '@/sync/pull/pullOnRequest';

import { createPhotoUri } from '../support/sampleFiles';
import { fetchServerRows } from '../support/seedInspection';
import { createTestClient } from '../support/testClient';
import { createThreadClients } from '../support/threadClients';

test('two clients exchange text and a photo, one starting offline, with the right unread counts', async () => {
  const { worker, manager, processId, writeMessage, pushMessages, listMessages } =
    await createThreadClients();
  const getUnreadCounts = () => [worker, manager].map(({ state }) => selectUnreadCount(state));
  const photoUri = createPhotoUri();
  worker.device.network.setConnected(false);
  await writeMessage(worker, 'The cellar door is broken.');
  const { attachmentIds } = await writeMessage(worker, 'The lock', [photoUri]);
  await worker.restart();
  await writeMessage(manager, 'How is it going?');
  await pushMessages(manager);
  expect(getUnreadCounts()).toEqual([0, 0]);

  worker.device.network.setConnected(true);
  await pushMessages(worker);
  await manager.runCycle();

  const expectedBodies = ['How is it going?', 'The cellar door is broken.', 'The lock'];
  expect(listMessages(worker).map(({ body }) => body)).toEqual(expectedBodies);
  expect(listMessages(manager)).toEqual(listMessages(worker));
  expect(getUnreadCounts()).toEqual([1, 2]);
  const remoteKey = createMediaKey(processId, attachmentIds[0]!, 'photo');
  const receivedUri = await manager.session.media.ensureFile({ processId, remoteKey });
  expect(await readFile(fileURLToPath(receivedUri))).toEqual(await readFile(fileURLToPath(photoUri)));

  manager.dispatch(markThreadRead(processId));
  expect(getUnreadCounts()).toEqual([1, 0]);
});

test('a message written offline counts as unread although a later one was already read', async () => {
  const { seeded, worker, manager, processId, writeMessage, pushMessages } = await createThreadClients();
  const admin = await createTestClient(seeded.users.admin);
  await writeMessage(worker, 'Written first');
  await writeMessage(admin, 'Written second');
  await pushMessages(admin);
  await manager.runCycle();
  manager.dispatch(markThreadRead(processId));
  expect(selectUnreadCount(manager.state)).toBe(0);

  await pushMessages(worker);
  await manager.runCycle();

  expect(selectThreadSummaries(manager.state)).toMatchObject([
    { unreadCount: 1, lastMessage: { body: 'Written first' } },
  ]);
});

test('messages written offline arrive in order, also if the clock is set back between them', async () => {
  const { worker, manager, writeMessage, pushMessages, listMessages } = await createThreadClients();
  const bodies = Array.from({ length: 12 }, (_, index) => `Message ${index}`);
  for (const body of bodies) {
    await writeMessage(worker, body);
    worker.device.clock.setTime(worker.device.clock.getTime() - 1000);
  }

  await pushMessages(worker);
  await manager.runCycle();

  expect(listMessages(manager).map(({ body }) => body)).toEqual(bodies);
});

test('a message goes from pending to sent to read', async () => {
  const { worker, manager, processId, writeMessage, pushMessages, listMessages } =
    await createThreadClients();
  const getDeliveryState = () => selectDeliveryState(worker.state, listMessages(worker)[0]!);
  await writeMessage(worker, 'On site now.');
  expect(getDeliveryState()).toBe('pending');

  await pushMessages(worker);
  await manager.runCycle();
  await worker.runCycle();
  expect(getDeliveryState()).toBe('sent');

  manager.dispatch(markThreadRead(processId));
  await manager.runCycle();
  await worker.runCycle();
  expect(getDeliveryState()).toBe('read');
});

test('a message waits for its photo after a failed upload, and Retry sends both', async () => {
  const { seeded, worker, processId, writeMessage } = await createThreadClients();
  const message = await writeMessage(worker, '', [createPhotoUri()]);
  worker.device.network.injectFault('upload', 'lost_request');
  await worker.runCycle();
  expect(selectDeliveryState(worker.state, message)).toBe('failed');
  expect(await fetchServerRows(seeded, 'messages', processId)).toEqual([]);

  worker.dispatch(retryMessage(message));
  await worker.runCycle();

  expect(selectDeliveryState(worker.state, message)).toBe('sent');
  expect(await fetchServerRows(seeded, 'attachments', processId)).toMatchObject([
    { messageId: message.id, fieldKey: null },
  ]);
});

test('a message whose response was lost is stored once', async () => {
  const { seeded, worker, processId, writeMessage } = await createThreadClients();
  const message = await writeMessage(worker, 'On site now.');
  worker.device.network.injectFault('writeRows', 'lost_response');
  await worker.runCycle();

  await worker.session.sync.syncNow();

  expect(selectDeliveryState(worker.state, message)).toBe('sent');
  expect(await fetchServerRows(seeded, 'messages', processId)).toHaveLength(1);
});

test('a thread counts for a manager who neither created nor holds the process only after they write in it', async () => {
  const { seeded, worker, processId, writeMessage, pushMessages, listMessages } = await createThreadClients();
  await writeMessage(worker, 'On site now.');
  await pushMessages(worker);
  const admin = await createTestClient(seeded.users.admin);
  await admin.session.sync.runTask((context) => pullProcess(context, processId));
  expect(listMessages(admin)).toHaveLength(1);
  expect(selectUnreadCount(admin.state)).toBe(0);

  await writeMessage(admin, 'Thanks.');

  expect(selectUnreadCount(admin.state)).toBe(1);
});

test('reading a thread on one device clears the unread count on another', async () => {
  const { seeded, worker, manager, processId, writeMessage, pushMessages } = await createThreadClients();
  await writeMessage(worker, 'On site now.');
  await pushMessages(worker);
  await manager.runCycle();
  manager.dispatch(markThreadRead(processId));
  await manager.runCycle();

  const secondDevice = await createTestClient(seeded.users.manager);

  expect(selectThreadSummaries(secondDevice.state)).toMatchObject([{ unreadCount: 0 }]);
});

test('typing an answer or a draft does not recompute the unread count', async () => {
  const { worker, processId, writeMessage } = await createThreadClients();
  await writeMessage(worker, 'On site now.');
  selectUnreadCount(worker.state);
  selectUnreadCount.resetRecomputations();

  worker.dispatch(saveAnswers(processId, { notes: 'D' }));
  worker.dispatch(saveMessageDraft(processId, 'T'));
  selectUnreadCount(worker.state);

  expect(selectUnreadCount.recomputations()).toBe(0);
});

test('the draft stays if a photo cannot be stored', async () => {
  const { worker, processId, listMessages } = await createThreadClients();
  worker.dispatch(saveMessageDraft(processId, 'The lock'));

  await expect(
    worker.dispatch(sendMessageDraft(processId, [`${createPhotoUri()}.missing`])),
  ).rejects.toThrow();

  expect(selectMessageDraft(worker.state, processId)).toBe('The lock');
  expect(listMessages(worker)).toEqual([]);
});

test('text typed while a photo is being stored stays in the draft', async () => {
  const { worker, processId, listMessages } = await createThreadClients();
  worker.dispatch(saveMessageDraft(processId, 'The lock.'));

  const sending = worker.dispatch(sendMessageDraft(processId, [createPhotoUri()]));
  worker.dispatch(saveMessageDraft(processId, 'The lock.And'));
  await sending;

  expect(listMessages(worker)).toMatchObject([{ body: 'The lock.' }]);
  expect(selectMessageDraft(worker.state, processId)).toBe('And');
});
