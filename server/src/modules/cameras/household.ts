// A subscriber's changes to the household's list of cameras.
import { type CameraRequest, HOUR_SECONDS } from '@domivo/domain';
import { and, eq } from 'drizzle-orm';
import { type Database, runTransaction } from '../../database/connection';
import { ProblemError, requireFound } from '../../http/problems';
import type { ServerContext } from '../../ServerContext';
import { matchPermittedUser } from '../contracts/links';
import { assertServiceActive } from '../media/entitlement';
import {
  type AttemptLimit,
  consumeAttempt,
} from '../verification/attemptLimits';
import { assignDevice, publishCameraChanges } from './assignments';
import { hashVerificationCode } from './secrets';
import { cameraDevices, cameraFavourites, cameras } from './tables';

const CLAIM_ATTEMPT_LIMIT: AttemptLimit = {
  name: 'camera_claims',
  maxAttempts: 10,
  windowSeconds: HOUR_SECONDS,
};

/** Returns undefined unless the operator has assigned the camera to the contract. */
function addAssignedCamera(
  database: Database,
  contractId: string,
  { serial, name }: CameraRequest,
): Promise<string | undefined> {
  return runTransaction(database, async transaction => {
    const isAssigned = and(
      eq(cameras.contractId, contractId),
      eq(cameras.serial, serial),
    );
    const [camera] = await transaction
      .select()
      .from(cameras)
      .where(isAssigned)
      .for('update');
    if (!camera) {
      return undefined;
    }
    if (camera.name !== null && camera.name !== name) {
      throw new ProblemError(
        'camera_already_added',
        `serial=${serial} is listed under another name`,
      );
    }
    await transaction.update(cameras).set({ name }).where(isAssigned);
    await publishCameraChanges(transaction, [camera]);
    return camera.id;
  });
}

/** Every refusal is the same, so that none reveals whether a serial exists. */
async function claimUnassignedCamera(
  context: ServerContext,
  contractId: string,
  { serial, name, verificationCode = '' }: CameraRequest,
): Promise<string> {
  await consumeAttempt(context, CLAIM_ATTEMPT_LIMIT, contractId);
  const codeHash = hashVerificationCode(context.config, verificationCode);
  return runTransaction(context.database, async transaction => {
    const [device] = await transaction
      .select()
      .from(cameraDevices)
      .where(
        and(
          eq(cameraDevices.serial, serial),
          eq(cameraDevices.verificationCodeHash, codeHash),
        ),
      )
      .for('update');
    if (
      !device ||
      (await transaction.$count(cameras, eq(cameras.deviceId, device.id)))
    ) {
      throw new ProblemError(
        'camera_not_found',
        'no camera available to the contract has this serial and verificationCode',
      );
    }
    await assertServiceActive(transaction, contractId, 'cctv');
    return assignDevice(transaction, device, { contractId, name });
  });
}

/** Returns the id of the added camera. */
export async function addCamera(
  context: ServerContext,
  contractId: string,
  request: CameraRequest,
): Promise<string> {
  return (
    (await addAssignedCamera(context.database, contractId, request)) ??
    claimUnassignedCamera(context, contractId, request)
  );
}

/** A null `name` takes the camera off the list, and keeps its assignment. */
export function setCameraName(
  database: Database,
  userId: string,
  cameraId: string,
  name: string | null,
): Promise<void> {
  return runTransaction(database, async transaction => {
    const rows = await transaction
      .update(cameras)
      .set({ name })
      .where(
        and(
          eq(cameras.id, cameraId),
          matchPermittedUser(userId, cameras.contractId, 'cameras'),
        ),
      )
      .returning();
    requireFound(rows[0], 'camera', cameraId);
    if (name === null) {
      await transaction
        .delete(cameraFavourites)
        .where(eq(cameraFavourites.cameraId, cameraId));
    }
    await publishCameraChanges(transaction, rows);
  });
}

export async function setFavourite(
  database: Database,
  userId: string,
  cameraId: string,
  isFavourite: boolean,
): Promise<void> {
  await (isFavourite
    ? database
        .insert(cameraFavourites)
        .values({ userId, cameraId })
        .onConflictDoNothing()
    : database
        .delete(cameraFavourites)
        .where(
          and(
            eq(cameraFavourites.userId, userId),
            eq(cameraFavourites.cameraId, cameraId),
          ),
        ));
}
