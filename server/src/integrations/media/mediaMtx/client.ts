import { buffer } from 'node:stream/consumers';
import { intersectRanges, type TimeRange } from '@domivo/domain';
import { z } from 'zod';
import {
  assertSuccess,
  type HttpRequest,
  type HttpResponse,
  parseResponseBody,
  sendRequest,
} from '../../httpClient';
import { IntegrationError } from '../../IntegrationError';
import { downloadMedia } from '../download';
import { formatMediaAuthorization, type MediaConfig } from '../mediaConfig';

const DOWNLOAD_TIMEOUT_MS = 30_000;

/** An uninterrupted recording. Its `startMs` and `endMs` are rounded inwards. */
const recordingSchema = z
  .object({ start: z.iso.datetime({ offset: true }), duration: z.number() })
  .transform(({ start, duration }) => ({
    // `start` has microseconds, and /get finds nothing at an earlier time.
    startMs: Date.parse(start) + Number(/\.\d{4}/.test(start)),
    endMs: Date.parse(start) + Math.floor(duration * 1000),
  }));

export interface MediaMtxClient {
  /** Calls the control API. */
  callApi(
    path: string,
    request: Omit<HttpRequest, 'url' | 'timeoutMs'>,
  ): Promise<HttpResponse>;
  listRecordedRanges(
    streamName: string,
    bounds: TimeRange,
  ): Promise<TimeRange[]>;
  /**
   * Returns fragmented MP4 whose time 0 is `range.startMs`. `range` lies inside
   * one recorded range. Frames before it, back to a keyframe, have no duration.
   */
  readRecording(
    streamName: string,
    range: TimeRange,
    signal?: AbortSignal,
  ): Promise<Buffer>;
}

export function createMediaMtxClient(config: MediaConfig): MediaMtxClient {
  const apiUrl = config.MEDIA_API_URL ?? 'http://127.0.0.1:9997';
  const headers = { authorization: formatMediaAuthorization(config) };
  const timeoutMs = config.MEDIA_TIMEOUT_MS;

  return {
    callApi: (path, request) =>
      sendRequest({
        ...request,
        url: `${apiUrl}/v3/${path}`,
        headers,
        timeoutMs,
      }),

    async listRecordedRanges(streamName, bounds) {
      if (bounds.startMs >= bounds.endMs) {
        return [];
      }
      const response = await sendRequest({
        operation: 'MediaMTX recording list',
        url: `${config.MEDIA_PLAYBACK_URL}/list`,
        query: {
          path: streamName,
          start: new Date(bounds.startMs).toISOString(),
          end: new Date(bounds.endMs).toISOString(),
        },
        headers,
        timeoutMs,
      });
      // A stream that has never recorded has no directory, which gives a 400.
      if (
        response.status === 404 ||
        response.text.includes('no such file or directory')
      ) {
        return [];
      }
      assertSuccess(response);
      return intersectRanges(
        parseResponseBody(response, z.array(recordingSchema)),
        bounds,
      );
    },

    async readRecording(streamName, { startMs, endMs }, signal) {
      const query = new URLSearchParams({
        path: streamName,
        start: new Date(startMs).toISOString(),
        duration: String((endMs - startMs) / 1000),
      });
      const operation = 'MediaMTX recording download';
      const body = await downloadMedia({
        operation,
        url: `${config.MEDIA_PLAYBACK_URL}/get?${query}`,
        headers,
        timeoutMs: DOWNLOAD_TIMEOUT_MS,
        signal,
      });
      return buffer(body).catch(() => {
        throw new IntegrationError(`${operation} was interrupted`);
      });
    },
  };
}
