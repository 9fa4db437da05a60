import type { Agent } from 'node:http';
import { mergeConfig, preview } from 'vite';
import { UNMATCHED_SCHEDULE } from '../../dev/environment';
import { findFreePort } from '../../dev/freePort';
import { API_PATH } from '../../dev/preview/paths';
import {
  createServerConfig,
  type PreviewServerOptions,
} from '../../dev/preview/viteConfig';
import { startBackend } from '../../dev/startBackend';
import { createTestDatabase } from '../../dev/testing/testDatabase';

/** Serves the built preview. Its proxy connects to the API through `agent`. */
export function startPreviewServer(
  options: PreviewServerOptions,
  agent?: Agent,
) {
  return preview(
    mergeConfig(createServerConfig(options), {
      build: { outDir: process.env.PREVIEW_BUILD_DIRECTORY },
      server: { proxy: { [`${API_PATH}/`]: { agent } } },
      // The proxy reports each socket that a closing page resets.
      logLevel: 'silent',
    }),
  );
}

/** Starts a database, the server with its fakes, and the built preview. */
export async function startEnvironment(variables?: Record<string, string>) {
  const database = await createTestDatabase();
  const port = await findFreePort();
  const previewUrl = `http://127.0.0.1:${port}`;
  const backend = await startBackend({
    databaseUrl: database.url,
    environment: {
      // A scheduled run would change a test's data.
      BILLING_SYNC_SCHEDULE: UNMATCHED_SCHEDULE,
      EPG_IMPORT_SCHEDULE: UNMATCHED_SCHEDULE,
      ...variables,
    },
    previewUrl,
  });
  const previewServer = await startPreviewServer({
    port,
    apiUrl: backend.apiUrl,
  });

  return {
    previewUrl,
    apiUrl: backend.apiUrl,
    databaseUrl: database.url,
    controlUrl: backend.controlUrl,
    async close() {
      await previewServer.close();
      await backend.close();
      await database.drop();
    },
  };
}
