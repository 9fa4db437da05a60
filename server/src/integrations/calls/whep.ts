import { assertSuccess } from '../httpClient';
import { IntegrationError } from '../IntegrationError';
import type { CallConfig } from './callConfig';
import type { PreviewedCall } from './CallGateway';
import { createPreviewPath } from './previewPath';
import { schedulePreviewDeletion, sendPreviewRequest } from './previewServer';

/** Plays a panel's camera over WHEP, and returns the answer to `offerSdp`. */
export async function createWhepSession(
  config: CallConfig,
  call: PreviewedCall,
  offerSdp: string,
): Promise<string> {
  if (!config.CALL_PREVIEW_URL) {
    throw new IntegrationError('CALL_PREVIEW_URL is not set');
  }
  const streamName = config.CALL_PREVIEW_API_URL
    ? await createPreviewPath(config, call)
    : `intercom-${call.intercomId}`;
  const url = `${config.CALL_PREVIEW_URL}/${streamName}/whep`;
  const response = await sendPreviewRequest(config, {
    operation: 'WHEP offer',
    method: 'POST',
    url,
    headers: { 'content-type': 'application/sdp' },
    textBody: offerSdp,
  });
  assertSuccess(response);

  // Without this, a modified app could keep watching after the ring.
  schedulePreviewDeletion(config, {
    operation: 'WHEP deletion',
    url: new URL(response.headers.get('location') ?? '', url).href,
  });
  return response.text;
}
