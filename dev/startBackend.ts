import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { OAUTH_REDIRECT_URI, PAYMENT_RETURN_URI } from '@domivo/domain';
import type { DestinationStream } from 'pino';
import { loadConfig } from '../server/src/config';
import { createServer } from '../server/src/createServer';
import type { HttpApp } from '../server/src/http/app';
import { createAdapters } from '../server/src/integrations/adapters';
import { createLogger } from '../server/src/logger';
import { startControlPanel } from './controlPanel/server';
import type { DevContext } from './DevContext';
import { DEV_ENVIRONMENT } from './environment';
import { FakeCallGateway } from './fakes/calls/FakeCallGateway';
import { startFakes } from './fakes/startFakes';

export interface BackendOptions {
  databaseUrl: string;
  /** Address of the API and the payment page; defaults to 127.0.0.1. */
  host?: string;
  /** Each port defaults to a free one. */
  apiPort?: number;
  controlPort?: number;
  /** Origin of the preview, whose callback page is then allow-listed. */
  previewUrl?: string;
  /** Overrides of the server's variables. */
  environment?: Record<string, string>;
  logDestination?: DestinationStream;
}

export interface Backend extends DevContext {
  app: HttpApp;
  apiUrl: string;
  controlUrl: string;
  close(): Promise<void>;
}

/** Starts the fakes, the server with its production adapters, and the control panel. */
export async function startBackend(options: BackendOptions): Promise<Backend> {
  const { host = '127.0.0.1', apiPort = 0, previewUrl } = options;
  const runningFakes = await startFakes(host);
  const { fakes } = runningFakes;
  const previewUris = previewUrl ? [`${previewUrl}/callback.html`] : [];
  const temporaryDirectory = await mkdtemp(
    path.join(tmpdir(), 'domivo-files-'),
  );
  const config = loadConfig({
    ...DEV_ENVIRONMENT,
    ...runningFakes.environment,
    DATABASE_URL: options.databaseUrl,
    HOST: host,
    PORT: String(apiPort),
    PUBLIC_URL: `http://${host}:${apiPort}`,
    AUTH_REDIRECT_URIS: [OAUTH_REDIRECT_URI, ...previewUris].join(),
    PAYMENT_RETURN_URIS: [PAYMENT_RETURN_URI, ...previewUris].join(),
    FILE_STORAGE_DIRECTORY: temporaryDirectory,
    ...options.environment,
  });
  const logger = createLogger(config.LOG_LEVEL, options.logDestination);
  const adapters = createAdapters(config, logger);
  const callGateway = new FakeCallGateway(host);
  const server = await createServer(config, logger, {
    ...adapters,
    callGateway: adapters.callGateway ?? callGateway,
  });
  // With port 0, the address is known only now.
  const apiUrl = server.app.listeningOrigin;
  config.PUBLIC_URL = apiUrl;
  fakes.payment.webhookUrl = `${apiUrl}/payments/webhook`;

  const devContext = { context: server.context, fakes, callGateway };
  const controlPanel = await startControlPanel(
    devContext,
    options.controlPort ?? 0,
  );
  return {
    ...devContext,
    app: server.app,
    apiUrl,
    controlUrl: controlPanel.listeningOrigin,
    async close() {
      await controlPanel.close();
      // Closing the fakes ends the calls that a fault has left unanswered.
      logger.level = 'silent';
      await Promise.all([server.close(), runningFakes.close()]);
      await rm(temporaryDirectory, { recursive: true });
    },
  };
}
