// A subscriber's changes to the household's list of cameras.
import { type CameraRequest, HOUR_SECONDS } from '@domivo/domain';
import { and, eq, sql } from 'drizzle-orm';
import { type Database, runTransaction } from '../../database/connection';
import { defineStatement, type Placeholders } from '../../database/statements';
import { ProblemError, requireFound } from '../../http/problems';
import type { ServerContext } from '../../ServerContext';
import { matchPermittedUser } from '../contracts/links';
import { assertServiceActive } from '../media/entitlement';
import {
  type AttemptLimit,
  consumeAttempt,
} from '../verification/attemptLimits';
import {
  assignDevice,
  CAMERA_PUBLICATION,
  selectAssignments,
} from './assignments';
import { hashVerificationCode } from './secrets';
import { cameraDevices, cameraFavourites, cameras } from './tables';

const CLAIM_ATTEMPT_LIMIT: AttemptLimit = {
  name: 'camera_claims',
  maxAttempts: 10,
  windowSeconds: HOUR_SECONDS,
};

type Favourite = typeof cameraFavourites.$inferSelect;

/** A camera that is already in the list keeps its name. */
const setInitialName = defineStatement(
  (
    executor,
    values: Placeholders<Record<'contractId' | 'serial' | 'name', string>>,
  ) =>
    executor
      .update(cameras)
      .set({ name: sql`coalesce(${cameras.name}, ${values.name})` })
      .where(
        and(
          eq(cameras.contractId, values.contractId),
          eq(cameras.serial, values.serial),
        ),
      )
      .returning({
        id: cameras.id,
        hasRequestedName: eq(cameras.name, values.name),
        publication: CAMERA_PUBLICATION,
      }),
);

const lockVerifiedDevice = defineStatement(
  (executor, values: Placeholders<Record<'serial' | 'codeHash', string>>) =>
    executor
      .select()
      .from(cameraDevices)
      .where(
        and(
          eq(cameraDevices.serial, values.serial),
          eq(cameraDevices.verificationCodeHash, values.codeHash),
        ),
      )
      .for('update'),
);

const updateName = defineStatement(
  (
    executor,
    values: Placeholders<{
      userId: string;
      cameraId: string;
      name: string | null;
    }>,
  ) =>
    executor
      .update(cameras)
      .set({ name: values.name })
      .where(
        and(
          eq(cameras.id, values.cameraId),
          matchPermittedUser(values.userId, cameras.contractId, 'cameras'),
        ),
      )
      .returning({ publication: CAMERA_PUBLICATION }),
);

const insertFavourite = defineStatement(
  (executor, { userId, cameraId }: Placeholders<Favourite>) =>
    executor
      .insert(cameraFavourites)
      .values({ userId, cameraId })
      .onConflictDoNothing(),
);

const deleteFavourite = defineStatement(
  (executor, { userId, cameraId }: Placeholders<Favourite>) =>
    executor
      .delete(cameraFavourites)
      .where(
        and(
          eq(cameraFavourites.userId, userId),
          eq(cameraFavourites.cameraId, cameraId),
        ),
      ),
);

const deleteCameraFavourites = defineStatement(
  (executor, { cameraId }: Placeholders<{ cameraId: string }>) =>
    executor
      .delete(cameraFavourites)
      .where(eq(cameraFavourites.cameraId, cameraId)),
);

/** Returns undefined unless the operator has assigned the camera to the contract. */
function addAssignedCamera(
  database: Database,
  contractId: string,
  { serial, name }: CameraRequest,
): Promise<string | undefined> {
  return runTransaction(database, async transaction => {
    const [camera] = await setInitialName(transaction, {
      contractId,
      serial,
      name,
    });
    if (camera && !camera.hasRequestedName) {
      throw new ProblemError(
        'camera_already_added',
        `serial=${serial} is listed under another name`,
      );
    }
    return camera?.id;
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
    const [device] = await lockVerifiedDevice(transaction, {
      serial,
      codeHash,
    });
    if (
      !device ||
      (await selectAssignments(transaction, { deviceId: device.id })).length > 0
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
    const [camera] = await updateName(transaction, { userId, cameraId, name });
    requireFound(camera, 'camera', cameraId);
    if (name === null) {
      await deleteCameraFavourites(transaction, { cameraId });
    }
  });
}

export async function setFavourite(
  database: Database,
  userId: string,
  cameraId: string,
  isFavourite: boolean,
): Promise<void> {
  const changeFavourite = isFavourite ? insertFavourite : deleteFavourite;
  await changeFavourite(database, { userId, cameraId });
}
