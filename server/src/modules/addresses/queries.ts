import { type SQL, sql } from 'drizzle-orm';
import type { Config } from '../../config';
import { buildings } from './tables';

/** The zone of the query's `buildings` row; the operator's if the row is null. */
export function selectBuildingTimeZone(config: Config): SQL<string> {
  return sql`coalesce(${buildings.timeZone}, ${config.OPERATOR_TIME_ZONE})`;
}
