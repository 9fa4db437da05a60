import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconCircle } from '../../components/IconCircle';
import { Column, Row } from '../../components/Layout';
import { Touchable } from '../../components/Touchable';
import type { PushMessage } from '../../platform/PushGateway';
import { useRuntime } from '../../runtime/RuntimeContext';
import {
  CONTENT_COLUMN,
  HEADER_HEIGHT,
  MIN_TOUCH_SIZE,
  OVERLAY_SHADOW,
  RADIUS,
  SPACING,
} from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { NOTIFICATION_STYLES } from './notificationStyles';
import { useOpenNotification } from './useOpenNotification';

export const BANNER_DURATION_MS = 8_000;

/** Shows the newest pushed notification over any screen, and opens a tapped one. */
export function NotificationBanner(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { pushGateway } = useRuntime();
  const [messages, setMessages] = useState<PushMessage[]>([]);
  const message = messages.at(-1);

  const openNotification = useEffectEvent(useOpenNotification());
  useEffect(
    () =>
      pushGateway.onOpen(notification => {
        setMessages([]);
        openNotification(notification);
      }),
    [pushGateway],
  );
  useEffect(
    () =>
      pushGateway.onMessage(newMessage =>
        setMessages(shownMessages => [...shownMessages, newMessage]),
      ),
    [pushGateway],
  );
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message.notification.title);
      const timer = setTimeout(() => setMessages([]), BANNER_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [message]);

  if (!message) {
    return null;
  }
  const { kind, title } = message.notification;
  const kindLabel = t(`notifications.kinds.${kind}`);
  return (
    <View
      style={[styles.overlay, { top: insets.top + HEADER_HEIGHT + SPACING.sm }]}
    >
      <View
        role="status"
        testID="notification-banner"
        style={[
          styles.banner,
          { backgroundColor: colors.card, borderColor: colors.border },
        ]}
      >
        <Touchable style={styles.content} onPress={message.open}>
          <Row>
            <IconCircle {...NOTIFICATION_STYLES[kind]} />
            <Column isFlexible>
              <AppText variant="caption" color="muted">
                {messages.length > 1
                  ? t('notifications.kindAndMore', {
                      kind: kindLabel,
                      otherCount: messages.length - 1,
                    })
                  : kindLabel}
              </AppText>
              <AppText variant="label" numberOfLines={3}>
                {title}
              </AppText>
            </Column>
          </Row>
        </Touchable>
        <Touchable
          aria-label={t('notifications.dismiss')}
          style={styles.dismissButton}
          onPress={() => setMessages([])}
        >
          <Icon name="close" size={20} color="muted" />
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    ...CONTENT_COLUMN,
    position: 'absolute',
    paddingHorizontal: SPACING.md,
  },
  banner: {
    flexDirection: 'row',
    borderWidth: 1,
    borderRadius: RADIUS.lg,
    boxShadow: OVERLAY_SHADOW,
  },
  content: { flex: 1, padding: SPACING.md, paddingRight: 0 },
  dismissButton: { width: MIN_TOUCH_SIZE, alignItems: 'center' },
});
