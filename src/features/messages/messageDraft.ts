import type { UnknownAction } from '@reduxjs/toolkit';

import { draftRemoved, draftSaved } from '@/redux/draftsSlice';
import type { RootState } from '@/redux/rootReducer';

function getDraftKey(processId: string): string {
  return `message:${processId}`;
}

/** Returns the unsent text in the composer of a thread. */
export function selectMessageDraft(state: RootState, processId: string): string {
  const draft = state.drafts[getDraftKey(processId)];
  return typeof draft === 'string' ? draft : '';
}

export function saveMessageDraft(processId: string, text: string): UnknownAction {
  const key = getDraftKey(processId);
  return text === '' ? draftRemoved(key) : draftSaved({ key, value: text });
}
