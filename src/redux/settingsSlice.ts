import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Profile } from '@/domain/commands/sessionCommands';
import type { Language } from '@/domain/primitives';

export interface Preferences {
  language: Language | 'system';
  appearance: 'light' | 'dark' | 'system';
}

/** Stored once per device, outside any user's database. */
export interface DeviceSettings {
  /** The signed-in user, or null. The app opens from it without waiting for the network. */
  profile: Profile | null;
  preferences: Preferences;
}

export const DEFAULT_SETTINGS: DeviceSettings = {
  profile: null,
  preferences: { language: 'system', appearance: 'system' },
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged: (state, { payload }: PayloadAction<Partial<DeviceSettings>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { settingsChanged } = settingsSlice.actions;
