import { buffer } from 'node:stream/consumers';
import {
  DAY_SECONDS,
  RING_TIMEOUT_MS,
  SNAPSHOT_RETENTION_DAYS,
} from '@domivo/domain';
import { and, eq, gt, isNotNull } from 'drizzle-orm';
import { addSecondsToNow } from '../../database/columns';
import { runTransaction } from '../../database/connection';
import { downloadMedia } from '../../integrations/media/download';
import { defineJob } from '../../jobs/definitions';
import type { ServerContext } from '../../ServerContext';
import { publishCallUpdate } from '../calls/recipients';
import { calls, contractCalls } from '../calls/tables';
import { getStreamName } from '../cameras/streams';
import { cameras } from '../cameras/tables';
import { createDevicePasswordCipher } from '../doors/commands';
import { intercoms } from '../doors/tables';
import { enqueueFileDeletion } from '../files/deletion';
import { createStreamAccess } from '../media/tokens';
import { encodePhoto } from '../uploads/photoEncoding';
import { getSnapshotFileKey } from './deletion';
import { callSnapshots } from './tables';

const MAX_SNAPSHOT_SIDE_PIXELS = 960;

/** A retry would photograph whoever stands at the door later. */
export const snapshotJob = defineJob<{ callId: string }>(
  'capture_call_snapshot',
  {
    maxAttempts: 1,
    dedicatedWorkerCount: 8,
  },
);

/** Prefers the building's common camera that has the panel's name to the panel. */
async function fetchImage(
  { database, config, mediaServer, doorController }: ServerContext,
  callId: string,
): Promise<Buffer | null> {
  const [source] = await database
    .select({ intercom: intercoms, cameraId: cameras.id })
    .from(calls)
    .innerJoin(intercoms, eq(intercoms.id, calls.intercomId))
    .leftJoin(
      cameras,
      and(
        eq(cameras.buildingId, intercoms.buildingId),
        eq(cameras.name, intercoms.name),
      ),
    )
    .where(
      and(
        eq(calls.id, callId),
        gt(calls.startedAt, addSecondsToNow(-RING_TIMEOUT_MS / 1000)),
      ),
    );
  if (!source) {
    return null;
  }
  const { intercom, cameraId } = source;
  return cameraId && mediaServer
    ? downloadMedia({
        operation: 'camera thumbnail',
        url: mediaServer.getThumbnailUrl(
          createStreamAccess(config.SECRET_KEY, getStreamName(cameraId), null),
        ),
        timeoutMs: config.MEDIA_TIMEOUT_MS,
      }).then(buffer)
    : doorController.fetchSnapshot({
        ...intercom,
        password: createDevicePasswordCipher(config).decrypt(
          intercom.encryptedPassword,
        ),
      });
}

export async function storeSnapshot(
  { database, fileStorage }: ServerContext,
  callId: string,
  image: Buffer,
): Promise<void> {
  const content = await encodePhoto(image, MAX_SNAPSHOT_SIDE_PIXELS);
  const expiresAt = addSecondsToNow(SNAPSHOT_RETENTION_DAYS * DAY_SECONDS);
  const snapshots = await runTransaction(database, async transaction => {
    // A closure waits for this lock, and then deletes the new rows too.
    const recipients = await transaction
      .select({ contractId: contractCalls.contractId })
      .from(contractCalls)
      .where(eq(contractCalls.callId, callId))
      .for('key share');
    return recipients.length === 0
      ? []
      : transaction
          .insert(callSnapshots)
          .values(recipients.map(row => ({ ...row, callId, expiresAt })))
          .onConflictDoNothing()
          .returning();
  });
  for (const { id } of snapshots) {
    await fileStorage.writeFile(getSnapshotFileKey(id), content);
    const { rowCount } = await database
      .update(callSnapshots)
      .set({ isStored: true })
      .where(eq(callSnapshots.id, id));
    if (!rowCount) {
      await enqueueFileDeletion(database, [getSnapshotFileKey(id)]);
    }
  }
  // An active call refreshes the open logs when it ends.
  if (
    await database.$count(
      calls,
      and(eq(calls.id, callId), isNotNull(calls.endedAt)),
    )
  ) {
    await runTransaction(database, transaction =>
      publishCallUpdate(transaction, callId),
    );
  }
}

export async function captureSnapshot(
  context: ServerContext,
  { callId }: { callId: string },
): Promise<void> {
  try {
    const image = await fetchImage(context, callId);
    if (image) {
      await storeSnapshot(context, callId, image);
    }
  } catch (error) {
    // Otherwise each call of a faulty panel would leave a failed job in the queue.
    context.logger.warn({ err: error, callId }, 'call snapshot failed');
  }
}
