import {
  authSessionPageSchema,
  idParamsSchema,
  MAX_PAGE_SIZE,
} from '@domivo/domain';
import { and, desc, eq, ne, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import { selectIsoInstant } from '../../database/columns';
import { runTransaction } from '../../database/connection';
import type { HttpApp } from '../../http/app';
import { createNotFoundProblem } from '../../http/problems';
import type { ServerContext } from '../../ServerContext';
import { IS_SESSION_LIVE, revokeMatchingSessions } from './service';
import { authSessions } from './tables';

const LAST_ACTIVE_AT = sql`coalesce(${authSessions.rotationTimes}[1], ${authSessions.createdAt})`;

export function registerDeviceRoutes(
  app: HttpApp,
  { database }: ServerContext,
): void {
  function revokeOwnSessions(userId: string, condition: SQL): Promise<number> {
    return runTransaction(database, transaction =>
      revokeMatchingSessions(
        transaction,
        sql`${eq(authSessions.userId, userId)} and ${condition}`,
      ),
    );
  }

  app.get(
    '/sessions',
    {
      config: { access: 'user' },
      schema: {
        summary: "List the user's signed-in devices, this one first",
        response: { 200: authSessionPageSchema },
      },
    },
    async ({ principal: { userId, sessionId } }) => {
      const isCurrent = eq(authSessions.id, sessionId).mapWith(Boolean);
      const items = await database
        .select({
          id: authSessions.id,
          deviceName: authSessions.deviceName,
          isCurrent,
          createdAt: selectIsoInstant(authSessions.createdAt),
          lastActiveAt: selectIsoInstant(LAST_ACTIVE_AT),
        })
        .from(authSessions)
        .where(and(eq(authSessions.userId, userId), IS_SESSION_LIVE))
        .orderBy(desc(isCurrent), desc(LAST_ACTIVE_AT))
        .limit(MAX_PAGE_SIZE);
      return { items, nextCursor: null };
    },
  );

  app.delete(
    '/sessions/:id',
    {
      config: { access: 'user' },
      schema: {
        summary: "Sign one of the user's devices out",
        params: idParamsSchema,
        response: { 204: z.null() },
      },
    },
    async ({ principal: { userId }, params: { id } }, reply) => {
      if ((await revokeOwnSessions(userId, eq(authSessions.id, id))) === 0) {
        throw createNotFoundProblem('session', id);
      }
      return reply.code(204).send(null);
    },
  );

  app.post(
    '/sessions/revoke-others',
    {
      config: { access: 'user' },
      schema: {
        summary: "Sign all of the user's other devices out",
        response: { 204: z.null() },
      },
    },
    async ({ principal: { userId, sessionId } }, reply) => {
      await revokeOwnSessions(userId, ne(authSessions.id, sessionId));
      return reply.code(204).send(null);
    },
  );
}
