// An import's transaction publishes its progress as its application_name. Unlike
// a row, that is visible to every server process before the commit, and ends
// with the transaction.
import { sql } from 'drizzle-orm';
import type { Executor, Transaction } from '../../database/connection';

function formatNamePrefix(progressId: string = ''): string {
  return `domivo import ${progressId} `;
}

export async function publishProgress(
  transaction: Transaction,
  progressId: string | undefined,
  fraction: number,
): Promise<void> {
  const name = formatNamePrefix(progressId) + Math.floor(100 * fraction);
  await transaction.execute(
    sql`select set_config('application_name', ${name}, true)`,
  );
}

export async function readProgressPercent(
  executor: Executor,
  progressId: string,
): Promise<number | null> {
  const prefix = formatNamePrefix(progressId);
  const { rows } = await executor.execute<{ name: string }>(sql`
    select application_name as name from pg_stat_activity
    where starts_with(application_name, ${prefix})`);
  return rows[0] ? Number(rows[0].name.slice(prefix.length)) : null;
}
