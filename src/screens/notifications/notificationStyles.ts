import type { NotificationKind } from '@domivo/domain';
import type { IconName } from '../../components/Icon';
import type { Tone } from '../../theme/colors';

export const NOTIFICATION_STYLES: Record<
  NotificationKind,
  { icon: IconName; tone: Tone }
> = {
  request_status: { icon: 'clipboard-check-outline', tone: 'primary' },
  ticket_reply: { icon: 'message-reply-text-outline', tone: 'primary' },
  offer: { icon: 'gift-outline', tone: 'success' },
  important: { icon: 'bullhorn-outline', tone: 'warning' },
  intercom_call: { icon: 'phone-missed-outline', tone: 'error' },
};
