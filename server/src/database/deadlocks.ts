import pRetry from 'p-retry';
import type pg from 'pg';
import { type Database, runTransaction, type Transaction } from './connection';

const DEADLOCK_CODE = '40P01';

/**
 * As runTransaction, and repeats `operation` after a deadlock, so it must have no
 * effect outside the database. Renaming an address and storing a page of accounts
 * both update many memberships, in different orders.
 */
export function runRetriedTransaction<Result>(
  database: Database,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return pRetry(() => runTransaction(database, operation), {
    retries: 2,
    minTimeout: 0,
    shouldRetry: ({ error }) =>
      (error.cause as pg.DatabaseError | undefined)?.code === DEADLOCK_CODE,
  });
}
