import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import { DRIZZLE_OPTIONS } from './connection';

const dialect = new PgDialect(DRIZZLE_OPTIONS);

/** Builds the text of `fragment` now, instead of in each request. It must hold no input. */
export function renderSql(fragment: SQLWrapper): SQL {
  return sql.raw(dialect.sqlToQuery(sql`${fragment}`.inlineParams()).sql);
}
