import { Readable } from 'node:stream';
import type { HttpRequest } from '../httpClient';
import { IntegrationError } from '../IntegrationError';

/** Returns the binary body of a successful GET. No error quotes `url`. */
export async function downloadMedia({
  operation,
  url,
  headers,
  timeoutMs,
  signal,
}: Pick<
  HttpRequest,
  'operation' | 'url' | 'headers' | 'timeoutMs' | 'signal'
>): Promise<Readable> {
  const timeoutSignal = AbortSignal.timeout(timeoutMs);
  const response = await fetch(url, {
    headers,
    redirect: 'manual',
    signal: signal ? AbortSignal.any([signal, timeoutSignal]) : timeoutSignal,
  }).catch(() => null);
  if (!response?.ok || !response.body) {
    await response?.body?.cancel();
    throw new IntegrationError(
      `${operation} failed with status=${response?.status ?? 'none'}`,
      { responseStatus: response?.status },
    );
  }
  return Readable.fromWeb(response.body);
}
