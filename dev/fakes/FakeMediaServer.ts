import { readFile } from 'node:fs/promises';
import { intersectRanges } from '@domivo/domain';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { FakeServer } from './FakeServer';
import { FakeStream } from './media/FakeStream';
import { formatGuide } from './media/guide';
import { getLoopPath } from './media/loopFormat';
import { formatPlaylist, getEventRange, getLiveRange } from './media/playlists';
import { createClip, createSegment } from './media/remuxLoop';

const USERNAME = 'domivo';
const PASSWORD = 'fake-media-password';
const STREAM_API_PATH = '/streamer/api/v3/streams/:name';

const CONTENT_TYPES: Record<string, string> = {
  m3u8: 'application/vnd.apple.mpegurl',
  jpg: 'image/jpeg',
};

const streamBodySchema = z.object({
  inputs: z.tuple([z.object({ url: z.string() })]),
  dvr: z.object({ expiration: z.int().positive() }),
  on_play: z.object({ url: z.url() }),
});

interface StreamRoute {
  Params: { name: string; fileName: string };
  Querystring: { token?: string; limit?: string; cursor?: string };
}

/** Returns null for an unknown `fileName` and for a time that is not recorded. */
async function createStreamFile(
  stream: FakeStream,
  fileName: string,
  token: string,
): Promise<string | Buffer | null> {
  const scene = stream.getScene();
  switch (fileName) {
    case 'index.m3u8':
      return formatPlaylist('live', [getLiveRange()], token);
    case 'preview.jpg':
      return readFile(getLoopPath(scene, 'jpg'));
    case 'init.mp4':
      return (await createSegment(scene, { startMs: 0, endMs: 1000 }))
        .initialization;
  }
  const [, start, duration, extension] =
    fileName.match(
      /^(?:archive|segment)-(\d+)-(\d{1,5}|now)\.(m3u8|mp4|m4s)$/,
    ) ?? [];
  const startMs = Number(start) * 1000;
  const isGrowing = duration === 'now';
  const ranges = intersectRanges(
    stream.listRecordedRanges(),
    isGrowing
      ? getEventRange(startMs)
      : { startMs, endMs: startMs + Number(duration) * 1000 },
  );
  if (!ranges[0]) {
    return null;
  }
  if (extension === 'm4s') {
    return (await createSegment(scene, ranges[0])).media;
  }
  return extension === 'mp4'
    ? createClip(scene, ranges)
    : formatPlaylist(isGrowing ? 'EVENT' : 'VOD', ranges, token);
}

/**
 * Flussonic's stream API and playback URLs, over generated loops. Streams are
 * held in memory, so the seed creates and backdates them at each start.
 */
export class FakeMediaServer extends FakeServer {
  readonly streams = new Map<string, FakeStream>();

  getEnvironment(): Record<string, string> {
    return {
      MEDIA_URL: this.url,
      MEDIA_USERNAME: USERNAME,
      MEDIA_PASSWORD: PASSWORD,
      EPG_URL: `${this.url}/epg.xml`,
    };
  }

  /** Gives a stream recordings since `startMs`: by default, its whole retention. */
  backdateStream(streamName: string, startMs: number = 0): void {
    const stream = this.streams.get(streamName);
    if (!stream) {
      throw new Error(
        `backdateStream: streamName=${streamName} does not exist`,
      );
    }
    stream.recordingStartMs = startMs;
  }

  protected registerApiRoutes(api: FastifyInstance): void {
    api.register(async scope => this.registerStreamApi(scope));
    api.get('/epg.xml', async () => formatGuide());
    api.addHook('onSend', async (_request, reply) => {
      reply.header('access-control-allow-origin', '*');
    });
    api.get<StreamRoute>('/:name/:fileName', async (request, reply) => {
      const { name, fileName } = request.params;
      const { token = '' } = request.query;
      const stream = this.streams.get(name);
      if (!stream) {
        return reply.code(404).send();
      }
      const authorization = await fetch(
        `${stream.settings.authorizationUrl}?${new URLSearchParams({ name, token })}`,
      );
      await authorization.arrayBuffer();
      if (!authorization.ok) {
        return reply.code(403).send();
      }
      const file = await createStreamFile(stream, fileName, token);
      return file
        ? reply
            .type(CONTENT_TYPES[fileName.replace(/.*\./, '')] ?? 'video/mp4')
            .send(file)
        : reply.code(404).send();
    });
  }

  private registerStreamApi(api: FastifyInstance): void {
    api.addHook('onRequest', async ({ headers }, reply) => {
      if (
        headers.authorization !== `Basic ${btoa(`${USERNAME}:${PASSWORD}`)}`
      ) {
        return reply.code(403).send();
      }
    });
    api.put<StreamRoute>(
      STREAM_API_PATH,
      async ({ params: { name }, body }) => {
        const { inputs, dvr, on_play } = streamBodySchema.parse(body);
        const settings = {
          sourceUrl: inputs[0].url,
          retentionSeconds: dvr.expiration,
          authorizationUrl: on_play.url,
        };
        const stream = this.streams.get(name) ?? new FakeStream(settings);
        stream.settings = settings;
        this.streams.set(name, stream);
        return { name };
      },
    );
    api.delete<StreamRoute>(STREAM_API_PATH, async ({ params }, reply) =>
      reply.code(this.streams.delete(params.name) ? 204 : 404).send(),
    );
    api.get<StreamRoute>(
      `${STREAM_API_PATH}/dvr/ranges`,
      async ({ params, query }, reply) => {
        const ranges = this.streams.get(params.name)?.listRecordedRanges();
        if (!ranges) {
          return reply.code(404).send();
        }
        const startIndex = Number(query.cursor ?? 0);
        const endIndex = startIndex + Number(query.limit ?? 100);
        return {
          ranges: ranges.slice(startIndex, endIndex).map(range => ({
            opened_at: range.startMs,
            closed_at: range.endMs,
          })),
          next: endIndex < ranges.length ? String(endIndex) : null,
        };
      },
    );
  }
}
