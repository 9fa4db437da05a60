import {
  type ServerEvent,
  serverEventSchema,
  type SocketAuthentication,
  UNAUTHORIZED_CLOSE_CODE,
} from '@domivo/domain';
import type { Session } from './Session';

const INITIAL_RECONNECT_DELAY_MS = 2_000;
const MAX_RECONNECT_DELAY_MS = 60_000;

export interface EventSocketListener {
  onEvent(event: ServerEvent): void;
  /** The socket is ready after an interval in which events were not received. */
  onReconnect(): void;
}

/** Exponential backoff. The jitter spreads the load after a server restart. */
function getReconnectDelayMs(failureCount: number): number {
  const maxDelayMs = Math.min(
    INITIAL_RECONNECT_DELAY_MS * 2 ** failureCount,
    MAX_RECONNECT_DELAY_MS,
  );
  return (maxDelayMs * (1 + Math.random())) / 2;
}

/** Returns null for an event that only a later version of the app knows. */
function parseEvent(message: string): ServerEvent | null {
  try {
    return serverEventSchema.parse(JSON.parse(message));
  } catch {
    return null;
  }
}

/** The server's event stream. It reconnects until `disconnect` is called. */
export class EventSocket {
  private socket: WebSocket | null = null;
  private reconnectTimer?: ReturnType<typeof setTimeout>;
  private attemptCount = 0;
  private failureCount = 0;

  constructor(
    private readonly apiUrl: string,
    private readonly session: Session,
    private readonly listener: EventSocketListener,
  ) {}

  /** Connects without delay, unless a connection exists. */
  connect(): void {
    if (this.socket) {
      return;
    }
    clearTimeout(this.reconnectTimer);
    const socket = new WebSocket(
      `${this.apiUrl.replace(/^http/, 'ws')}/events`,
    );
    let accessToken: string | undefined;
    this.socket = socket;
    this.attemptCount += 1;

    socket.onopen = async () => {
      try {
        accessToken = await this.session.getAccessToken();
        const message: SocketAuthentication = {
          type: 'authenticate',
          accessToken,
        };
        socket.send(JSON.stringify(message));
      } catch {
        socket.close();
      }
    };
    socket.onmessage = ({ data }) => this.handleMessage(data);
    socket.onclose = ({ code }) => {
      this.socket = null;
      this.scheduleReconnect();
      if (code === UNAUTHORIZED_CLOSE_CODE && accessToken) {
        // A refusal ends the session; the next attempt repeats other failures.
        void Promise.allSettled([this.session.replaceAccessToken(accessToken)]);
      }
    };
  }

  disconnect(): void {
    clearTimeout(this.reconnectTimer);
    if (this.socket) {
      this.socket.onmessage = null;
      this.socket.onclose = null;
      this.socket.close();
      this.socket = null;
    }
  }

  private scheduleReconnect(): void {
    this.reconnectTimer = setTimeout(
      () => this.connect(),
      getReconnectDelayMs(this.failureCount),
    );
    this.failureCount += 1;
  }

  private handleMessage(message: string): void {
    const event = parseEvent(message);
    if (event?.type === 'ready') {
      this.failureCount = 0;
      if (this.attemptCount > 1) {
        this.listener.onReconnect();
      }
    } else if (event) {
      this.listener.onEvent(event);
    }
  }
}
