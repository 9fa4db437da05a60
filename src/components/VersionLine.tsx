import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../runtime/RuntimeContext';
import { AppText } from './AppText';

export function VersionLine(): ReactNode {
  const { t } = useTranslation();
  const version = useRuntime().platform.deviceInfo.getAppVersion();
  return (
    <AppText variant="caption" color="muted" isCentered>
      {t('common.version', { version })}
    </AppText>
  );
}
