import {
  MAX_PAGE_SIZE,
  type Notification,
  notificationPageSchema,
  type Page,
} from '@domivo/domain';
import { z } from 'zod';
import type { ApiClient } from '../services/apiClient';
import { Emitter } from '../utils/Emitter';
import type { PushConnection, PushGateway, PushMessage } from './PushGateway';

interface InboxCursor {
  userId: string;
  /** Every notification up to this one has been handled. */
  sequence: number;
}

/** Returns the notifications after `afterSequence`, oldest first. */
async function fetchLaterNotifications(
  apiClient: ApiClient,
  afterSequence: number,
): Promise<Notification[]> {
  const notifications: Notification[] = [];
  let cursor: string | null = null;
  do {
    const page = (await apiClient.sendRequest({
      url: '/notifications',
      params: { afterSequence, cursor, limit: MAX_PAGE_SIZE },
      responseSchema: notificationPageSchema,
    })) as Page<Notification>;
    notifications.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return notifications.reverse();
}

/**
 * The PushGateway on the app's own WebSocket. An event only says how far the
 * inbox has advanced, and the messages are read from the inbox. So a lost,
 * repeated or reordered event neither loses nor repeats a message.
 */
export function createSocketPushGateway(
  connection: PushConnection,
): PushGateway {
  const { apiClient } = connection;
  const messages = new Emitter<PushMessage>();
  const openedNotifications = new Emitter<Notification>();
  let currentCursor: InboxCursor | undefined;
  let lastDelivery: Promise<unknown> = Promise.resolve();

  async function deliverMessages(
    cursor: InboxCursor,
    sequence: number,
  ): Promise<void> {
    if (sequence <= cursor.sequence) {
      return;
    }
    const notifications = await fetchLaterNotifications(
      apiClient,
      cursor.sequence,
    );
    cursor.sequence = Math.max(sequence, notifications.at(-1)?.sequence ?? 0);
    for (const notification of notifications) {
      // Another user can have signed in during the request.
      if (!notification.read && cursor === currentCursor) {
        messages.emit({
          notification,
          open: () => openedNotifications.emit(notification),
        });
      }
    }
  }

  connection.subscribeToInbox(({ userId, sequence, isNew }) => {
    if (currentCursor?.userId !== userId) {
      currentCursor = { userId, sequence: isNew ? sequence - 1 : sequence };
    }
    const cursor = currentCursor;
    // A failure leaves the cursor unchanged, so the next position repeats it.
    lastDelivery = lastDelivery.then(() =>
      Promise.allSettled([deliverMessages(cursor, sequence)]),
    );
  });

  return {
    async register(token) {
      await apiClient.sendRequest({
        method: 'PUT',
        url: '/notifications/device',
        body: { token },
        responseSchema: z.unknown(),
      });
    },
    onMessage: listener => messages.subscribe(listener),
    onOpen: listener => openedNotifications.subscribe(listener),
  };
}
