import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../runtime/RuntimeContext';
import { Button } from './Button';

/** Leads to where a blocked permission can be granted. */
export function PhoneSettingsButton(): ReactNode {
  const { t } = useTranslation();
  const { permissions } = useRuntime().platform;
  return (
    <Button
      label={t('cameras.openPhoneSettings')}
      variant="text"
      isSmall
      onPress={permissions.openSettings}
    />
  );
}
