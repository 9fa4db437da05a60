import type { Notification, NotificationRefType } from '@domivo/domain';
import type { RouteTarget } from './routes';

type TargetFactory = (refId: string) => RouteTarget;

/** The screen that a tap opens, once the notification's contract is selected. */
const NOTIFICATION_TARGETS: Record<NotificationRefType, TargetFactory> = {
  membership: () => ({ name: 'Complex' }),
  notice: noticeId => ({ name: 'Notice', params: { noticeId } }),
  request: requestId => ({ name: 'RequestDetail', params: { requestId } }),
  ticket: ticketId => ({ name: 'Ticket', params: { ticketId } }),
  call: () => ({ name: 'DoorLog' }),
  important_message: messageId => ({
    name: 'ImportantMessage',
    params: { messageId },
  }),
  outage: () => ({ name: 'Tabs', params: { screen: 'Home' } }),
  charge_reminder: () => ({ name: 'Pay' }),
  offer: offerId => ({ name: 'Offer', params: { offerId } }),
  payment: paymentId => ({ name: 'PaymentResult', params: { paymentId } }),
};

/** Returns undefined for a `refType` that only a later version of the app knows. */
export function getNotificationTarget({
  refType,
  refId,
}: Notification): RouteTarget | undefined {
  const targets: Partial<Record<string, TargetFactory>> = NOTIFICATION_TARGETS;
  return targets[refType]?.(refId);
}
