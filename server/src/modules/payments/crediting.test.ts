import { afterEach, expect, test, vi } from 'vitest';
import {
  createPendingPayment,
  listBillingCredits,
  waitUntilCredited,
} from '../../../../dev/testing/payments';
import { startTestBackend } from '../../../../dev/testing/testBackend';
import { reconcilePayment } from './reconciliation';
import { enqueueOverdueChecks } from './schedule';

const backend = await startTestBackend({ BILLING_TIMEOUT_MS: '1500' });
const { context, fakes } = backend;

afterEach(() => {
  vi.restoreAllMocks();
  Object.assign(fakes.billing, { creditDelayMs: 0, isDeduplicating: false });
});

async function createSucceededPayment() {
  const subscriber = await backend.createSubscriber({ balance: -350 });
  const { id: paymentId, gatewayRef } = await createPendingPayment(subscriber);
  await fakes.payment.completePayment(gatewayRef, 'succeeded');
  return { subscriber, paymentId };
}

const reconcileConcurrently = paymentId =>
  Promise.all(
    Array.from({ length: 10 }, () => reconcilePayment(context, { paymentId })),
  );

async function expectOneCredit({ subscriber, paymentId }) {
  await reconcileConcurrently(paymentId);
  await waitUntilCredited(subscriber, paymentId);
  expect(listBillingCredits(backend, subscriber)).toMatchObject([
    { correlationId: paymentId, amountMinorUnits: -350_00 },
  ]);
  expect((await subscriber.api.get('/home')).body).toMatchObject({
    contract: { balance: 0 },
    billing: { creditingAmount: 0 },
  });
}

test('while billing refuses, Home shows the amount as being credited', async () => {
  fakes.billing.faultMode = 'error';
  const fixture = await createSucceededPayment();
  await reconcileConcurrently(fixture.paymentId);
  expect((await fixture.subscriber.api.get('/home')).body).toMatchObject({
    contract: { balance: -350 },
    billing: { creditingAmount: 350 },
  });

  fakes.billing.faultMode = 'none';
  await expectOneCredit(fixture);
});

test('a credit that billing applied without replying is not sent again', async () => {
  fakes.billing.faultMode = 'timeout';
  const fixture = await createSucceededPayment();
  await expect
    .poll(() => listBillingCredits(backend, fixture.subscriber))
    .toHaveLength(1);
  await reconcileConcurrently(fixture.paymentId);

  fakes.billing.faultMode = 'none';
  await expectOneCredit(fixture);
});

test('a credit that is still running in billing is looked up until it appears', async () => {
  const creditSpy = vi.spyOn(context.billingGateway, 'creditPayment');
  fakes.billing.creditDelayMs = 3000;
  const fixture = await createSucceededPayment();
  await expect.poll(() => creditSpy).toHaveResolvedWith('unconfirmed');

  await expectOneCredit(fixture);
  expect(creditSpy).toHaveBeenCalledOnce();
});

test('a lost credit request is sent again only to a billing system that deduplicates', async () => {
  const creditSpy = vi
    .spyOn(context.billingGateway, 'creditPayment')
    .mockResolvedValueOnce('unconfirmed');
  const fixture = await createSucceededPayment();
  await reconcileConcurrently(fixture.paymentId);
  await reconcileConcurrently(fixture.paymentId);
  expect(creditSpy).toHaveBeenCalledOnce();

  fakes.billing.isDeduplicating = true;
  vi.spyOn(context.billingGateway, 'isDeduplicating', 'get').mockReturnValue(
    true,
  );
  await expectOneCredit(fixture);
});

test('a payment whose job was lost is recovered from its nextCheckAt', async () => {
  const subscriber = await backend.createSubscriber({ balance: -350 });
  const [{ id: paymentId }] = await backend.runSql(
    `insert into payments (contract_id, amount, currency, source, status, credit_status, gateway_ref, next_check_at)
     values ($1, 35000, 'RUB', 'manual', 'succeeded', 'queued', 'pay_without_job', now() - interval '1 minute')
     returning id`,
    [subscriber.contractId],
  );
  await enqueueOverdueChecks(context);
  await waitUntilCredited(subscriber, paymentId);
  expect(listBillingCredits(backend, subscriber)).toHaveLength(1);
});

test('a confirmed credit that the ledger never identifies stops counting after 10 minutes', async () => {
  vi.spyOn(context.billingGateway, 'creditPayment').mockResolvedValue(
    'credited',
  );
  const { subscriber, paymentId } = await createSucceededPayment();
  await reconcileConcurrently(paymentId);
  expect((await subscriber.api.get('/home')).body.billing.creditingAmount).toBe(
    350,
  );

  await backend.runSql(
    `update payments set credit_requested_at = now() - interval '11 minutes' where id = $1`,
    [paymentId],
  );
  await waitUntilCredited(subscriber, paymentId);
});
