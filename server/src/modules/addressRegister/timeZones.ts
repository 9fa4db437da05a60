import { sql } from 'drizzle-orm';
import { configSchema } from '../../config';
import type { Executor } from '../../database/connection';
import { createFieldProblem } from '../../http/problems';

/**
 * The returned function gives the spelling of a zone that both PostgreSQL and
 * Intl know. PostgreSQL reads a bare name such as CET as a fixed offset, while
 * Intl applies summer time to it, so UTC is the only bare name accepted.
 */
export async function loadTimeZones(
  executor: Executor,
): Promise<(name: string) => string | undefined> {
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

export async function resolveTimeZone(
  executor: Executor,
  name: string,
): Promise<string> {
  const timeZone = (await loadTimeZones(executor))(name);
  if (!timeZone) {
    throw createFieldProblem([
      { field: 'timeZone', code: 'time_zone_unknown' },
    ]);
  }
  return timeZone;
}
