// A search whose matches range from one row to every row of a table.
import { type SQL, sql } from 'drizzle-orm';
import type { PageSql } from './filters';
import type { RecordTable } from './ResourceDefinition';

/** A match among so few rows suggests that matches are common. */
const SAMPLE_ROW_COUNT = 5;
const MAX_SCANNED_ROW_COUNT = 500;

interface SearchConditions {
  /** Tests one row. */
  isMatch: SQL;
  /** Indexes serve these. Each match meets at least one, and no other row does. */
  alternatives: SQL[];
}

/**
 * Matches at least the page's rows. It reads the list in order if that fills the
 * page soon, and otherwise sorts what the indexes find. The sort keys must be
 * columns of `table`.
 */
export function matchPageRows(
  table: RecordTable,
  { sortKeyList, order, isAfterCursor, rowCount }: PageSql,
  { isMatch, alternatives }: SearchConditions,
): SQL {
  const selectFirstMatches = (scannedRowCount: number): SQL => sql`
    select id from (
      select * from (select *, ${sortKeyList} from ${table}) as ${table}
      where ${isAfterCursor} order by ${order} limit ${sql.raw(String(scannedRowCount))}
    ) as ${table}
    where ${isMatch} order by ${order} limit ${rowCount}`;
  // OFFSET keeps PostgreSQL from testing every row in the list's order.
  const sortedMatches = alternatives.map(
    condition => sql`array(
      select id from (select id, ${sortKeyList} from ${table} where ${condition} offset 0) as ${table}
      where ${isAfterCursor} order by ${order} limit ${rowCount})`,
  );
  return sql`${table.id} = any(coalesce(
    (select array_agg(id) from (${selectFirstMatches(MAX_SCANNED_ROW_COUNT)}) as matches
      where exists (${selectFirstMatches(SAMPLE_ROW_COUNT)})
      having count(*) = ${rowCount}),
    ${sql.join(sortedMatches, sql` || `)}))`;
}
