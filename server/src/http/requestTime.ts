import type { FastifyReply } from 'fastify';

/** Returns the time at which the request arrived, in Unix milliseconds. */
export function getRequestTimeMs(reply: FastifyReply): number {
  return Date.now() - reply.elapsedTime;
}
