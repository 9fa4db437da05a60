import { expect, onTestFinished } from 'vitest';
import type { TestBackend } from './testBackend';

interface HeldLocks {
  waitUntilBlocking(statementCount: number): Promise<void>;
  commit(): Promise<unknown>;
}

/** Runs `statement` in a transaction that stays open, to order a race. */
export async function holdLocks(
  backend: TestBackend,
  statement: string,
  values?: unknown[],
): Promise<HeldLocks> {
  const client = await backend.context.database.$client.connect();
  onTestFinished(() => client.release(true));
  await client.query('begin');
  await client.query(statement, values);
  return {
    waitUntilBlocking: statementCount =>
      expect
        .poll(() =>
          backend.runSql(
            `select from pg_stat_activity
             where datname = current_database() and wait_event_type = 'Lock'`,
          ),
        )
        .toHaveLength(statementCount),
    commit: () => client.query('commit'),
  };
}
