import type { Notification } from '@domivo/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CardButton } from '../../components/CardButton';
import { IconCircle } from '../../components/IconCircle';
import { Column } from '../../components/Layout';
import { useAccount } from '../../hooks/useAccount';
import { useFormatter } from '../../hooks/useFormatter';
import { RADIUS } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { NOTIFICATION_STYLES } from './notificationStyles';

interface NotificationRowProps {
  notification: Notification;
  onPress(): void;
}

export function NotificationRow({
  notification: { kind, title, read, at, contractId },
  onPress,
}: NotificationRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { contracts } = useAccount();
  const { formatDateTime } = useFormatter();
  const { icon, tone } = NOTIFICATION_STYLES[kind];
  const number = contracts.find(({ id }) => id === contractId)?.number;
  const caption =
    contracts.length > 1 && number
      ? `${formatDateTime(at)} · ${t('common.contractNumber', { number }).replace(' ', '\u00a0')}`
      : formatDateTime(at);
  const description = `${t(`notifications.kinds.${kind}`)}: ${title}, ${caption}`;

  return (
    <CardButton
      aria-label={
        read ? description : t('notifications.unreadLabel', { description })
      }
      onPress={onPress}
    >
      <IconCircle icon={icon} tone={read ? 'muted' : tone} />
      <Column isFlexible gap="xs">
        <AppText variant={read ? 'body' : 'label'}>{title}</AppText>
        <AppText variant="caption" color="muted">
          {caption}
        </AppText>
      </Column>
      <View style={[styles.dot, !read && { backgroundColor: colors.accent }]} />
    </CardButton>
  );
}

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, borderRadius: RADIUS.round },
});
