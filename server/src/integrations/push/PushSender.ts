import type { Notification } from '@domivo/domain';

export interface PushDelivery {
  /** Its title is in the language of the user's latest sign-in. */
  notification: Notification;
  /** The tokens that the user's signed-in devices have registered. */
  deviceTokens: string[];
}

export interface PushSender {
  /** A call that rejects is repeated, so a device can get a delivery twice. */
  sendDeliveries(deliveries: PushDelivery[]): Promise<void>;
}
