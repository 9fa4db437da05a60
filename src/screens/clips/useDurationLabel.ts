import { useTranslation } from 'react-i18next';

/** Returns the function that words a duration, as in "2 min 30 s". */
export function useDurationLabel(): (durationSeconds: number) => string {
  const { t } = useTranslation();
  return durationSeconds => {
    const minuteCount = Math.floor(durationSeconds / 60);
    const secondCount = durationSeconds % 60;
    return [
      minuteCount > 0 && t('clips.minutes', { minuteCount }),
      secondCount > 0 && t('clips.seconds', { secondCount }),
    ]
      .filter(Boolean)
      .join(' ');
  };
}
