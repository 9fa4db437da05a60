// Creates an admin, or with --reset gives an existing one a new password.
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { configSchema } from './config';
import { createDatabase, createPool } from './database/connection';
import { migrateDatabase } from './database/migrate';
import { createLogger } from './logger';
import {
  adminRequestSchema,
  provisionAdmin,
} from './modules/staff/provisioning';

const USAGE = 'Usage: npm run create-admin -- USERNAME ["FULL NAME"] [--reset]';

async function runCommand(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { reset: { type: 'boolean', default: false } },
  });
  const [username, ...nameParts] = positionals;
  if (!username) {
    throw new Error(USAGE);
  }
  const { data: request, error } = adminRequestSchema
    .extend({ DATABASE_URL: configSchema.shape.DATABASE_URL })
    .safeParse({
      username,
      fullName: nameParts.join(' ') || username,
      isReset: values.reset,
      DATABASE_URL: process.env.DATABASE_URL,
    });
  if (error) {
    throw new Error(z.prettifyError(error));
  }
  const logger = createLogger('error');
  const pool = createPool(request.DATABASE_URL, 2, logger);
  try {
    const database = createDatabase(pool);
    await migrateDatabase(database, logger);
    const password = await provisionAdmin(database, request);
    console.log(`Username: ${request.username}\nPassword: ${password}`);
  } finally {
    await pool.end();
  }
}

try {
  await runCommand();
} catch (error) {
  console.error((error instanceof Error && error.message) || error);
  process.exitCode = 1;
}
