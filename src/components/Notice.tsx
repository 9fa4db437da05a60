import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';

const TONE_ICONS = {
  primary: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
} satisfies Record<string, IconName>;

interface NoticeProps {
  tone?: keyof typeof TONE_ICONS;
  icon?: IconName;
  title?: string;
  message: string;
}

/** An inline message. Screen readers announce a success or an error. */
export function Notice({
  tone = 'primary',
  icon,
  title,
  message,
}: NoticeProps): ReactNode {
  const { colors } = useTheme();
  const isOutcome = tone === 'success' || tone === 'error';

  useEffect(() => {
    if (isOutcome) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [isOutcome, message]);

  return (
    <Row
      accessible
      role={isOutcome ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Icon name={icon ?? TONE_ICONS[tone]} size={20} color={tone} />
      <Column isFlexible>
        {title !== undefined && <AppText variant="label">{title}</AppText>}
        <AppText>{message}</AppText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignItems: 'flex-start',
    padding: SPACING.md,
    borderRadius: RADIUS.md,
  },
});
