import { createMediaKey } from '@/domain/entities/attachment';
import { selectDeliveryError } from '@/features/messages/messageSelectors';
import { deleteMessage } from '@/features/messages/messageThunks';
import { selectUnreadCount } from '@/features/messages/threadSelectors';
import { getMediaPath } from '@/redux/persistence/filePaths';
import { changeProcess } from '@/redux/processThunks';
import { selectPendingCount } from '@/redux/selectors/syncStatus';

import { seedAttachment } from '../../dev/seed/seedProcess';
import { createImageBytes, createPhotoUri } from '../support/sampleFiles';
import { fetchServerRows } from '../support/seedInspection';
import { createThreadClients } from '../support/threadClients';
import { waitUntil } from '../support/waitUntil';

const MINUTE_MS = 60_000;

test('a message deleted within 15 minutes leaves the other device, its unread count and the server', async () => {
  const { seeded, worker, manager, processId, writeMessage, pushMessages, listMessages } =
    await createThreadClients();
  const message = await writeMessage(worker, 'Wrong thread');
  await pushMessages(worker);
  await manager.runCycle();
  expect(selectUnreadCount(manager.state)).toBe(1);

  worker.device.clock.setTime(message.createdAt + 14 * MINUTE_MS);
  await worker.dispatch(deleteMessage(message));
  await worker.runCycle();
  await manager.runCycle();

  expect(listMessages(manager)).toEqual([]);
  expect(selectUnreadCount(manager.state)).toBe(0);
  expect(await fetchServerRows(seeded, 'messages', processId)).toMatchObject([{ deleted: true, body: '' }]);
});

test('the app refuses a deletion more than 15 minutes after writing', async () => {
  const { worker, writeMessage } = await createThreadClients();
  const message = await writeMessage(worker, 'On site now.');

  worker.device.clock.setTime(message.createdAt + 16 * MINUTE_MS);

  await expect(worker.dispatch(deleteMessage(message))).rejects.toMatchObject({ code: 'deletion_expired' });
});

test('a manager cannot delete the message of a worker', async () => {
  const { worker, manager, writeMessage } = await createThreadClients();
  const message = await writeMessage(worker, 'On site now.');

  await expect(manager.dispatch(deleteMessage(message))).rejects.toMatchObject({ code: 'forbidden' });
});

test('deleting an unsent message deletes its photo without uploading it', async () => {
  const { seeded, worker, processId, writeMessage } = await createThreadClients();
  const message = await writeMessage(worker, 'Wrong photo', [createPhotoUri()]);
  const remoteKey = createMediaKey(processId, message.attachmentIds[0]!, 'photo');

  await worker.dispatch(deleteMessage(message));
  await worker.runCycle();

  expect(selectPendingCount(worker.state)).toBe(0);
  expect(await fetchServerRows(seeded, 'attachments', processId)).toEqual([]);
  expect(
    await worker.device.files.findUri(getMediaPath(message.authorId, { processId, remoteKey })),
  ).toBeNull();
});

test('a message deleted while it is in flight ends up deleted on the server', async () => {
  const { seeded, worker, processId, writeMessage } = await createThreadClients();
  const message = await writeMessage(worker, 'Wrong thread');
  worker.device.network.injectFault('writeRows', () => worker.dispatch(deleteMessage(message)));

  await worker.runCycle();
  await worker.runCycle();

  expect(await fetchServerRows(seeded, 'messages', processId)).toMatchObject([{ deleted: true, body: '' }]);
});

test('a message that the server refused can be deleted after 15 minutes', async () => {
  const { seeded, worker, manager, processId, writeMessage } = await createThreadClients();
  const message = await writeMessage(worker, 'On site now.');
  manager.dispatch(changeProcess(processId, { type: 'assign', assigneeId: seeded.users.secondWorker.id }));
  await manager.runCycle();
  await worker.runCycle();
  expect(selectDeliveryError(worker.state, message)).toBe('reassigned');

  worker.device.clock.setTime(message.createdAt + 60 * MINUTE_MS);
  await worker.dispatch(deleteMessage(message));

  expect(selectPendingCount(worker.state)).toBe(0);
});

test('the photo of a deleted message can no longer be downloaded', async () => {
  const { seeded, worker, manager, processId, writeMessage } = await createThreadClients();
  const message = await writeMessage(worker, 'Wrong photo', [createPhotoUri()]);
  await worker.runCycle();

  await worker.dispatch(deleteMessage(message));
  await worker.runCycle();

  const { remoteKey } = await waitUntil(async () =>
    (await fetchServerRows(seeded, 'attachments', processId)).find(({ deleted }) => deleted),
  );
  await expect(manager.device.mediaStore.getUrl(remoteKey)).rejects.toMatchObject({ code: 'not_found' });
});

test('a form photo and a photo of another user stay although they name a deleted message', async () => {
  const { seeded, worker, processId, writeMessage, pushMessages } = await createThreadClients();
  const message = await writeMessage(worker, 'Wrong thread');
  for (const fields of [{ fieldKey: 'photo' }, { createdBy: seeded.users.manager.id }]) {
    await seedAttachment(seeded, seeded.process, createImageBytes('jpg'), {
      ...fields,
      messageId: message.id,
    });
  }

  await worker.dispatch(deleteMessage(message));
  await pushMessages(worker);

  expect(await fetchServerRows(seeded, 'attachments', processId)).toMatchObject([
    { deleted: false },
    { deleted: false },
  ]);
});
