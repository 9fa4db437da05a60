import type { ImportColumn, ImportIssue, StaffIdentity } from '@domivo/domain';
import type { z } from 'zod';
import type { Transaction } from '../../database/connection';
import type { ServerContext } from '../../ServerContext';

export interface ImportContext extends Pick<
  ServerContext,
  'config' | 'runHook'
> {
  transaction: Transaction;
  staff: StaffIdentity;
}

/** `current` holds the fields that the import sets. */
export interface RecordChange<Values = { id: string }> {
  previous?: object;
  current: Values;
}

export interface RowPlan extends RecordChange {
  /** Equal for two rows that describe the same record. */
  key: string;
}

/** Declared as a method, so that definitions of different rows share a type. */
interface RowPlanner<Row, Plan> {
  planRow(row: Row): Plan;
}

/** One pass over a file. Its queries are per batch, never per row. */
export interface ImportRun<Row, Plan> {
  /**
   * Reads the records that `rows` refer to, and writes nothing. The returned
   * function plans one row or throws an ImportError.
   */
  loadBatch(rows: Row[]): Promise<RowPlanner<Row, Plan>['planRow']>;
  /** Receives new and changed rows, once the whole file has no error. */
  writeBatch(plans: Plan[]): Promise<void>;
}

export interface ImportDefinition<
  Row = unknown,
  Plan extends RowPlan = RowPlan,
> {
  /** Parses the non-blank cells of a row, by column. */
  rowSchema: z.ZodType<Row>;
  startRun(context: ImportContext): Promise<ImportRun<Row, Plan>>;
}

/** Refuses a row or, when the file's reader throws it, the rest of the file. */
export class ImportError extends Error {
  readonly issue: ImportIssue;

  constructor(
    code: ImportIssue['code'],
    column?: ImportColumn,
    rowNumbers?: Pick<ImportIssue, 'rowNumber' | 'otherRowNumber'>,
  ) {
    super(`import refused with code=${code} column=${column}`);
    this.issue = { code, column, ...rowNumbers };
  }
}

export function refuseCell(
  code: ImportIssue['code'],
  column: ImportColumn,
): never {
  throw new ImportError(code, column);
}

export function getChangeStatus({
  previous,
  current,
}: RecordChange): 'new' | 'changed' | 'unchanged' {
  if (!previous) {
    return 'new';
  }
  return Object.entries(current).some(
    ([field, value]) => Reflect.get(previous, field) !== value,
  )
    ? 'changed'
    : 'unchanged';
}
