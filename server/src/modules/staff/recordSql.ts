// The parts of a resource's statements that no request changes.
import {
  and,
  getTableColumns,
  type SQL,
  sql,
  type SQLWrapper,
} from 'drizzle-orm';
import { pickFields } from './changes';
import type { RecordTable, ResourceDefinition } from './ResourceDefinition';

export interface RecordSql {
  /** The expression of each field. */
  selection: Record<string, unknown>;
  joinList: SQL;
}

/** Unlike `and`, parenthesizes each condition, so an OR cannot widen the scope. */
export function matchAll(conditions: (SQL | undefined)[]): SQL {
  return (
    and(...conditions.map(condition => condition && sql`(${condition})`)) ??
    sql`true`
  );
}

export function joinWithCommas(expressions: SQLWrapper[]): SQL {
  return sql.join(expressions, sql`, `);
}

export function listFields(selection: Record<string, unknown>): SQL[] {
  return Object.entries(selection).map(
    ([name, value]) => sql`${value} as ${sql.identifier(name)}`,
  );
}

export function createRecordSql<Item>({
  table,
  itemSchema,
  fields,
  joins = [],
}: ResourceDefinition<RecordTable, Item>): RecordSql {
  const selection = {
    ...pickFields(getTableColumns(table), Object.keys(itemSchema.shape)),
    ...(fields as object),
  };
  return {
    selection,
    joinList: sql.join(
      joins.map(
        ([joinedTable, condition]) =>
          sql` left join ${joinedTable} on ${condition}`,
      ),
    ),
  };
}
