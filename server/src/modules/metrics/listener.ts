import fastify from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { HttpApp } from '../../http/app';
import type { ServerContext } from '../../ServerContext';
import { readDatabaseMetrics } from './databaseMetrics';

const DURATION_BUCKETS_SECONDS = [0.005, 0.025, 0.1, 0.25, 1, 2.5, 10];

function createProcessRegistry(
  app: HttpApp,
  { callGateway, database }: ServerContext,
): Registry {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });

  const addGauge = (
    name: string,
    help: string,
    getValue: () => number,
  ): Gauge =>
    new Gauge({
      name,
      help,
      registers: [registry],
      collect() {
        this.set(getValue());
      },
    });
  addGauge(
    'domivo_event_sockets',
    'Open event sockets',
    () => app.websocketServer.clients.size,
  );
  addGauge(
    'domivo_database_queue_length',
    'Statements that wait for a pool connection',
    () => database.$client.waitingCount,
  );
  if (callGateway) {
    addGauge(
      'domivo_call_gateway_connected',
      'Whether this process receives the calls of the gateway',
      () => Number(callGateway.isConnected()),
    );
  }

  const requestDurations = new Histogram({
    name: 'domivo_http_request_duration_seconds',
    help: 'Duration of completed requests, by route pattern',
    labelNames: ['method', 'route', 'status'],
    buckets: DURATION_BUCKETS_SECONDS,
    registers: [registry],
  });
  app.addHook('onResponse', (request, reply, done) => {
    requestDurations.observe(
      {
        method: request.method,
        route: request.routeOptions.url ?? 'unmatched',
        status: reply.statusCode,
      },
      reply.elapsedTime / 1000,
    );
    done();
  });
  return registry;
}

/** With METRICS_PORT, serves GET /metrics there for as long as `app` runs. */
export function enableMetrics(app: HttpApp, context: ServerContext): void {
  const { METRICS_HOST: host, METRICS_PORT: port } = context.config;
  if (port === undefined) {
    return;
  }
  const processRegistry = createProcessRegistry(app, context);
  const listener = fastify({ forceCloseConnections: true });
  listener.get('/metrics', async (_request, reply) => {
    const processText = await processRegistry.metrics();
    reply.type(processRegistry.contentType);
    return processText + (await readDatabaseMetrics(context));
  });
  app.addHook('onReady', async () => {
    await listener.listen({ host, port });
  });
  app.addHook('onClose', () => listener.close());
}
