import { RING_TIMEOUT_MS } from '@domivo/domain';
import {
  type HttpRequest,
  type HttpResponse,
  sendRequest,
} from '../httpClient';
import type { CallConfig } from './callConfig';

/** An on-demand source connects to its camera within this time. */
const REQUEST_TIMEOUT_MS = 10_000;

/** Calls the WHEP listener or the control API of the preview's media server. */
export function sendPreviewRequest(
  { CALL_PREVIEW_AUTHORIZATION: authorization }: CallConfig,
  request: Omit<HttpRequest, 'timeoutMs'>,
): Promise<HttpResponse> {
  return sendRequest({
    ...request,
    headers: { ...request.headers, ...(authorization && { authorization }) },
    timeoutMs: REQUEST_TIMEOUT_MS,
  });
}

/**
 * Deletes the resource once its call can no longer ring. The result is ignored,
 * because the app or another server process has often deleted it already.
 */
export function schedulePreviewDeletion(
  config: CallConfig,
  request: Pick<HttpRequest, 'operation' | 'url'>,
): void {
  setTimeout(
    () =>
      Promise.allSettled([
        sendPreviewRequest(config, { ...request, method: 'DELETE' }),
      ]),
    RING_TIMEOUT_MS,
  ).unref();
}
