import DataLoader from 'dataloader';
import { type SQL, sql, type SQLWrapper, type Column } from 'drizzle-orm';

const MAX_BATCH_SIZE = 100;
const COLLECTION_DELAY_MS = 1;
const CONCURRENCY_WINDOW_MS = 50;

/**
 * Returns a function whose calls within one event loop iteration share one call
 * of `runBatch`, because a statement costs far more than a further row in it.
 * Shortly after concurrent calls, a batch collects for COLLECTION_DELAY_MS.
 * `runBatch` returns one result per input, in order. Nothing is cached.
 */
export function batchCalls<Input, Result>(
  runBatch: (inputs: readonly Input[]) => Promise<readonly Result[]>,
): (input: Input) => Promise<Result> {
  let lastConcurrencyTime = -Infinity;
  const loader = new DataLoader<Input, Result>(
    inputs => {
      if (inputs.length > 1) {
        lastConcurrencyTime = performance.now();
      }
      return runBatch(inputs);
    },
    {
      cache: false,
      maxBatchSize: MAX_BATCH_SIZE,
      batchScheduleFn: dispatchBatch =>
        performance.now() - lastConcurrencyTime < CONCURRENCY_WINDOW_MS
          ? setTimeout(dispatchBatch, COLLECTION_DELAY_MS)
          : setImmediate(dispatchBatch),
    },
  );
  return input => loader.load(input);
}

/**
 * Matches `column` against the parameter `ids`, an array. The subquery hides
 * the array's length, so PostgreSQL reuses one plan.
 */
export function matchAnyId(column: Column, ids: SQLWrapper): SQL {
  const arrayType = sql.raw(`${column.getSQLType()}[]`);
  return sql`${column} = any((select ${ids}::${arrayType})::${arrayType})`;
}

/** Batches a `query` that matches and selects `id`. Each call gets the rows of its id. */
export function batchQueryById<Row extends { id: string }>(query: {
  execute(parameters: { ids: readonly string[] }): Promise<Row[]>;
}): (id: string) => Promise<Row[]> {
  return batchCalls(async ids => {
    const rows = await query.execute({ ids });
    return ids.map(id => rows.filter(row => row.id === id));
  });
}

/** The call that a row of a query over defineInputTable belongs to. */
export const INPUT_INDEX = sql<number>`input."inputIndex"`;

/** The relation `input`: one row per call, with the fields of `columnList`. */
export function defineInputTable(columnList: string): SQL {
  return sql`json_to_recordset(${sql.placeholder('inputs')})
    as input("inputIndex" integer, ${sql.raw(columnList)})`;
}

/** Batches a `query` that selects INPUT_INDEX. Each call gets only its own rows. */
export function batchQuery<Row extends { inputIndex: number }>(query: {
  execute(parameters: { inputs: string }): Promise<Row[]>;
}): (input: object) => Promise<Row[]> {
  return batchCalls(async inputs => {
    const rows = await query.execute({
      inputs: JSON.stringify(
        inputs.map((input, inputIndex) => ({ ...input, inputIndex })),
      ),
    });
    const results = inputs.map((): Row[] => []);
    for (const row of rows) {
      results[row.inputIndex]?.push(row);
    }
    return results;
  });
}
