import type { StaffResourceName } from '@domivo/domain';
import type { SQL, SQLWrapper } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { z } from 'zod';
import type { TableWithId } from '../../database/rows';
import type { ListFilter } from './filters';

export type RecordTable = TableWithId;
export type RecordJoin = [table: PgTable | SQL, condition: SQL | undefined];

export interface ResourceDefinition<Table extends RecordTable, Item> {
  name: StaffResourceName;
  table: Table;
  /** A field is the table's column of that name, unless `fields` defines it. */
  itemSchema: z.ZodType<Item> & { shape: object };
  /** An expression is decoded by its SQL type; `mapWith` has no effect. */
  fields?: Partial<Record<keyof NoInfer<Item>, PgColumn | SQL>>;
  /** Left joins, each of which yields at most one row. */
  joins?: RecordJoin[];
  /** Fields of joins that finding a page needs anyway, and so does not repeat. */
  scannedFields?: (keyof NoInfer<Item> & string)[];
  /** Fields of `fields` that the list leaves out with `isBrief=true`. */
  detailFields?: (keyof NoInfer<Item> & string)[];
  /** Restricts the resource to a part of the table. */
  where?: SQL;
  /** The row's complex. Required when a dispatcher or a guard has access. */
  complexId?: SQLWrapper;
  /** Non-null sort keys. The id is always the last key. */
  orderBy: SQLWrapper[];
  isDescending?: boolean;
  /**
   * Whether the rows of one complex, or a search's candidates, are all read and
   * sorted. Set it if only a join tells them apart in the index of `orderBy`.
   */
  shouldSortSubsets?: boolean;
  /** By query parameter. The console's search box sends `q`. */
  filters?: Record<string, ListFilter>;
}
