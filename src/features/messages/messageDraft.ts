import type { UnknownAction } from '@reduxjs/toolkit';

import { draftRemoved, draftSaved, getMessageDraftKey } from '@/redux/draftsSlice';
import type { RootState } from '@/redux/rootReducer';
import type { AppThunk } from '@/redux/store';

import { sendMessage } from './messageThunks';

/** Returns the unsent text in the composer of a thread. */
export function selectMessageDraft(state: RootState, processId: string): string {
  const draft = state.drafts[getMessageDraftKey(processId)];
  return typeof draft === 'string' ? draft : '';
}

export function saveMessageDraft(processId: string, text: string): UnknownAction {
  const key = getMessageDraftKey(processId);
  return text === '' ? draftRemoved(key) : draftSaved({ key, value: text });
}

/** Sends the draft with `photoUris`, and does nothing if both are empty. A failure leaves the draft in place. */
export function sendMessageDraft(processId: string, photoUris: readonly string[]): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const sentText = selectMessageDraft(getState(), processId);
    if (sentText.trim() === '' && photoUris.length === 0) return;
    await dispatch(sendMessage(processId, sentText, photoUris));
    // The user can go on typing while the photos are copied.
    const currentText = selectMessageDraft(getState(), processId);
    if (currentText.startsWith(sentText))
      dispatch(saveMessageDraft(processId, currentText.slice(sentText.length)));
  };
}
