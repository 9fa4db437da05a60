import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { CONNECTION_OPTIONS } from '../../database/connection';
import type { CallGateway } from '../../integrations/calls/CallGateway';
import type { ServerContext } from '../../ServerContext';
import { GatewayRelay } from './GatewayRelay';
import { CALL_CHANNEL, disconnectActiveCalls } from './transitions';

const ELECTION_INTERVAL_MS = 1_000;

/** PostgreSQL releases the lock about 10 s after the leader's host fails. */
const KEEPALIVE_OPTIONS =
  '-c tcp_keepalives_idle=4 -c tcp_keepalives_interval=2 -c tcp_keepalives_count=3';

/**
 * Elects the one server process that connects to the call gateway. The leader
 * holds an advisory lock, and listens for changed calls on the same database
 * connection, so it cannot lose one without the other.
 */
export class GatewayLeadership {
  private readonly stopController = new AbortController();
  private electionLoop?: Promise<void>;
  private client?: pg.Client;
  private isLeader = false;
  private isClientLost = false;
  private relay?: GatewayRelay;

  constructor(
    private readonly context: ServerContext,
    private readonly gateway: CallGateway,
  ) {}

  async start(): Promise<void> {
    await this.runElection();
    this.electionLoop = this.repeatElection();
  }

  async stop(): Promise<void> {
    this.stopController.abort();
    await this.electionLoop;
    await this.resign();
  }

  private async repeatElection(): Promise<void> {
    const { signal } = this.stopController;
    while (
      await sleep(ELECTION_INTERVAL_MS, true, { signal }).catch(() => false)
    ) {
      await this.runElection();
    }
  }

  private async runElection(): Promise<void> {
    try {
      if (this.isClientLost) {
        await this.resign();
      }
      this.client ??= await this.connectClient();
      this.isLeader ||= await this.acquireLock(this.client);
      if (this.isLeader && !this.relay?.isConnected) {
        await this.reconnectGateway();
      }
    } catch (error) {
      this.context.logger.warn({ err: error }, 'call gateway is not connected');
    }
  }

  private async connectClient(): Promise<pg.Client> {
    const client = new pg.Client({
      ...CONNECTION_OPTIONS,
      connectionString: this.context.config.DATABASE_URL,
      application_name: CALL_CHANNEL,
      options: KEEPALIVE_OPTIONS,
    });
    client.on('error', () => {
      if (client === this.client) {
        this.isClientLost = true;
        // A refresh of this session's registration would replace the next leader's.
        void this.relay?.close();
      }
    });
    client.on('notification', ({ payload = '' }) =>
      this.relay?.scheduleReconciliation(payload),
    );
    await client.connect();
    return client;
  }

  private async acquireLock(client: pg.Client): Promise<boolean> {
    const { rowCount } = await client.query(
      'select where pg_try_advisory_lock(hashtext($1))',
      [CALL_CHANNEL],
    );
    if (rowCount) {
      await client.query(`listen ${CALL_CHANNEL}`);
    }
    return Boolean(rowCount);
  }

  private async reconnectGateway(): Promise<void> {
    await this.relay?.close();
    // The gateway has ended the calls of the previous connection.
    await disconnectActiveCalls(this.context);
    this.relay = new GatewayRelay(this.context);
    await this.relay.connect(this.gateway);
  }

  private async resign(): Promise<void> {
    const { client } = this;
    this.client = undefined;
    this.isLeader = false;
    this.isClientLost = false;
    await this.relay?.close();
    await client?.end();
  }
}
