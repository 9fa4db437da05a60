import type { Notification } from '@domivo/domain';
import type { Transaction } from '../../database/connection';

export interface PushDelivery {
  /** Its title is in the language of the user's latest sign-in. */
  notification: Notification;
  /** The tokens that the user's signed-in devices have registered. */
  deviceTokens: string[];
}

export interface PushSender {
  /**
   * `transaction` creates the notifications, so nothing may reach a device before
   * it commits. A sender that calls a vendor enqueues a job in it.
   */
  sendDeliveries(
    transaction: Transaction,
    deliveries: PushDelivery[],
  ): Promise<void>;
}
