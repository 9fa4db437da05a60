import { randomUUID } from 'node:crypto';
import rateLimit from '@fastify/rate-limit';
import websocket from '@fastify/websocket';
import fastify, {
  type FastifyBaseLogger,
  type FastifyInstance,
  LogController,
  type RawReplyDefaultExpression,
  type RawRequestDefaultExpression,
  type RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { z } from 'zod';
import type { ServerContext } from '../ServerContext';
import { createValidationProblem, ProblemError, sendProblem } from './problems';
import { compileSerializer } from './serializer';

export type HttpApp = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export const MAX_BODY_BYTES = 64 * 1024;
const MAX_SOCKET_MESSAGE_BYTES = 4096;
const REQUEST_TIMEOUT_MS = 120_000;

const RESPONSE_HEADERS = {
  'cache-control': 'no-store',
  'strict-transport-security': 'max-age=31536000',
  'x-content-type-options': 'nosniff',
};

/** "?month=2026-03&serviceId=" equals "?month=2026-03". */
function omitEmptyParameters(query: object): object {
  return Object.fromEntries(
    Object.entries(query).filter(([, value]) => value !== ''),
  );
}

/** Creates the Fastify instance with the conventions that every route shares. */
export async function createHttpApp({
  config,
  logger,
}: ServerContext): Promise<HttpApp> {
  const app = fastify({
    loggerInstance: logger as FastifyBaseLogger,
    // The default request log holds the client's address and the query string.
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // A proxy can still send a request on an open connection during shutdown.
    return503OnClosing: false,
    trustProxy: config.TRUSTED_PROXIES,
    frameworkErrors: sendProblem,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler<z.ZodType>(({ schema, httpPart }) => data => {
    // A request without a body equals one with an empty object.
    const result = schema.safeParse(
      httpPart === 'querystring' ? omitEmptyParameters(data) : (data ?? {}),
    );
    return result.success
      ? { value: result.data }
      : { error: createValidationProblem(result.error) };
  });
  app.setSerializerCompiler<z.ZodType>(({ schema }) =>
    compileSerializer(schema),
  );
  app.setErrorHandler(sendProblem);
  app.setNotFoundHandler(request => {
    throw new ProblemError(
      'not_found',
      `no route matches method=${request.method} and the requested path`,
    );
  });

  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(RESPONSE_HEADERS);
    done();
  });
  app.addHook('onResponse', (request, reply, done) => {
    request.log.info(
      {
        method: request.method,
        route: request.routeOptions.url,
        status: reply.statusCode,
        durationMs: Math.round(reply.elapsedTime),
      },
      'request completed',
    );
    done();
  });

  // On the root instance, the plugin also closes upgrades to other routes.
  await app.register(websocket, {
    options: { maxPayload: MAX_SOCKET_MESSAGE_BYTES },
  });
  await app.register(rateLimit, {
    global: false,
    errorResponseBuilder: (_request, { max, ttl }) =>
      new ProblemError(
        'too_many_requests',
        `requests from one client exceed max=${max}`,
        { retryAfterSeconds: Math.ceil(ttl / 1000) },
      ),
  });
  return app;
}
