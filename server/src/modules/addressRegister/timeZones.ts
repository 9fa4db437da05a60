import { sql } from 'drizzle-orm';
import { configSchema } from '../../config';
import type { Executor } from '../../database/connection';
import { createFieldProblem } from '../../http/problems';

/**
 * Returns the spelling of the zone `name`, which both PostgreSQL and Intl must
 * know. PostgreSQL reads a bare name such as CET as a fixed offset, while Intl
 * applies summer time to it, so UTC is the only bare name accepted.
 */
export async function resolveTimeZone(
  executor: Executor,
  name: string,
): Promise<string> {
  const { rows } = await executor.execute<{ name: string }>(sql`
    select name from pg_timezone_names
    where lower(name) = lower(${name}) and (name like '%/%' or name = 'UTC')`);
  const result = configSchema.shape.OPERATOR_TIME_ZONE.safeParse(rows[0]?.name);
  if (!result.success) {
    throw createFieldProblem([
      { field: 'timeZone', code: 'time_zone_unknown' },
    ]);
  }
  return result.data;
}
