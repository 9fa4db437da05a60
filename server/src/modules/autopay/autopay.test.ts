import { describe, expect, test } from 'vitest';
import { waitForJobs } from '../../../../dev/jobQueue';
import {
  createCreditedPayment,
  createPendingPayment,
} from '../../../../dev/testing/payments';
import { startTestBackend } from '../../../../dev/testing/testBackend';
import { reconcilePayment } from '../payments/reconciliation';
import {
  attemptAutopay,
  attemptAutopayJob,
  enqueueDueAttempts,
} from './execution';

const backend = await startTestBackend({ PAYMENT_TIMEOUT_MS: '2000' });
const { context, fakes } = backend;
const { store } = fakes.billing;

const SETTINGS = { enabled: true, threshold: 100, topUp: 500 };

const listSavedCards = ({ userId }) =>
  [...fakes.payment.savedCards].filter(
    ([, card]) => card.customerId === userId,
  );
const countAttempts = ({ userId }) =>
  [...fakes.payment.payments.values()].filter(
    payment => payment.isOffSession && payment.customerId === userId,
  ).length;
const listTitles = async ({ api }, headers) =>
  (await api.get('/notifications', undefined, headers)).body.items.map(
    ({ title }) => title,
  );
const getAutopay = async ({ api }) => (await api.get('/autopay')).body;
const getBalance = async ({ api }) =>
  (await api.get('/home')).body.contract.balance;
const expireLastAttempt = ({ contractId }) =>
  backend.runSql(
    `update autopays set last_attempt_at = now() - interval '25 hours' where contract_id = $1`,
    [contractId],
  );

/** The subscriber has a balance of 200, which is above the threshold. */
async function createAutopaySubscriber() {
  const subscriber = await backend.createSubscriber();
  await createCreditedPayment(backend, subscriber, {
    amount: 200,
    saveCard: true,
  });
  await subscriber.api.put('/autopay', SETTINGS);
  return subscriber;
}

/** Changes billing and the cache without starting an attempt. */
async function setBalance({ accountId, contractId }, balanceMinorUnits) {
  store.updateAccount(accountId, { balanceMinorUnits });
  await backend.runSql('update contracts set balance = $1 where id = $2', [
    balanceMinorUnits,
    contractId,
  ]);
}

async function runScheduler() {
  await enqueueDueAttempts(context);
  await waitForJobs(context.database, attemptAutopayJob);
}

describe('settings', () => {
  test('turning autopay on needs a successful payment with consent', async () => {
    const subscriber = await backend.createSubscriber({ balance: 1000 });
    const { api } = subscriber;
    expect(await getAutopay(subscriber)).toMatchObject({
      id: null,
      status: 'off',
      threshold: 1500,
      topUp: 1500,
    });
    await createCreditedPayment(backend, subscriber, { amount: 10 });
    const declinedPayment = await createPendingPayment(subscriber, {
      amount: 10,
      saveCard: true,
    });
    await fakes.payment.completePayment(declinedPayment.gatewayRef, 'failed');
    expect((await api.put('/autopay', SETTINGS)).body.code).toBe(
      'card_required',
    );

    await createCreditedPayment(backend, subscriber, {
      amount: 10,
      saveCard: true,
    });
    expect(await getAutopay(subscriber)).toMatchObject({
      enabled: false,
      cardMask: '•••• 4242',
    });
    const autopay = (await api.put('/autopay', SETTINGS)).body;
    expect(autopay).toMatchObject({ ...SETTINGS, status: 'on' });
    expect((await api.get('/home')).body).toMatchObject({
      contract: { autopayId: autopay.id },
      billing: { autopayStatus: 'on' },
    });
  });

  test('topUp must reach the minimum payment', async () => {
    const { api } = await backend.createSubscriber();
    expect(
      (await api.put('/autopay', { ...SETTINGS, topUp: 9.99 })).body.errors,
    ).toEqual([{ field: 'topUp', code: 'amount_below_minimum' }]);
  });

  test('a new card replaces the previous one at the gateway', async () => {
    const subscriber = await createAutopaySubscriber();
    const [[previousToken]] = listSavedCards(subscriber);
    await createCreditedPayment(backend, subscriber, {
      amount: 10,
      saveCard: true,
    });
    await expect
      .poll(() => fakes.payment.savedCards.has(previousToken))
      .toBe(false);
    expect(listSavedCards(subscriber)).toHaveLength(1);
    expect((await getAutopay(subscriber)).status).toBe('on');
  });

  test('removing the card turns autopay off and deletes it at the gateway', async () => {
    const subscriber = await createAutopaySubscriber();
    expect((await subscriber.api.delete('/autopay/card')).body).toMatchObject({
      status: 'off',
      cardMask: null,
      topUp: 500,
    });
    await expect.poll(() => listSavedCards(subscriber)).toEqual([]);
  });

  test.each([{ isClosed: true }, { phone: '+79005557720' }])(
    "the owner's card is removed after the change %j in billing",
    async change => {
      const subscriber = await createAutopaySubscriber();
      store.updateAccount(subscriber.accountId, change);
      await setBalance(subscriber, -350_00);
      await runScheduler();
      await expect.poll(() => listSavedCards(subscriber)).toEqual([]);
      expect(countAttempts(subscriber)).toBe(0);
    },
  );
});

describe('execution', () => {
  test('a charge that takes the balance below the threshold starts a top-up', async () => {
    const subscriber = await createAutopaySubscriber();
    await backend.control.post('/charges', {
      contractId: subscriber.contractId,
      amount: 100.01,
    });
    await expect.poll(() => getBalance(subscriber)).toBe(599.99);
    expect((await getAutopay(subscriber)).lastAttempt).toMatchObject({
      amount: 500,
      status: 'succeeded',
    });
    expect(await listTitles(subscriber)).toEqual([
      'Autopay topped up your balance by 500.00\u00a0₽',
    ]);
    expect(await listTitles(subscriber, { 'accept-language': 'ru' })).toEqual([
      'Автоплатёж пополнил баланс на 500,00\u00A0₽',
    ]);
  });

  test('a balance equal to the threshold starts nothing', async () => {
    const subscriber = await createAutopaySubscriber();
    await setBalance(subscriber, 100_00);
    await runScheduler();
    expect(countAttempts(subscriber)).toBe(0);
  });

  test('concurrent runs make one attempt in 24 hours, even if the debt remains', async () => {
    const subscriber = await createAutopaySubscriber();
    await setBalance(subscriber, -5000_00);
    await Promise.all(
      Array.from({ length: 10 }, () => attemptAutopay(context, subscriber)),
    );
    await expect.poll(() => getBalance(subscriber)).toBe(-4500);
    await runScheduler();
    expect(countAttempts(subscriber)).toBe(1);

    await expireLastAttempt(subscriber);
    await runScheduler();
    expect(countAttempts(subscriber)).toBe(2);
  });

  test('a declined card and 100 scheduler runs give one attempt and one notification', async () => {
    const subscriber = await createAutopaySubscriber();
    listSavedCards(subscriber)[0][1].outcome = 'failed';
    await setBalance(subscriber, -350_00);
    for (let runIndex = 0; runIndex < 100; runIndex++) {
      await runScheduler();
      await expireLastAttempt(subscriber);
    }
    expect(countAttempts(subscriber)).toBe(1);
    expect(await listTitles(subscriber)).toEqual([
      expect.stringContaining('paused'),
    ]);
    expect(await getAutopay(subscriber)).toMatchObject({
      enabled: false,
      status: 'paused',
    });
  });

  test('a card that the gateway no longer has pauses autopay', async () => {
    const subscriber = await createAutopaySubscriber();
    await context.paymentGateway.deleteSavedCard(
      listSavedCards(subscriber)[0][0],
    );
    await setBalance(subscriber, -350_00);
    await runScheduler();
    expect((await getAutopay(subscriber)).status).toBe('paused');
  });

  test('a bank payment after the last synchronization prevents the charge', async () => {
    const subscriber = await createAutopaySubscriber();
    await backend.runSql(
      'update contracts set balance = -35000 where id = $1',
      [subscriber.contractId],
    );
    await runScheduler();
    expect(await getBalance(subscriber)).toBe(200);
    expect(countAttempts(subscriber)).toBe(0);
  });

  test('a pending payment counts as paid for three days', async () => {
    const subscriber = await createAutopaySubscriber();
    await createPendingPayment(subscriber, { amount: 450 });
    await setBalance(subscriber, -350_00);
    await runScheduler();
    expect(countAttempts(subscriber)).toBe(0);

    await backend.runSql(
      `update payments set created_at = now() - interval '73 hours' where contract_id = $1`,
      [subscriber.contractId],
    );
    await runScheduler();
    expect(countAttempts(subscriber)).toBe(1);
  });

  test('an attempt is skipped while billing is down, and made afterwards', async () => {
    const subscriber = await createAutopaySubscriber();
    fakes.billing.faultMode = 'error';
    await setBalance(subscriber, -350_00);
    await runScheduler();
    expect(countAttempts(subscriber)).toBe(0);
    fakes.billing.faultMode = 'none';
    await runScheduler();
    expect(countAttempts(subscriber)).toBe(1);
  });

  test('a charge that the gateway accepted without replying is credited once', async () => {
    const subscriber = await createAutopaySubscriber();
    fakes.payment.faultMode = 'timeout';
    await setBalance(subscriber, -350_00);
    await runScheduler();
    fakes.payment.faultMode = 'none';
    await expect.poll(() => getBalance(subscriber)).toBe(150);
    expect(countAttempts(subscriber)).toBe(1);
    expect(await listTitles(subscriber)).toHaveLength(1);
  });

  test('a charge that never reached the gateway is reported without a pause', async () => {
    const subscriber = await createAutopaySubscriber();
    fakes.payment.faultMode = 'error';
    await setBalance(subscriber, -350_00);
    await runScheduler();
    fakes.payment.faultMode = 'none';
    const paymentId = (await getAutopay(subscriber)).lastAttempt.id;
    await backend.runSql(
      `update payments set created_at = now() - interval '31 minutes' where id = $1`,
      [paymentId],
    );
    await reconcilePayment(context, { paymentId });
    expect(await getAutopay(subscriber)).toMatchObject({
      status: 'on',
      lastAttempt: { status: 'failed' },
    });
    expect(await listTitles(subscriber)).toEqual([
      expect.stringContaining('try again tomorrow'),
    ]);
  });
});
