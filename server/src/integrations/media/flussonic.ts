import { intersectRanges, type TimeRange } from '@domivo/domain';
import { z } from 'zod';
import {
  assertSuccess,
  type HttpRequest,
  type HttpResponse,
  parseResponseBody,
  sendRequest,
} from '../httpClient';
import { IntegrationError } from '../IntegrationError';
import { downloadMedia } from './download';
import {
  formatMediaAuthorization,
  MEDIA_AUTHORIZATION_PATH,
  type MediaConfig,
} from './mediaConfig';
import type { MediaServer } from './MediaServer';
import { formatArchiveName, formatStreamUrl } from './streamUrls';

const EXPORT_TIMEOUT_MS = 600_000;
const RANGE_PAGE_SIZE = 1_000;
const MAX_RANGE_PAGE_COUNT = 20;
/** Ranges that are at most this far apart count as one. */
const MAX_RANGE_DISTANCE_MS = 1_000;

const rangePageSchema = z.object({
  ranges: z.array(z.object({ opened_at: z.number(), closed_at: z.number() })),
  next: z.string().nullish(),
});

const authorizationQuerySchema = z.object({
  name: z.string(),
  token: z.string(),
});

function mergeRanges(ranges: TimeRange[]): TimeRange[] {
  const mergedRanges: TimeRange[] = [];
  for (const range of ranges.toSorted(
    (left, right) => left.startMs - right.startMs,
  )) {
    const lastRange = mergedRanges.at(-1);
    if (lastRange && range.startMs - lastRange.endMs <= MAX_RANGE_DISTANCE_MS) {
      lastRange.endMs = Math.max(lastRange.endMs, range.endMs);
    } else {
      mergedRanges.push({ ...range });
    }
  }
  return mergedRanges;
}

export function createFlussonicServer(
  config: MediaConfig & { PUBLIC_URL: string },
  publicUrl: string,
): MediaServer {
  const apiUrl = config.MEDIA_API_URL ?? publicUrl;

  function callStreamApi(
    path: string,
    request: Omit<HttpRequest, 'url' | 'timeoutMs'>,
  ): Promise<HttpResponse> {
    return sendRequest({
      ...request,
      url: `${apiUrl}/streamer/api/v3/streams/${path}`,
      headers: { authorization: formatMediaAuthorization(config) },
      timeoutMs: config.MEDIA_TIMEOUT_MS,
    });
  }

  return {
    getLiveUrl: access => formatStreamUrl(publicUrl, access, 'index.m3u8'),
    getArchiveUrl: (access, range) =>
      formatStreamUrl(publicUrl, access, `${formatArchiveName(range)}.m3u8`),
    getThumbnailUrl: access =>
      formatStreamUrl(publicUrl, access, 'preview.jpg'),

    async listRecordedRanges(streamName, bounds) {
      const operation = 'Flussonic DVR ranges';
      const ranges: TimeRange[] = [];
      let cursor: string | undefined;
      for (let pageIndex = 0; pageIndex < MAX_RANGE_PAGE_COUNT; pageIndex++) {
        const response = await callStreamApi(`${streamName}/dvr/ranges`, {
          operation,
          query: { limit: String(RANGE_PAGE_SIZE), cursor },
        });
        if (response.status === 404) {
          return [];
        }
        assertSuccess(response);
        const page = parseResponseBody(response, rangePageSchema);
        for (const range of page.ranges) {
          ranges.push({ startMs: range.opened_at, endMs: range.closed_at });
        }
        if (!page.next) {
          return intersectRanges(mergeRanges(ranges), bounds);
        }
        cursor = page.next;
      }
      throw new IntegrationError(
        `${operation} exceed MAX_RANGE_PAGE_COUNT=${MAX_RANGE_PAGE_COUNT}`,
      );
    },

    exportClip: (access, range, signal) =>
      downloadMedia({
        operation: 'Flussonic MP4 export',
        url: formatStreamUrl(apiUrl, access, `${formatArchiveName(range)}.mp4`),
        timeoutMs: EXPORT_TIMEOUT_MS,
        signal,
      }),

    async ensureStream({ streamName, sourceUrl, retentionSeconds }) {
      assertSuccess(
        await callStreamApi(streamName, {
          operation: 'Flussonic stream update',
          method: 'PUT',
          jsonBody: {
            inputs: [{ url: sourceUrl }],
            static: true,
            dvr: {
              reference: config.MEDIA_DVR_NAME,
              expiration: retentionSeconds,
            },
            thumbnails: { enabled: true },
            // Without this, Flussonic serves the stream to anyone.
            on_play: { url: config.PUBLIC_URL + MEDIA_AUTHORIZATION_PATH },
          },
        }),
      );
    },

    async deleteStream(streamName) {
      const response = await callStreamApi(streamName, {
        operation: 'Flussonic stream deletion',
        method: 'DELETE',
      });
      if (response.status !== 404) {
        assertSuccess(response);
      }
    },

    parseAuthorizationRequest({ query }) {
      const { data } = authorizationQuerySchema.safeParse(query);
      return data ? { streamName: data.name, token: data.token } : null;
    },
  };
}
