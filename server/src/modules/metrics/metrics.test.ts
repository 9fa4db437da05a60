import { expect, onTestFinished, test, vi } from 'vitest';
import { findFreePort } from '../../../../dev/freePort';
import { createLostCredit } from '../../../../dev/seed/lostCredits';
import { openEventSocket } from '../../../../dev/testing/eventSocket';
import { scrapeMetrics } from '../../../../dev/testing/metrics';
import { createCreditedPayment } from '../../../../dev/testing/payments';
import { startTestBackend } from '../../../../dev/testing/testBackend';
import { defineJob, enqueueJobs } from '../../jobs/definitions';

const metricsPort = await findFreePort();
const backend = await startTestBackend({ METRICS_PORT: String(metricsPort) });
const { database } = backend.context;

test('counts sockets and requests by route pattern, and is not on the public listener', async () => {
  const { api, accessToken } = await backend.createSubscriber();
  await openEventSocket(backend.apiUrl, accessToken);
  await api.get('/charges/1001');
  await api.get('/charges/1002');

  expect((await api.get('/metrics')).status).toBe(404);
  expect(await scrapeMetrics(metricsPort)).toMatchObject({
    domivo_event_sockets: 1,
    'domivo_http_request_duration_seconds_count{method="GET",route="/charges/:id",status="404"}': 2,
    'domivo_http_request_duration_seconds_count{method="GET",route="unmatched",status="404"}': 1,
  });
});

test('reports the job queue and the uncredited payments', async () => {
  const subscriber = await backend.createSubscriber();
  await createCreditedPayment(backend, subscriber);
  await createLostCredit(backend, subscriber.contractId, 100_00);
  const job = defineJob('unhandled');
  await enqueueJobs(database, job, [{}, {}], -600);
  await enqueueJobs(database, job, [{}], 600);

  const metrics = await scrapeMetrics(metricsPort);

  expect(metrics).toMatchObject({
    domivo_database_up: 1,
    domivo_uncredited_payments: 1,
    'domivo_jobs{task="unhandled",state="due"}': 2,
    'domivo_jobs{task="unhandled",state="scheduled"}': 1,
  });
  expect(metrics.domivo_oldest_due_job_age_seconds).toBeGreaterThan(599);
  expect(metrics.domivo_oldest_uncredited_payment_age_seconds).toBeGreaterThan(
    3599,
  );
});

test('without the database, the process is not ready and still serves its own metrics', async () => {
  expect((await backend.api.get('/ready')).status).toBe(200);
  const querySpy = vi
    .spyOn(database.$client, 'query')
    .mockRejectedValue(new Error('connection refused'));
  onTestFinished(() => querySpy.mockRestore());

  const metrics = await scrapeMetrics(metricsPort);

  expect((await backend.api.get('/ready')).status).toBe(503);
  expect(metrics.domivo_database_up).toBe(0);
  expect(metrics.process_resident_memory_bytes).toBeGreaterThan(0);
  expect(metrics).not.toHaveProperty('domivo_uncredited_payments');
});
