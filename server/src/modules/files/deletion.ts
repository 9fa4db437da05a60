import type { Executor } from '../../database/connection';
import { defineJob, enqueueJobs } from '../../jobs/definitions';

export const deleteFileJob = defineJob<{ key: string }>('delete_file');

/** Deletes the files once the transaction that removes their rows commits. */
export function enqueueFileDeletion(
  executor: Executor,
  keys: string[],
): Promise<void> {
  return enqueueJobs(
    executor,
    deleteFileJob,
    keys.map(key => ({ key })),
  );
}
