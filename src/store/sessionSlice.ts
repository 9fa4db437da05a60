import {
  createReducer,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { SessionEndReason } from '../services/Session';

export interface SessionState {
  status: 'restoring' | 'signedIn' | SessionEndReason;
  userId: string | null;
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { status: 'restoring', userId: null } as SessionState,
  reducers: {
    sessionStarted(state, action: PayloadAction<{ userId: string }>) {
      state.status = 'signedIn';
      state.userId = action.payload.userId;
    },
    sessionEnded(
      state,
      action: PayloadAction<{
        userId: string | null;
        reason: SessionEndReason;
      }>,
    ) {
      state.status = action.payload.reason;
      state.userId = null;
    },
  },
});

export const { sessionStarted, sessionEnded } = sessionSlice.actions;

/** The id of the user whose responses are cached. It is stored with them. */
export const cacheOwnerReducer = createReducer<string | null>(null, builder => {
  builder
    .addCase(sessionStarted, (_ownerId, action) => action.payload.userId)
    .addCase(sessionEnded, () => null);
});
