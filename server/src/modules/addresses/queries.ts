import { eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { Executor } from '../../database/connection';
import { defineStatement, type Placeholders } from '../../database/statements';
import { createFieldProblem } from '../../http/problems';
import { buildings, entrances } from './tables';

/** The zone of the query's `buildings` row; the operator's if the row is null. */
/** The configuration, or a placeholder for its zone. */
export type TimeZoneConfig = Record<'OPERATOR_TIME_ZONE', string | SQLWrapper>;

export function selectBuildingTimeZone(config: TimeZoneConfig): SQL<string> {
  return sql`coalesce(${buildings.timeZone}, ${config.OPERATOR_TIME_ZONE})`;
}

export function selectBuildingComplexId(buildingId: SQLWrapper): SQL<string> {
  return sql`(select ${buildings.complexId} from ${buildings} where ${eq(buildings.id, buildingId)})`;
}

/** A sort key of a flat's or an entrance's `label` that puts 9 before 10. */
export function selectLeadingNumber(label: SQLWrapper): SQL {
  // A regular expression would take most of the time of a list's sort.
  const digitCount = sql`length(${label}) - length(ltrim(${label}, '0123456789'))`;
  return sql`('0' || left(${label}, ${digitCount}))::numeric`;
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
