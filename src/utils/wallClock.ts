// A wall-clock time is YYYY-MM-DDTHH:mm, without a zone.
import { DAY_MS, MINUTE_MS } from '@domivo/domain';
import { type ContractZone, createOffsetResolver } from './timeZone';

export interface WallClockConverter {
  /** Takes an ISO 8601 instant or Unix milliseconds, and drops the seconds. */
  toWallClock(instant: string | number): string;
  /**
   * Returns Unix milliseconds; for a date alone, those of its midnight. A time
   * that a clock change repeats is the earlier one, and one that it skips is
   * moved forward.
   */
  toTimeMs(wallClock: string): number;
}

/** Returns the Date whose UTC fields are those of `wallClock`. */
export function parseAsUtc(wallClock: string): Date {
  return new Date(wallClock.includes('T') ? `${wallClock}:00Z` : wallClock);
}

export function formatAsUtc(time: Date | number): string {
  return new Date(time).toISOString().slice(0, 16);
}

export function createWallClockConverter(
  zone: ContractZone,
): WallClockConverter {
  const getOffsetMinutes = createOffsetResolver(zone);
  const getOffsetMs = (timeMs: number): number =>
    getOffsetMinutes(timeMs) * MINUTE_MS;

  return {
    toWallClock(instant) {
      const timeMs = new Date(instant).getTime();
      return formatAsUtc(timeMs + getOffsetMs(timeMs));
    },
    toTimeMs(wallClock) {
      const utcMs = parseAsUtc(wallClock).getTime();
      const beforeChangeMs = utcMs - getOffsetMs(utcMs - DAY_MS);
      const afterChangeMs = utcMs - getOffsetMs(utcMs + DAY_MS);
      return (
        [beforeChangeMs, afterChangeMs].find(
          timeMs => timeMs + getOffsetMs(timeMs) === utcMs,
        ) ?? beforeChangeMs
      );
    },
  };
}
