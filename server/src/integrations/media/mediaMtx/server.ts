import { z } from 'zod';
import { isEqualInConstantTime } from '../../../keyedHash';
import { createProcessCache } from '../../../processCache';
import { MEDIA_FILES_PATH, type MediaConfig } from '../mediaConfig';
import type { MediaServer, StreamAccess } from '../MediaServer';
import { formatArchiveName, formatStreamUrl } from '../streamUrls';
import { createArchivePlaylist, createArchiveSegment } from './archive';
import { createMediaMtxClient } from './client';
import { joinRecordings } from './clip';
import {
  deletePath,
  getRetentionSeconds,
  listPathNames,
  replacePath,
} from './paths';
import { createThumbnail } from './thumbnail';

const THUMBNAIL_NAME = 'preview.jpg';
const THUMBNAIL_TTL_MS = 30_000;
const RETENTION_TTL_MS = 10_000;
const ARCHIVE_FILE_PATTERN =
  /^archive-(\d{1,10})-(\d{1,4}|now)\.(m3u8|m4s|init\.mp4)$/;

const viewerRequestSchema = z.object({
  action: z.literal('read'),
  path: z.string(),
  query: z.string(),
});

const serverRequestSchema = z.object({
  action: z.enum(['api', 'playback']),
  user: z.string(),
  password: z.string(),
});

/**
 * MediaMTX serves live HLS. It has no HLS archive and no thumbnails, so this
 * server makes them from its recordings.
 */
export function createMediaMtxServer(
  config: MediaConfig & { PUBLIC_URL: string },
  publicUrl: string,
): MediaServer {
  const client = createMediaMtxClient(config);
  const thumbnails = createProcessCache(
    THUMBNAIL_TTL_MS,
    (streamName: string) => createThumbnail(client, streamName),
  );
  const retentions = createProcessCache(
    RETENTION_TTL_MS,
    (streamName: string) => getRetentionSeconds(client, streamName),
  );

  function formatFileUrl(access: StreamAccess, fileName: string): string {
    return formatStreamUrl(
      config.PUBLIC_URL + MEDIA_FILES_PATH,
      access,
      fileName,
    );
  }

  return {
    getLiveUrl: access => formatStreamUrl(publicUrl, access, 'index.m3u8'),
    getArchiveUrl: (access, range) =>
      formatFileUrl(access, `${formatArchiveName(range)}.m3u8`),
    getThumbnailUrl: access => formatFileUrl(access, THUMBNAIL_NAME),
    listRecordedRanges: client.listRecordedRanges,
    exportClip: ({ streamName }, range, signal) =>
      joinRecordings(client, streamName, range, signal),
    ensureStream: definition => replacePath(client, definition),
    deleteStream: streamName => deletePath(client, streamName),
    listStreamNames: () => listPathNames(client),

    async readStreamFile(access, fileName, { isCacheBypassed }) {
      const { streamName } = access;
      if (fileName === THUMBNAIL_NAME) {
        return isCacheBypassed
          ? createThumbnail(client, streamName)
          : thumbnails.get(streamName);
      }
      const [, start, duration, extension] =
        fileName.match(ARCHIVE_FILE_PATTERN) ?? [];
      const startMs = Number(start) * 1000;
      // MediaMTX deletes expired files only every 30 minutes.
      if (
        !extension ||
        Date.now() - startMs > (await retentions.get(streamName)) * 1000
      ) {
        return null;
      }
      const range = {
        startMs,
        endMs:
          duration === 'now' ? Infinity : startMs + Number(duration) * 1000,
      };
      return extension === 'm3u8'
        ? createArchivePlaylist(client, access, range)
        : createArchiveSegment(
            client,
            streamName,
            range,
            extension === 'm4s' ? 'media' : 'initialization',
          );
    },

    parseAuthorizationRequest({ body }) {
      const { data } = viewerRequestSchema.safeParse(body);
      const token = new URLSearchParams(data?.query).get('token');
      return data && token ? { streamName: data.path, token } : null;
    },

    isServerRequest({ body }) {
      const { data } = serverRequestSchema.safeParse(body);
      return Boolean(
        data &&
        config.MEDIA_PASSWORD &&
        data.user === config.MEDIA_USERNAME &&
        isEqualInConstantTime(data.password, config.MEDIA_PASSWORD),
      );
    },
  };
}
