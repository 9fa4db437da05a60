import { sql } from 'drizzle-orm';
import { configSchema } from '../../config';
import type { Executor } from '../../database/connection';
import { createFieldProblem } from '../../http/problems';

type TimeZoneLookup = (name: string) => string | undefined;

/**
 * The returned function gives the spelling of a zone that both PostgreSQL and
 * Intl know. PostgreSQL reads a bare name such as CET as a fixed offset, while
 * Intl applies summer time to it, so UTC is the only bare name accepted.
 */
export async function loadTimeZones(
  executor: Executor,
): Promise<TimeZoneLookup> {
  const { rows } = await executor.execute<{ name: string }>(sql`
    select name from pg_timezone_names where name like '%/%' or name = 'UTC'`);
  const spellings = new Map(rows.map(({ name }) => [name.toLowerCase(), name]));
  // Intl takes long to check a zone, and an import repeats a few of them.
  const checkedZones = new Map<string | undefined, string | undefined>();
  return name => {
    const spelling = spellings.get(name.toLowerCase());
    if (spelling && !checkedZones.has(spelling)) {
      const result = configSchema.shape.OPERATOR_TIME_ZONE.safeParse(spelling);
      checkedZones.set(spelling, result.data);
    }
    return checkedZones.get(spelling);
  };
}

/** PostgreSQL reads every zone's file to list them, so only an unknown name reloads the list. */
export function createTimeZoneResolver(): (
  executor: Executor,
  name: string,
) => Promise<string> {
  let findTimeZone: TimeZoneLookup | undefined;
  return async (executor, name) => {
    if (!findTimeZone?.(name)) {
      findTimeZone = await loadTimeZones(executor);
    }
    const timeZone = findTimeZone(name);
    if (!timeZone) {
      throw createFieldProblem([
        { field: 'timeZone', code: 'time_zone_unknown' },
      ]);
    }
    return timeZone;
  };
}
