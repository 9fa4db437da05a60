import { DAY_SECONDS, type TokenPair } from '@domivo/domain';
import { and, eq, gt, inArray, type SQL, type SQLWrapper } from 'drizzle-orm';
import { addSecondsToNow, NOW } from '../../database/columns';
import {
  type Executor,
  getOnlyRow,
  runTransaction,
  type Transaction,
} from '../../database/connection';
import type { ServerContext } from '../../ServerContext';
import { publishMessages } from '../events/channel';
import { authSessions } from './tables';
import { createTokenPair, verifyRefreshToken } from './tokens';

const SESSION_IDLE_TTL_SECONDS = 180 * DAY_SECONDS;
/** A response can be lost, so a rotated token stays usable for this long. */
const ROTATION_GRACE_MS = 60_000;
const MAX_STORED_ROTATIONS = 5;

export const IS_SESSION_LIVE = gt(authSessions.expiresAt, NOW);

export function matchLiveSession(
  sessionId: string | SQLWrapper,
): SQL | undefined {
  return and(eq(authSessions.id, sessionId), IS_SESSION_LIVE);
}

export async function createSession(
  executor: Executor,
  secretKey: string,
  userId: string,
  deviceName: string | null = null,
): Promise<{ sessionId: string; tokens: TokenPair }> {
  const { id: sessionId, generation } = getOnlyRow(
    await executor
      .insert(authSessions)
      .values({
        userId,
        deviceName,
        expiresAt: addSecondsToNow(SESSION_IDLE_TTL_SECONDS),
      })
      .returning(),
  );
  const tokens = createTokenPair(secretKey, { userId, sessionId }, generation);
  return { sessionId, tokens };
}

/** Returns the number of revoked sessions. */
export async function revokeMatchingSessions(
  transaction: Transaction,
  condition: SQL,
): Promise<number> {
  const messages = await transaction
    .delete(authSessions)
    .where(condition)
    .returning({
      userId: authSessions.userId,
      revokedSessionId: authSessions.id,
    });
  await publishMessages(transaction, messages);
  return messages.length;
}

export async function revokeSession(
  transaction: Transaction,
  sessionId: string,
): Promise<void> {
  await revokeMatchingSessions(transaction, eq(authSessions.id, sessionId));
}

export async function revokeUserSessions(
  transaction: Transaction,
  userIds: string[],
): Promise<void> {
  await revokeMatchingSessions(
    transaction,
    inArray(authSessions.userId, userIds),
  );
}

/**
 * Rotates the token pair, or returns null when `refreshToken` is refused. Reuse
 * after the grace period means that the token was copied, and revokes the session.
 */
export async function refreshSession(
  { database, config }: ServerContext,
  refreshToken: string,
): Promise<TokenPair | null> {
  const claims = verifyRefreshToken(config.SECRET_KEY, refreshToken);
  if (!claims) {
    return null;
  }
  const { sessionId } = claims;
  return runTransaction(database, async transaction => {
    const [session] = await transaction
      .select()
      .from(authSessions)
      .where(matchLiveSession(sessionId))
      .for('update');
    if (!session) {
      return null;
    }
    const { userId, rotationTimes } = session;
    let { generation } = session;
    if (claims.generation < generation) {
      const rotatedAt = rotationTimes[generation - claims.generation - 1];
      if (!rotatedAt || Date.now() - rotatedAt.getTime() > ROTATION_GRACE_MS) {
        await revokeSession(transaction, sessionId);
        return null;
      }
    } else {
      // After a restore from backup, a token can be ahead of the stored row.
      generation = claims.generation + 1;
      await transaction
        .update(authSessions)
        .set({
          generation,
          rotationTimes: [new Date(), ...rotationTimes].slice(
            0,
            MAX_STORED_ROTATIONS,
          ),
          expiresAt: addSecondsToNow(SESSION_IDLE_TTL_SECONDS),
        })
        .where(eq(authSessions.id, sessionId));
    }
    return createTokenPair(
      config.SECRET_KEY,
      { userId, sessionId },
      generation,
    );
  });
}

/** Revokes the session of `refreshToken`. An invalid token has no effect. */
export async function endSession(
  { database, config }: ServerContext,
  refreshToken: string,
): Promise<void> {
  const claims = verifyRefreshToken(config.SECRET_KEY, refreshToken);
  if (claims) {
    await runTransaction(database, transaction =>
      revokeSession(transaction, claims.sessionId),
    );
  }
}
