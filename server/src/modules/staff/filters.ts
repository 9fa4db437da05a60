import { createTextField, type StaffIdentity } from '@domivo/domain';
import { eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import type { Database } from '../../database/connection';
import { renderSql } from '../../database/renderedSql';

export interface SearchContext {
  database: Database;
  staff: StaffIdentity;
}

/** Parts of a query for the requested page. */
export interface PageSql {
  /** Selects the sort keys under the names that `order` and `isAfterCursor` use. */
  sortKeyList: SQL;
  order: SQL;
  isAfterCursor: SQL;
  /** More than the page holds. */
  rowCount: SQL;
}

/** A condition. The rows of an `unordered` one are all read, and then sorted. */
export type Candidate = SQL | { unordered: SQL };

/** An optional query parameter of a staff list. */
export interface ListFilter<Value = unknown> {
  schema: z.ZodType<Value>;
  /** `page` is given only if nothing else restricts the list. */
  match(value: Value, page?: PageSql): SQL | undefined;
  /**
   * Returns conditions that indexes serve, of which each match meets at least
   * one. Returns undefined if matches are so common that a scan is faster.
   */
  findCandidates?(
    search: SearchContext,
    value: Value,
  ): Promise<Candidate[] | undefined>;
  /** A column that is equal in all matches, and precedes the sort keys in an index. */
  indexPrefix?: PgColumn;
}

export const searchTextSchema = createTextField({
  minLength: 0,
  maxLength: 200,
});

export function defineFilter<Value>(
  schema: z.ZodType<Value>,
  match: ListFilter<Value>['match'],
  findCandidates?: ListFilter<Value>['findCandidates'],
): ListFilter<Value> {
  return { schema, match, findCandidates };
}

/**
 * `schema` parses a string, so a boolean needs `z.stringbool()`. An enum's value
 * is part of the statement, so a rare value does not get the plan of a common one.
 */
export function filterByValue(
  column: SQLWrapper,
  schema: z.ZodType,
): ListFilter {
  return defineFilter(schema, value =>
    schema instanceof z.ZodEnum
      ? eq(column, value).inlineParams()
      : eq(column, value),
  );
}

/**
 * As filterByValue, for an indexed column with few values of unequal frequency.
 * With `=`, a reused plan can look for a rare value by reading the whole list.
 */
export function filterByIndexPrefix(
  column: PgColumn,
  schema: z.ZodType,
): ListFilter {
  return {
    schema,
    match: value => sql`${column} = any(${sql.param([value])})`,
    indexPrefix: column,
  };
}

/** Returns the longest word first. */
export function splitWords(text: string): string[] {
  return (text.match(/[^ ,]+/g) ?? []).toSorted(
    (left, right) => right.length - left.length,
  );
}

/** Matches rows whose `columns` contain every typed word. It uses no index. */
export function filterByText(...columns: SQLWrapper[]): ListFilter<string> {
  return filterByLowerCaseText(
    sql`lower(concat_ws(' ', ${sql.join(columns, sql`, `)}))`,
  );
}

export function filterByLowerCaseText(
  expression: SQLWrapper,
): ListFilter<string> {
  const rowText = renderSql(expression);
  return defineFilter(searchTextSchema, text => {
    // An index has usually found the longest word, so it is tested last.
    const patterns = splitWords(text)
      .reverse()
      .map(word => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
    // PostgreSQL expects a CASE to match half of the rows, so it reads them in
    // the list's order and stops after a page.
    return patterns.length > 0
      ? sql`case when ${rowText} like all(array(
          select lower(unnest(${sql.param(patterns)}::text[])))) then true end`
      : undefined;
  });
}
