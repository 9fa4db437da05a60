// Reads of one record of a staff resource.
import type { StaffIdentity } from '@domivo/domain';
import { sql, type SQL } from 'drizzle-orm';
import {
  type Executor,
  pipelineStatement,
  type Transaction,
} from '../../database/connection';
import {
  defineSqlStatement,
  defineStatement,
  type Placeholders,
} from '../../database/statements';
import { requireFound } from '../../http/problems';
import { decodeRows, type RecordRow } from './recordRows';
import {
  createRecordSql,
  joinWithCommas,
  listFields,
  matchAll,
} from './recordSql';
import type { RecordTable, ResourceDefinition } from './ResourceDefinition';

export interface RecordQueries<Table extends RecordTable, Item> {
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
  /** As lockRecord, and returns the table's own row. */
  lockRow(
    transaction: Transaction,
    staff: StaffIdentity,
    id: string,
  ): Promise<Table['$inferSelect']>;
}

type RecordKey = Placeholders<{ id: string; staffComplexId: string | null }>;

export function createRecordQueries<Table extends RecordTable, Item>(
  definition: ResourceDefinition<Table, Item>,
): RecordQueries<Table, Item> {
  const { name, complexId } = definition;
  const table: RecordTable = definition.table;
  const { selection, joinList } = createRecordSql(definition);
  const matchVisibleRow = ({ staffComplexId }: RecordKey): SQL =>
    matchAll([
      definition.where,
      complexId &&
        // The subquery hides a null, so PostgreSQL reuses one plan.
        sql`(select ${staffComplexId}::uuid is null) or ${complexId} = ${staffComplexId}`,
    ]);
  const selectRecord = defineSqlStatement(
    (key: RecordKey) => sql<RecordRow>`
      select ${joinWithCommas(listFields(selection))} from ${table} ${joinList}
      where ${table.id} = ${key.id} and ${matchVisibleRow(key)}`,
  );
  // After waiting for the lock, PostgreSQL repeats the subquery for the changed row.
  const selectLockedRow = defineStatement((executor, key: RecordKey) =>
    executor
      .select()
      .from(table)
      .where(
        sql`${table.id} = ${key.id}
          and (select ${matchVisibleRow(key)} from (select) as outer_row ${joinList})`,
      )
      .for('no key update'),
  );
  const selectRowLock = defineSqlStatement(
    ({ id }: Placeholders<{ id: string }>) =>
      sql`select from ${table} where ${table.id} = ${id} for no key update`,
  );

  const queries: RecordQueries<Table, Item> = {
    async getRecord(executor, { complexId: staffComplexId }, id) {
      const result = await selectRecord(executor, { id, staffComplexId });
      return requireFound(decodeRows<Item>(selection, result)[0], name, id);
    },
    async lockRecord(transaction, staff, id) {
      // A statement that waits for the lock would read stale joined rows.
      await pipelineStatement(transaction, selectRowLock(transaction, { id }));
      return queries.getRecord(transaction, staff, id);
    },
    async lockRow(transaction, { complexId: staffComplexId }, id) {
      const [row] = await selectLockedRow(transaction, { id, staffComplexId });
      return requireFound(row, name, id);
    },
  };
  return queries;
}
