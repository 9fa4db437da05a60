import { tzOffset } from '@date-fns/tz';

const MINUTE_MS = 60_000;

export function getUtcOffsetMinutes(instant: Date, timeZone: string): number {
  return tzOffset(timeZone, instant);
}

/** Returns the calendar date of `instant` in `timeZone`, as YYYY-MM-DD. */
export function formatLocalDate(instant: Date, timeZone: string): string {
  const offsetMs = getUtcOffsetMinutes(instant, timeZone) * MINUTE_MS;
  return new Date(instant.getTime() + offsetMs).toISOString().slice(0, 10);
}
