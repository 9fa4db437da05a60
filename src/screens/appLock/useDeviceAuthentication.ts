import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { AuthenticationResult } from '../../platform/DeviceAuthenticator';
import { useRuntime } from '../../runtime/RuntimeContext';

interface DeviceAuthentication {
  isPending: boolean;
  /** Explains the latest attempt, unless it succeeded or was cancelled. */
  errorMessage: string | undefined;
  /** Shows the system's prompt. Resolves to whether the user passed it. */
  authenticateUser(title: string): Promise<boolean>;
}

export function useDeviceAuthentication(): DeviceAuthentication {
  const { t } = useTranslation();
  const { deviceAuthenticator } = useRuntime().platform;
  const [status, setStatus] = useState<AuthenticationResult | 'pending'>();

  return {
    isPending: status === 'pending',
    errorMessage:
      status === 'failed' || status === 'unavailable'
        ? t(`appLock.errors.${status}`)
        : undefined,
    async authenticateUser(title) {
      if (status === 'pending') {
        return false;
      }
      setStatus('pending');
      const result = await deviceAuthenticator.authenticateUser({
        title,
        cancel: t('common.cancel'),
      });
      setStatus(result);
      return result === 'authenticated';
    },
  };
}
