import path from 'node:path';
import { hasPermission } from '@domivo/domain';
import { z } from 'zod';
import type { Executor } from '../../database/connection';
import type { HttpApp } from '../../http/app';
import { ProblemError } from '../../http/problems';
import {
  MEDIA_AUTHORIZATION_PATH,
  MEDIA_FILES_PATH,
} from '../../integrations/media/mediaConfig';
import type { StreamAccess } from '../../integrations/media/MediaServer';
import type { ServerContext } from '../../ServerContext';
import type { ServerModule } from '../../ServerModule';
import { prepareAccessQueries } from '../access/queries';
import { getServiceStatus } from './entitlement';
import { callMediaServer, requireMediaServer } from './streams';
import { type StreamViewer, verifyStreamAccess } from './tokens';

/** The media server asks again about a running playback at this interval. */
const AUTHORIZATION_TTL_SECONDS = 60;

const CONTENT_TYPES: Record<string, string> = {
  '.jpg': 'image/jpeg',
  '.m3u8': 'application/vnd.apple.mpegurl',
};

/** Decides whether a contract can open a stream that needs no service. */
type CommonStreamCheck = (
  executor: Executor,
  streamName: string,
  contractId: string,
) => Promise<boolean>;

function registerMediaRoutes(
  app: HttpApp,
  context: ServerContext,
  isCommonStreamPermitted: CommonStreamCheck,
): void {
  const { database, config } = context;
  const accessQueries = prepareAccessQueries(database);

  async function isViewerEntitled(
    streamName: string,
    { sessionId, contractId, serviceKind }: StreamViewer,
  ): Promise<boolean> {
    const links = await accessQueries.listSessionLinks(sessionId);
    const role = links?.find(link => link.contractId === contractId)?.role;
    // A token outlasts a member's removal and new invitation as access_only.
    if (
      !role ||
      !hasPermission(role, serviceKind === 'tv' ? 'tv' : 'cameras')
    ) {
      return false;
    }
    return serviceKind
      ? (await getServiceStatus(database, contractId, serviceKind)) === 'active'
      : isCommonStreamPermitted(database, streamName, contractId);
  }

  /** Returns the token's viewer, or null for this server's own token. */
  async function authorizeStream(
    access: StreamAccess | null,
  ): Promise<StreamViewer | null> {
    const grant = access && verifyStreamAccess(config.SECRET_KEY, access);
    if (
      !grant ||
      (grant.viewer &&
        !(await isViewerEntitled(access.streamName, grant.viewer)))
    ) {
      throw new ProblemError('forbidden', 'token does not open the stream');
    }
    return grant.viewer;
  }

  app.route({
    // Flussonic asks with GET, and MediaMTX with POST.
    method: ['GET', 'POST'],
    url: MEDIA_AUTHORIZATION_PATH,
    config: { access: 'public' },
    schema: {
      summary: 'Tell the media server whether a token opens a stream',
    },
    async handler(request, reply) {
      const mediaServer = requireMediaServer(context);
      if (!mediaServer.isServerRequest?.(request)) {
        await authorizeStream(mediaServer.parseAuthorizationRequest(request));
      }
      return reply.header('x-authduration', AUTHORIZATION_TTL_SECONDS).send();
    },
  });

  app.get(
    `${MEDIA_FILES_PATH}/:streamName/:fileName`,
    {
      config: { access: 'public' },
      schema: {
        summary: 'Download a playlist, a segment or a thumbnail of a stream',
        params: z.object({ streamName: z.string(), fileName: z.string() }),
        querystring: z.object({ token: z.string().default('') }),
      },
    },
    async ({ params: { streamName, fileName }, query: { token } }, reply) => {
      // The token is the only credential, so a player on any origin may read.
      reply.header('access-control-allow-origin', '*');
      const access = { streamName, token };
      const viewer = await authorizeStream(access);
      const content = await callMediaServer(context, async mediaServer =>
        // A cached thumbnail would give a call's snapshot an earlier visitor.
        mediaServer.readStreamFile?.(access, fileName, {
          isCacheBypassed: viewer === null,
        }),
      );
      if (!content) {
        throw new ProblemError(
          'not_found',
          `streamName=${streamName} has no such file`,
        );
      }
      return reply
        .type(CONTENT_TYPES[path.extname(fileName)] ?? 'video/mp4')
        .send(content);
    },
  );
}

/** The cameras module imports this one, so its check is a parameter. */
export function createMediaModule(
  isCommonStreamPermitted: CommonStreamCheck,
): ServerModule {
  return {
    registerRoutes: (app, context) =>
      registerMediaRoutes(app, context, isCommonStreamPermitted),
  };
}
