import { randomUUID } from 'node:crypto';
import { eq, inArray, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { matchAnyId } from '../../database/batchedCalls';
import {
  type Executor,
  pipelineStatement,
  type Transaction,
} from '../../database/connection';
import {
  defineSqlStatement,
  defineStatement,
  type Placeholders,
} from '../../database/statements';
import type { AccountChanges } from '../billing/hooks';
import { selectContractPublication } from '../contracts/publication';
import { deleteCameraClips } from './clipDeletion';
import { enqueueStreamSynchronization } from './streams';
import { cameraDevices, cameras } from './tables';

type Assignment = Pick<
  typeof cameras.$inferInsert,
  'contractId' | 'buildingId' | 'name'
>;

/** A building's residents get no event: the open list polls. */
function selectCameraPublication(contractId: SQLWrapper): SQL {
  return selectContractPublication(contractId, 'cameras', 'cameras.updated');
}

/** Sends `cameras.updated` for each row that a statement returns. */
export const CAMERA_PUBLICATION = selectCameraPublication(cameras.contractId);

const notifyContracts = defineSqlStatement(
  ({ contractIds }: Placeholders<{ contractIds: string }>) => sql`
    select count(${selectCameraPublication(sql`contract.id::uuid`)})
    from json_array_elements_text(${contractIds}) as contract(id)`,
);

export async function publishCameraChanges(
  executor: Executor,
  changedCameras: Assignment[],
): Promise<void> {
  const contractIds = changedCameras.flatMap(row => row.contractId ?? []);
  if (contractIds.length > 0) {
    await pipelineStatement(
      executor,
      notifyContracts(executor, {
        contractIds: JSON.stringify(contractIds),
      }),
    );
  }
}

const insertCamera = defineStatement(
  (executor, values: Placeholders<typeof cameras.$inferInsert>) =>
    executor
      .insert(cameras)
      .values({
        id: values.id,
        deviceId: values.deviceId,
        serial: values.serial,
        retentionDays: values.retentionDays,
        contractId: values.contractId,
        buildingId: values.buildingId,
        name: values.name,
      })
      .returning({ publication: CAMERA_PUBLICATION }),
);

/** Starts a new stream for the locked `device`, and returns the camera's id. */
export async function assignDevice(
  transaction: Transaction,
  device: { id: string; serial: string; retentionDays: number },
  assignment: Assignment,
): Promise<string> {
  const { id: deviceId, serial, retentionDays } = device;
  const camera = {
    ...assignment,
    id: randomUUID(),
    deviceId,
    serial,
    retentionDays,
  };
  await pipelineStatement(transaction, insertCamera(transaction, camera));
  await enqueueStreamSynchronization(transaction, [camera]);
  return camera.id;
}

const deleteCameras = defineStatement(
  (executor, { cameraIds }: Placeholders<{ cameraIds: string[] }>) => {
    const deletedCameras = executor.$with('deleted_cameras').as(
      executor
        .delete(cameras)
        .where(matchAnyId(cameras.id, cameraIds))
        .returning({
          deviceId: cameras.deviceId,
          contractId: cameras.contractId,
        }),
    );
    return executor
      .with(deletedCameras)
      .update(cameraDevices)
      .set({
        // The former owner knows the code, and the camera may stay in the flat.
        verificationCodeHash: null,
        formerContractIds: sql`array_remove(${cameraDevices.formerContractIds} || ${deletedCameras.contractId}, null)`,
      })
      .from(deletedCameras)
      .where(eq(cameraDevices.id, deletedCameras.deviceId))
      .returning({
        publication: selectCameraPublication(deletedCameras.contractId),
      });
  },
);

/** Ends the matching assignments, and deletes their streams and clips. */
export async function releaseCameras(
  transaction: Transaction,
  condition: SQL,
): Promise<void> {
  const rows = await transaction
    .select({ id: cameras.id })
    .from(cameras)
    .where(condition)
    .for('update');
  if (rows.length === 0) {
    return;
  }
  const cameraIds = rows.map(({ id }) => id);
  await deleteCameraClips(transaction, { cameraIds });
  await deleteCameras(transaction, { cameraIds });
  await enqueueStreamSynchronization(transaction, rows);
}

export function releaseCamerasOfClosedContracts(
  transaction: Transaction,
  { contractIds }: AccountChanges,
): Promise<void> {
  return releaseCameras(transaction, inArray(cameras.contractId, contractIds));
}

export const selectAssignments = defineStatement(
  (executor, { deviceId }: Placeholders<{ deviceId: string }>) =>
    executor.select().from(cameras).where(eq(cameras.deviceId, deviceId)),
);
