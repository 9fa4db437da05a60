import underPressure from '@fastify/under-pressure';
import type { ServerContext } from '../ServerContext';
import type { HttpApp } from './app';
import { ProblemError } from './problems';

/** What opening a door or answering a call needs, with the app's probe. */
const ESSENTIAL_ROUTE_PREFIXES = [
  '/auth/refresh',
  '/barriers',
  '/calls/',
  '/doors/',
  '/events',
  '/health',
  '/intercoms',
  '/plate-events/',
  '/ready',
  '/staff/guard-barriers',
];

const SAMPLE_INTERVAL_MS = 1_000;
const RETRY_AFTER_SECONDS = 5;

function isEssentialRoute(routePattern = ''): boolean {
  return ESSENTIAL_ROUTE_PREFIXES.some(prefix =>
    routePattern.startsWith(prefix),
  );
}

/** Refuses the other routes, before any work, while the process is overloaded. */
export async function enableLoadShedding(
  app: HttpApp,
  { config, database }: ServerContext,
): Promise<void> {
  const maxDelayMs = config.OVERLOAD_EVENT_LOOP_DELAY_MS || Infinity;
  const maxQueueLength = config.OVERLOAD_DATABASE_QUEUE_LENGTH || Infinity;
  // service_unavailable would make the app disable its door buttons.
  const problem = new ProblemError(
    'server_overloaded',
    'the load exceeds OVERLOAD_EVENT_LOOP_DELAY_MS or OVERLOAD_DATABASE_QUEUE_LENGTH',
    { retryAfterSeconds: RETRY_AFTER_SECONDS },
  );
  await app.register(underPressure, { sampleInterval: SAMPLE_INTERVAL_MS });

  // Start-up blocks the event loop, so a sample that overlaps it is ignored.
  let firstValidSampleTime = Infinity;
  app.addHook('onListen', async () => {
    firstValidSampleTime = performance.now() + 2 * SAMPLE_INTERVAL_MS;
  });

  app.addHook('onRequest', (request, _reply, done) => {
    const isOverloaded =
      database.$client.waitingCount > maxQueueLength ||
      (app.memoryUsage().eventLoopDelay > maxDelayMs &&
        performance.now() > firstValidSampleTime);
    done(
      isOverloaded && !isEssentialRoute(request.routeOptions.url)
        ? problem
        : undefined,
    );
  });
}
