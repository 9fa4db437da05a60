import { eq } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { buildings, complexes } from '../addresses/tables';
import type { RecordJoin } from './ResourceDefinition';

/** For a resource that has the joins of listBuildingJoins. */
export const BUILDING_FIELDS = {
  complexName: complexes.name,
  buildingAddress: buildings.address,
};

export function listBuildingJoins(buildingId: PgColumn): RecordJoin[] {
  return [
    [buildings, eq(buildings.id, buildingId)],
    [complexes, eq(complexes.id, buildings.complexId)],
  ];
}
