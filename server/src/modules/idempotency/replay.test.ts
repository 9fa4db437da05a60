import { expect, test } from 'vitest';
import { startTestBackend } from '../../../../dev/testing/testBackend';

const backend = await startTestBackend();

const postPayment = ({ api }, amount, key = 'key-1') =>
  api.post('/payments', { amount }, { 'idempotency-key': key });
const countPendingPayments = async ({ contractId }) =>
  (
    await backend.runSql(
      `select from payments where contract_id = $1 and status = 'pending'`,
      [contractId],
    )
  ).length;

test('concurrent and later repeats return the first result', async () => {
  const subscriber = await backend.createSubscriber();
  const responses = await Promise.all(
    Array.from({ length: 10 }, () => postPayment(subscriber, 350)),
  );
  responses.push(await postPayment(subscriber, 350));
  for (const response of responses) {
    expect(response).toMatchObject({ status: 201, body: responses[0].body });
  }
  expect(await countPendingPayments(subscriber)).toBe(1);
});

test('a key is refused for a different request', async () => {
  const subscriber = await backend.createSubscriber();
  await postPayment(subscriber, 350);
  expect((await postPayment(subscriber, 351)).body.code).toBe(
    'idempotency_key_reused',
  );
  expect((await postPayment(subscriber, 350)).status).toBe(201);
  expect(await countPendingPayments(subscriber)).toBe(1);
});

test('keys are per user', async () => {
  for (const subscriber of [
    await backend.createSubscriber(),
    await backend.createSubscriber(),
  ]) {
    expect((await postPayment(subscriber, 350)).body.contractId).toBe(
      subscriber.contractId,
    );
  }
});

test('a refused request can be repeated with its key', async () => {
  const subscriber = await backend.createSubscriber();
  backend.fakes.payment.faultMode = 'error';
  expect((await postPayment(subscriber, 350)).body.code).toBe(
    'payment_gateway_unavailable',
  );
  backend.fakes.payment.faultMode = 'none';
  expect((await postPayment(subscriber, 350)).status).toBe(201);
  expect(await countPendingPayments(subscriber)).toBe(1);
});

test('an overlong key is refused', async () => {
  const { body } = await postPayment(
    await backend.createSubscriber(),
    350,
    'k'.repeat(129),
  );
  expect(body.errors).toMatchObject([{ field: 'Idempotency-Key' }]);
});

test('a request that a crash interrupted is not run again', async () => {
  const subscriber = await backend.createSubscriber();
  await postPayment(subscriber, 350);
  await backend.runSql(
    `update idempotency_keys set response_status = null, created_at = now() - interval '2 minutes'`,
  );
  expect((await postPayment(subscriber, 350)).body.detail).toContain(
    'was interrupted',
  );
  expect(await countPendingPayments(subscriber)).toBe(1);
});
