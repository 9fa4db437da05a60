import type { Language } from '@domivo/domain';
import { mdiAlertCircleOutline } from '@mdi/js';
import type { VNode } from 'preact';
import { useContext } from 'preact/hooks';
import { formatRetryTime } from '../i18n/durations';
import { LanguageContext, TRANSLATIONS } from '../i18n/translations';
import { Icon } from '../layout/Icon';
import type { RequestFailure } from './postJson';

interface FailureAlertProps {
  failure: RequestFailure;
}

function describeFailure(
  { code, retryAfterSeconds }: RequestFailure,
  language: Language,
): string {
  const messages = TRANSLATIONS[language].requestErrors;
  switch (code) {
    case 'network_error':
      return messages.network;
    case 'timeout':
      return messages.timeout;
    case 'sms_unavailable':
      return messages.smsUnavailable;
    case 'too_many_requests':
      return messages.formatTooManyRequests(
        retryAfterSeconds === undefined
          ? undefined
          : formatRetryTime(retryAfterSeconds, language),
      );
    default:
      return messages.unexpected;
  }
}

export function FailureAlert({ failure }: FailureAlertProps): VNode {
  const language = useContext(LanguageContext);
  return (
    <p class="failure-alert" role="alert">
      <Icon path={mdiAlertCircleOutline} />
      {describeFailure(failure, language)}
    </p>
  );
}
