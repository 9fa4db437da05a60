import { createHmac } from 'node:crypto';
import { type IceServer, MAX_CALL_DURATION_MS } from '@domivo/domain';
import type { CallConfig } from './callConfig';

/** Covers the longest call and a difference between the servers' clocks. */
const CREDENTIAL_TTL_MS = 2 * MAX_CALL_DURATION_MS;

/** Issues the time-limited credentials of coturn's `use-auth-secret` mode. */
export function createIceServers(
  { TURN_URLS, TURN_SECRET }: CallConfig,
  callId: string,
): IceServer[] {
  if (!TURN_URLS || !TURN_SECRET) {
    return [];
  }
  const expiryTime = Math.floor((Date.now() + CREDENTIAL_TTL_MS) / 1000);
  const username = `${expiryTime}:${callId}`;
  const credential = createHmac('sha1', TURN_SECRET)
    .update(username)
    .digest('base64');
  return [{ urls: TURN_URLS, username, credential }];
}
