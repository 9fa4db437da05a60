import { once } from 'node:events';
import { expect, onTestFinished, test } from 'vitest';
import { startTestBackend } from '../../../dev/testing/testBackend';
import { runTransaction } from '../database/connection';
import { enqueueFileDeletion } from '../modules/files/deletion';
import { defineJob, enqueueJobs, handleJob } from './definitions';
import { renewLeases, unlockAbandonedJobs } from './leases';
import { startJobWorker } from './worker';

const { context, runSql } = await startTestBackend({
  JOB_LEASE_SECONDS: '3600',
});
const { config, database, fileStorage } = context;

/** Leaves a file's deletion locked by the worker pool `key`, `ageSeconds` ago. */
async function createLockedJob(key, ageSeconds) {
  await fileStorage.writeFile(key, Buffer.from('content'));
  const { rows } = await runTransaction(database, async transaction => {
    await enqueueFileDeletion(transaction, [key]);
    return transaction.execute(
      `update graphile_worker._private_jobs
       set attempts = 1, locked_by = '${key}', locked_at = now() - interval '${ageSeconds} s'
       where payload ->> 'key' = '${key}' returning id`,
    );
  });
  return rows[0].id;
}

test('only a job whose lease has expired runs again', async () => {
  await createLockedJob('photos/killed.jpg', 900);
  await createLockedJob('photos/recent.jpg', 0);
  await renewLeases(
    database,
    [await createLockedJob('photos/renewed.jpg', 900)],
    600,
  );
  await renewLeases(
    database,
    [await createLockedJob('photos/expired.jpg', 900)],
    -1,
  );

  await unlockAbandonedJobs(database, 600);

  await expect
    .poll(() =>
      runSql(
        `select locked_by from graphile_worker.jobs where task_identifier = 'delete_file' order by id`,
      ),
    )
    .toEqual([
      { locked_by: 'photos/recent.jpg' },
      { locked_by: 'photos/renewed.jpg' },
    ]);
  expect(await fileStorage.readFile('photos/killed.jpg')).toBeUndefined();
});

test('a process renews the lease of its running job', async () => {
  const job = defineJob('run_until_shutdown');
  const worker = await startJobWorker(
    { ...context, config: { ...config, JOB_LEASE_SECONDS: 1 } },
    [handleJob(job, (_context, _payload, signal) => once(signal, 'abort'))],
  );
  onTestFinished(() => worker.stop());

  await enqueueJobs(database, job, [{}]);

  await expect
    .poll(() =>
      runSql(
        `select from job_leases join graphile_worker.jobs on id = job_id
         where task_identifier = $1 and expires_at > locked_at + interval '2 s'`,
        [job.name],
      ),
    )
    .toHaveLength(1);
});
