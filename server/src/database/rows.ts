// Statements on one row. Each is built once for a table and a set of columns.
import { eq, getTableColumns, getTableName, SQL } from 'drizzle-orm';
import type {
  PgColumn,
  PgInsertValue,
  PgTable,
  PgUpdateSetSource,
} from 'drizzle-orm/pg-core';
import { NOW } from './columns';
import { type Executor, getOnlyRow, pipelineStatement } from './connection';
import { defineStatement, type Statement } from './statements';

export type TableWithId = PgTable & { id: PgColumn };

type Row = Record<string, unknown>;

const QUERY_BUILDERS = {
  insert: (executor: Executor, table: PgTable, values: Row) =>
    executor.insert(table).values(values).returning(),
  insertIfAbsent: (executor: Executor, table: PgTable, values: Row) =>
    executor.insert(table).values(values).onConflictDoNothing().returning(),
  update: (executor: Executor, table: PgTable, values: Row, isRow: SQL) =>
    executor.update(table).set(values).where(isRow).returning(),
  insertWithoutResult: (executor: Executor, table: PgTable, values: Row) =>
    executor.insert(table).values(values),
  updateWithoutResult: (
    executor: Executor,
    table: PgTable,
    values: Row,
    isRow: SQL,
  ) => executor.update(table).set(values).where(isRow),
  delete: (executor: Executor, table: PgTable, _values: Row, isRow: SQL) =>
    executor.delete(table).where(isRow),
  select: (executor: Executor, table: PgTable, _values: Row, isRow: SQL) =>
    executor.select().from(table).where(isRow),
};

const statements = new Map<string, Statement<Row, unknown>>();

/** A column without an expression gets a placeholder. */
function defineRowStatement(
  kind: keyof typeof QUERY_BUILDERS,
  table: PgTable,
  expressions: [columnName: string, expression?: SQL][],
): Statement<Row, unknown> {
  return defineStatement<Row, unknown>((executor, placeholders) =>
    QUERY_BUILDERS[kind](
      executor,
      table,
      Object.fromEntries(
        expressions.map(([name, value]) => [name, value ?? placeholders[name]]),
      ),
      eq((table as TableWithId).id, placeholders.rowId),
    ),
  );
}

function runRowStatement(
  kind: keyof typeof QUERY_BUILDERS,
  executor: Executor,
  table: PgTable,
  values: Row,
  rowId?: string | number,
): Promise<Row[]> {
  const columns = getTableColumns(table);
  const entries = Object.entries(values).filter(
    ([name, value]) => name in columns && value !== undefined,
  );
  const key = `${kind} ${getTableName(table)} ${entries.map(([name, value]) =>
    value === NOW ? `${name}=now` : name,
  )}`;
  // Any other SQL expression can differ from call to call.
  const isReusable = entries.every(
    ([, value]) => value === NOW || !(value instanceof SQL),
  );
  const statement =
    (isReusable && statements.get(key)) ||
    defineRowStatement(
      kind,
      table,
      entries.map(([name, value]) =>
        value instanceof SQL ? [name, value] : [name],
      ),
    );
  if (isReusable) {
    statements.set(key, statement);
  }
  const parameters: Row = { rowId };
  for (const [name, value] of entries) {
    if (value !== null && !(value instanceof SQL)) {
      parameters[name] = columns[name]?.mapToDriverValue(value);
    }
  }
  return statement(executor, parameters) as Promise<Row[]>;
}

/** Returns the stored row. */
export async function insertRow<Table extends PgTable>(
  executor: Executor,
  table: Table,
  values: PgInsertValue<Table>,
): Promise<Table['$inferSelect']> {
  return getOnlyRow(await runRowStatement('insert', executor, table, values));
}

/** As insertRow, and returns undefined when a unique index refuses the row. */
export async function insertRowIfAbsent<Table extends PgTable>(
  executor: Executor,
  table: Table,
  values: PgInsertValue<Table>,
): Promise<Table['$inferSelect'] | undefined> {
  return (await runRowStatement('insertIfAbsent', executor, table, values))[0];
}

/** Returns the changed row, which must exist. */
export async function updateRow<Table extends TableWithId>(
  executor: Executor,
  table: Table,
  id: string | number,
  values: PgUpdateSetSource<Table>,
): Promise<Table['$inferSelect']> {
  return getOnlyRow(
    await runRowStatement('update', executor, table, values, id),
  );
}

/** As insertRow, through pipelineStatement. */
export function pipelineInsert<Table extends PgTable>(
  executor: Executor,
  table: Table,
  values: PgInsertValue<Table>,
): Promise<void> {
  return pipelineStatement(
    executor,
    runRowStatement('insertWithoutResult', executor, table, values),
  );
}

/** As updateRow, through pipelineStatement. A missing row is no error. */
export function pipelineUpdate<Table extends TableWithId>(
  executor: Executor,
  table: Table,
  id: string | number,
  values: PgUpdateSetSource<Table>,
): Promise<void> {
  return pipelineStatement(
    executor,
    runRowStatement('updateWithoutResult', executor, table, values, id),
  );
}

/** Deletes the row through pipelineStatement. */
export function pipelineDelete(
  executor: Executor,
  table: TableWithId,
  id: string | number,
): Promise<void> {
  return pipelineStatement(
    executor,
    runRowStatement('delete', executor, table, {}, id),
  );
}

/** The row must exist. */
export async function getRow<Table extends TableWithId>(
  executor: Executor,
  table: Table,
  id: string | number,
): Promise<Table['$inferSelect']> {
  return getOnlyRow(await runRowStatement('select', executor, table, {}, id));
}
