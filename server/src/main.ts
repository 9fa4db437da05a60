import { destination } from 'pino';
import { ConfigError, loadConfig, productionConfigSchema } from './config';
import { createServer } from './createServer';
import { createAdapters } from './integrations/adapters';
import { createLogger } from './logger';

const LOG_BUFFER_BYTES = 4096;
const LOG_FLUSH_INTERVAL_MS = 500;
const SHUTDOWN_TIMEOUT_MS = 25_000;

function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise(resolve =>
    process.on('SIGINT', resolve).on('SIGTERM', resolve),
  );
}

async function runServer(): Promise<void> {
  const config = loadConfig(process.env, productionConfigSchema);
  const logger = createLogger(
    config.LOG_LEVEL,
    destination({
      sync: false,
      minLength: LOG_BUFFER_BYTES,
      periodicFlush: LOG_FLUSH_INTERVAL_MS,
    }),
  );
  const server = await createServer(
    config,
    logger,
    createAdapters(config, logger),
  );

  logger.info({ signal: await waitForStopSignal() }, 'server stopping');
  setTimeout(() => {
    logger.error(
      `shutdown exceeded SHUTDOWN_TIMEOUT_MS=${SHUTDOWN_TIMEOUT_MS}`,
    );
    process.exit(1);
  }, config.SHUTDOWN_DELAY_MS + SHUTDOWN_TIMEOUT_MS).unref();
  await server.close();
}

try {
  await runServer();
} catch (error) {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exit(1);
}
