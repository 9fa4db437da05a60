import { useMemo } from 'react';
import {
  createWallClockConverter,
  type WallClockConverter,
} from '../utils/wallClock';
import { useContract } from './useAccount';

/** Converts between instants and wall-clock times in the contract's zone. */
export function useWallClock(): WallClockConverter {
  const { timeZone, utcOffsetMinutes } = useContract();
  return useMemo(
    () => createWallClockConverter({ timeZone, utcOffsetMinutes }),
    [timeZone, utcOffsetMinutes],
  );
}
