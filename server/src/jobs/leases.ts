// The queue keeps a job locked for 4 hours after its process dies, or after the
// statement that fetches or releases it is lost. Leases shorten that time.
import { setTimeout as sleep } from 'node:timers/promises';
import { lt, sql } from 'drizzle-orm';
import type { Logger } from 'pino';
import { addSecondsToNow, NOW } from '../database/columns';
import type { Database } from '../database/connection';
import { jobLeases } from './tables';

const RENEWALS_PER_LEASE = 3;

interface LeaseOptions {
  runningJobIds: ReadonlySet<number>;
  leaseSeconds: number;
  signal: AbortSignal;
}

export async function renewLeases(
  database: Database,
  jobIds: number[],
  leaseSeconds: number,
): Promise<void> {
  const expiresAt = addSecondsToNow(leaseSeconds);
  if (jobIds.length > 0) {
    await database
      .insert(jobLeases)
      .values(jobIds.map(jobId => ({ jobId, expiresAt })))
      .onConflictDoUpdate({ target: jobLeases.jobId, set: { expiresAt } });
  }
}

/**
 * A job's first lease starts at its lock and needs no row. The queue unlocks a
 * whole worker pool at once, so every lease of that pool must have expired.
 */
export async function unlockAbandonedJobs(
  database: Database,
  leaseSeconds: number,
): Promise<void> {
  await database.execute(sql`
    select graphile_worker.force_unlock_workers(array[locked_by])
    from graphile_worker.jobs left join ${jobLeases} on ${jobLeases.jobId} = jobs.id
    where locked_by is not null
    group by locked_by
    having max(greatest(
      locked_at + make_interval(secs => ${leaseSeconds}), ${jobLeases.expiresAt}
    )) < now()
  `);
  await database.delete(jobLeases).where(lt(jobLeases.expiresAt, NOW));
}

/** Renews the leases of `runningJobIds` and recovers other jobs, until `signal` aborts. */
export async function maintainLeases(
  database: Database,
  logger: Logger,
  { runningJobIds, leaseSeconds, signal }: LeaseOptions,
): Promise<void> {
  const intervalMs = (leaseSeconds * 1000) / RENEWALS_PER_LEASE;
  let isRecoveryPaused = false;
  while (await sleep(intervalMs, true, { signal }).catch(() => false)) {
    try {
      await renewLeases(database, [...runningJobIds], leaseSeconds);
      // After a database outage, the other processes get an interval to renew.
      await (isRecoveryPaused
        ? database.execute('select')
        : unlockAbandonedJobs(database, leaseSeconds));
      isRecoveryPaused = false;
    } catch (error) {
      isRecoveryPaused = true;
      logger.warn({ err: error }, 'job leases were not maintained');
    }
  }
}
