import {
  HOUR_MS,
  type Period,
  type TimeRange,
  toTimeRange,
  TV_ARCHIVE_HOURS,
} from '@domivo/domain';

export const GUIDE_CLOCK_INTERVAL_MS = 30_000;
const ARCHIVE_MS = TV_ARCHIVE_HOURS * HOUR_MS;

export type Availability = 'expired' | 'recorded' | 'onAir' | 'upcoming';

/** A programme whose end is still in the archive counts as recorded. */
export function getAvailability(
  programme: Period,
  nowMs: number,
): Availability {
  const { startMs, endMs } = toTimeRange(programme);
  if (endMs <= nowMs) {
    return endMs <= nowMs - ARCHIVE_MS ? 'expired' : 'recorded';
  }
  return startMs <= nowMs ? 'onAir' : 'upcoming';
}

export function isPlayable(availability: Availability): boolean {
  return availability === 'recorded' || availability === 'onAir';
}

export function findProgrammeAt<Item extends Period>(
  programmes: Item[],
  timeMs: number,
): Item | undefined {
  const instant = new Date(timeMs).toISOString();
  return programmes.find(
    ({ startsAt, endsAt }) => startsAt <= instant && instant < endsAt,
  );
}

/** The device's calendar day that is `dayOffset` days from the one of `nowMs`. */
export function getDayRange(nowMs: number, dayOffset: number): TimeRange {
  const now = new Date(nowMs);
  const getMidnight = (offset: number): number =>
    new Date(
      now.getFullYear(),
      now.getMonth(),
      now.getDate() + offset,
    ).getTime();
  return { startMs: getMidnight(dayOffset), endMs: getMidnight(dayOffset + 1) };
}
