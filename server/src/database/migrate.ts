import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import type { Logger } from 'pino';
import { createWorkerLogger } from '../jobs/worker';
import { MIGRATIONS_DIRECTORY } from '../paths';
import type { Database } from './connection';
import { runExclusively } from './locks';

/** Applies the pending migrations of the job queue and of the application. */
export function migrateDatabase(
  database: Database,
  logger: Logger,
): Promise<void> {
  const pgPool = database.$client;
  return runExclusively(pgPool, 'migration', async () => {
    await runMigrations({ pgPool, logger: createWorkerLogger(logger) });
    await migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
  });
}
