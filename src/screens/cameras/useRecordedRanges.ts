import { MINUTE_MS, type TimeRange, toTimeRange } from '@domivo/domain';
import { useIsFocused } from '@react-navigation/native';
import { useGetRecordedRangesQuery } from '../../services/endpoints/camerasApi';
import { useAppSelector } from '../../store/hooks';

/** A range that ended this shortly before the response is still growing. */
const RECORDING_LAG_MS = 30_000;

/** Returns undefined until the ranges are known. A growing range has no end. */
export function useRecordedRanges(cameraId: string): TimeRange[] | undefined {
  const clockOffsetMs = useAppSelector(state => state.clock.offsetMs);
  const { currentData, fulfilledTimeStamp = 0 } = useGetRecordedRangesQuery(
    cameraId,
    {
      pollingInterval: useIsFocused() ? MINUTE_MS : 0,
    },
  );
  const recentMs = fulfilledTimeStamp + clockOffsetMs - RECORDING_LAG_MS;
  return currentData?.items
    .map(toTimeRange)
    .map(range =>
      range.endMs > recentMs ? { ...range, endMs: Infinity } : range,
    );
}
