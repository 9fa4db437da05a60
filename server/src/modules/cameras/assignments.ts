import { and, eq, inArray, type SQL, sql } from 'drizzle-orm';
import {
  type Executor,
  getOnlyRow,
  type Transaction,
} from '../../database/connection';
import type { AccountChanges } from '../billing/hooks';
import { listPermittedUsers, publishToRecipients } from '../contracts/links';
import { deleteClips } from './clipDeletion';
import { enqueueStreamSynchronization } from './streams';
import { clips, cameraDevices, cameras } from './tables';

type Assignment = Pick<
  typeof cameras.$inferInsert,
  'contractId' | 'buildingId' | 'name'
>;

/** A building's residents get no event: the open list polls. */
export async function publishCameraChanges(
  executor: Executor,
  changedCameras: Assignment[],
): Promise<void> {
  const contractIds = changedCameras.flatMap(row => row.contractId ?? []);
  const recipients = await listPermittedUsers(executor, contractIds, 'cameras');
  await publishToRecipients(executor, recipients, { type: 'cameras.updated' });
}

/** Starts a new stream for the locked `device`, and returns the camera's id. */
export async function assignDevice(
  transaction: Transaction,
  device: { id: string; serial: string; retentionDays: number },
  assignment: Assignment,
): Promise<string> {
  const { id: deviceId, serial, retentionDays } = device;
  const rows = await transaction
    .insert(cameras)
    .values({ ...assignment, deviceId, serial, retentionDays })
    .returning();
  await enqueueStreamSynchronization(transaction, rows);
  await publishCameraChanges(transaction, rows);
  return getOnlyRow(rows).id;
}

/** Ends the matching assignments, and deletes their streams and clips. */
export async function releaseCameras(
  transaction: Transaction,
  condition: SQL,
): Promise<void> {
  const rows = await transaction
    .select()
    .from(cameras)
    .where(condition)
    .for('update');
  if (rows.length === 0) {
    return;
  }
  const cameraIds = rows.map(({ id }) => id);
  await deleteClips(transaction, inArray(clips.cameraId, cameraIds));
  const isReleased = inArray(cameras.id, cameraIds);
  await transaction
    .update(cameraDevices)
    .set({
      // The former owner knows the code, and the camera may stay in the flat.
      verificationCodeHash: null,
      formerContractIds: sql`array_remove(${cameraDevices.formerContractIds} || ${cameras.contractId}, null)`,
    })
    .from(cameras)
    .where(and(eq(cameras.deviceId, cameraDevices.id), isReleased));
  await transaction.delete(cameras).where(isReleased);
  await enqueueStreamSynchronization(transaction, rows);
  await publishCameraChanges(transaction, rows);
}

export function releaseCamerasOfClosedContracts(
  transaction: Transaction,
  { contractIds }: AccountChanges,
): Promise<void> {
  return releaseCameras(transaction, inArray(cameras.contractId, contractIds));
}
