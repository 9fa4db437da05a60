import { eq, inArray, or, sql } from 'drizzle-orm';
import { type Database, runTransaction } from '../../database/connection';
import type { PushSender } from '../../integrations/push/PushSender';
import { defineJob } from '../../jobs/definitions';
import type { ServerContext } from '../../ServerContext';
import { publishMessages } from '../events/channel';
import { matchLiveSession } from '../sessions/service';
import { authSessions } from '../sessions/tables';
import { users } from '../users/tables';
import { selectNotification } from './queries';
import { deviceTokens, notifications } from './tables';

interface PushBatch {
  notificationIds: number[];
}

export const sendPushJob = defineJob<PushBatch>('send_push', {
  priority: 'interactive',
  maxAttempts: 5,
});

/** Delivers over the event sockets, which are addressed by their user. */
export function createSocketPushSender(database: Database): PushSender {
  return {
    sendDeliveries: deliveries =>
      publishMessages(
        database,
        deliveries.map(
          ({ notification: { userId, contractId, sequence } }) => ({
            userId,
            event: { type: 'notification.created', contractId, sequence },
          }),
        ),
      ),
  };
}

export async function sendPush(
  { database, pushSender }: ServerContext,
  { notificationIds }: PushBatch,
): Promise<void> {
  const tokenQuery = database
    .select({ token: deviceTokens.token })
    .from(deviceTokens)
    .innerJoin(authSessions, matchLiveSession(deviceTokens.sessionId))
    .where(eq(authSessions.userId, users.id));
  const rows = await database
    .select({
      ...selectNotification(users.language),
      userId: users.id,
      tokens: sql<string[]>`array${tokenQuery}`,
    })
    .from(notifications)
    .innerJoin(users, eq(users.id, notifications.userId))
    .where(inArray(notifications.id, notificationIds));
  await pushSender.sendDeliveries(
    rows.map(({ tokens, ...notification }) => ({
      notification,
      deviceTokens: tokens,
    })),
  );
}

/** A token that another session holds moves, since its device has moved. */
export function registerDeviceToken(
  database: Database,
  sessionId: string,
  token: string,
): Promise<void> {
  return runTransaction(database, async transaction => {
    await transaction
      .delete(deviceTokens)
      .where(
        or(
          eq(deviceTokens.sessionId, sessionId),
          eq(deviceTokens.token, token),
        ),
      );
    // The lock skips a session that a concurrent sign-out has deleted.
    await transaction
      .insert(deviceTokens)
      .select(
        transaction
          .select({
            sessionId: authSessions.id,
            token: sql<string>`${token}`.as('token'),
          })
          .from(authSessions)
          .where(eq(authSessions.id, sessionId))
          .for('key share'),
      )
      .onConflictDoNothing();
  });
}
