// Reads of one record of a staff resource.
import type { StaffIdentity } from '@domivo/domain';
import { eq, sql } from 'drizzle-orm';
import type { Executor, Transaction } from '../../database/connection';
import {
  defineSqlStatement,
  type Placeholders,
} from '../../database/statements';
import { requireFound } from '../../http/problems';
import { decodeRows, type RecordRow } from './recordRows';
import { createRecordSql, matchAll } from './recordSql';
import type { RecordTable, ResourceDefinition } from './ResourceDefinition';

export interface RecordQueries<Item> {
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

export function createRecordQueries<Item>(
  definition: ResourceDefinition<RecordTable, Item>,
): RecordQueries<Item> {
  const { name, table, complexId } = definition;
  const { selection, fieldList, joinList } = createRecordSql(definition);
  const selectRecord = defineSqlStatement(
    (values: Placeholders<{ id: string; staffComplexId: string | null }>) =>
      sql<RecordRow>`select ${fieldList} from ${table} ${joinList} where ${matchAll(
        [
          eq(table.id, values.id),
          definition.where,
          complexId &&
            sql`${values.staffComplexId}::uuid is null or ${complexId} = ${values.staffComplexId}`,
        ],
      )}`,
  );
  const lockRow = defineSqlStatement(
    ({ id }: Placeholders<{ id: string }>) =>
      sql`select from ${table} where ${table.id} = ${id} for no key update`,
  );

  const queries: RecordQueries<Item> = {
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
