import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { QueryState } from '../../components/QueryState';
import { ListScreen } from '../../components/screen/ListScreen';
import { useAccount } from '../../hooks/useAccount';
import { useRefresh } from '../../hooks/useRefresh';
import { useResultToast } from '../../hooks/useResultToast';
import type { RootScreenProps } from '../../navigation/routes';
import {
  useGetNotificationsInfiniteQuery,
  useMarkInboxReadMutation,
} from '../../services/endpoints/notificationsApi';
import { listPageItems } from '../../services/paging';
import { NotificationRow } from './NotificationRow';
import { useOpenNotification } from './useOpenNotification';

export function NotificationsScreen({
  navigation,
}: RootScreenProps<'Notifications'>): ReactNode {
  const { t } = useTranslation();
  const showResult = useResultToast();
  const account = useAccount();
  const { unreadCount } = account.inbox;
  const query = useGetNotificationsInfiniteQuery();
  const refresh = useRefresh([query, account.query]);
  const [markInboxRead, { isLoading }] = useMarkInboxReadMutation();
  const openNotification = useOpenNotification();
  const notifications = listPageItems(query);
  const lastSequence = notifications[0]?.sequence ?? 0;

  async function markAllRead(): Promise<void> {
    showResult(await markInboxRead({ lastSequence }));
  }

  const summary =
    unreadCount > 0
      ? t('notifications.unreadCount', { unreadCount })
      : t('notifications.allRead');

  return (
    <ListScreen
      title={t('notifications.title')}
      subtitle={notifications.length > 0 ? summary : undefined}
      headerAction={
        notifications.length > 0 && (
          <IconButton
            icon="check-all"
            label={t('notifications.markAllRead')}
            isDisabled={unreadCount === 0}
            isLoading={isLoading}
            onPress={markAllRead}
          />
        )
      }
      refresh={refresh}
      items={notifications}
      paging={query}
      renderItem={notification => (
        <NotificationRow
          notification={notification}
          onPress={() => openNotification(notification)}
        />
      )}
    >
      <QueryState
        query={query}
        emptyState={{
          isEmpty: notifications.length === 0,
          icon: 'bell-outline',
          title: t('notifications.emptyTitle'),
          message: t('notifications.emptyMessage'),
          action: {
            label: t('notifications.openSettings'),
            onPress: () => navigation.navigate('Profile'),
          },
        }}
      />
    </ListScreen>
  );
}
