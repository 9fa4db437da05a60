import { DAY_SECONDS } from '@domivo/domain';
import { and, eq } from 'drizzle-orm';
import type { Executor } from '../../database/connection';
import { defineStatement, type Placeholders } from '../../database/statements';
import { defineJob, enqueueJobs, type Job } from '../../jobs/definitions';
import type { ServerContext } from '../../ServerContext';
import { contracts } from '../contracts/tables';
import type { StreamArchive } from '../media/playback';
import {
  ensureRecordedStream,
  listLostStreams,
  requireMediaServer,
} from '../media/streams';
import { createSourceUrlCipher } from './secrets';
import { cameraDevices, cameras } from './tables';

const STREAM_NAME_PREFIX = 'camera-';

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
  return STREAM_NAME_PREFIX + cameraId;
}

const selectCommonCamera = defineStatement(
  (
    executor,
    {
      cameraId,
      contractId,
    }: Placeholders<Record<'cameraId' | 'contractId', string>>,
  ) =>
    executor
      .select({ id: cameras.id })
      .from(cameras)
      .innerJoin(contracts, eq(contracts.buildingId, cameras.buildingId))
      .where(and(eq(cameras.id, cameraId), eq(contracts.id, contractId))),
);

/** Whether `streamName` is a common camera's in the contract's current building. */
export async function isCommonStreamPermitted(
  executor: Executor,
  streamName: string,
  contractId: string,
): Promise<boolean> {
  const cameraId = streamName.slice(STREAM_NAME_PREFIX.length);
  const rows = await selectCommonCamera(executor, { cameraId, contractId });
  return rows.length > 0;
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
    'bulk',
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
