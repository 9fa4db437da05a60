// Drizzle takes longer to build a query than PostgreSQL takes to run it, so the
// queries of requests are built once, with placeholders for their values.
import { type SQL, sql } from 'drizzle-orm';
import type { QueryResult, QueryResultRow } from 'pg';
import type { Executor } from './connection';

export type Placeholders<Values> = {
  [Name in keyof Values]-?: SQL<Values[Name]>;
};

/** pg encodes the values, so an array for a JSON column must already be text. */
export type Statement<Values, Result> = (
  executor: Executor,
  values: Values,
) => Promise<Result>;

interface BuiltQuery<Result> {
  execute(values: Record<string, unknown>): Promise<Result>;
}

/**
 * A statement that selects this commits without waiting for the disk, so a crash
 * of PostgreSQL within the next second can lose it.
 */
export const ASYNCHRONOUS_COMMIT =
  "set_config('synchronous_commit', 'off', true)";

/** PreparingClient names a statement that has no name. */
const NO_NAME = '';

/**
 * Returns a statement that runs on the pool or inside a transaction.
 * `buildQuery` runs once per connection. An absent value is null.
 */
export function defineStatement<Values extends object, Result>(
  buildQuery: (
    executor: Executor,
    placeholders: Placeholders<Values>,
  ) => { prepare(name: string): BuiltQuery<Result> },
): Statement<Values, Result> {
  const queries = new WeakMap<object, BuiltQuery<Result>>();
  const nullValues: Record<string, null> = {};
  const placeholders = new Proxy({} as Placeholders<Values>, {
    get(_target, name: string) {
      nullValues[name] = null;
      return sql`${sql.placeholder(name)}`;
    },
    ownKeys() {
      throw new Error('placeholders cannot be spread; name each of them');
    },
  });
  return (executor, values) => {
    const { session } = executor._;
    let query = queries.get(session);
    if (!query) {
      query = buildQuery(executor, placeholders).prepare(NO_NAME);
      queries.set(session, query);
    }
    return query.execute({ ...nullValues, ...values });
  };
}

/**
 * As defineStatement, for what the query builder cannot express. The type
 * argument of the `sql` template is that of a result row.
 */
export function defineSqlStatement<Values extends object, Row>(
  buildSql: (placeholders: Placeholders<Values>) => SQL<Row>,
): Statement<Values, QueryResult<Row & QueryResultRow>> {
  return defineStatement((executor, placeholders: Placeholders<Values>) => ({
    prepare: name =>
      executor._.session.prepareQuery(
        executor.execute(buildSql(placeholders)).getQuery(),
        undefined,
        name,
        false,
      ) as BuiltQuery<QueryResult<Row & QueryResultRow>>,
  }));
}
