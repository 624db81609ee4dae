import { getReadBy, isWithinDeletionWindow, type Message } from '@/domain/entities/message';
import { getRowLocation } from '@/redux/database/aggregate';
import type { SyncErrorCode, SyncOp } from '@/redux/database/syncOp';
import type { RootState } from '@/redux/rootReducer';
import { selectChildRows } from '@/redux/selectors/rows';
import { selectCurrentUser } from '@/redux/selectors/session';
import { selectRowOps } from '@/redux/selectors/syncStatus';

export type DeliveryState = 'pending' | 'failed' | 'sent' | 'read';

export function selectPhotoOps(state: RootState, { processId, attachmentIds }: Message): SyncOp[] {
  return attachmentIds.flatMap((id) => selectRowOps(state, getRowLocation('attachments', { id, processId })));
}

/** Returns the queued ops of the message and of its photos. */
export function selectMessageOps(state: RootState, message: Message): SyncOp[] {
  return [...selectPhotoOps(state, message), ...selectRowOps(state, getRowLocation('messages', message))];
}

/** Returns the error of the last attempt to send the message or one of its photos. */
export function selectDeliveryError(state: RootState, message: Message): SyncErrorCode | null {
  return selectMessageOps(state, message).find(({ lastError }) => lastError !== null)?.lastError ?? null;
}

/** True if the message will not be sent unless the user retries. */
export function selectHasDeliveryStopped(state: RootState, message: Message): boolean {
  return selectMessageOps(state, message).some((syncOp) => syncOp.state === 'failed');
}

export function selectReadBy(state: RootState, message: Message): string[] {
  return getReadBy(message, selectChildRows(state, 'readReceipts', message.processId));
}

export function selectDeliveryState(state: RootState, message: Message): DeliveryState {
  if (selectDeliveryError(state, message)) return 'failed';
  if (selectMessageOps(state, message).length > 0) return 'pending';
  return selectReadBy(state, message).length > 0 ? 'read' : 'sent';
}

/** Returns why the user cannot delete the message at `serverTime`, or null. An undeliverable one has no limit. */
export function selectDeletionRefusal(
  state: RootState,
  message: Message,
  serverTime: number,
): 'forbidden' | 'deletion_expired' | null {
  if (message.authorId !== selectCurrentUser(state).id) return 'forbidden';
  const canDelete = isWithinDeletionWindow(message, serverTime) || selectHasDeliveryStopped(state, message);
  return canDelete ? null : 'deletion_expired';
}
