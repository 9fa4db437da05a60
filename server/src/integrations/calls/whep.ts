import { RING_TIMEOUT_MS } from '@domivo/domain';
import { assertSuccess, sendRequest } from '../httpClient';
import { IntegrationError } from '../IntegrationError';
import type { CallConfig } from './callConfig';

/** An on-demand source connects to its camera within this time. */
const WHEP_TIMEOUT_MS = 10_000;

/** Plays a panel's camera over WHEP, and returns the answer to `offerSdp`. */
export async function createWhepSession(
  { CALL_PREVIEW_URL, CALL_PREVIEW_AUTHORIZATION: authorization }: CallConfig,
  intercomId: string,
  offerSdp: string,
): Promise<string> {
  if (!CALL_PREVIEW_URL) {
    throw new IntegrationError('CALL_PREVIEW_URL is not set');
  }
  const url = `${CALL_PREVIEW_URL}/intercom-${intercomId}/whep`;
  const headers = authorization ? { authorization } : undefined;
  const response = await sendRequest({
    operation: 'WHEP offer',
    method: 'POST',
    url,
    headers: { ...headers, 'content-type': 'application/sdp' },
    textBody: offerSdp,
    timeoutMs: WHEP_TIMEOUT_MS,
  });
  assertSuccess(response);

  const sessionUrl = new URL(response.headers.get('location') ?? '', url).href;
  // Without this, a modified app could keep watching after the ring. The request
  // normally finds no session, because the app has closed it.
  const deleteSession = (): Promise<unknown> =>
    sendRequest({
      operation: 'WHEP deletion',
      method: 'DELETE',
      url: sessionUrl,
      headers,
      timeoutMs: WHEP_TIMEOUT_MS,
    });
  setTimeout(
    () => Promise.allSettled([deleteSession()]),
    RING_TIMEOUT_MS,
  ).unref();
  return response.text;
}
