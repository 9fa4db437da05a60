import { randomBytes } from 'node:crypto';
import { eq, isNull } from 'drizzle-orm';
import { getOnlyRow } from '../../server/src/database/connection';
import { MEDIA_AUTHORIZATION_PATH } from '../../server/src/integrations/media/mediaConfig';
import {
  createSourceUrlCipher,
  hashVerificationCode,
} from '../../server/src/modules/cameras/secrets';
import { getCameraArchive } from '../../server/src/modules/cameras/streams';
import {
  cameraDevices,
  cameras,
} from '../../server/src/modules/cameras/tables';
import { findOpenContract } from '../../server/src/modules/contracts/queries';
import { contracts } from '../../server/src/modules/contracts/tables';
import type { DevContext } from '../DevContext';
import { FakeStream } from '../fakes/media/FakeStream';
import { getSceneSourceUrl, type Scene } from '../fakes/media/loopFormat';

export const TEST_VERIFICATION_CODE = 'KQWRTZ';

/** Precedes every retention period, so that a seeded archive is full. */
const ASSIGNMENT_TIME = new Date('2024-05-14T09:00:00Z');

interface CameraDefinition {
  serial?: string;
  scene?: Scene;
  retentionDays?: number;
  /** Without it, the subscriber has yet to add the camera. */
  name?: string;
}

type CameraOwner = { contractId: string } | { buildingId: string | null };

/** A common camera belongs to the building of `contractNumber`. */
const SEEDED_CAMERAS: (CameraDefinition & {
  contractNumber?: string;
  isCommon?: boolean;
})[] = [
  { serial: 'DV24F81736', contractNumber: '0012345', name: 'Hallway' },
  { serial: 'AB12CD3456', contractNumber: '0012345', scene: 'parking' },
  {
    serial: 'DV23K40912',
    contractNumber: '0012345',
    isCommon: true,
    name: 'Courtyard',
    scene: 'courtyard',
    retentionDays: 3,
  },
  {
    serial: 'DV23K40955',
    contractNumber: '0012345',
    isCommon: true,
    name: 'Guest parking',
    scene: 'parking',
    retentionDays: 3,
  },
  { serial: 'DV24F90218', contractNumber: '0031986', name: 'Front door' },
  { serial: 'DV25B20561', contractNumber: '0067104', scene: 'courtyard' },
  { serial: 'DV25B20578', contractNumber: '0067104' },
  { serial: 'DV25A11407', scene: 'courtyard', retentionDays: 14 },
  { serial: 'DV25A11432' },
];

/** Needs no HTTP call, so it also works while a fault is injected. */
export function startFakeStream(
  { context: { config }, fakes }: DevContext,
  camera: Pick<
    typeof cameras.$inferSelect,
    'id' | 'retentionDays' | 'assignedAt'
  >,
  { encryptedSourceUrl }: { encryptedSourceUrl: string },
): void {
  const { streamName, retentionSeconds } = getCameraArchive(camera);
  fakes.media.streams.set(
    streamName,
    new FakeStream({
      retentionSeconds,
      sourceUrl: createSourceUrlCipher(config).decrypt(encryptedSourceUrl),
      authorizationUrl: config.PUBLIC_URL + MEDIA_AUTHORIZATION_PATH,
    }),
  );
  fakes.media.backdateStream(streamName, camera.assignedAt.getTime());
}

/** Adds a camera to the inventory and returns its serial. */
export async function createCamera(
  devContext: DevContext,
  owner: CameraOwner | null,
  {
    serial = `DV2${randomBytes(5).toString('hex').toUpperCase()}`,
    scene = 'hallway',
    retentionDays = 7,
    name,
  }: CameraDefinition = {},
): Promise<string> {
  const { database, config } = devContext.context;
  const device = getOnlyRow(
    await database
      .insert(cameraDevices)
      .values({
        serial,
        retentionDays,
        model: scene === 'hallway' ? 'Indoor Cube 2MP' : 'Outdoor Bullet 4MP',
        encryptedSourceUrl: createSourceUrlCipher(config).encrypt(
          getSceneSourceUrl(scene),
        ),
        verificationCodeHash: hashVerificationCode(
          config,
          TEST_VERIFICATION_CODE,
        ),
      })
      .returning(),
  );
  if (owner) {
    const rows = await database
      .insert(cameras)
      .values({
        ...owner,
        deviceId: device.id,
        serial,
        retentionDays,
        name,
        assignedAt: ASSIGNMENT_TIME,
      })
      .returning();
    startFakeStream(devContext, getOnlyRow(rows), device);
  }
  return serial;
}

/** Restores the fake media server's streams, and fills an empty inventory. */
export async function seedCameras(devContext: DevContext): Promise<void> {
  const { database } = devContext.context;
  const rows = await database
    .select({ device: cameraDevices, camera: cameras })
    .from(cameraDevices)
    .leftJoin(cameras, eq(cameras.deviceId, cameraDevices.id));
  for (const { camera, device } of rows) {
    if (camera) {
      startFakeStream(devContext, camera, device);
    }
  }
  if (rows.length > 0) {
    return;
  }
  for (const { contractNumber, isCommon, ...definition } of SEEDED_CAMERAS) {
    const contract = contractNumber
      ? await findOpenContract(database, contractNumber)
      : null;
    const owner =
      contract &&
      (isCommon
        ? { buildingId: contract.buildingId }
        : { contractId: contract.id });
    await createCamera(devContext, owner, definition);
  }
}

/** Returns the cameras that nobody has added, with what adding each one takes. */
export async function listUnclaimedCameras(
  { context: { database, config } }: DevContext,
  rowLimit: number,
): Promise<{ serial: string; requirement: string }[]> {
  const rows = await database
    .select({
      serial: cameraDevices.serial,
      contractNumber: contracts.number,
      hasTestCode: eq(
        cameraDevices.verificationCodeHash,
        hashVerificationCode(config, TEST_VERIFICATION_CODE),
      ),
    })
    .from(cameraDevices)
    .leftJoin(cameras, eq(cameras.deviceId, cameraDevices.id))
    .leftJoin(contracts, eq(contracts.id, cameras.contractId))
    .where(isNull(cameras.name))
    .orderBy(cameraDevices.serial)
    .limit(rowLimit);
  return rows.map(({ serial, contractNumber, hasTestCode }) => {
    const code = hasTestCode
      ? `Verification code ${TEST_VERIFICATION_CODE}`
      : 'A code or an assignment from the console';
    return {
      serial,
      requirement: contractNumber ? `Contract ${contractNumber}` : code,
    };
  });
}
