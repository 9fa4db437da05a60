import { eq } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { buildings, complexes } from '../addresses/tables';
import type { RecordJoin } from './ResourceDefinition';

export function listBuildingJoins(buildingId: PgColumn): RecordJoin[] {
  return [
    [buildings, eq(buildings.id, buildingId)],
    [complexes, eq(complexes.id, buildings.complexId)],
  ];
}
