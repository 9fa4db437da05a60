export const BATCH_SIZE = 1_000;

const SMALLEST_UUID = '00000000-0000-0000-0000-000000000000';

/**
 * Yields rows in batches, in constant memory. `selectBatch` returns the first
 * BATCH_SIZE rows whose contractId is greater than `lastId`, in that order.
 */
export async function* listContractBatches<Row extends { contractId: string }>(
  selectBatch: (lastId: string) => Promise<Row[]>,
): AsyncGenerator<Row[]> {
  let lastId: string | undefined = SMALLEST_UUID;
  while (lastId) {
    const rows: Row[] = await selectBatch(lastId);
    if (rows.length > 0) {
      yield rows;
    }
    lastId = rows[BATCH_SIZE - 1]?.contractId;
  }
}
