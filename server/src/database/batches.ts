export const BATCH_SIZE = 1_000;

const SMALLEST_UUID = '00000000-0000-0000-0000-000000000000';

/**
 * Yields ids in batches, in constant memory. `selectBatch` returns the first
 * BATCH_SIZE rows whose id is greater than `lastId`, ordered by id.
 */
export async function* listIdBatches(
  selectBatch: (lastId: string) => Promise<{ id: string }[]>,
): AsyncGenerator<string[]> {
  let lastId: string | undefined = SMALLEST_UUID;
  while (lastId) {
    const ids: string[] = (await selectBatch(lastId)).map(row => row.id);
    if (ids.length > 0) {
      yield ids;
    }
    lastId = ids[BATCH_SIZE - 1];
  }
}
