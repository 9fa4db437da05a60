import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import type { IconName } from '../../components/Icon';
import { IconCircle } from '../../components/IconCircle';
import { Column, Row } from '../../components/Layout';
import { SectionCard } from '../../components/SectionCard';
import { SERVICE_ICONS } from '../../components/serviceIcons';
import { useIsServerReachable } from '../../hooks/useIsServerReachable';
import type { Door } from '../../services/endpoints/doorsApi';
import type { Tone } from '../../theme/colors';
import { RADIUS, SPACING } from '../../theme/metrics';
import { type DoorOutcome, useDoorCommand } from './useDoorCommand';

const OUTCOME_STYLES: Record<DoorOutcome, { icon: IconName; tone: Tone }> = {
  opened: { icon: 'lock-open-variant-outline', tone: 'success' },
  failed: { icon: 'alert-circle-outline', tone: 'error' },
  unconfirmed: { icon: 'help-circle-outline', tone: 'warning' },
  throttled: { icon: 'timer-sand', tone: 'error' },
};

/**
 * The outcome takes the free space beside the icon, so that no button moves
 * under a finger that is about to tap the next door.
 */
export function DoorCard({
  door,
  accessory,
}: {
  door: Door;
  accessory?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const isServerReachable = useIsServerReachable();
  const { isPending, isCoolingDown, outcome, openDoor } = useDoorCommand(door);
  const outcomeStyle = outcome && OUTCOME_STYLES[outcome];
  const outcomeText = outcome && t(`access.outcomes.${outcome}`);
  const idleLabel = t(isServerReachable ? 'access.open' : 'common.offline');
  const label = isPending ? t('access.opening') : idleLabel;

  useEffect(() => {
    if (outcomeText) {
      AccessibilityInfo.announceForAccessibility(outcomeText);
    }
  }, [outcomeText]);

  return (
    <SectionCard style={styles.card}>
      <Row>
        <IconCircle
          icon={SERVICE_ICONS[door.kind]}
          size="medium"
          {...outcomeStyle}
        />
        <Column isFlexible>
          <AppText variant="rowTitle">{door.name}</AppText>
          {outcomeStyle && (
            <AppText variant="label" color={outcomeStyle.tone}>
              {outcomeText}
            </AppText>
          )}
        </Column>
        {!outcome && accessory}
      </Row>
      <Button
        label={label}
        accessibilityLabel={`${label}: ${door.name}`}
        isLoading={isPending}
        isDisabled={isPending || isCoolingDown || !isServerReachable}
        onPress={openDoor}
      />
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, borderRadius: RADIUS.md },
});
