import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionEnded } from './sessionSlice';

export const appLockSlice = createSlice({
  name: 'appLock',
  // Only isEnabled is persisted, so an enabled lock engages at every launch.
  initialState: { isEnabled: false, isAuthenticated: false },
  reducers: {
    appLockToggled(state, action: PayloadAction<boolean>) {
      state.isEnabled = action.payload;
      state.isAuthenticated = true;
    },
    appLocked(state) {
      state.isAuthenticated = false;
    },
    appUnlocked(state) {
      state.isAuthenticated = true;
    },
  },
  extraReducers: builder => {
    builder.addCase(sessionEnded, (state, { payload }) => {
      // The sign-in that follows authenticates the user.
      state.isAuthenticated = true;
      if (payload.userId && payload.reason === 'signedOut') {
        state.isEnabled = false;
      }
    });
  },
});

export const { appLocked, appLockToggled, appUnlocked } = appLockSlice.actions;
