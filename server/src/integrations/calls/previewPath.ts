import { setTimeout as sleep } from 'node:timers/promises';
import { assertSuccess } from '../httpClient';
import { IntegrationError } from '../IntegrationError';
import type { CallConfig } from './callConfig';
import type { PreviewedCall } from './CallGateway';
import { schedulePreviewDeletion, sendPreviewRequest } from './previewServer';

const PATH_TIMEOUT_MS = 2_000;
const POLL_INTERVAL_MS = 20;

/** MediaMTX answers a change of its configuration before it applies the change. */
async function waitForPath(config: CallConfig, name: string): Promise<void> {
  const deadlineMs = Date.now() + PATH_TIMEOUT_MS;
  for (;;) {
    const response = await sendPreviewRequest(config, {
      operation: 'MediaMTX preview path retrieval',
      url: `${config.CALL_PREVIEW_API_URL}/v3/paths/get/${name}`,
    });
    if (response.status !== 404 || Date.now() > deadlineMs) {
      return assertSuccess(response);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}

/**
 * Creates the MediaMTX path that pulls the panel's camera, and returns its name.
 * The path lasts for one ring, so a restart of MediaMTX leaves nothing to restore.
 * A repeat, for another device, does not interrupt the path's readers.
 */
export async function createPreviewPath(
  config: CallConfig,
  { id, intercomId, sourceUrl }: PreviewedCall,
): Promise<string> {
  if (!sourceUrl) {
    throw new IntegrationError(`intercom id=${intercomId} has no sourceUrl`);
  }
  const name = `call-${id}`;
  const pathsUrl = `${config.CALL_PREVIEW_API_URL}/v3/config/paths`;
  schedulePreviewDeletion(config, {
    operation: 'MediaMTX preview path deletion',
    url: `${pathsUrl}/delete/${name}`,
  });
  assertSuccess(
    await sendPreviewRequest(config, {
      operation: 'MediaMTX preview path update',
      method: 'POST',
      url: `${pathsUrl}/replace/${name}`,
      jsonBody: { source: sourceUrl, sourceOnDemand: true, record: false },
    }),
  );
  await waitForPath(config, name);
  return name;
}
