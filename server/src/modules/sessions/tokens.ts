import type { AccessTokenClaims, TokenPair } from '@domivo/domain';
import { createSigner, createVerifier } from 'fast-jwt';
import { computeKeyedHash, isEqualInConstantTime } from '../../keyedHash';

export const ACCESS_TOKEN_TTL_SECONDS = 15 * 60;

export interface Principal {
  userId: string;
  sessionId: string;
}

interface RefreshTokenClaims {
  sessionId: string;
  generation: number;
}

function deriveAccessTokenKey(secretKey: string): string {
  return computeKeyedHash(secretKey, ['access_token_key']);
}

/** The token is derived, not stored, so a repeated refresh yields the same one. */
function createRefreshToken(
  secretKey: string,
  { sessionId, generation }: RefreshTokenClaims,
): string {
  const claims = `${sessionId}.${generation}`;
  return `${claims}.${computeKeyedHash(secretKey, ['refresh_token', claims])}`;
}

export function verifyRefreshToken(
  secretKey: string,
  refreshToken: string,
): RefreshTokenClaims | null {
  const [sessionId = '', generation] = refreshToken.split('.');
  const claims = { sessionId, generation: Number(generation) };
  const expectedToken = createRefreshToken(secretKey, claims);
  return isEqualInConstantTime(refreshToken, expectedToken) ? claims : null;
}

export function createTokenPair(
  secretKey: string,
  { userId, sessionId }: Principal,
  generation: number,
): TokenPair {
  const signAccessToken = createSigner({
    key: deriveAccessTokenKey(secretKey),
    algorithm: 'HS256',
    expiresIn: ACCESS_TOKEN_TTL_SECONDS * 1000,
  });
  return {
    accessToken: signAccessToken({
      sub: userId,
      sid: sessionId,
      gen: generation,
    }),
    refreshToken: createRefreshToken(secretKey, { sessionId, generation }),
  };
}

/** The verifier checks the signature and the expiry, but not revocation. */
export function createAccessTokenVerifier(
  secretKey: string,
): (accessToken: string) => Principal | null {
  const verifyToken = createVerifier({
    key: deriveAccessTokenKey(secretKey),
    algorithms: ['HS256'],
  });
  return accessToken => {
    try {
      const claims: AccessTokenClaims = verifyToken(accessToken);
      return { userId: claims.sub, sessionId: claims.sid };
    } catch {
      return null;
    }
  };
}
