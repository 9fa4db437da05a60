// Advisory locks that every server process shares. A crash releases them.
import { sql } from 'drizzle-orm';
import type pg from 'pg';
import { pipelineStatement, type Transaction } from './connection';
import { defineSqlStatement, type Placeholders } from './statements';

type Operation = () => Promise<void>;

async function runWithLockQuery(
  pool: pg.Pool,
  lockQuery: string,
  lockName: string,
  operation: Operation,
): Promise<void> {
  const client = await pool.connect();
  try {
    const { rowCount } = await client.query(lockQuery, [lockName]);
    if (rowCount) {
      await operation();
    }
  } finally {
    // The lock is free before this returns. If the statement fails, destroying
    // the connection frees it.
    await client.query('select pg_advisory_unlock_all()').then(
      () => client.release(),
      () => client.release(true),
    );
  }
}

/** Waits for the lock `lockName`, then runs `operation` under it. */
export function runExclusively(
  pool: pg.Pool,
  lockName: string,
  operation: Operation,
): Promise<void> {
  const lockQuery = 'select pg_advisory_lock(hashtext($1))';
  return runWithLockQuery(pool, lockQuery, lockName, operation);
}

/** Runs `operation` under the lock `lockName`, or skips it if the lock is held. */
export function runUnlessLocked(
  pool: pg.Pool,
  lockName: string,
  operation: Operation,
): Promise<void> {
  const lockQuery = 'select where pg_try_advisory_lock(hashtext($1))';
  return runWithLockQuery(pool, lockQuery, lockName, operation);
}

const selectTransactionLock = defineSqlStatement(
  ({ lockName }: Placeholders<{ lockName: string }>) =>
    sql`select pg_advisory_xact_lock(hashtext(${lockName}))`,
);

/** The later statements of `transaction` run under the lock `lockName`. */
export async function acquireTransactionLock(
  transaction: Transaction,
  lockName: string,
): Promise<void> {
  await pipelineStatement(
    transaction,
    selectTransactionLock(transaction, { lockName }),
  );
}
