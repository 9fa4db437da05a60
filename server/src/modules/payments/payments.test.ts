import { PAYMENT_RETURN_URI } from '@domivo/domain';
import { describe, expect, test } from 'vitest';
import {
  createCreditedPayment,
  createPendingPayment,
  listBillingCredits,
  waitUntilCredited,
} from '../../../../dev/testing/payments';
import { startTestBackend } from '../../../../dev/testing/testBackend';
import { reconcilePayment } from './reconciliation';

const backend = await startTestBackend();
const { context, fakes } = backend;

async function createDebtorWithPayment() {
  const subscriber = await backend.createSubscriber({ balance: -350 });
  const payment = await createPendingPayment(subscriber);
  const readPayment = async () =>
    (await subscriber.api.get(`/payments/${payment.id}`)).body;
  return { subscriber, payment, readPayment };
}

async function reconcileAfterExpiry({ id: paymentId }) {
  await backend.runSql(
    `update payments set created_at = now() - interval '31 minutes' where id = $1`,
    [paymentId],
  );
  await reconcilePayment(context, { paymentId });
  const [row] = await backend.runSql(
    'select next_check_at from payments where id = $1',
    [paymentId],
  );
  return row.next_check_at;
}

describe('creation', () => {
  test('paying a debt of 350 leaves a balance of 0 and one ledger row', async () => {
    const subscriber = await backend.createSubscriber({ balance: -350 });
    const payment = await createCreditedPayment(backend, subscriber);
    expect(payment).toMatchObject({
      amount: 350,
      status: 'pending',
      paymentUrl: expect.stringContaining(fakes.payment.url),
    });
    expect(
      (await subscriber.api.get(`/payments/${payment.id}`)).body,
    ).toMatchObject({ cardMask: '•••• 4242', paymentUrl: null });
    expect((await subscriber.api.get('/home')).body).toMatchObject({
      contract: { balance: 0 },
      billing: { creditingAmount: 0 },
    });
    expect((await subscriber.api.get('/charges')).body.items).toMatchObject([
      { type: 'payment', amount: -350 },
    ]);
  });

  test.each([10, 19.99, 1234.56, 100_000])(
    '%d reaches the gateway and billing exactly',
    async amount => {
      const subscriber = await backend.createSubscriber();
      const { gatewayRef } = await createCreditedPayment(backend, subscriber, {
        amount,
      });
      expect(
        fakes.payment.payments.get(gatewayRef).amountMinorUnits / 100,
      ).toBe(amount);
      expect((await subscriber.api.get('/home')).body.contract.balance).toBe(
        amount,
      );
    },
  );

  test.each([
    [9.99, 'amount_below_minimum'],
    [-350, 'amount_below_minimum'],
    [100_000.01, 'amount_above_maximum'],
    [10.999, 'amount_too_precise'],
    ['350', 'invalid_value'],
  ])('refuses the amount %j with %s', async (amount, code) => {
    const { api } = await backend.createSubscriber();
    expect((await api.post('/payments', { amount })).body.errors).toEqual([
      { field: 'amount', code },
    ]);
  });

  test('contractId selects the contract from the query or the body', async () => {
    const {
      api,
      phone,
      contractId: firstId,
    } = await backend.createSubscriber();
    const { contractId } = await backend.createSubscriber({ phone });
    const path = `/payments?contractId=${contractId}`;
    expect((await api.post(path, { amount: 350 })).body.contractId).toBe(
      contractId,
    );
    expect(
      (await api.post('/payments', { amount: 350, contractId })).body
        .contractId,
    ).toBe(contractId);
    expect(
      (await api.post(path, { amount: 350, contractId: firstId })).status,
    ).toBe(400);
  });

  test('a member neither saves a card nor receives the page of another payer', async () => {
    const { subscriber, payment } = await createDebtorWithPayment();
    const { api } = await backend.createHouseholdUser(subscriber, 'member');
    expect(
      (await api.post('/payments', { amount: 350, saveCard: true })).status,
    ).toBe(403);
    expect((await api.get(`/payments/${payment.id}`)).body).toMatchObject({
      status: 'pending',
      paymentUrl: null,
    });
  });

  test('the return page opens only an allow-listed URI and completes nothing', async () => {
    const { subscriber, payment, readPayment } =
      await createDebtorWithPayment();
    const returnUrl = new URL(
      fakes.payment.payments.get(payment.gatewayRef).returnUrl,
    );
    expect(Object.fromEntries(returnUrl.searchParams)).toMatchObject({
      returnUri: PAYMENT_RETURN_URI,
      paymentId: payment.id,
    });
    expect((await fetch(`${returnUrl}&status=succeeded`)).status).toBe(200);
    expect((await readPayment()).status).toBe('pending');

    returnUrl.searchParams.set('returnUri', 'https://other.example');
    expect((await fetch(returnUrl)).status).toBe(400);
    const refusal = await subscriber.api.post('/payments', {
      amount: 350,
      returnUri: 'https://other.example',
    });
    expect(refusal.body.code).toBe('invalid_redirect_uri');
  });
});

describe('completion', () => {
  test('20 concurrent webhooks credit once', async () => {
    const { subscriber, payment } = await createDebtorWithPayment();
    await backend.control.post(`/payments/${payment.id}/complete`, {
      paymentStatus: 'succeeded',
      webhookCount: 20,
    });
    await waitUntilCredited(subscriber, payment.id);
    expect(listBillingCredits(backend, subscriber)).toHaveLength(1);
  });

  test('a failure webhook after the success changes nothing', async () => {
    const subscriber = await backend.createSubscriber();
    const payment = await createCreditedPayment(backend, subscriber);
    await fakes.payment.sendWebhook(payment.gatewayRef, 'failed');
    expect(
      (await subscriber.api.get(`/payments/${payment.id}`)).body.status,
    ).toBe('succeeded');
    expect(listBillingCredits(backend, subscriber)).toHaveLength(1);
  });

  test("a webhook's own status is not trusted, and an unsigned one is refused", async () => {
    const { payment, readPayment } = await createDebtorWithPayment();
    await fakes.payment.sendWebhook(payment.gatewayRef, 'succeeded');
    expect((await readPayment()).status).toBe('pending');
    expect(
      (await backend.api.post('/payments/webhook', { content: {} })).status,
    ).toBe(401);
  });

  test('without a webhook or a poll, reconciliation credits the payment', async () => {
    const { subscriber, payment } = await createDebtorWithPayment();
    await fakes.payment.completePayment(payment.gatewayRef, 'succeeded', {
      webhookCount: 0,
    });
    await expect
      .poll(() => listBillingCredits(backend, subscriber))
      .toHaveLength(1);
  });

  test('a decline credits nothing, and a late success is still credited', async () => {
    const { subscriber, payment, readPayment } =
      await createDebtorWithPayment();
    await fakes.payment.completePayment(payment.gatewayRef, 'failed');
    expect(await readPayment()).toMatchObject({
      status: 'failed',
      failureReason: 'declined',
    });
    expect(await reconcileAfterExpiry(payment)).toBeNull();
    expect(listBillingCredits(backend, subscriber)).toEqual([]);

    await fakes.payment.completePayment(payment.gatewayRef, 'succeeded');
    await waitUntilCredited(subscriber, payment.id);
  });

  test('a different received amount is not credited and is logged', async () => {
    const { payment, readPayment } = await createDebtorWithPayment();
    await fakes.payment.completePayment(payment.gatewayRef, 'succeeded', {
      receivedMinorUnits: 100,
    });
    expect((await readPayment()).status).toBe('pending');
    expect(backend.logLines.join('')).toContain(
      '"expectedAmount":"35000 RUB","receivedAmount":"100 RUB"',
    );
  });

  test('a declined payment that the bank is processing again is still reconciled', async () => {
    const { payment } = await createDebtorWithPayment();
    await fakes.payment.completePayment(payment.gatewayRef, 'failed');
    fakes.payment.payments.get(payment.gatewayRef).status = 'processing';
    expect(await reconcileAfterExpiry(payment)).toBeInstanceOf(Date);
  });

  test('an abandoned page expires', async () => {
    const { payment, readPayment } = await createDebtorWithPayment();
    expect(await reconcileAfterExpiry(payment)).toBeNull();
    expect(await readPayment()).toMatchObject({
      status: 'failed',
      failureReason: 'expired',
    });
  });

  test.each([
    [
      'the bank is processing it',
      gatewayRef =>
        (fakes.payment.payments.get(gatewayRef).status = 'processing'),
    ],
    ['the gateway is down', () => (fakes.payment.faultMode = 'error')],
  ])('a payment does not expire while %s', async (_name, arrangeGateway) => {
    const { payment, readPayment } = await createDebtorWithPayment();
    arrangeGateway(payment.gatewayRef);
    expect(await reconcileAfterExpiry(payment)).toBeInstanceOf(Date);
    expect((await readPayment()).status).toBe('pending');
  });
});
