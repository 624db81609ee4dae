import type { Attachment } from '@/domain/entities/attachment';
import type { Message } from '@/domain/entities/message';
import { RefusalError } from '@/domain/refusal';
import { importAttachmentFile } from '@/redux/attachmentThunks';
import { opsEnqueued } from '@/redux/database/actions';
import { createWriteOp, estimateServerTime } from '@/redux/database/createOps';
import type { SyncOp } from '@/redux/database/syncOp';
import type { RootState } from '@/redux/rootReducer';
import { selectCurrentUser } from '@/redux/selectors/session';
import type { AppThunk } from '@/redux/store';
import type { Services } from '@/services';
import { discardOps, retryOps } from '@/sync/queueThunks';

import {
  selectDeletionRefusal,
  selectHasDeliveryStopped,
  selectMessageOps,
  selectPhotoOps,
} from './messageSelectors';
import { selectThread, selectThreadRefusal } from './threadSelectors';

/** The messages of a thread share a queue, so that those written offline arrive in order. */
function createMessageOp(state: RootState, services: Services, message: Omit<Message, 'updatedAt'>): SyncOp {
  return { ...createWriteOp(state, services, 'messages', message), queueId: 'messages' };
}

/** `createdAt` orders the messages that arrive in one batch, so it increases even if the clock is set back. */
function getCreationTime(state: RootState, services: Services, processId: string): number {
  const serverTime = estimateServerTime(state, services);
  const lastMessage = selectThread(state, processId).messages.at(-1);
  if (!lastMessage || lastMessage.syncedAt !== undefined) return serverTime;
  return Math.max(serverTime, lastMessage.createdAt + 1);
}

/** `photoUris` are JPEGs that are already resized. The message is pushed after their uploads. */
export function sendMessage(
  processId: string,
  text: string,
  photoUris: readonly string[] = [],
): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    const refusal = selectThreadRefusal(getState(), processId);
    if (refusal) throw new RefusalError(refusal, `The thread of processId (${processId}) is not writable`);
    const messageId = services.createId();
    const photos: Attachment[] = [];
    for (const uri of photoUris) {
      photos.push(
        await dispatch(importAttachmentFile({ processId, messageId, kind: 'photo', source: { uri } })),
      );
    }

    const state = getState();
    const photoOps = photos.map((photo) => createWriteOp(state, services, 'attachments', photo));
    const messageOp = createMessageOp(state, services, {
      id: messageId,
      processId,
      authorId: selectCurrentUser(state).id,
      body: text.trim(),
      attachmentIds: photos.map(({ id }) => id),
      createdAt: getCreationTime(state, services, processId),
      deleted: false,
    });
    dispatch(opsEnqueued([...photoOps, messageOp]));
  };
}

export function retryMessage(message: Message): AppThunk {
  return (dispatch, getState) => dispatch(retryOps(selectMessageOps(getState(), message)));
}

/** Also deletes the photos that are not uploaded yet. Rejects with `RefusalError` if deletion is not allowed. */
export function deleteMessage(message: Message): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    const state = getState();
    const refusal = selectDeletionRefusal(state, message, estimateServerTime(state, services));
    if (refusal) throw new RefusalError(refusal, `messageId (${message.id}) cannot be deleted`);
    if (selectHasDeliveryStopped(state, message)) {
      await dispatch(discardOps(selectMessageOps(state, message)));
      return;
    }
    // A pending message may be in flight, so its deletion is sent too.
    const deletedMessage = { ...message, deleted: true, body: '', attachmentIds: [] };
    dispatch(opsEnqueued([createMessageOp(state, services, deletedMessage)]));
    await dispatch(discardOps(selectPhotoOps(state, message)));
  };
}

/** Writes a read receipt if the thread has unread messages. */
export function markThreadRead(processId: string): AppThunk {
  return (dispatch, getState, services) => {
    const state = getState();
    const syncedAt = selectThread(state, processId).unreadMessages.at(-1)?.syncedAt;
    if (syncedAt === undefined || selectThreadRefusal(state, processId)) return;
    // The rules require an integer, and a Firestore timestamp can have a fraction of a millisecond.
    const readThrough = Math.ceil(syncedAt);
    const receipt = { id: selectCurrentUser(state).id, processId, readThrough, deleted: false };
    dispatch(opsEnqueued([createWriteOp(state, services, 'readReceipts', receipt)]));
  };
}
