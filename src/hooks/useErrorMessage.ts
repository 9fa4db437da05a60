import { useTranslation } from 'react-i18next';
import { toApiError } from '../services/apiError';

/** Returns the function that words a failed request for the user. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();

  return error => {
    const { code, retryAfterSeconds } = toApiError(error);
    if (code !== 'too_many_requests' || !retryAfterSeconds) {
      return t(`errors.${code}`);
    }
    const minuteCount = Math.ceil(retryAfterSeconds / 60);
    return minuteCount <= 60
      ? t('errors.retryInMinutes', { count: minuteCount })
      : t('errors.retryInHours', { count: Math.ceil(minuteCount / 60) });
  };
}
