import {
  createSlice,
  isFulfilled,
  isRejectedWithValue,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { type ApiErrorCode, toApiError } from '../services/apiError';

const UNANSWERED_CODES: ApiErrorCode[] = [
  'network_error',
  'timeout',
  'service_unavailable',
];

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: { isConnected: true, isServerResponding: true },
  reducers: {
    connectivityChanged(state, action: PayloadAction<boolean>) {
      state.isConnected = action.payload;
    },
  },
  extraReducers: builder => {
    builder
      .addMatcher(isFulfilled, state => {
        state.isServerResponding = true;
      })
      .addMatcher(isRejectedWithValue, (state, { payload }) => {
        state.isServerResponding = !UNANSWERED_CODES.includes(
          toApiError(payload).code,
        );
      });
  },
});

export const { connectivityChanged } = connectivitySlice.actions;
