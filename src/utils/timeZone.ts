import { type Contract, MINUTE_MS } from '@domivo/domain';

export type ContractZone = Pick<Contract, 'timeZone' | 'utcOffsetMinutes'>;

/** Returns null when the device's time zone database lacks `timeZone`. */
function createWallClockFormat(timeZone: string): Intl.DateTimeFormat | null {
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  } catch {
    return null;
  }
}

/**
 * Returns a function from Unix milliseconds to the zone's UTC offset in
 * minutes. A device that lacks the zone uses the offset that the server sent.
 */
export function createOffsetResolver(
  zone: ContractZone,
): (timeMs: number) => number {
  const wallClockFormat = createWallClockFormat(zone.timeZone);

  return timeMs => {
    const fields = wallClockFormat?.format(timeMs).match(/\d+/g);
    if (!fields) {
      return zone.utcOffsetMinutes;
    }
    const [month = 1, day = 1, year = 0, hour = 0, minute = 0] =
      fields.map(Number);
    // Some engines write midnight as hour 24.
    const wallClockMs = Date.UTC(year, month - 1, day, hour % 24, minute);
    return wallClockMs / MINUTE_MS - Math.floor(timeMs / MINUTE_MS);
  };
}
