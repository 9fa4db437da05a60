import { useGetHealthQuery } from '../services/endpoints/healthApi';
import { useAppSelector } from '../store/hooks';

const PROBE_INTERVAL_MS = 3_000;

/**
 * False without a network link, and from an unanswered request until the next
 * answered one. Meanwhile it probes our server, and never the public internet.
 */
export function useIsServerReachable(): boolean {
  const { isConnected, isServerResponding } = useAppSelector(
    state => state.connectivity,
  );
  useGetHealthQuery(undefined, {
    skip: !isConnected || isServerResponding,
    pollingInterval: PROBE_INTERVAL_MS,
  });
  return isConnected && isServerResponding;
}
