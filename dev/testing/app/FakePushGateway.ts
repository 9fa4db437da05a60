import type { Notification } from '@domivo/domain';
import type {
  PushGateway,
  PushMessage,
} from '../../../src/platform/PushGateway';
import { Emitter } from '../../../src/utils/Emitter';
import { CONTRACT_ID, SERVER_TIME, USER_ID } from './fixtures';

export function createNotification(
  sequence: number,
  overrides = {},
): Notification {
  return {
    id: String(sequence),
    userId: USER_ID,
    contractId: CONTRACT_ID,
    sequence,
    kind: 'important',
    refType: 'important_message',
    refId: CONTRACT_ID,
    title: `Notification ${sequence}`,
    read: false,
    at: SERVER_TIME,
    ...overrides,
  };
}

/** A PushGateway without a server. A test emits its events. */
export class FakePushGateway implements PushGateway {
  registeredTokens: string[] = [];

  private messageCount = 0;
  private messages = new Emitter<PushMessage>();
  private openedNotifications = new Emitter<Notification>();

  async register(token: string) {
    this.registeredTokens.push(token);
  }

  onMessage(listener: (message: PushMessage) => void) {
    return this.messages.subscribe(listener);
  }

  onOpen(listener: (notification: Notification) => void) {
    return this.openedNotifications.subscribe(listener);
  }

  emitMessage(overrides = {}) {
    this.messageCount += 1;
    const notification = createNotification(this.messageCount, overrides);
    this.messages.emit({
      notification,
      open: () => this.emitOpen(notification),
    });
  }

  /** A tap on a notification, as in the system's tray. */
  emitOpen(notification: Notification) {
    this.openedNotifications.emit(notification);
  }

  emitRequestStatus(refId: string) {
    this.emitMessage({
      kind: 'request_status',
      refType: 'request',
      refId,
      title: 'Your request is done',
    });
  }

  emitTicketReply(refId: string) {
    this.emitMessage({
      kind: 'ticket_reply',
      refType: 'ticket',
      refId,
      title: 'Support has replied',
    });
  }

  emitIntercomCall(refId: string) {
    this.emitMessage({
      kind: 'intercom_call',
      refType: 'call',
      refId,
      title: 'Missed intercom call',
    });
  }
}
