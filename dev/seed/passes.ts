import { HOUR_MS, passRequestSchema } from '@domivo/domain';
import { eq } from 'drizzle-orm';
import { requireFound } from '../../server/src/http/problems';
import { findOpenContract } from '../../server/src/modules/contracts/queries';
import { contractLinks } from '../../server/src/modules/contracts/tables';
import { barriers } from '../../server/src/modules/doors/tables';
import { revokePass } from '../../server/src/modules/passes/changes';
import { createPass } from '../../server/src/modules/passes/creation';
import {
  hashCameraToken,
  PLATE_EVENT_PATH,
} from '../../server/src/modules/passes/plateEventRoutes';
import { passes, plateCameras } from '../../server/src/modules/passes/tables';
import type { DevContext } from '../DevContext';
import { seedDoors, updateFakeDeviceUrls } from './doors';
import { getContractAddress } from './staff';
import { TEST_LOGINS } from './testLogins';

function getWholeHourAfter(hourCount: number): string {
  return new Date(
    (Math.floor(Date.now() / HOUR_MS) + hourCount) * HOUR_MS,
  ).toISOString();
}

/** Returns the event URL of a camera at the first barrier of the contract's complex. */
export async function ensurePlateCamera(
  { context: { database, config } }: DevContext,
  contractId: string,
): Promise<string> {
  const { complexId } = await getContractAddress(database, contractId);
  const [barrier] = await database
    .select()
    .from(barriers)
    .where(eq(barriers.complexId, complexId))
    .orderBy(barriers.name);
  // The barrier's id serves as the token, so that it outlasts a restart.
  const { id: barrierId } = requireFound(
    barrier,
    'barrier of complex',
    complexId,
  );
  await database
    .insert(plateCameras)
    .values({
      name: 'Entry lane',
      barrierId,
      tokenHash: hashCameraToken(barrierId),
    })
    .onConflictDoNothing();
  return `${config.PUBLIC_URL}${PLATE_EVENT_PATH}/${barrierId}`;
}

async function seedPasses(
  { context: { database } }: DevContext,
  contractId: string,
): Promise<void> {
  const [link] = await database
    .select()
    .from(contractLinks)
    .where(eq(contractLinks.contractId, contractId));
  if (!link || (await database.$count(passes)) > 0) {
    return;
  }
  const addPass = (request: object): ReturnType<typeof createPass> =>
    createPass(
      database,
      link,
      passRequestSchema.parse({
        kind: 'temporary',
        validFrom: getWholeHourAfter(-2),
        ...request,
      }),
    );
  await addPass({ kind: 'permanent', plate: 'A123BC77' });
  await addPass({ guestName: 'Olga Sokolova', validTo: getWholeHourAfter(72) });
  await addPass({
    guestName: 'Furniture delivery',
    plate: 'M482KT799',
    validFrom: getWholeHourAfter(24),
    validTo: getWholeHourAfter(28),
  });
  const { id } = await addPass({
    plate: 'E905XP50',
    validTo: getWholeHourAfter(4),
  });
  await revokePass(database, link.userId, id);
}

/** Gives every test login doors and barriers, and the first one passes. */
export async function seedAccess(devContext: DevContext): Promise<void> {
  await updateFakeDeviceUrls(devContext);
  for (const [index, { contractNumber }] of TEST_LOGINS.entries()) {
    const contract = await findOpenContract(
      devContext.context.database,
      contractNumber,
    );
    if (!contract?.flatId) {
      continue;
    }
    await seedDoors(devContext, contract.id, 2);
    if (index === 0) {
      await ensurePlateCamera(devContext, contract.id);
      await seedPasses(devContext, contract.id);
    }
  }
}
