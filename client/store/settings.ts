import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Language } from '@shared/language';

interface SettingsState {
  /** Null follows the device. */
  language: Language | null;
  notifications: boolean;
}

const initialState: SettingsState = { language: null, notifications: true };

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (settings, { payload }: PayloadAction<Partial<SettingsState>>) => ({ ...settings, ...payload }),
  },
});

export const { settingsChanged } = settingsSlice.actions;
