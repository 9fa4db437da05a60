import { eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { Executor } from '../../database/connection';
import { defineStatement, type Placeholders } from '../../database/statements';
import { createFieldProblem } from '../../http/problems';
import { buildings, entrances } from './tables';

/** The configuration, or a placeholder for its zone. */
export type TimeZoneConfig = Record<'OPERATOR_TIME_ZONE', string | SQLWrapper>;

/** The zone of the query's `buildings` row; the operator's if the row is null. */
export function selectBuildingTimeZone(config: TimeZoneConfig): SQL<string> {
  return sql`coalesce(${buildings.timeZone}, ${config.OPERATOR_TIME_ZONE})`;
}

export function selectBuildingComplexId(buildingId: SQLWrapper): SQL<string> {
  return sql`(select ${buildings.complexId} from ${buildings} where ${eq(buildings.id, buildingId)})`;
}

const selectEntrance = defineStatement(
  (executor, { entranceId }: Placeholders<{ entranceId: string }>) =>
    executor.select().from(entrances).where(eq(entrances.id, entranceId)),
);

/** Throws a field problem of `entranceId` unless the entrance exists. */
export async function getEntranceBuildingId(
  executor: Executor,
  entranceId: string,
): Promise<string> {
  const [entrance] = await selectEntrance(executor, { entranceId });
  if (!entrance) {
    throw createFieldProblem([{ field: 'entranceId', code: 'invalid_value' }]);
  }
  return entrance.buildingId;
}
