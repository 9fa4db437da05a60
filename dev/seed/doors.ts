import { randomUUID } from 'node:crypto';
import type { DeviceModel } from '@domivo/domain';
import { eq, like, sql } from 'drizzle-orm';
import { getOnlyRow } from '../../server/src/database/connection';
import {
  buildings,
  entrances,
} from '../../server/src/modules/addresses/tables';
import { contracts } from '../../server/src/modules/contracts/tables';
import { createDevicePasswordCipher } from '../../server/src/modules/doors/commands';
import type { Door } from '../../server/src/modules/doors/queries';
import { barriers, intercoms } from '../../server/src/modules/doors/tables';
import type { DevContext } from '../DevContext';
import { DEVICE_PATH, RELAY_CREDENTIALS } from '../fakes/FakeRelayServer';

/** A device on the fake relay server, whose id there is the door's. */
export function createFakeDoor(
  { context, fakes }: DevContext,
  name: string,
  model: DeviceModel,
): Door {
  const id = randomUUID();
  return {
    id,
    name,
    model,
    url: fakes.door.getDeviceUrl(id),
    username: RELAY_CREDENTIALS.username,
    encryptedPassword: createDevicePasswordCipher(context.config).encrypt(
      RELAY_CREDENTIALS.password,
    ),
    relayNumber: 1,
  };
}

/**
 * Gives the contract's entrance `doorCount` intercoms and its complex as many
 * barriers, unless they already have some.
 */
export async function seedDoors(
  devContext: DevContext,
  contractId: string,
  doorCount: 1 | 2 = 1,
): Promise<void> {
  const { database } = devContext.context;
  const { entrance, complexId } = getOnlyRow(
    await database
      .select({ entrance: entrances, complexId: buildings.complexId })
      .from(contracts)
      .innerJoin(entrances, eq(entrances.id, contracts.entranceId))
      .innerJoin(buildings, eq(buildings.id, contracts.buildingId))
      .where(eq(contracts.id, contractId)),
  );
  if (
    !(await database.$count(intercoms, eq(intercoms.entranceId, entrance.id)))
  ) {
    const doors = [
      createFakeDoor(devContext, `Entrance ${entrance.name}`, 'hikvision'),
      createFakeDoor(devContext, 'Yard door', 'beward'),
    ];
    await database.insert(intercoms).values(
      doors.slice(0, doorCount).map(({ id, ...door }) => ({
        ...door,
        doorId: id,
        entranceId: entrance.id,
        buildingId: entrance.buildingId,
      })),
    );
  }
  if (!(await database.$count(barriers, eq(barriers.complexId, complexId)))) {
    const doors = [
      createFakeDoor(devContext, 'Main gate', 'shelly'),
      createFakeDoor(devContext, 'Underground car park', '2n'),
    ];
    await database
      .insert(barriers)
      .values(doors.slice(0, doorCount).map(door => ({ ...door, complexId })));
  }
}

/** The fake relay server has another port after each start. */
export async function updateFakeDeviceUrls({
  context,
  fakes,
}: DevContext): Promise<void> {
  for (const table of [intercoms, barriers]) {
    await context.database
      .update(table)
      .set({
        url: sql`regexp_replace(${table.url}, '^http://[^/]+', ${fakes.door.url})`,
      })
      .where(like(table.url, `http://127.0.0.1:%${DEVICE_PATH}%`));
  }
}
