import {
  type PlaybackQuery,
  type PlaybackWindow,
  playbackWindowSchema,
} from '@domivo/domain';
import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import type { ApiClient } from '../apiClient';

/** Not an RTK Query endpoint: a window is never cached, and store updates delay a seek. */
export function loadPlaybackWindow(
  path: string,
  params: PlaybackQuery,
): ThunkAction<Promise<PlaybackWindow>, unknown, ApiClient, UnknownAction> {
  return (_dispatch, _getState, apiClient) =>
    apiClient.sendRequest({
      url: path,
      params,
      responseSchema: playbackWindowSchema,
    }) as Promise<PlaybackWindow>;
}
