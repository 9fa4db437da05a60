import DataLoader from 'dataloader';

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
