import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';
import { PreparingClient } from './PreparingClient';

export type Database = NodePgDatabase & { $client: pg.Pool };

export type Transaction = NodePgDatabase & { $client: pg.PoolClient };

/** Runs a statement on the pool or inside a transaction. */
export type Executor = Database | Transaction;

export const CONNECTION_OPTIONS: pg.ClientConfig = {
  connectionTimeoutMillis: 10_000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
};

const PLANNER_SETTINGS = [
  // Compiling a page-sized statement takes longer than running it.
  'jit=off',
  // At the default, a join with one JSON record scans tables of 20,000 rows.
  'random_page_cost=1.1',
];

export const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

export function createPool(
  databaseUrl: string,
  poolSize: number,
  logger: Logger,
): pg.Pool {
  const pool = new pg.Pool({
    ...CONNECTION_OPTIONS,
    Client: PreparingClient,
    pipeline: true,
    connectionString: databaseUrl,
    max: poolSize,
    // A connection holds the plans of the prepared statements, so it stays open.
    idleTimeoutMillis: 0,
    options: PLANNER_SETTINGS.map(setting => `-c ${setting}`).join(' '),
  });
  // Without both listeners, a lost connection is an uncaught exception.
  const logError = (error: Error): void =>
    logger.warn({ err: error }, 'database connection lost');
  pool.on('error', logError);
  pool.on('connect', client => client.on('error', logError));
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  return drizzle(pool, DRIZZLE_OPTIONS);
}

/** defineStatement keeps its queries for as long as their Drizzle session lives. */
const clientTransactions = new WeakMap<pg.PoolClient, Transaction>();

/** The statements of each open transaction that no caller waits for. */
const pipelines = new WeakMap<Executor, Promise<unknown>[]>();

/**
 * Use this instead of `database.transaction`, which does not release its pool
 * connection when BEGIN fails. `operation` must not query `database` itself,
 * or concurrent transactions can exhaust the pool.
 */
export async function runTransaction<Result>(
  database: Database,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  const transaction =
    clientTransactions.get(client) ?? drizzle(client, DRIZZLE_OPTIONS);
  const pipeline: Promise<unknown>[] = [];
  clientTransactions.set(client, transaction);
  pipelines.set(transaction, pipeline);
  try {
    await client.query('begin');
    const result = await operation(transaction);
    await Promise.all(pipeline);
    await client.query('commit');
    return result;
  } catch (error) {
    const outcomes = await Promise.allSettled(pipeline);
    await client.query('rollback');
    // After a failed statement, later ones report only the aborted transaction.
    throw outcomes.find(item => item.status === 'rejected')?.reason ?? error;
  } finally {
    pipelines.delete(transaction);
    client.release();
  }
}

/**
 * In a transaction, resolves without waiting for `statement`, which has been sent
 * and so runs before any later one. Its failure rejects runTransaction. On the
 * pool, waits for `statement`.
 */
export async function pipelineStatement(
  executor: Executor,
  statement: Promise<unknown>,
): Promise<void> {
  const pipeline = pipelines.get(executor);
  if (!pipeline) {
    await statement;
    return;
  }
  pipeline.push(statement);
  // The rejection can precede runTransaction's handler.
  statement.catch(() => undefined);
}

/** Returns the row of a statement that always produces one. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) {
    throw new Error(`expected rowCount=1, received rowCount=${rows.length}`);
  }
  return row;
}
