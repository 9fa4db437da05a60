import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import type { Database } from '../server/src/database/connection';
import type { Job } from '../server/src/jobs/definitions';

const POLL_INTERVAL_MS = 20;
const DRAIN_TIMEOUT_MS = 20_000;

/** Waits until no instance of `job` is running or due. */
export async function waitForJobs(
  database: Database,
  job: Job<unknown>,
): Promise<void> {
  const signal = AbortSignal.timeout(DRAIN_TIMEOUT_MS);
  const pendingJobQuery = sql`
    select from graphile_worker.jobs
    where task_identifier = ${job.name}
      and (locked_at is not null or (run_at <= now() and attempts < max_attempts))
    limit 1
  `;
  while ((await database.execute(pendingJobQuery)).rowCount) {
    await sleep(POLL_INTERVAL_MS, undefined, { signal });
  }
}
