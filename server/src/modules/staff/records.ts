// Reads of a staff resource: one record, or a keyset page of records.
import type { Page, StaffIdentity, StaffResourceName } from '@domivo/domain';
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
import type { PgColumn, PgSelect, PgTable } from 'drizzle-orm/pg-core';
import type { z } from 'zod';
import type { Executor, Transaction } from '../../database/connection';
import { slicePage } from '../../http/paging';
import { createFieldProblem, requireFound } from '../../http/problems';
import { computeKeyedHash } from '../../keyedHash';
import type { ServerContext } from '../../ServerContext';
import { pickFields } from './changes';
import type { ListFilter } from './filters';
import { matchStaffComplex } from './scope';

export type RecordTable = PgTable & { id: PgColumn };
export type RecordJoin = [table: PgTable, condition: SQL | undefined];

export interface ResourceDefinition<Table extends RecordTable, Item> {
  name: StaffResourceName;
  table: Table;
  /** A field is the table's column of that name, unless `fields` defines it. */
  itemSchema: z.ZodType<Item> & { shape: object };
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

type Row = Record<string, unknown> & { sortKey: string[] };

/** Gives instants and a numeric id their wire types. */
function serializeRow<Item>(row: Row): Item {
  const entries = Object.entries(row).map(([name, value]) => [
    name,
    value instanceof Date ? value.toISOString() : value,
  ]);
  return { ...Object.fromEntries(entries), id: String(row.id) };
}

/** Unlike `and`, parenthesizes each condition, so an OR cannot widen the scope. */
export function matchAll(conditions: (SQL | undefined)[]): SQL | undefined {
  return and(...conditions.map(condition => condition && sql`(${condition})`));
}

export function createRecordQueries<Table extends RecordTable, Item>(
  { database, config }: ServerContext,
  definition: ResourceDefinition<Table, Item>,
): RecordQueries<Item> {
  const { name, itemSchema, joins = [], complexId, isDescending } = definition;
  const table: RecordTable = definition.table;
  const sortColumns = [...definition.orderBy, table.id];
  const sortTexts = sortColumns.map(column => sql`(${column})::text`);
  const selection = {
    ...pickFields(getTableColumns(table), Object.keys(itemSchema.shape)),
    ...(definition.fields as object),
    sortKey: sql`array[${sql.join(sortTexts, sql`, `)}]`,
  };

  async function selectRows(
    executor: Executor,
    staff: StaffIdentity,
    condition: SQL | undefined,
    rowLimit: number,
  ): Promise<Row[]> {
    const query = joins.reduce<PgSelect>(
      (joinedQuery, join) => joinedQuery.leftJoin(...join),
      executor.select(selection).from(table).$dynamic(),
    );
    const isInScope = complexId && matchStaffComplex(staff, complexId);
    return (await query
      .where(matchAll([definition.where, isInScope, condition]))
      .orderBy(...sortColumns.map(isDescending ? desc : asc))
      .limit(rowLimit)) as Row[];
  }

  /** The signature guarantees that PostgreSQL can parse the cursor's values. */
  function signCursor(payload: string): string {
    return `${payload}.${computeKeyedHash(config.SECRET_KEY, ['cursor', name, payload])}`;
  }

  function encodeCursor({ sortKey }: Row): string {
    return signCursor(
      Buffer.from(JSON.stringify(sortKey)).toString('base64url'),
    );
  }

  function matchRowsAfter(cursor: string): SQL {
    const [payload = ''] = cursor.split('.');
    if (cursor !== signCursor(payload)) {
      throw createFieldProblem([{ field: 'cursor', code: 'invalid_value' }]);
    }
    const sortKey = JSON.parse(Buffer.from(payload, 'base64url').toString());
    return sql`${sortColumns} ${isDescending ? sql`<` : sql`>`} ${sortKey}`;
  }

  const queries: RecordQueries<Item> = {
    async listRecords(staff, condition, { cursor, limit }) {
      const rows = await selectRows(
        database,
        staff,
        cursor ? matchAll([condition, matchRowsAfter(cursor)]) : condition,
        limit + 1,
      );
      const { items, nextCursor } = slicePage(rows, limit, encodeCursor);
      return { items: items.map(serializeRow<Item>), nextCursor };
    },
    async getRecord(executor, staff, id) {
      const [row] = await selectRows(executor, staff, eq(table.id, id), 1);
      return serializeRow(requireFound(row, name, id));
    },
    async lockRecord(transaction, staff, id) {
      await transaction
        .select({ id: table.id })
        .from(table)
        .where(eq(table.id, id))
        .for('no key update');
      return queries.getRecord(transaction, staff, id);
    },
  };
  return queries;
}
