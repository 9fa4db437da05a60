import { startConsoleServer } from './consoleServer';
import {
  createDatabaseIfMissing,
  getDatabaseUrl,
  PrerequisiteError,
} from './database';
import { persistFakeBilling } from './fakeBillingPersistence';
import { SUCCEEDING_CARD } from './fakes/testCards';
import { startPreviewServer } from './previewServer';
import { seedDatabase } from './seed/seedDatabase';
import { STAFF_TEST_LOGINS, STAFF_TEST_PASSWORD } from './seed/staff';
import { TEST_LOGINS } from './seed/testLogins';
import { startBackend } from './startBackend';

async function runDevEnvironment(): Promise<void> {
  const basePort = Number(process.env.DEV_BASE_PORT || 4100);
  const previewPort = basePort + 1;
  const databaseUrl = getDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);

  const backend = await startBackend({
    databaseUrl,
    host: process.env.DEV_HOST || undefined,
    apiPort: basePort,
    controlPort: basePort + 2,
    previewUrl: `http://127.0.0.1:${previewPort}`,
    environment: {
      LOG_LEVEL: process.env.LOG_LEVEL || 'warn',
      FILE_STORAGE_DIRECTORY: 'data/dev-files',
    },
  });
  const saveFakeBilling = await persistFakeBilling(backend);
  await seedDatabase(backend);
  await saveFakeBilling();
  const preview = await startPreviewServer({
    port: previewPort,
    apiUrl: backend.apiUrl,
  });
  const staffConsole = await startConsoleServer({
    port: basePort + 3,
    apiUrl: backend.apiUrl,
  });

  async function stopDevEnvironment(): Promise<void> {
    await saveFakeBilling();
    await preview.close();
    await staffConsole.close();
    await backend.close();
    process.exit();
  }
  process.once('SIGINT', stopDevEnvironment);
  process.once('SIGTERM', stopDevEnvironment);

  const [{ contractNumber, password }] = TEST_LOGINS;
  const staffUsernames = STAFF_TEST_LOGINS.map(login => login.username);
  console.log(`
  Domivo is running. Press Ctrl-C to stop it.

  App preview    ${preview.url}
  Staff console  ${staffConsole.url}
  Control panel  ${backend.controlUrl}  (more logins, SMS codes, faults)
  API            ${backend.apiUrl}

  Test login     contract ${contractNumber}, password ${password}
  Staff logins   ${staffUsernames.join(', ')}; password ${STAFF_TEST_PASSWORD}
  Test card      ${SUCCEEDING_CARD.number}
`);
}

function describeStartupError(error: unknown): unknown {
  if (error instanceof PrerequisiteError) {
    return error.message;
  }
  return error instanceof Error && error.message.includes('already in use')
    ? `${error.message}. Set DEV_BASE_PORT to use other ports.`
    : error;
}

try {
  await runDevEnvironment();
} catch (error) {
  console.error(describeStartupError(error));
  process.exit(1);
}
