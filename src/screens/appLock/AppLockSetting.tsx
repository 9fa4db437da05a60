import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { SectionCard } from '../../components/SectionCard';
import { SwitchRow } from '../../components/SwitchRow';
import { appLockToggled } from '../../store/appLockSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useDeviceAuthentication } from './useDeviceAuthentication';

export function AppLockSetting(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isEnabled = useAppSelector(state => state.appLock.isEnabled);
  const { authenticateUser, errorMessage } = useDeviceAuthentication();

  async function toggleLock(isOn: boolean): Promise<void> {
    if (
      await authenticateUser(t(isOn ? 'appLock.turnOn' : 'appLock.turnOff'))
    ) {
      dispatch(appLockToggled(isOn));
    }
  }

  return (
    <SectionCard>
      <SwitchRow
        label={t('appLock.title')}
        description={t('appLock.description')}
        isOn={isEnabled}
        onChange={toggleLock}
      />
      {errorMessage !== undefined && (
        <Notice tone="error" message={errorMessage} />
      )}
    </SectionCard>
  );
}
