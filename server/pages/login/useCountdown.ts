import { useLayoutEffect, useState } from 'preact/hooks';

const UPDATE_INTERVAL_MS = 250;

function getRemainingSeconds(deadlineMs: number): number {
  return Math.max(0, Math.ceil((deadlineMs - Date.now()) / 1000));
}

/**
 * Returns the seconds until `deadlineMs`. It reads the clock, because timers
 * are suspended while the user is in the SMS app.
 */
export function useCountdown(deadlineMs: number): number {
  const [remainingSeconds, setRemainingSeconds] = useState(
    getRemainingSeconds(deadlineMs),
  );

  useLayoutEffect(() => {
    const intervalId = setInterval(updateCountdown, UPDATE_INTERVAL_MS);
    function updateCountdown(): void {
      const seconds = getRemainingSeconds(deadlineMs);
      setRemainingSeconds(seconds);
      if (seconds === 0) {
        clearInterval(intervalId);
      }
    }
    updateCountdown();
    return () => clearInterval(intervalId);
  }, [deadlineMs]);

  return remainingSeconds;
}
