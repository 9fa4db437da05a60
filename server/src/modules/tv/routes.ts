import {
  channelPageSchema,
  channelPreferenceSchema,
  contractScopeSchema,
  getChannelLogoPath,
  idParamsSchema,
  playbackQuerySchema,
  playbackWindowSchema,
  programmePageSchema,
  programmeSearchSchema,
} from '@domivo/domain';
import { and, eq, sql } from 'drizzle-orm';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { HttpApp } from '../../http/app';
import { requireFound } from '../../http/problems';
import type { ServerContext } from '../../ServerContext';
import { createPlaybackWindow } from '../media/playback';
import type { StreamViewer } from '../media/tokens';
import type { TvQueries } from './queries';
import { getChannelArchive } from './streams';
import { channelFavourites, channels } from './tables';

const JSON_CONTENT_TYPE = 'application/json; charset=utf-8';

const config = { access: { permission: 'tv' } } as const;

function getViewer({
  principal,
  contractAccess,
}: FastifyRequest): StreamViewer {
  return {
    sessionId: principal.sessionId,
    contractId: contractAccess.contractId,
    serviceKind: 'tv',
  };
}

export function registerTvRoutes(
  app: HttpApp,
  context: ServerContext,
  queries: TvQueries,
): void {
  const { database } = context;

  app.get(
    '/channels',
    {
      config,
      schema: {
        summary: 'List the TV channels',
        querystring: contractScopeSchema,
        response: { 200: channelPageSchema },
      },
    },
    async (request, reply: FastifyReply) =>
      reply
        .type(JSON_CONTENT_TYPE)
        .send(
          await queries.serializeChannelPage(
            request.principal.userId,
            getViewer(request),
          ),
        ),
  );

  app.patch(
    '/channels/:id',
    {
      config,
      schema: {
        summary: "Add a channel to the user's favourites, or remove it",
        params: idParamsSchema,
        body: channelPreferenceSchema,
        response: { 204: z.null() },
      },
    },
    async ({ params, body, principal: { userId } }, reply) => {
      const channelId = await queries.requireChannelId(params.id);
      if (body.favourite) {
        // The cached lineup can still hold a channel that was just deleted.
        await database
          .insert(channelFavourites)
          .select(
            sql`select ${userId}, id from ${channels} where id = ${channelId}`,
          )
          .onConflictDoNothing();
      } else {
        await database
          .delete(channelFavourites)
          .where(
            and(
              eq(channelFavourites.userId, userId),
              eq(channelFavourites.channelId, channelId),
            ),
          );
      }
      return reply.code(204).send(null);
    },
  );

  app.get(
    '/channels/:id/playback',
    {
      config,
      schema: {
        summary: 'Open a channel live or at a time of its archive',
        params: idParamsSchema,
        querystring: playbackQuerySchema,
        response: { 200: playbackWindowSchema },
      },
    },
    async request =>
      createPlaybackWindow(
        context,
        getChannelArchive(await queries.requireChannelId(request.params.id)),
        getViewer(request),
        request.query.startTime,
      ),
  );

  app.get(
    '/channels/:id/programmes',
    {
      config,
      schema: {
        summary: "List a channel's programmes of the days around today",
        params: idParamsSchema,
        querystring: contractScopeSchema,
        response: { 200: programmePageSchema },
      },
    },
    async ({ params }, reply) =>
      (reply as FastifyReply)
        .type(JSON_CONTENT_TYPE)
        .send(
          await queries.serializeGuide(
            await queries.requireChannelId(params.id),
          ),
        ),
  );

  app.get(
    '/programmes',
    {
      config,
      schema: {
        summary: 'Search the titles of programmes',
        querystring: programmeSearchSchema,
        response: { 200: programmePageSchema },
      },
    },
    async ({ query }) => ({
      items: await queries.searchProgrammes(query.q),
      nextCursor: null,
    }),
  );

  app.get(
    getChannelLogoPath(':id'),
    {
      config: { access: 'public' },
      schema: { summary: "Download a channel's logo", params: idParamsSchema },
    },
    async ({ params }, reply) => {
      const [logo] = await database
        .select({ content: channels.logoContent })
        .from(channels)
        .where(eq(channels.logoId, params.id));
      const content = requireFound(
        logo?.content ?? undefined,
        'logo',
        params.id,
      );
      return reply
        .type('image/png')
        .header('cache-control', 'public, max-age=31536000, immutable')
        .send(Buffer.from(content, 'base64'));
    },
  );
}
