import DataLoader from 'dataloader';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

const MAX_BATCH_SIZE = 100;

/**
 * Returns a function whose calls within one event loop iteration share one call
 * of `runBatch`, because a statement costs far more than a further row in it.
 * `runBatch` returns one result per input, in order. Nothing is cached.
 */
export function batchCalls<Input, Result>(
  runBatch: (inputs: readonly Input[]) => Promise<readonly Result[]>,
): (input: Input) => Promise<Result> {
  const loader = new DataLoader(runBatch, {
    cache: false,
    maxBatchSize: MAX_BATCH_SIZE,
    batchScheduleFn: setImmediate,
  });
  return input => loader.load(input);
}

/**
 * Matches `column` against the uuid array of the parameter `placeholderName`.
 * The subquery hides the array's length, so PostgreSQL reuses one plan.
 */
export function matchAnyId(column: SQLWrapper, placeholderName: string): SQL {
  return sql`${column} = any((select ${sql.placeholder(placeholderName)}::uuid[])::uuid[])`;
}
