import type { ServiceKind } from '@domivo/domain';
import type { StreamAccess } from '../../integrations/media/MediaServer';
import { computeKeyedHash, isEqualInConstantTime } from '../../keyedHash';

const HOUR_MS = 3_600_000;
export const STREAM_TOKEN_TTL_HOURS = 6;

/** A token stops working when any of these conditions ends. */
export interface StreamViewer {
  /** The auth session is live. */
  sessionId: string;
  /** Its user is linked to the contract. */
  contractId: string;
  /** The contract has an active service of this kind. */
  serviceKind?: ServiceKind;
}

function signClaims(
  secretKey: string,
  streamName: string,
  claims: string,
): string {
  return `${claims}.${computeKeyedHash(secretKey, ['stream', streamName, claims])}`;
}

/**
 * Issues a token for one stream. `viewer` is null only for this server's own
 * requests, such as a clip export. The token is constant within a clock hour,
 * so that a refetched list keeps its URLs.
 */
export function createStreamAccess(
  secretKey: string,
  streamName: string,
  viewer: StreamViewer | null,
): StreamAccess {
  const expiryHour = Math.ceil(Date.now() / HOUR_MS) + STREAM_TOKEN_TTL_HOURS;
  const claims = [
    expiryHour,
    viewer?.sessionId,
    viewer?.contractId,
    viewer?.serviceKind,
  ].join('.');
  return { streamName, token: signClaims(secretKey, streamName, claims) };
}

/** Returns null for a token that is forged, expired or for another stream. */
export function verifyStreamAccess(
  secretKey: string,
  { streamName, token }: StreamAccess,
): { viewer: StreamViewer | null } | null {
  const claims = token.slice(0, token.lastIndexOf('.'));
  const [expiryHour, sessionId, contractId = '', serviceKind] =
    claims.split('.');
  if (
    !isEqualInConstantTime(token, signClaims(secretKey, streamName, claims)) ||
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
