/**
 * Types of the object that a notification's `refId` identifies. Each has an
 * entry in the app's src/navigation/notificationTargets.ts.
 */
export const NOTIFICATION_REF_TYPES = [
  'call',
  'payment',
  'important_message',
  'offer',
  'request',
  'ticket',
  'membership',
  'notice',
  'outage',
  'charge_reminder',
] as const;

export type NotificationRefType = (typeof NOTIFICATION_REF_TYPES)[number];
