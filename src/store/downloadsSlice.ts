import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { ApiError } from '../services/apiError';
import { sessionEnded, type SessionState } from './sessionSlice';

export type DownloadFailure =
  ApiError | 'export_failed' | 'interrupted' | 'file_missing';

export interface ClipDownload {
  id: string;
  userId: string;
  contractId: string;
  cameraId: string;
  cameraName: string;
  from: string;
  to: string;
  durationSeconds: number;
  /** `queued` lasts until the file is complete, so a restart resumes it. */
  status: 'queued' | 'ready' | 'failed' | 'saved';
  failure?: DownloadFailure;
  /** The file's URI can change, so it is looked up by this name. */
  fileName: string;
}

/** Newest first. A user's items outlast an expired session, but not a sign-out. */
export interface DownloadsState {
  items: ClipDownload[];
}

const initialState: DownloadsState = { items: [] };

export const downloadsSlice = createSlice({
  name: 'downloads',
  initialState,
  reducers: {
    downloadAdded(state, { payload }: PayloadAction<ClipDownload>) {
      state.items.unshift(payload);
    },
    downloadChanged(
      state,
      { payload }: PayloadAction<Partial<ClipDownload> & { id: string }>,
    ) {
      state.items = state.items.map(item =>
        item.id === payload.id
          ? { ...item, failure: undefined, ...payload }
          : item,
      );
    },
    downloadRemoved(state, { payload }: PayloadAction<string>) {
      state.items = state.items.filter(({ id }) => id !== payload);
    },
  },
  extraReducers: builder => {
    builder.addCase(sessionEnded, (state, { payload }) => {
      if (payload.reason === 'signedOut') {
        state.items = state.items.filter(
          ({ userId }) => userId !== payload.userId,
        );
      }
    });
  },
});

export const { downloadAdded, downloadChanged, downloadRemoved } =
  downloadsSlice.actions;

/** The signed-in user's downloads. */
export const selectDownloads = createSelector(
  [
    (state: { downloads: DownloadsState }) => state.downloads.items,
    (state: { session: SessionState }) => state.session.userId,
  ],
  (items, userId) => items.filter(item => item.userId === userId),
);
