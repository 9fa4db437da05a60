import type { Language } from '@domivo/domain';

/** Formats `totalSeconds` as in "0:59". */
export function formatCountdown(totalSeconds: number): string {
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return `${Math.floor(totalSeconds / 60)}:${seconds}`;
}

/** Formats as in "in 5 minutes". It rounds up, so that a retry is never early. */
export function formatRetryTime(
  retryAfterSeconds: number,
  language: Language,
): string {
  const formatter = new Intl.RelativeTimeFormat(language);
  const minuteCount = Math.max(1, Math.ceil(retryAfterSeconds / 60));
  return minuteCount < 60
    ? formatter.format(minuteCount, 'minute')
    : formatter.format(Math.ceil(minuteCount / 60), 'hour');
}
