import { hash } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { HttpApp } from '../../http/app';
import { createFieldProblem, ProblemError } from '../../http/problems';
import { appendRouteHook } from '../../http/routeConfig';
import type { ServerContext } from '../../ServerContext';
import {
  type IdempotencyQueries,
  type KeyClaim,
  prepareIdempotencyQueries,
  type StoredResponse,
} from './queries';

const KEY_PATTERN = /^[\x20-\x7e]{1,128}$/;
const RESULT_POLL_INTERVAL_MS = 100;
const RESULT_TIMEOUT_MS = 12_000;
const MAX_REQUEST_DURATION_MS = 60_000;

function readKeyClaim(request: FastifyRequest): KeyClaim | null {
  const key = request.headers['idempotency-key'];
  if (key === undefined) {
    return null;
  }
  if (typeof key !== 'string' || !KEY_PATTERN.test(key)) {
    throw createFieldProblem([
      { field: 'Idempotency-Key', code: 'invalid_value' },
    ]);
  }
  const requestHash = hash(
    'sha256',
    JSON.stringify([request.method, request.url, request.body]),
    'base64url',
  );
  return { userId: request.principal.userId, key, requestHash };
}

/**
 * Returns null when this request is the first with its key. A repeat waits for
 * the first request's response and never runs the operation itself.
 */
async function claimKey(
  queries: IdempotencyQueries,
  claim: KeyClaim,
): Promise<StoredResponse | null> {
  const deadline = Date.now() + RESULT_TIMEOUT_MS;
  while (Date.now() < deadline) {
    if (await queries.insertKey(claim)) {
      return null;
    }
    const storedKey = await queries.findKey(claim);
    if (storedKey && storedKey.requestHash !== claim.requestHash) {
      throw new ProblemError(
        'idempotency_key_reused',
        `Idempotency-Key=${claim.key} was used for a different request`,
      );
    }
    if (storedKey?.responseStatus) {
      return { status: storedKey.responseStatus, body: storedKey.responseBody };
    }
    if (
      storedKey &&
      Date.now() - storedKey.createdAt.getTime() > MAX_REQUEST_DURATION_MS
    ) {
      throw new ProblemError(
        'internal_error',
        `the first request with Idempotency-Key=${claim.key} was interrupted`,
      );
    }
    await sleep(RESULT_POLL_INTERVAL_MS);
  }
  throw new ProblemError(
    'request_in_progress',
    `the first request with Idempotency-Key=${claim.key} has no result`,
  );
}

/** Applies Idempotency-Key to each later route that sets `isIdempotent`. */
export function enableIdempotency(
  app: HttpApp,
  { database }: ServerContext,
): void {
  const queries = prepareIdempotencyQueries(database);
  const ownedClaims = new WeakMap<FastifyRequest, KeyClaim>();

  async function replayResponse(
    request: FastifyRequest,
    reply: FastifyReply,
  ): Promise<void> {
    const claim = readKeyClaim(request);
    if (!claim) {
      return;
    }
    const response = await claimKey(queries, claim);
    if (response) {
      await reply
        .code(response.status)
        .type(
          response.status < 400
            ? 'application/json'
            : 'application/problem+json',
        )
        .send(response.body);
    } else {
      ownedClaims.set(request, claim);
    }
  }

  async function storeResponse(
    request: FastifyRequest,
    { statusCode }: FastifyReply,
    payload: unknown,
  ): Promise<void> {
    const claim = ownedClaims.get(request);
    if (!claim) {
      return;
    }
    // A refusal had no effect, so its key is released for another attempt. After
    // an unexpected error the effect is unknown, so that result is kept.
    const isRefusal = statusCode >= 400 && statusCode !== 500;
    const statement = isRefusal
      ? queries.deleteKey(claim)
      : queries.storeResponse(claim, {
          status: statusCode,
          body: typeof payload === 'string' ? payload : null,
        });
    // The operation has finished, so its response is sent in any case.
    await statement.catch((error: unknown) => {
      request.log.error({ err: error }, 'idempotent response was not stored');
    });
  }

  app.addHook('onRoute', route => {
    if (route.config?.isIdempotent) {
      appendRouteHook(route, 'preHandler', replayResponse);
      appendRouteHook(route, 'onSend', storeResponse);
    }
  });
}
