import { hasPermission } from '@domivo/domain';
import { ProblemError } from '../../http/problems';
import { MEDIA_AUTHORIZATION_PATH } from '../../integrations/media/mediaConfig';
import type { ServerModule } from '../../ServerModule';
import { prepareAccessQueries } from '../access/queries';
import { getServiceStatus } from './entitlement';
import { requireMediaServer } from './streams';
import { type StreamViewer, verifyStreamAccess } from './tokens';

/** The media server asks again about a running playback at this interval. */
const AUTHORIZATION_TTL_SECONDS = 60;

export const mediaModule: ServerModule = {
  registerRoutes(app, context) {
    const { database, config } = context;
    const accessQueries = prepareAccessQueries(database);

    async function isViewerEntitled({
      sessionId,
      contractId,
      serviceKind,
    }: StreamViewer): Promise<boolean> {
      const links = await accessQueries.listSessionLinks(sessionId);
      const role = links?.find(link => link.contractId === contractId)?.role;
      // A token outlasts a member's removal and new invitation as access_only.
      if (
        !role ||
        !hasPermission(role, serviceKind === 'tv' ? 'tv' : 'cameras')
      ) {
        return false;
      }
      return (
        !serviceKind ||
        (await getServiceStatus(database, contractId, serviceKind)) === 'active'
      );
    }

    app.get(
      MEDIA_AUTHORIZATION_PATH,
      {
        config: { access: 'public' },
        schema: {
          summary: 'Tell the media server whether a token opens a stream',
        },
      },
      async (request, reply) => {
        const access =
          requireMediaServer(context).parseAuthorizationRequest(request);
        const grant = access && verifyStreamAccess(config.SECRET_KEY, access);
        if (
          !grant ||
          (grant.viewer && !(await isViewerEntitled(grant.viewer)))
        ) {
          throw new ProblemError('forbidden', 'token does not open the stream');
        }
        return reply.header('x-authduration', AUTHORIZATION_TTL_SECONDS).send();
      },
    );
  },
};
