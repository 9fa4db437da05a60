import type { StaffResourceName } from '@domivo/domain';
import { getTableColumns, type SQL, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Transaction } from '../../database/connection';
import { pickFields } from '../staff/changes';
import { auditEntries } from '../staff/tables';
import {
  getChangeStatus,
  type ImportContext,
  type RecordChange,
} from './ImportDefinition';

export interface AuditedTable<Table extends PgTable> {
  table: Table;
  resourceName: StaffResourceName;
  /** Only these values are logged. Never list a secret. */
  auditedFields: (keyof Table['$inferSelect'] & string)[];
}

export type TableValues<Table extends PgTable> = Partial<
  Table['$inferSelect']
> & { id: string };

/**
 * Passes `rows`, which have the same fields, as one parameter. Drizzle would
 * block the event loop while it builds a parameter for each value.
 */
function selectRecordset(
  table: PgTable,
  rows: object[],
): { columnList: SQL; source: SQL } {
  const columns = Object.entries(getTableColumns(table)).filter(
    ([field]) => field in (rows[0] ?? {}),
  );
  const definitions = columns.map(
    ([field, column]) => `"${field}" ${column.getSQLType()}`,
  );
  return {
    columnList: sql.raw(
      columns.map(([field]) => `"${toSnakeCase(field)}"`).join(),
    ),
    source: sql`json_to_recordset(${JSON.stringify(rows)}) as source(${sql.raw(definitions.join())})`,
  };
}

export async function insertRows<Table extends PgTable>(
  transaction: Transaction,
  table: Table,
  rows: Partial<Table['$inferSelect']>[],
): Promise<void> {
  if (rows.length > 0) {
    const { columnList, source } = selectRecordset(table, rows);
    await transaction.execute(
      sql`insert into ${table} (${columnList}) select * from ${source}`,
    );
  }
}

async function updateRows(
  transaction: Transaction,
  table: PgTable,
  rows: { id: string }[],
): Promise<void> {
  if (rows.length > 0) {
    const { columnList, source } = selectRecordset(table, rows);
    await transaction.execute(sql`
      update ${table} set (${columnList}) = row(source.*) from ${source}
      where ${table}.id = source.id`);
  }
}

export function insertAuditEntries(
  { transaction, staff }: ImportContext,
  resourceName: StaffResourceName,
  entries: {
    action: string;
    recordId: string;
    details: Record<string, unknown>;
  }[],
): Promise<void> {
  return insertRows(
    transaction,
    auditEntries,
    entries.map(entry => ({ ...entry, resourceName, accountId: staff.id })),
  );
}

/** Writes and audits what differs, and returns the ids of the updated records. */
export async function saveRecords<Table extends PgTable>(
  context: ImportContext,
  { table, resourceName, auditedFields }: AuditedTable<Table>,
  changes: RecordChange<TableValues<Table>>[],
): Promise<string[]> {
  const listRows = (status: string): TableValues<Table>[] =>
    changes
      .filter(change => getChangeStatus(change) === status)
      .map(change => change.current);
  const rowsByAction = { create: listRows('new'), update: listRows('changed') };
  await insertRows(context.transaction, table, rowsByAction.create);
  await updateRows(context.transaction, table, rowsByAction.update);
  await insertAuditEntries(
    context,
    resourceName,
    Object.entries(rowsByAction).flatMap(([action, rows]) =>
      rows.map(row => ({
        action,
        recordId: row.id,
        details: pickFields(row, auditedFields),
      })),
    ),
  );
  return rowsByAction.update.map(row => row.id);
}
