import { hash } from 'node:crypto';
import { HOUR_MS, type ServiceKind } from '@domivo/domain';
import type { StreamAccess } from '../../integrations/media/MediaServer';
import { computeKeyedHash, isEqualInConstantTime } from '../../keyedHash';

export const STREAM_TOKEN_TTL_HOURS = 6;

/** A token stops working when any of these conditions ends. */
export interface StreamViewer {
  /** The auth session is live. */
  sessionId: string;
  /** Its user is linked to the contract. */
  contractId: string;
  /**
   * The contract has an active service of this kind or, without a kind, is in
   * the building of the stream's common camera.
   */
  serviceKind?: ServiceKind;
}

export type StreamSigner = (streamName: string) => StreamAccess;

/**
 * An HMAC of `claims` is the key of each stream's signature. SHA-512/256 has no
 * length extension, so a key prefix makes it a MAC, at a fraction of HMAC's cost.
 */
function createClaimsSigner(secretKey: string, claims: string): StreamSigner {
  const claimsKey = computeKeyedHash(secretKey, ['stream', claims]);
  return streamName => ({
    streamName,
    token: `${claims}.${hash('sha512-256', claimsKey + streamName, 'base64url')}`,
  });
}

/**
 * Returns a function that issues a token for one stream. `viewer` is null only
 * for this server's own requests, such as a clip export. A token is constant
 * within a clock hour, so that a refetched list keeps its URLs.
 */
export function createStreamSigner(
  secretKey: string,
  viewer: StreamViewer | null,
): StreamSigner {
  const expiryHour = Math.ceil(Date.now() / HOUR_MS) + STREAM_TOKEN_TTL_HOURS;
  const claims = [
    expiryHour,
    viewer?.sessionId,
    viewer?.contractId,
    viewer?.serviceKind,
  ].join('.');
  return createClaimsSigner(secretKey, claims);
}

export function createStreamAccess(
  secretKey: string,
  streamName: string,
  viewer: StreamViewer | null,
): StreamAccess {
  return createStreamSigner(secretKey, viewer)(streamName);
}

/** Returns null for a token that is forged, expired or for another stream. */
export function verifyStreamAccess(
  secretKey: string,
  { streamName, token }: StreamAccess,
): { viewer: StreamViewer | null } | null {
  const claims = token.slice(0, token.lastIndexOf('.'));
  const [expiryHour, sessionId, contractId = '', serviceKind] =
    claims.split('.');
  const expectedToken = createClaimsSigner(secretKey, claims)(streamName).token;
  if (
    !isEqualInConstantTime(token, expectedToken) ||
    Number(expiryHour) * HOUR_MS <= Date.now()
  ) {
    return null;
  }
  return {
    viewer: sessionId
      ? {
          sessionId,
          contractId,
          serviceKind: (serviceKind as ServiceKind) || undefined,
        }
      : null,
  };
}
