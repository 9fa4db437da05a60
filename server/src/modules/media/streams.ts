import { ProblemError } from '../../http/problems';
import { IntegrationError } from '../../integrations/IntegrationError';
import type {
  MediaServer,
  StreamDefinition,
} from '../../integrations/media/MediaServer';
import type { ServerContext } from '../../ServerContext';

/** Keeps the oldest permitted position on disk while a player loads it. */
const RETENTION_MARGIN_SECONDS = 120;

export function requireMediaServer({
  mediaServer,
}: ServerContext): MediaServer {
  if (!mediaServer) {
    throw new ProblemError('not_found', 'MEDIA_URL is not configured');
  }
  return mediaServer;
}

/** Runs `operation` for a request, and reports an outage as `media_unavailable`. */
export async function callMediaServer<Result>(
  context: ServerContext,
  operation: (mediaServer: MediaServer) => Promise<Result>,
): Promise<Result> {
  try {
    return await operation(requireMediaServer(context));
  } catch (error) {
    if (!(error instanceof IntegrationError)) {
      throw error;
    }
    context.logger.warn({ err: error }, 'media server call failed');
    throw new ProblemError('media_unavailable', 'the media server call failed');
  }
}

/** Returns the rows whose streams the media server has lost in a restart. */
export async function listLostStreams(
  { mediaServer }: ServerContext,
  rowQuery: PromiseLike<{ id: string }[]>,
  getStreamName: (id: string) => string,
): Promise<{ id: string }[]> {
  if (!mediaServer?.listStreamNames) {
    return [];
  }
  const streamNames = new Set(await mediaServer.listStreamNames());
  return (await rowQuery).filter(
    ({ id }) => !streamNames.has(getStreamName(id)),
  );
}

/**
 * Creates or updates a recorded stream. A token does not bound the time in a
 * URL, so the retention set here is what stops an edited URL.
 */
export function ensureRecordedStream(
  mediaServer: MediaServer,
  definition: StreamDefinition,
): Promise<void> {
  return mediaServer.ensureStream({
    ...definition,
    retentionSeconds: definition.retentionSeconds + RETENTION_MARGIN_SECONDS,
  });
}
