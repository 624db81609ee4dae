import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** JSON values that survive a restart but are never synced. The feature that owns a key parses its value. */
export type Drafts = Readonly<Record<string, unknown>>;

const initialState: Drafts = {};

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftSaved(state, { payload }: PayloadAction<{ key: string; value: unknown }>) {
      state[payload.key] = payload.value;
    },
    draftRemoved(state, { payload: key }: PayloadAction<string>) {
      Reflect.deleteProperty(state, key);
    },
  },
});

export const { draftSaved, draftRemoved } = draftsSlice.actions;

/** The text in the composer of a thread. It is removed with its process, since no screen could show it. */
export function getMessageDraftKey(processId: string): string {
  return `message:${processId}`;
}
