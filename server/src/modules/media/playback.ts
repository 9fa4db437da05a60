import {
  HOUR_MS,
  LIVE_EDGE_MS,
  type PlaybackWindow,
  type TimeRange,
  toPeriod,
} from '@domivo/domain';
import type { ServerContext } from '../../ServerContext';
import { assertServiceActive } from './entitlement';
import { callMediaServer, requireMediaServer } from './streams';
import { createStreamAccess, type StreamViewer } from './tokens';

const MAX_WINDOW_MS = HOUR_MS;
/** A shorter remainder of a range may hold no keyframe. */
const MIN_WINDOW_MS = 4_000;

export interface StreamArchive {
  streamName: string;
  retentionSeconds: number;
}

function truncateToSecond(timeMs: number): number {
  return Math.floor(timeMs / 1000) * 1000;
}

/** Returns what is recorded within the retention and after `startMs`. */
export function listRetainedRanges(
  context: ServerContext,
  { streamName, retentionSeconds }: StreamArchive,
  startMs: number = 0,
): Promise<TimeRange[]> {
  const nowMs = Date.now();
  const earliestMs = (Math.ceil(nowMs / 1000) - retentionSeconds) * 1000;
  return callMediaServer(context, mediaServer =>
    mediaServer.listRecordedRanges(streamName, {
      startMs: Math.max(startMs, earliestMs),
      endMs: nowMs,
    }),
  );
}

/**
 * Returns the window that starts at `startTime`, or at the next recorded moment
 * when that is before the retention or inside a gap. With no such moment, or no
 * `startTime`, it returns the live stream. Refuses an inactive service.
 */
export async function createPlaybackWindow(
  context: ServerContext,
  archive: StreamArchive,
  viewer: StreamViewer,
  startTime: string | undefined,
): Promise<PlaybackWindow> {
  const mediaServer = requireMediaServer(context);
  const access = createStreamAccess(
    context.config.SECRET_KEY,
    archive.streamName,
    viewer,
  );
  const liveEdgeMs = Date.now() - LIVE_EDGE_MS;
  const [ranges] = await Promise.all([
    startTime && Date.parse(startTime) < liveEdgeMs
      ? listRetainedRanges(context, archive, Date.parse(startTime))
      : [],
    viewer.serviceKind &&
      assertServiceActive(
        context.database,
        viewer.contractId,
        viewer.serviceKind,
      ),
  ]);
  const range = ranges.find(
    ({ startMs, endMs }) => endMs - startMs >= MIN_WINDOW_MS,
  );
  if (!range || range.startMs >= liveEdgeMs) {
    return {
      url: mediaServer.getLiveUrl(access),
      startsAt: new Date().toISOString(),
      endsAt: null,
    };
  }
  const windowRange = {
    startMs: truncateToSecond(range.startMs),
    endMs: truncateToSecond(
      Math.min(range.endMs, range.startMs + MAX_WINDOW_MS),
    ),
  };
  return {
    url: mediaServer.getArchiveUrl(access, {
      startMs: windowRange.startMs,
      endMs: windowRange.endMs >= liveEdgeMs ? Infinity : windowRange.endMs,
    }),
    ...toPeriod(windowRange),
  };
}
