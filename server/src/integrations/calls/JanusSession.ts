import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { WebSocket } from 'ws';
import { z } from 'zod';
import { parseJson } from '../httpClient';
import { IntegrationError } from '../IntegrationError';

const REQUEST_TIMEOUT_MS = 5_000;
const KEEPALIVE_INTERVAL_MS = 10_000;

const sipResultSchema = z.object({
  event: z.string(),
  code: z.int().optional(),
  master_id: z.int().optional(),
  headers: z.record(z.string(), z.string()).optional(),
});

const messageSchema = z.object({
  janus: z.string(),
  transaction: z.string().optional(),
  /** The id of the handle that an event concerns. */
  sender: z.int().optional(),
  data: z.object({ id: z.int() }).optional(),
  error: z.object({ code: z.int() }).optional(),
  jsep: z.object({ sdp: z.string() }).optional(),
  plugindata: z
    .object({
      data: z.object({
        error_code: z.int().optional(),
        result: sipResultSchema.optional(),
      }),
    })
    .optional(),
});

export type JanusMessage = z.output<typeof messageSchema>;

export interface SipRequest extends Record<string, unknown> {
  request: string;
}

interface SessionListener {
  onMessage(message: JanusMessage): void;
  onClose(): void;
}

/** One Janus session on its own WebSocket. Janus destroys it with the socket. */
export class JanusSession {
  private readonly socket: WebSocket;
  private readonly replyHandlers = new Map<
    string,
    (reply: JanusMessage) => void
  >();
  private sessionId?: number;
  private keepaliveTimer?: NodeJS.Timeout;

  constructor(
    url: string,
    private readonly apiSecret: string | undefined,
    listener: SessionListener,
  ) {
    this.socket = new WebSocket(url, 'janus-protocol', {
      handshakeTimeout: REQUEST_TIMEOUT_MS,
    });
    this.socket.on('error', () => this.close());
    this.socket.on('close', () => {
      clearInterval(this.keepaliveTimer);
      listener.onClose();
    });
    this.socket.on('message', data => {
      const message = messageSchema.safeParse(parseJson(String(data))).data;
      if (message) {
        this.replyHandlers.get(message.transaction ?? '')?.(message);
        listener.onMessage(message);
      }
    });
  }

  async open(): Promise<void> {
    await once(this.socket, 'open').catch((error: NodeJS.ErrnoException) => {
      throw new IntegrationError(
        `Janus connection failed with code=${error.code ?? 'unknown'}`,
      );
    });
    this.keepaliveTimer = setInterval(
      () => this.sendRequest('keepalive').catch(() => this.close()),
      KEEPALIVE_INTERVAL_MS,
    );
    this.sessionId = await this.createResource('create');
  }

  close(): void {
    this.socket.terminate();
  }

  attachSipHandle(): Promise<number> {
    return this.createResource('attach', { plugin: 'janus.plugin.sip' });
  }

  sendSipRequest(
    handleId: number,
    body: SipRequest,
    jsep?: object,
  ): Promise<JanusMessage> {
    return this.sendRequest(
      'message',
      { handle_id: handleId, body, jsep },
      body.request,
    );
  }

  private async createResource(type: string, fields?: object): Promise<number> {
    const { data } = await this.sendRequest(type, fields);
    if (!data) {
      throw new IntegrationError(`Janus ${type} returned no id`);
    }
    return data.id;
  }

  private sendRequest(
    type: string,
    fields: object = {},
    operation: string = type,
  ): Promise<JanusMessage> {
    const transaction = randomUUID();
    let timer: NodeJS.Timeout;
    return new Promise<JanusMessage>((resolve, reject) => {
      const rejectRequest = (reason: string): void =>
        reject(new IntegrationError(`Janus ${operation} ${reason}`));
      timer = setTimeout(
        rejectRequest,
        REQUEST_TIMEOUT_MS,
        `exceeded timeoutMs=${REQUEST_TIMEOUT_MS}`,
      );
      this.replyHandlers.set(transaction, reply => {
        const errorCode =
          reply.error?.code ?? reply.plugindata?.data.error_code;
        if (errorCode) {
          rejectRequest(`returned code=${errorCode}`);
        } else if (reply.janus !== 'ack' || type === 'keepalive') {
          resolve(reply);
        }
      });
      const request = {
        ...fields,
        janus: type,
        transaction,
        session_id: this.sessionId,
        apisecret: this.apiSecret,
      };
      this.socket.send(
        JSON.stringify(request),
        error => error && rejectRequest('was not sent'),
      );
    }).finally(() => {
      clearTimeout(timer);
      this.replyHandlers.delete(transaction);
    });
  }
}
