import {
  getClipRange,
  getRecordedSeconds,
  intersectRanges,
  type TimeRange,
} from '@domivo/domain';
import { and, eq, sql } from 'drizzle-orm';
import { addSecondsToNow } from '../../database/columns';
import { ProblemError } from '../../http/problems';
import { defineJob } from '../../jobs/definitions';
import type { ServerContext } from '../../ServerContext';
import { listRetainedRanges, type StreamArchive } from '../media/playback';
import { requireMediaServer } from '../media/streams';
import { createStreamAccess } from '../media/tokens';
import { getClipFileKey } from './clipDeletion';
import { getCameraArchive } from './streams';
import { cameras, clips } from './tables';

interface ClipJob {
  clipId: string;
}

/** A clip that is queued for longer counts as failed, as after repeated crashes. */
const QUEUE_TIMEOUT_SECONDS = 30 * 60;

export const IS_CLIP_QUEUED = sql<boolean>`(${clips.status} = 'queued' and ${clips.createdAt} > ${addSecondsToNow(-QUEUE_TIMEOUT_SECONDS)})`;

export const exportClipJob = defineJob<ClipJob>('export_clip', {
  maxAttempts: 3,
  dedicatedWorkerCount: 3,
});

/** Trims `clipRange` to its first and last recorded moments, or refuses it. */
export async function getFootage(
  context: ServerContext,
  archive: StreamArchive,
  clipRange: TimeRange,
): Promise<TimeRange & { durationSeconds: number }> {
  const ranges = intersectRanges(
    await listRetainedRanges(context, archive, clipRange.startMs),
    clipRange,
  );
  const durationSeconds = getRecordedSeconds(ranges, clipRange);
  if (durationSeconds === 0) {
    throw new ProblemError(
      'no_recording',
      `nothing is retained between startMs=${clipRange.startMs} and endMs=${clipRange.endMs}`,
    );
  }
  return {
    startMs: Math.min(...ranges.map(({ startMs }) => startMs)),
    endMs: Math.max(...ranges.map(({ endMs }) => endMs)),
    durationSeconds,
  };
}

async function storeFootage(
  context: ServerContext,
  archive: StreamArchive,
  clip: typeof clips.$inferSelect,
  signal: AbortSignal,
): Promise<Partial<typeof clips.$inferSelect>> {
  const footage = await getFootage(context, archive, getClipRange(clip));
  const content = await requireMediaServer(context).exportClip(
    createStreamAccess(context.config.SECRET_KEY, archive.streamName, null),
    footage,
    signal,
  );
  return {
    status: 'ready',
    durationSeconds: footage.durationSeconds,
    byteCount: await context.fileStorage.writeFile(
      getClipFileKey(clip.id),
      content,
    ),
  };
}

/** A failure is reported at once; only a shutdown leaves the job to be retried. */
export async function exportClip(
  context: ServerContext,
  { clipId }: ClipJob,
  shutdownSignal: AbortSignal,
): Promise<void> {
  const { database, logger, fileStorage } = context;
  const [row] = await database
    .select({ clip: clips, camera: cameras })
    .from(clips)
    .innerJoin(cameras, eq(cameras.id, clips.cameraId))
    .where(and(eq(clips.id, clipId), IS_CLIP_QUEUED));
  if (!row) {
    return;
  }
  const result = await storeFootage(
    context,
    getCameraArchive(row.camera),
    row.clip,
    shutdownSignal,
  ).catch((error: unknown) => {
    shutdownSignal.throwIfAborted();
    logger.warn({ err: error, clipId }, 'clip export failed');
    return { status: 'failed' as const };
  });
  const { rowCount } = await database
    .update(clips)
    .set(result)
    .where(eq(clips.id, clipId));
  if (!rowCount) {
    // The clip was deleted during its export.
    await fileStorage.deleteFile(getClipFileKey(clipId));
  }
}
