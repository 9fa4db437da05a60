import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import type { IconName } from '../../components/Icon';
import { IconCircle } from '../../components/IconCircle';
import { Column } from '../../components/Layout';
import type { Tone } from '../../theme/colors';
import { GUTTER } from '../../theme/metrics';
import type { CallOutcome } from './CallSession';

const OUTCOME_STYLES: Record<CallOutcome, { icon: IconName; tone: Tone }> = {
  missed: { icon: 'phone-missed-outline', tone: 'error' },
  answeredElsewhere: { icon: 'cellphone-check', tone: 'primary' },
  doorOpened: { icon: 'door-open', tone: 'success' },
  forwarded: { icon: 'phone-forward-outline', tone: 'primary' },
  ended: { icon: 'phone-hangup-outline', tone: 'muted' },
  failed: { icon: 'phone-alert-outline', tone: 'warning' },
};

export function CallOutcomeMessage({
  outcome,
}: {
  outcome: CallOutcome;
}): ReactNode {
  const { t } = useTranslation();
  const message = t(`calls.outcomes.${outcome}`);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <Column isFlexible gap="xl" style={styles.container}>
      <IconCircle size="large" {...OUTCOME_STYLES[outcome]} />
      <AppText role="alert" variant="resultTitle" isCentered>
        {message}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: GUTTER,
  },
});
