import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { useAccount } from '../../hooks/useAccount';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';

const MAX_BADGE_COUNT = 99;

/** The header action that opens the inbox, with the unread count. */
export function InboxButton(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { unreadCount } = useAccount().inbox;

  return (
    <View>
      <IconButton
        icon="bell-outline"
        label={
          unreadCount > 0
            ? t('notifications.titleWithCount', { unreadCount })
            : t('notifications.title')
        }
        onPress={() => navigation.navigate('Notifications')}
      />
      {unreadCount > 0 && (
        <View
          aria-hidden
          style={[
            styles.badge,
            { backgroundColor: colors.accent, borderColor: colors.bar },
          ]}
        >
          <AppText variant="chip" color="onAccent" allowFontScaling={false}>
            {unreadCount > MAX_BADGE_COUNT
              ? `${MAX_BADGE_COUNT}+`
              : unreadCount}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -5,
    right: -7,
    minWidth: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderWidth: 2,
    borderRadius: RADIUS.round,
    pointerEvents: 'none',
  },
});
