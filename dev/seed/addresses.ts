import {
  type Executor,
  getOnlyRow,
} from '../../server/src/database/connection';
import {
  buildings,
  complexes,
  entrances,
  flats,
} from '../../server/src/modules/addresses/tables';

export interface FlatDefinition {
  complexName: string;
  buildingAddress: string;
  entranceName: string;
  flatNumber: string;
  timeZone?: string;
  isBuildingConnected: boolean;
}

/** Creates the flat, and whichever of its entrance, building and complex is new. */
export async function createFlat(
  executor: Executor,
  definition: FlatDefinition,
): Promise<string> {
  const complex = { name: definition.complexName };
  const { id: complexId } = getOnlyRow(
    await executor
      .insert(complexes)
      .values(complex)
      .onConflictDoUpdate({ target: complexes.name, set: complex })
      .returning(),
  );
  const building = {
    complexId,
    address: definition.buildingAddress,
    timeZone: definition.timeZone,
    isConnected: definition.isBuildingConnected,
  };
  const { id: buildingId } = getOnlyRow(
    await executor
      .insert(buildings)
      .values(building)
      .onConflictDoUpdate({
        target: [buildings.complexId, buildings.address],
        set: building,
      })
      .returning(),
  );
  const entrance = { buildingId, name: definition.entranceName };
  const { id: entranceId } = getOnlyRow(
    await executor
      .insert(entrances)
      .values(entrance)
      .onConflictDoUpdate({
        target: [entrances.buildingId, entrances.name],
        set: entrance,
      })
      .returning(),
  );
  return getOnlyRow(
    await executor
      .insert(flats)
      .values({ buildingId, entranceId, number: definition.flatNumber })
      .returning(),
  ).id;
}
