import pg from 'pg';
import type { Logger } from 'pino';
import { CONNECTION_OPTIONS } from '../../database/connection';
import { type ChannelMessage, EVENT_CHANNEL } from './channel';

const RECONNECT_DELAY_MS = 1_000;

interface ChannelCallbacks {
  onMessage(message: ChannelMessage): void;
  /** Messages published from now until the reconnection are lost. */
  onDisconnect(): void;
}

/** Holds a LISTEN connection and reopens it when it is lost. */
export class ChannelListener {
  isListening = false;
  private isStopped = false;
  private client?: pg.Client;
  private reconnectTimer?: NodeJS.Timeout;

  constructor(
    private readonly databaseUrl: string,
    private readonly logger: Logger,
    private readonly callbacks: ChannelCallbacks,
  ) {}

  async start(): Promise<void> {
    const client = new pg.Client({
      ...CONNECTION_OPTIONS,
      connectionString: this.databaseUrl,
      application_name: EVENT_CHANNEL,
    });
    this.client = client;
    client.on('error', error => this.scheduleReconnection(client, error));
    client.on('notification', ({ payload = '' }) =>
      this.callbacks.onMessage(JSON.parse(payload)),
    );
    try {
      await client.connect();
      await client.query(`listen ${EVENT_CHANNEL}`);
      this.isListening = true;
    } catch (error) {
      this.scheduleReconnection(client, error);
    }
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.reconnectTimer);
    await this.client?.end();
  }

  private scheduleReconnection(client: pg.Client, error: unknown): void {
    if (this.isStopped || client !== this.client) {
      return;
    }
    this.logger.warn({ err: error }, 'event channel connection lost');
    this.client = undefined;
    this.isListening = false;
    this.callbacks.onDisconnect();
    void client.end();
    this.reconnectTimer = setTimeout(() => this.start(), RECONNECT_DELAY_MS);
  }
}
