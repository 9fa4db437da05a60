import { Agent } from 'node:https';
import path from 'node:path';
import { startControlPanel } from '../../../dev/controlPanel/server';
import { DEV_ENVIRONMENT, UNMATCHED_SCHEDULE } from '../../../dev/environment';
import { startFakes } from '../../../dev/fakes/startFakes';
import { findFreePort } from '../../../dev/freePort';
import { startServerProcess } from '../../../dev/serverProcess';
import { scrapeMetrics } from '../../../dev/testing/metrics';
import { resolveProjectPath } from '../../../dev/testing/projectFiles';
import { createTestDatabase } from '../../../dev/testing/testDatabase';
import { loadConfig } from '../../../server/src/config';
import { createServer } from '../../../server/src/createServer';
import { createAdapters } from '../../../server/src/integrations/adapters';
import { createLogger } from '../../../server/src/logger';
import { startPreviewServer } from '../../support/environment';
import { startNginx } from './nginx';

type Variables = Record<string, string>;
type CleanupRegistrar = (cleanup: () => unknown) => unknown;

export type ReleaseProcess = Awaited<ReturnType<typeof startReleaseProcess>>;

const RELEASE_VARIABLES = {
  ...DEV_ENVIRONMENT,
  PUBLIC_URL: 'https://api.domivo.example',
  BILLING_SYNC_SCHEDULE: UNMATCHED_SCHEDULE,
};

export async function startReleaseProcess(
  releaseDirectory: string,
  variables: Variables,
) {
  const metricsPort = await findFreePort();
  const server = await startServerProcess(
    path.join(releaseDirectory, 'dist/main.js'),
    { ...RELEASE_VARIABLES, ...variables, METRICS_PORT: String(metricsPort) },
  );
  return { ...server, scrapeMetrics: () => scrapeMetrics(metricsPort) };
}

/** The control panel's own server has no call gateway, so it is never elected. */
async function startControlServer(
  variables: Variables,
  fakes,
  addCleanup: CleanupRegistrar,
) {
  const config = loadConfig({ ...RELEASE_VARIABLES, ...variables, PORT: '0' });
  const logger = createLogger(config.LOG_LEVEL);
  const { context, close } = await createServer(config, logger, {
    ...createAdapters(config, logger),
    callGateway: null,
  });
  addCleanup(close);
  const controlPanel = await startControlPanel({ context, fakes }, 0);
  addCleanup(() => controlPanel.close());
  return controlPanel.listeningOrigin;
}

/**
 * Starts two processes of build/release on a new database, nginx with TLS in front
 * of them, and a preview that sends every request through nginx.
 */
export async function startClusterEnvironment(
  directory: string,
  overrides: Variables,
  addCleanup: CleanupRegistrar,
) {
  const database = await createTestDatabase();
  addCleanup(database.drop);
  const { fakes, environment, close } = await startFakes();
  addCleanup(close);
  const variables = {
    ...environment,
    ...overrides,
    DATABASE_URL: database.url,
    DATABASE_POOL_SIZE: '4',
    FILE_STORAGE_DIRECTORY: path.join(directory, 'files'),
  };
  const servers = await Promise.all(
    [0, 1].map(async () => {
      const server = await startReleaseProcess(
        resolveProjectPath('build/release'),
        variables,
      );
      addCleanup(() => server.stop('SIGKILL'));
      return server;
    }),
  );
  const nginx = await startNginx(
    directory,
    servers.map(server => server.url),
  );
  addCleanup(nginx.stop);
  const port = await findFreePort();
  const previewServer = await startPreviewServer(
    { port, apiUrl: nginx.httpsUrl },
    new Agent({ ca: nginx.certificate }),
  );
  addCleanup(() => previewServer.close());

  return {
    previewUrl: `http://127.0.0.1:${port}`,
    databaseUrl: database.url,
    controlUrl: await startControlServer(variables, fakes, addCleanup),
    nginx,
    servers,
  };
}
