import { eq, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { type Database, runTransaction } from '../../database/connection';
import type { PushSender } from '../../integrations/push/PushSender';
import { publishMessages } from '../events/channel';
import { matchLiveSession } from '../sessions/service';
import { authSessions } from '../sessions/tables';
import { deviceTokens } from './tables';

/** Delivers over the event sockets, which are addressed by their user. */
export const pushSender: PushSender = {
  sendDeliveries: (transaction, deliveries) =>
    publishMessages(
      transaction,
      deliveries.map(({ notification: { userId, contractId, sequence } }) => ({
        userId,
        event: { type: 'notification.created', contractId, sequence },
      })),
    ),
};

/** The array of tokens that the user's signed-in devices have registered. */
export function selectDeviceTokens(userId: SQLWrapper): SQL {
  return sql`array(
    select ${deviceTokens.token} from ${deviceTokens}
    join ${authSessions} on ${matchLiveSession(deviceTokens.sessionId)}
    where ${authSessions.userId} = ${userId})`;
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
