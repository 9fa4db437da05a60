import { useEffect, useState } from 'react';
import { useAppSelector } from '../store/hooks';

/** Unix milliseconds on the server's clock, updated every `intervalMs`. */
export function useServerTime(intervalMs: number): number {
  const clockOffsetMs = useAppSelector(state => state.clock.offsetMs);
  const [deviceTimeMs, setDeviceTimeMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setDeviceTimeMs(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return deviceTimeMs + clockOffsetMs;
}
