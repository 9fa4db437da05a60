import type { TimeRange } from '@domivo/domain';
import { useAppSelector } from '../../store/hooks';

/**
 * Returns a function that creates a range of whole seconds. A range that would
 * end in the future is moved back.
 */
export function useClipRangeFactory(): (
  startMs: number,
  durationMs: number,
) => TimeRange {
  const clockOffsetMs = useAppSelector(state => state.clock.offsetMs);
  return (startMs, durationMs) => {
    const latestMs = Math.min(startMs + durationMs, Date.now() + clockOffsetMs);
    const endMs = Math.floor(latestMs / 1000) * 1000;
    return { startMs: endMs - durationMs, endMs };
  };
}
