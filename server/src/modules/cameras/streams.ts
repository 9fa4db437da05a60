import { DAY_SECONDS } from '@domivo/domain';
import { eq } from 'drizzle-orm';
import type { Executor } from '../../database/connection';
import { defineJob, enqueueJobs, type Job } from '../../jobs/definitions';
import type { ServerContext } from '../../ServerContext';
import type { StreamArchive } from '../media/playback';
import {
  ensureRecordedStream,
  listLostStreams,
  requireMediaServer,
} from '../media/streams';
import { createSourceUrlCipher } from './secrets';
import { cameraDevices, cameras } from './tables';

interface StreamJob {
  cameraId: string;
}

export const cameraStreamJob = defineJob<StreamJob>(
  'synchronize_camera_stream',
  {
    maxAttempts: 25,
    getKey: ({ cameraId }) => cameraId,
  },
);

export function getStreamName(cameraId: string): string {
  return `camera-${cameraId}`;
}

export function getCameraArchive(camera: {
  id: string;
  retentionDays: number;
}): StreamArchive {
  return {
    streamName: getStreamName(camera.id),
    retentionSeconds: camera.retentionDays * DAY_SECONDS,
  };
}

export function enqueueStreamSynchronization(
  executor: Executor,
  changedCameras: { id: string }[],
  priority: Job<StreamJob>['priority'] = 'normal',
): Promise<void> {
  return enqueueJobs(
    executor,
    { ...cameraStreamJob, priority },
    changedCameras.map(({ id }) => ({ cameraId: id })),
  );
}

export async function restoreCameraStreams(
  context: ServerContext,
): Promise<void> {
  const { database } = context;
  await enqueueStreamSynchronization(
    database,
    await listLostStreams(
      context,
      database.select({ id: cameras.id }).from(cameras),
      getStreamName,
    ),
  );
}

/** Creates, updates or deletes the stream so that it matches its assignment. */
export async function synchronizeStream(
  context: ServerContext,
  { cameraId }: StreamJob,
): Promise<void> {
  const { database, config } = context;
  const mediaServer = requireMediaServer(context);
  const isAssignment = eq(cameras.id, cameraId);
  const [camera] = await database
    .select({
      id: cameras.id,
      retentionDays: cameras.retentionDays,
      encryptedSourceUrl: cameraDevices.encryptedSourceUrl,
    })
    .from(cameras)
    .innerJoin(cameraDevices, eq(cameraDevices.id, cameras.deviceId))
    .where(isAssignment);
  if (camera) {
    await ensureRecordedStream(mediaServer, {
      ...getCameraArchive(camera),
      sourceUrl: createSourceUrlCipher(config).decrypt(
        camera.encryptedSourceUrl,
      ),
    });
  }
  // The assignment can also end while its stream is being created.
  if ((await database.$count(cameras, isAssignment)) === 0) {
    await mediaServer.deleteStream(getStreamName(cameraId));
  }
}
