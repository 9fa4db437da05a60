import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconCircle } from '../../components/IconCircle';
import { Column, Row } from '../../components/Layout';
import { Logo } from '../../components/Logo';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/screen/Screen';
import { SectionCard } from '../../components/SectionCard';
import { VersionLine } from '../../components/VersionLine';
import { operatorConfig } from '../../config/operatorConfig';
import { useLanguage } from '../../hooks/useLanguage';
import { useRuntime } from '../../runtime/RuntimeContext';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { HelpLinks } from '../help/HelpLinks';
import { PreferenceToggles } from './PreferenceToggles';

const SIGN_IN_METHODS = [
  { id: 'password', icon: 'file-key-outline' },
  { id: 'phone', icon: 'message-text-outline' },
] as const;

/** A lower window shows the button only if a notice replaces the methods. */
const FULL_CARD_MIN_HEIGHT = 700;

export function SignInScreen({
  isSessionExpired,
}: {
  isSessionExpired: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const { apiUrl, platform, session } = useRuntime();
  const language = useLanguage();
  const [status, setStatus] = useState<'idle' | 'pending' | 'failed'>('idle');
  const { height } = useWindowDimensions();
  const hasNotice = status === 'failed' || isSessionExpired;
  const showsMethods = !hasNotice || height >= FULL_CARD_MIN_HEIGHT;

  async function signIn(): Promise<void> {
    setStatus('pending');
    try {
      const tokenPair = await platform.browser.signIn({
        authorizationEndpoint: `${apiUrl}/auth/authorize`,
        tokenEndpoint: `${apiUrl}/auth/token`,
        parameters: {
          ui_locales: language,
          theme: scheme,
          device_name: platform.deviceInfo.getDeviceName(),
        },
      });
      if (tokenPair) {
        await session.signIn(tokenPair);
      }
      setStatus('idle');
    } catch {
      setStatus('failed');
    }
  }

  return (
    <Screen hasHeader={false}>
      <PreferenceToggles />
      <Column gap="xxl" style={styles.main}>
        <Column gap="sm" style={styles.brand}>
          <Logo size={88} />
          <AppText role="heading" variant="display" isCentered>
            {operatorConfig.name}
          </AppText>
          <AppText variant="subtitle" color="muted" isCentered>
            {t('auth.tagline')}
          </AppText>
        </Column>
        <SectionCard
          title={showsMethods ? t('auth.methodsTitle') : undefined}
          style={[styles.card, { borderColor: colors.border }]}
        >
          {showsMethods &&
            SIGN_IN_METHODS.map(({ id, icon }) => (
              <Row key={id}>
                <IconCircle icon={icon} tone="muted" />
                <AppText>{t(`auth.methods.${id}`)}</AppText>
              </Row>
            ))}
          {status === 'failed' ? (
            <Notice tone="error" message={t('auth.signInFailed')} />
          ) : (
            isSessionExpired && <Notice message={t('auth.sessionExpired')} />
          )}
          <Button
            label={t('auth.signIn')}
            isLoading={status === 'pending'}
            onPress={signIn}
          />
        </SectionCard>
      </Column>
      <Column>
        <HelpLinks />
        <VersionLine />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  main: { flexGrow: 1, justifyContent: 'center' },
  brand: { alignItems: 'center' },
  card: { gap: SPACING.lg, borderWidth: 1, borderRadius: RADIUS.xl },
});
