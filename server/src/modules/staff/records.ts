// Reads of a staff resource: one record, or a keyset page of records.
import {
  DEFAULT_PAGE_SIZE,
  MAX_PAGE_SIZE,
  type Page,
  type StaffIdentity,
  type StaffResourceName,
} from '@domivo/domain';
import {
  and,
  asc,
  desc,
  eq,
  getTableColumns,
  type SQL,
  sql,
  type SQLWrapper,
} from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { z } from 'zod';
import type { Executor, Transaction } from '../../database/connection';
import {
  defineSqlStatement,
  type Placeholders,
} from '../../database/statements';
import { slicePage } from '../../http/paging';
import { createFieldProblem, requireFound } from '../../http/problems';
import { computeKeyedHash } from '../../keyedHash';
import type { ServerContext } from '../../ServerContext';
import { pickFields } from './changes';
import type { ListFilter } from './filters';
import { decodeRows, type RecordRow } from './recordRows';
import { matchStaffComplex } from './scope';

export type RecordTable = PgTable & { id: PgColumn };
export type RecordJoin = [table: PgTable, condition: SQL | undefined];

export interface ResourceDefinition<Table extends RecordTable, Item> {
  name: StaffResourceName;
  table: Table;
  /** A field is the table's column of that name, unless `fields` defines it. */
  itemSchema: z.ZodType<Item> & { shape: object };
  /** An expression is decoded by its SQL type; `mapWith` has no effect. */
  fields?: Partial<Record<keyof NoInfer<Item>, PgColumn | SQL>>;
  /** Left joins, each of which yields at most one row. */
  joins?: RecordJoin[];
  /** Restricts the resource to a part of the table. */
  where?: SQL;
  /** The row's complex. Required when a dispatcher or a guard has access. */
  complexId?: SQLWrapper;
  /** Non-null sort keys. The id is always the last key. */
  orderBy: SQLWrapper[];
  isDescending?: boolean;
  /** By query parameter. The console's search box sends `q`. */
  filters?: Record<string, ListFilter>;
}

export interface RecordQueries<Item> {
  listRecords(
    staff: StaffIdentity,
    condition: SQL | undefined,
    page: { cursor?: string; limit: number },
  ): Promise<Page<Item>>;
  /** Throws `not_found` also for a record of another complex. */
  getRecord(
    executor: Executor,
    staff: StaffIdentity,
    id: string,
  ): Promise<Item>;
  /** As getRecord, and holds the row's lock until the transaction ends. */
  lockRecord(
    transaction: Transaction,
    staff: StaffIdentity,
    id: string,
  ): Promise<Item>;
}

/** Unlike `and`, parenthesizes each condition, so an OR cannot widen the scope. */
export function matchAll(conditions: (SQL | undefined)[]): SQL {
  return (
    and(...conditions.map(condition => condition && sql`(${condition})`)) ??
    sql`true`
  );
}

function joinWithCommas(expressions: SQLWrapper[]): SQL {
  return sql.join(expressions, sql`, `);
}

/** PostgreSQL reuses a plan only if it knows that the query reads few rows. */
function selectPlannedRowCount(limit: number): SQL {
  const pageSize =
    limit > DEFAULT_PAGE_SIZE ? MAX_PAGE_SIZE : DEFAULT_PAGE_SIZE;
  return sql.raw(String(pageSize + 1));
}

export function createRecordQueries<Table extends RecordTable, Item>(
  { database, config }: ServerContext,
  definition: ResourceDefinition<Table, Item>,
): RecordQueries<Item> {
  const { name, itemSchema, joins = [], complexId, isDescending } = definition;
  const table: RecordTable = definition.table;

  /** Builds the text of `fragment` now, instead of in each request. */
  function renderSql(fragment: SQL): SQL {
    const query = database.execute(sql`${fragment}`.inlineParams());
    return sql.raw(query.getQuery().sql);
  }

  const selection = {
    ...pickFields(getTableColumns(table), Object.keys(itemSchema.shape)),
    ...(definition.fields as object),
  };
  const fieldList = renderSql(
    joinWithCommas(
      Object.entries(selection).map(
        ([fieldName, value]) => sql`${value} as ${sql.identifier(fieldName)}`,
      ),
    ),
  );
  const source = renderSql(
    sql.join([
      table,
      ...joins.map(
        ([joinedTable, condition]) =>
          sql` left join ${joinedTable} on ${condition}`,
      ),
    ]),
  );
  const isRecord = definition.where && renderSql(definition.where);
  const sortColumns = [...definition.orderBy, table.id];
  const sortOrder = renderSql(
    joinWithCommas(sortColumns.map(isDescending ? desc : asc)),
  );
  const sortTexts = sortColumns.map(column => sql`(${column})::text`);
  const sortKeyJson = renderSql(
    sql`to_json(array[${joinWithCommas(sortTexts)}])::text`,
  );

  /** The signature guarantees that PostgreSQL can parse the cursor's values. */
  function signCursor(payload: string): string {
    return `${payload}.${computeKeyedHash(config.SECRET_KEY, ['cursor', name, payload])}`;
  }

  function matchRowsAfter(cursor: string): SQL {
    const [payload = ''] = cursor.split('.');
    if (cursor !== signCursor(payload)) {
      throw createFieldProblem([{ field: 'cursor', code: 'invalid_value' }]);
    }
    const sortKey = JSON.parse(Buffer.from(payload, 'base64url').toString());
    return sql`${sortColumns} ${isDescending ? sql`<` : sql`>`} ${sortKey}`;
  }

  const selectRecord = defineSqlStatement(
    (values: Placeholders<{ id: string; staffComplexId: string | null }>) =>
      sql<RecordRow>`select ${fieldList} from ${source} where ${matchAll([
        eq(table.id, values.id),
        isRecord,
        complexId &&
          sql`${values.staffComplexId}::uuid is null or ${complexId} = ${values.staffComplexId}`,
      ])}`,
  );
  const lockRow = defineSqlStatement(
    ({ id }: Placeholders<{ id: string }>) =>
      sql`select from ${table} where ${table.id} = ${id} for no key update`,
  );

  const queries: RecordQueries<Item> = {
    async listRecords(staff, condition, { cursor, limit }) {
      const isListed = matchAll([
        isRecord,
        complexId && matchStaffComplex(staff, complexId),
        condition,
        cursor ? matchRowsAfter(cursor) : undefined,
      ]);
      const result = await database.execute(sql`
        select * from (
          select ${fieldList}, ${sortKeyJson} as "sortKey" from ${source}
          where ${isListed} order by ${sortOrder} limit ${selectPlannedRowCount(limit)}
        ) as page limit ${limit + 1}`);
      const rows = decodeRows<Item & { sortKey: string }>(selection, result);
      return slicePage(rows, limit, ({ sortKey }) =>
        signCursor(Buffer.from(sortKey).toString('base64url')),
      );
    },
    async getRecord(executor, { complexId: staffComplexId }, id) {
      const result = await selectRecord(executor, { id, staffComplexId });
      return requireFound(decodeRows<Item>(selection, result)[0], name, id);
    },
    async lockRecord(transaction, staff, id) {
      // A statement that waits for the lock would read stale joined rows.
      await lockRow(transaction, { id });
      return queries.getRecord(transaction, staff, id);
    },
  };
  return queries;
}
