// Keyset paging of lists that are ordered by time and then id, newest first.
import type { Page, PageQuery } from '@domivo/domain';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { createFieldProblem } from './problems';

export interface PageParameters {
  cursorTime: string;
  cursorId: string;
  /** One more than the page size, to detect a further page. */
  rowLimit: number;
}

/** The predicate of a prepared statement that takes PageParameters. */
export function matchRowsAfterCursor(
  timeColumn: SQLWrapper,
  idColumn: SQLWrapper,
  cursor: SQL = sql`${sql.placeholder('cursorTime')}, ${sql.placeholder('cursorId')}`,
): SQL {
  return sql`(${timeColumn}, ${idColumn}) < (${cursor})`;
}

export function getPageParameters({
  cursor,
  limit,
}: PageQuery): PageParameters {
  const rowLimit = limit + 1;
  if (!cursor) {
    return { cursorTime: 'infinity', cursorId: '0', rowLimit };
  }
  const [, timeMs, cursorId] = /^(\d{1,14})_(\d{1,18})$/.exec(cursor) ?? [];
  if (!timeMs || !cursorId) {
    throw createFieldProblem([{ field: 'cursor', code: 'invalid_value' }]);
  }
  const cursorTime = new Date(Number(timeMs)).toISOString();
  return { cursorTime, cursorId, rowLimit };
}

/** Builds a page from at most `limit + 1` rows; the extra one means a next page. */
export function slicePage<Row>(
  rows: Row[],
  limit: number,
  getCursor: (lastRow: Row) => string,
): Page<Row> {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: lastRow ? getCursor(lastRow) : null,
  };
}

/** As slicePage, with the cursor that getPageParameters reads. */
export function createPage<Item extends { id: string }>(
  items: Item[],
  limit: number,
  getTime: (item: Item) => string,
): Page<Item> {
  return slicePage(
    items,
    limit,
    item => `${Date.parse(getTime(item))}_${item.id}`,
  );
}
