import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** `offsetMs` is the server's time minus the device's. */
export const clockSlice = createSlice({
  name: 'clock',
  initialState: { offsetMs: 0 },
  reducers: {
    clockSynchronized(state, action: PayloadAction<number>) {
      state.offsetMs = action.payload;
    },
  },
});

export const { clockSynchronized } = clockSlice.actions;
