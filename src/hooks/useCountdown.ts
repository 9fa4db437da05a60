import { useEffect, useState } from 'react';

function getRemainingSeconds(deadlineMs: number): number {
  return Math.max(0, Math.ceil((deadlineMs - Date.now()) / 1000));
}

/** Returns the seconds until `deadlineMs`, a time on the device's clock. */
export function useCountdown(deadlineMs: number): number {
  const [remainingSeconds, setRemainingSeconds] = useState(() =>
    getRemainingSeconds(deadlineMs),
  );

  useEffect(() => {
    const updateCountdown = (): void =>
      setRemainingSeconds(getRemainingSeconds(deadlineMs));
    updateCountdown();
    const timer = setInterval(updateCountdown, 1000);
    return () => clearInterval(timer);
  }, [deadlineMs]);

  return remainingSeconds;
}
