import { getTableName, lt } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { NOW } from '../database/columns';
import { type JobHandler, scheduleJob } from './definitions';

/**
 * Deletes the expired rows of `table` every hour. Queries must still compare
 * `expiresAt` themselves.
 */
export function scheduleExpiredRowDeletion(
  table: PgTable & { expiresAt: PgColumn },
): JobHandler {
  return scheduleJob(
    `delete_expired_${getTableName(table)}`,
    '40 * * * *',
    async ({ database }) => {
      await database.delete(table).where(lt(table.expiresAt, NOW));
    },
  );
}
