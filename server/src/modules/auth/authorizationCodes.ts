import { hash, randomBytes } from 'node:crypto';
import type { TokenPair } from '@domivo/domain';
import { and, eq, gt } from 'drizzle-orm';
import { addSecondsToNow, NOW } from '../../database/columns';
import { type Executor, runTransaction } from '../../database/connection';
import type { ServerContext } from '../../ServerContext';
import { createSession, revokeSession } from '../sessions/service';
import { authorizationCodes } from './tables';

const CODE_TTL_SECONDS = 300;

export interface AuthorizationRequest {
  codeChallenge: string;
  redirectUri: string;
  deviceName?: string;
}

interface CodeExchange {
  code: string;
  codeVerifier: string;
  redirectUri: string;
}

function computeSha256(text: string): string {
  return hash('sha256', text, 'base64url');
}

export async function issueAuthorizationCode(
  executor: Executor,
  userId: string,
  { codeChallenge, redirectUri, deviceName }: AuthorizationRequest,
): Promise<string> {
  const code = randomBytes(32).toString('base64url');
  await executor.insert(authorizationCodes).values({
    codeHash: computeSha256(code),
    userId,
    codeChallenge,
    redirectUri,
    deviceName: deviceName || null,
    expiresAt: addSecondsToNow(CODE_TTL_SECONDS),
  });
  return code;
}

/**
 * Returns null when the grant is invalid. A second exchange also revokes the
 * session of the first (RFC 6749, section 4.1.2).
 */
export function exchangeAuthorizationCode(
  { database, config }: ServerContext,
  { code, codeVerifier, redirectUri }: CodeExchange,
): Promise<TokenPair | null> {
  const isRequestedCode = eq(authorizationCodes.codeHash, computeSha256(code));
  return runTransaction(database, async transaction => {
    const [grant] = await transaction
      .select()
      .from(authorizationCodes)
      .where(
        and(
          isRequestedCode,
          eq(authorizationCodes.codeChallenge, computeSha256(codeVerifier)),
          eq(authorizationCodes.redirectUri, redirectUri),
          gt(authorizationCodes.expiresAt, NOW),
        ),
      )
      .for('update');
    if (!grant) {
      return null;
    }
    if (grant.sessionId) {
      await revokeSession(transaction, grant.sessionId);
      return null;
    }
    const { sessionId, tokens } = await createSession(
      transaction,
      config.SECRET_KEY,
      grant.userId,
      grant.deviceName,
    );
    await transaction
      .update(authorizationCodes)
      .set({ sessionId })
      .where(isRequestedCode);
    return tokens;
  });
}
