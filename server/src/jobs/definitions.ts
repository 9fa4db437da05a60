import { sql } from 'drizzle-orm';
import type { Config } from '../config';
import { addSecondsToNow } from '../database/columns';
import { type Executor, pipelineStatement } from '../database/connection';
import { defineSqlStatement, type Placeholders } from '../database/statements';
import type { ServerContext } from '../ServerContext';

/** graphile-worker runs lower numbers first. */
export const JOB_PRIORITIES = { interactive: -10, normal: 0, bulk: 10 };

export interface Job<Payload> {
  readonly name: string;
  readonly priority: keyof typeof JOB_PRIORITIES;
  readonly maxAttempts: number;
  /** Gives a slow job its own workers in each process, beside JOB_CONCURRENCY. */
  readonly dedicatedWorkerCount?: number;
  /** A new job replaces the waiting job that has the same key. */
  getKey?(payload: Payload): string;
}

export interface JobHandler {
  job: Job<unknown>;
  handle(
    context: ServerContext,
    payload: unknown,
    shutdownSignal: AbortSignal,
  ): Promise<void>;
  /** Returns a cron expression in UTC. */
  getSchedule?(config: Config): string;
}

const DEFAULT_MAX_ATTEMPTS = 15;

export function defineJob<Payload extends object>(
  name: string,
  options: Partial<Omit<Job<Payload>, 'name'>> = {},
): Job<Payload> {
  return {
    name,
    priority: 'normal',
    maxAttempts: DEFAULT_MAX_ATTEMPTS,
    ...options,
  };
}

export function handleJob<Payload>(
  job: Job<Payload>,
  handle: (
    context: ServerContext,
    payload: Payload,
    shutdownSignal: AbortSignal,
  ) => Promise<void>,
): JobHandler {
  return { job, handle };
}

/**
 * Runs `handle` on one server process at each match of the cron `schedule`. A
 * failed run is not retried before the next match.
 */
export function scheduleJob(
  name: string,
  schedule: string | ((config: Config) => string),
  handle: (
    context: ServerContext,
    shutdownSignal: AbortSignal,
  ) => Promise<void>,
): JobHandler {
  return {
    job: defineJob(name, { maxAttempts: 1 }),
    handle: (context, _payload, shutdownSignal) =>
      handle(context, shutdownSignal),
    getSchedule: typeof schedule === 'string' ? () => schedule : schedule,
  };
}

/** A migration defines enqueue_jobs, which calls graphile_worker.add_job. */
const addJobs = defineSqlStatement(
  (
    values: Placeholders<
      Record<'name' | 'items', string> &
        Record<'delaySeconds' | 'maxAttempts' | 'priority', number>
    >,
  ) => sql`
    select enqueue_jobs(${values.name}, ${values.items},
      ${addSecondsToNow(values.delaySeconds)}, ${values.maxAttempts}, ${values.priority})`,
);

/** Enqueues one job per payload. In a transaction, the jobs commit with it. */
export async function enqueueJobs<Payload>(
  executor: Executor,
  job: Job<Payload>,
  payloads: Payload[],
  delaySeconds: number = 0,
): Promise<void> {
  if (payloads.length === 0) {
    return;
  }
  const items = payloads.map(payload => ({
    payload,
    key: job.getKey && `${job.name}:${job.getKey(payload)}`,
  }));
  await pipelineStatement(
    executor,
    addJobs(executor, {
      ...job,
      priority: JOB_PRIORITIES[job.priority],
      delaySeconds,
      items: JSON.stringify(items),
    }),
  );
}
