import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { Logo } from '../../components/Logo';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/screen/Screen';
import { SignOutButton } from '../../components/SignOutButton';
import { operatorConfig } from '../../config/operatorConfig';
import { useIncomingCall } from '../../hooks/useIncomingCall';
import { appUnlocked } from '../../store/appLockSlice';
import { useAppDispatch } from '../../store/hooks';
import { useDeviceAuthentication } from './useDeviceAuthentication';

export function LockScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasCall = useIncomingCall() !== null;
  const { authenticateUser, errorMessage, isPending } =
    useDeviceAuthentication();
  const { name } = operatorConfig;

  async function unlockApp(): Promise<void> {
    if (await authenticateUser(t('appLock.prompt', { name }))) {
      dispatch(appUnlocked());
    }
  }

  const handleLock = useEffectEvent(() => {
    Keyboard.dismiss();
    // The system's prompt would cover the call's controls.
    if (!hasCall) {
      void unlockApp();
    }
  });
  useEffect(() => handleLock(), []);

  return (
    <Screen hasHeader={false}>
      <Column gap="md" style={styles.message}>
        <Logo size={88} />
        <AppText role="heading" variant="pageTitle" isCentered>
          {t('appLock.locked', { name })}
        </AppText>
        <AppText variant="subtitle" color="muted" isCentered>
          {t('appLock.instruction')}
        </AppText>
      </Column>
      {errorMessage !== undefined && (
        <Notice tone="error" message={errorMessage} />
      )}
      <Button
        label={t('appLock.unlock')}
        isLoading={isPending}
        onPress={unlockApp}
      />
      <Column>
        <AppText color="muted" isCentered>
          {t('appLock.recovery')}
        </AppText>
        <SignOutButton variant="text" />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
