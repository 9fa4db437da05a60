import { afterEach, describe, expect, test, vi } from 'vitest';
import { createLostCredit } from '../../../../dev/seed/lostCredits';
import {
  createPendingPayment,
  listBillingCredits,
  waitUntilCredited,
} from '../../../../dev/testing/payments';
import { signIn } from '../../../../dev/testing/signIn';
import { startTestBackend } from '../../../../dev/testing/testBackend';

const backend = await startTestBackend();
const { billingGateway } = backend.context;
const { api } = await backend.createStaff('agent');

afterEach(() => vi.restoreAllMocks());

const listIds = async path =>
  (await api.get(path)).body.items.map(item => item.id);

describe('search', async () => {
  const subscriber = await backend.createSubscriber({ phone: '+79005550177' });
  const member = await backend.createHouseholdUser(subscriber, 'member');
  await backend.runSql(
    `update contracts set number = '0012345', holder_name = 'Пётр O’Brien',
       address = 'г. Тверь, ул. Зелёная, д.12а, кв.45' where id = $1`,
    [subscriber.contractId],
  );
  const search = q =>
    listIds(`/staff/subscribers?${new URLSearchParams({ q })}`);

  test.each([
    '№ 0012 345',
    '0012-345',
    '00123',
    '8 (900) 555-01-77',
    '\u202d+7 900 555 01 77',
    'Зеленая 12 45',
    'улица зелёная, дом 12А, квартира 45',
    'зелен 12-45',
    "петр o'brien",
  ])('finds the contract by %j', async text => {
    expect(await search(text)).toEqual([subscriber.contractId]);
  });

  test("finds the contract by a household member's phone", async () => {
    expect(await search(member.phone)).toContain(subscriber.contractId);
  });

  test.each([
    'Зелёная 12 4',
    'Зелёная 120',
    '001_345',
    '%',
    "x' & !(:*",
    'ул.',
  ])('finds nothing by %j', async text => {
    expect(await search(text)).toEqual([]);
  });
});

test('a subscriber record has the balance, the services and the users', async () => {
  const { contractId, phone } = await backend.createSubscriber({
    balance: -350.5,
  });
  const { body } = await api.get(`/staff/subscribers/${contractId}`);
  expect(body).toMatchObject({
    balance: -350.5,
    users: [{ phone, role: 'owner' }, { phone: null }],
  });
  expect(body.services).toHaveLength(5);
  expect(
    body.services.reduce((total, { monthlyPrice }) => total + monthlyPrice, 0),
  ).toBe(body.monthlyFee);
});

test('a password reset replaces the password, unless the contract is closed', async () => {
  const {
    contractId,
    contractNumber,
    password: oldPassword,
  } = await backend.createSubscriber();
  const oldSession = await signIn(backend, {
    contractNumber,
    password: oldPassword,
  });
  const password = 'a new password';
  const resetPassword = () =>
    api.post(`/staff/subscribers/${contractId}/reset-password`, { password });
  await resetPassword();
  expect((await oldSession.get('/home')).status).toBe(401);
  const newSession = await signIn(backend, { contractNumber, password });
  expect((await newSession.get('/home')).status).toBe(200);

  await backend.runSql('update contracts set is_closed = true where id = $1', [
    contractId,
  ]);
  expect((await resetPassword()).body.code).toBe('contract_closed');
});

describe('payments', () => {
  async function createFixture() {
    const subscriber = await backend.createSubscriber({ balance: -350 });
    const paymentId = await createLostCredit(
      backend,
      subscriber.contractId,
      350_00,
    );
    return {
      subscriber,
      paymentId,
      resendCredit: async () =>
        (await api.post(`/staff/payments/${paymentId}/resend-credit`)).body,
      async expectOneCredit() {
        await waitUntilCredited(subscriber, paymentId);
        expect(listBillingCredits(backend, subscriber)).toHaveLength(1);
      },
    };
  }

  test('the queue has uncredited payments, and pending ones once they are stuck', async () => {
    const { subscriber, paymentId } = await createFixture();
    const pendingPayment = await createPendingPayment(subscriber);
    const path = `/staff/payments?isUnsettled=true&contractId=${subscriber.contractId}`;
    expect(await listIds(path)).toEqual([paymentId]);

    backend.fakes.payment.faultMode = 'error';
    await backend.runSql(
      `update payments set created_at = now() - interval '31 minutes' where id = $1`,
      [pendingPayment.id],
    );
    expect(await listIds(path)).toEqual([pendingPayment.id, paymentId]);
  });

  test('concurrent resends credit a lost payment once', async () => {
    const { resendCredit, expectOneCredit } = await createFixture();
    const results = await Promise.all(Array.from({ length: 8 }, resendCredit));
    expect(results.filter(result => result.isResent)).toHaveLength(1);
    await expectOneCredit();
    expect((await resendCredit()).code).toBe('credit_not_resendable');
  });

  test('a credit that billing has is not sent again', async () => {
    const { subscriber, paymentId, resendCredit, expectOneCredit } =
      await createFixture();
    await billingGateway.creditPayment({
      paymentId,
      accountId: subscriber.accountId,
      amountMinorUnits: 350_00,
      currency: 'RUB',
    });
    expect(await resendCredit()).toEqual({ isResent: false });
    await expectOneCredit();
  });

  test.each([
    [
      'billing is down',
      'service_unavailable',
      () => {
        backend.fakes.billing.faultMode = 'error';
      },
    ],
    [
      'billing holds it as pending',
      'request_in_progress',
      () => {
        vi.spyOn(billingGateway, 'lookUpCredit').mockResolvedValue('pending');
      },
    ],
    [
      'the request is recent',
      'request_in_progress',
      paymentId =>
        backend.runSql(
          `update payments set credit_requested_at = now() - interval '5 minutes' where id = $1`,
          [paymentId],
        ),
    ],
  ])(
    'a resend is refused while %s',
    async (_name, expectedCode, applyCondition) => {
      const { paymentId, resendCredit } = await createFixture();
      await applyCondition(paymentId);
      expect((await resendCredit()).code).toBe(expectedCode);
      expect((await api.get(`/staff/payments/${paymentId}`)).body.stage).toBe(
        'unconfirmed',
      );
    },
  );
});

test('a search with another filter finds a match beyond its first page', async () => {
  const residents = await Promise.all(
    [1, 2, 3].map(() => backend.createSubscriber()),
  );
  for (const resident of residents) {
    const { flatId } = await backend.getAddress(resident);
    const { body } = await api.get(
      `/staff/subscribers?q=Volkova&flatId=${flatId}&limit=1`,
    );
    expect(body.items).toMatchObject([{ id: resident.contractId }]);
  }
});
