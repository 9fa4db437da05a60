import {
  type PlaybackQuery,
  type PlaybackWindow,
  playbackWindowSchema,
} from '@domivo/domain';
import { api } from '../api';

export const { getPlaybackWindow } = api.injectEndpoints({
  endpoints: build => ({
    // As a query it would be cached and refetched, which restarts playback.
    getPlaybackWindow: build.mutation<
      PlaybackWindow,
      PlaybackQuery & { path: string }
    >({
      query: ({ path, ...params }) => ({
        url: path,
        params,
        responseSchema: playbackWindowSchema,
      }),
    }),
  }),
}).endpoints;
