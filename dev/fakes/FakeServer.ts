import type { AddressInfo } from 'node:net';
import fastify, { type FastifyInstance, type FastifyRequest } from 'fastify';

/**
 * `error`: the response is 503 and the request has no effect.
 * `timeout`: the request takes effect and no response is sent.
 */
export const FAULT_MODES = ['none', 'error', 'timeout'] as const;

export type FaultMode = (typeof FAULT_MODES)[number];

/** An HTTP server that speaks a vendor's protocol, with fault injection. */
export abstract class FakeServer {
  faultMode: FaultMode = 'none';
  /** The origin; empty until `start` resolves. */
  url = '';
  /** `faultMode` does not affect a route that is registered directly here. */
  protected readonly app: FastifyInstance = fastify({
    forceCloseConnections: true,
  });

  /** Returns the adapter's required environment variables. */
  abstract getEnvironment(): Record<string, string>;

  protected abstract registerApiRoutes(api: FastifyInstance): void;

  async start({
    host = '127.0.0.1',
    port = 0,
  }: { host?: string; port?: number } = {}): Promise<void> {
    this.app.register(async api => {
      this.registerFaultHooks(api);
      this.registerApiRoutes(api);
    });
    await this.app.listen({ host, port });
    const address = this.app.server.address() as AddressInfo;
    this.url = `http://${host}:${address.port}`;
  }

  async close(): Promise<void> {
    await this.app.close();
  }

  private registerFaultHooks(api: FastifyInstance): void {
    const unansweredRequests = new WeakSet<FastifyRequest>();
    api.addHook('onRequest', async (request, reply) => {
      if (this.faultMode === 'error') {
        return reply.code(503).send('Service Unavailable');
      }
      if (this.faultMode === 'timeout') {
        unansweredRequests.add(request);
      }
    });
    api.addHook('onSend', (request, _reply, _payload, done) => {
      if (!unansweredRequests.has(request)) {
        done();
      }
    });
  }
}
