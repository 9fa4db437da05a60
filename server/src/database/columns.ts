import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import {
  bigint,
  type PgBigInt53BuilderInitial,
  type PgTimestampBuilderInitial,
  timestamp,
} from 'drizzle-orm/pg-core';

export function defineInstantColumn(): PgTimestampBuilderInitial<''> {
  // Millisecond precision equals that of Date, so cursors compare exactly.
  return timestamp({ withTimezone: true, precision: 3, mode: 'date' });
}

/** An amount in integer minor units. */
export function defineAmountColumn(): PgBigInt53BuilderInitial<''> {
  return bigint({ mode: 'number' });
}

export const NOW = sql`now()`;

/** The database's current time plus `seconds`, which can be negative. */
export function addSecondsToNow(seconds: number | SQLWrapper): SQL {
  return sql`now() + make_interval(secs => ${seconds})`;
}

/** Selects a timestamp in the API's format, ISO 8601 in UTC. */
export function selectIsoInstant(instant: SQLWrapper): SQL<string> {
  return sql`${instant}`.mapWith(value => new Date(value).toISOString());
}

/** The current offset of the zone `zoneName`. */
export function selectUtcOffsetMinutes(zoneName: SQLWrapper): SQL<number> {
  return sql`date_part('epoch', now() at time zone ${zoneName} - now() at time zone 'UTC')::int / 60`;
}
