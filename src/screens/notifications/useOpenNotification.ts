import type { Notification } from '@domivo/domain';
import { useNavigateInContract } from '../../navigation/ContractNavigationProvider';
import { getNotificationTarget } from '../../navigation/notificationTargets';
import { useMarkNotificationReadMutation } from '../../services/endpoints/notificationsApi';

/** Returns the function that marks a notification as read and opens its object. */
export function useOpenNotification(): (notification: Notification) => void {
  const navigateInContract = useNavigateInContract();
  const [markRead] = useMarkNotificationReadMutation();

  return notification => {
    const { id, read, refType, contractId } = notification;
    if (!read) {
      void markRead(id);
    }
    const route = getNotificationTarget(notification);
    // An important message reads the same under every contract.
    const needsContract = route && refType !== 'important_message';
    navigateInContract({
      route: route ?? { name: 'Notifications' },
      contractId: needsContract ? contractId : undefined,
    });
  };
}
