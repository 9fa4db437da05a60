import type { Notification } from '@domivo/domain';
import type { ApiClient } from '../services/apiClient';

export interface PushMessage {
  notification: Notification;
  /** Reports a tap on the app's banner to the listeners of `onOpen`. */
  open(): void;
}

/** `onMessage` and `onOpen` return the function that unsubscribes. */
export interface PushGateway {
  /** Stores `token` on the server as the address of this device. */
  register(token: string): Promise<void>;
  /** Reports each notification that arrives while the app runs, once. */
  onMessage(listener: (message: PushMessage) => void): () => void;
  /** Reports a tap on a pushed notification. */
  onOpen(listener: (notification: Notification) => void): () => void;
}

/** The newest notification that the server is known to hold for a user. */
export interface InboxPosition {
  userId: string;
  sequence: number;
  /** True in an event about that notification; false in a summary of the inbox. */
  isNew: boolean;
}

/** The app's connection to its server, which a gateway shares. */
export interface PushConnection {
  apiClient: ApiClient;
  subscribeToInbox(listener: (position: InboxPosition) => void): void;
}
