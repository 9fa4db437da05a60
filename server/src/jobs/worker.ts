import { setTimeout as sleep } from 'node:timers/promises';
import {
  parseCronItems,
  run,
  type Runner,
  type RunnerOptions,
  type Task,
  Logger as WorkerLogger,
} from 'graphile-worker';
import type { Logger } from 'pino';
import { createDatabase, createPool } from '../database/connection';
import type { ServerContext } from '../ServerContext';
import type { JobHandler } from './definitions';
import { maintainLeases } from './leases';

/** These fetch and complete jobs. Each runner listens on one more. */
const QUEUE_CONNECTION_COUNT = 2;
const SHUTDOWN_ABORT_DELAY_MS = 1_000;
const DRAIN_POLL_INTERVAL_MS = 10;

export interface JobWorker {
  stop(): Promise<void>;
}

export function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level, message) => {
    logger[level === 'error' ? 'error' : 'debug'](message);
  });
}

function createTask(
  context: ServerContext,
  handler: JobHandler,
  runningJobIds: Set<number>,
): Task {
  return async (payload, { abortSignal, job }) => {
    runningJobIds.add(Number(job.id));
    try {
      await handler.handle(context, payload, abortSignal);
    } catch (error) {
      context.logger.error({ err: error, job: handler.job.name }, 'job failed');
      // The queue logs and stores the message unredacted, so it gets a new one.
      throw new Error(`job=${handler.job.name} failed`);
    } finally {
      runningJobIds.delete(Number(job.id));
    }
  };
}

export async function startJobWorker(
  context: ServerContext,
  handlers: JobHandler[],
): Promise<JobWorker> {
  const { config, logger } = context;
  const dedicatedHandlers = handlers.filter(
    ({ job }) => job.dedicatedWorkerCount,
  );
  const pool = createPool(
    config.DATABASE_URL,
    QUEUE_CONNECTION_COUNT + 1,
    logger,
  );
  // An idle dedicated worker reads every waiting job after each insertion, so on
  // the same connections a long queue would slow down its own processing.
  const dedicatedPool = createPool(
    config.DATABASE_URL,
    dedicatedHandlers.length + 1,
    logger,
  );
  const cronItems = handlers.flatMap(({ job, getSchedule }) =>
    getSchedule
      ? {
          task: job.name,
          match: getSchedule(config),
          options: { jobKey: job.name, maxAttempts: job.maxAttempts },
        }
      : [],
  );
  // graphile-worker does not await the statement that releases a job, so a lost
  // connection would end the process with an unhandled rejection.
  const logRejection = (error: unknown): void =>
    logger.error({ err: error }, 'unhandled rejection');
  process.on('unhandledRejection', logRejection);
  const runningJobIds = new Set<number>();
  const startRunner = (
    runnerHandlers: JobHandler[],
    options: RunnerOptions,
  ): Promise<Runner> =>
    run({
      pgPool: pool,
      logger: createWorkerLogger(logger),
      noHandleSignals: true,
      // A plan that was made for an empty queue would read a full one for each job.
      noPreparedStatements: true,
      gracefulShutdownAbortTimeout: SHUTDOWN_ABORT_DELAY_MS,
      taskList: Object.fromEntries(
        runnerHandlers.map(handler => [
          handler.job.name,
          createTask(context, handler, runningJobIds),
        ]),
      ),
      ...options,
    });
  const runners = await Promise.all([
    startRunner(
      handlers.filter(({ job }) => !job.dedicatedWorkerCount),
      {
        concurrency: config.JOB_CONCURRENCY,
        parsedCronItems: parseCronItems(cronItems),
      },
    ),
    ...dedicatedHandlers.map(handler =>
      startRunner([handler], {
        pgPool: dedicatedPool,
        concurrency: handler.job.dedicatedWorkerCount,
        parsedCronItems: [],
      }),
    ),
  ]);
  const leaseController = new AbortController();
  // On the queue's connections, a renewal does not wait behind requests.
  const leaseMaintenance = maintainLeases(createDatabase(pool), logger, {
    runningJobIds,
    leaseSeconds: config.JOB_LEASE_SECONDS,
    signal: leaseController.signal,
  });
  return {
    async stop() {
      await Promise.all(runners.map(runner => runner.stop()));
      leaseController.abort();
      await leaseMaintenance;
      // `end` abandons waiting statements, which can be a job's completion.
      while (pool.waitingCount + dedicatedPool.waitingCount > 0) {
        await sleep(DRAIN_POLL_INTERVAL_MS);
      }
      await Promise.all([pool.end(), dedicatedPool.end()]);
      process.off('unhandledRejection', logRejection);
    },
  };
}
