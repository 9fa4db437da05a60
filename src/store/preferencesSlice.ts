import type { Language } from '@domivo/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const THEME_PREFERENCES = ['light', 'dark', 'system'] as const;

export type ThemePreference = (typeof THEME_PREFERENCES)[number];

/** Settings of the device, which outlast a sign-out. */
export interface Preferences {
  theme: ThemePreference;
  /** Null follows the device's language. */
  language: Language | null;
}

const initialState: Preferences = { theme: 'system', language: null };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    themeSelected(state, action: PayloadAction<ThemePreference>) {
      state.theme = action.payload;
    },
    languageSelected(state, action: PayloadAction<Language>) {
      state.language = action.payload;
    },
  },
});

export const { themeSelected, languageSelected } = preferencesSlice.actions;
