import {
  problemSchema,
  STAFF_COOKIE_NAME,
  STAFF_CSRF_HEADER,
} from '@domivo/domain';
import swagger from '@fastify/swagger';
import type { FastifySchema, RouteOptions } from 'fastify';
import { z } from 'zod';
import packageManifest from '../../package.json' with { type: 'json' };
import type { HttpApp } from './app';

const PROBLEM_RESPONSE = {
  description: 'An RFC 9457 problem document',
  content: { 'application/problem+json': { schema: { $ref: 'Problem#' } } },
};

const IDEMPOTENCY_HEADERS = {
  type: 'object',
  properties: { 'Idempotency-Key': { type: 'string' } },
};

/** The input side of a schema is the wire format, also for a response. */
function convertSchema(schema: unknown): object | undefined {
  return schema instanceof z.ZodType
    ? z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' })
    : undefined;
}

function describeRoute({ schema, config }: RouteOptions): FastifySchema {
  if (!schema?.summary) {
    return { hide: true };
  }
  const responses = Object.entries(schema.response ?? {}).map(
    ([status, responseSchema]) => [
      status,
      { description: 'Success', ...convertSchema(responseSchema) },
    ],
  );
  const securityScheme =
    config?.access === 'staff' ? 'staffSession' : 'accessToken';
  return {
    ...schema,
    params: convertSchema(schema.params),
    querystring: convertSchema(schema.querystring),
    body: convertSchema(schema.body),
    headers: config?.isIdempotent ? IDEMPOTENCY_HEADERS : undefined,
    response: { ...Object.fromEntries(responses), default: PROBLEM_RESPONSE },
    security: config?.access === 'public' ? [] : [{ [securityScheme]: [] }],
  };
}

/** Serves the description of every later route that has a `summary`. */
export async function registerOpenApi(app: HttpApp): Promise<void> {
  app.addSchema({ $id: 'Problem', ...convertSchema(problemSchema) });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Domivo API', version: packageManifest.version },
      components: {
        securitySchemes: {
          accessToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' },
          staffSession: {
            type: 'apiKey',
            in: 'cookie',
            name: STAFF_COOKIE_NAME,
            description: `A request other than GET also needs the header ${STAFF_CSRF_HEADER}: 1.`,
          },
        },
      },
    },
    refResolver: { buildLocalReference: schema => String(schema.$id) },
    transform: ({ route, url }) => ({ url, schema: describeRoute(route) }),
  });
  app.get('/openapi.json', { config: { access: 'public' } }, () =>
    app.swagger(),
  );
}
