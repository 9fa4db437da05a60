import { expect, test } from 'vitest';
import { startTestBackend } from '../../../../dev/testing/testBackend';

const backend = await startTestBackend();

test('defaults to the first contract and switches by contractId', async () => {
  const { api, phone } = await backend.createSubscriber({ balance: -350 });
  const { contractId } = await backend.createSubscriber({
    phone,
    balance: 19.99,
    timeZone: 'Asia/Kolkata',
  });
  expect((await api.get('/home')).body).toMatchObject({
    contract: {
      balance: -350,
      currency: 'RUB',
      timeZone: 'Europe/Moscow',
      utcOffsetMinutes: 180,
    },
    contracts: [{ balance: -350 }, { balance: 19.99 }],
    billing: { monthlyFee: 1500, creditingAmount: 0, autopayStatus: 'off' },
  });
  expect(
    (await api.get(`/home?contractId=${contractId}`)).body.contract,
  ).toMatchObject({ id: contractId, utcOffsetMinutes: 330 });
});

test.each([
  ['2099-03-04T21:30:00Z', '2099-03-05'],
  ['2020-01-01T00:00:00Z', null],
])(
  'the next charge at %s has the date %s in UTC+3',
  async (nextChargeAt, expectedDate) => {
    const { api, accountId } = await backend.createSubscriber();
    await backend.runSql(
      'update contracts set next_charge_at = $1 where billing_account_id = $2',
      [nextChargeAt, accountId],
    );
    expect((await api.get('/home')).body.billing.nextChargeDate).toBe(
      expectedDate,
    );
  },
);

test('an access_only user receives no billing data', async () => {
  const owner = await backend.createSubscriber({ balance: -350 });
  await owner.api.put('/autopay', { enabled: false, threshold: 0, topUp: 500 });
  const { api } = await backend.createHouseholdUser(owner, 'access_only');
  const expectedContract = {
    role: 'access_only',
    balance: null,
    autopayId: null,
  };
  expect((await api.get('/home')).body).toMatchObject({
    contract: expectedContract,
    billing: null,
  });
  expect((await api.get('/contracts')).body.items).toMatchObject([
    expectedContract,
  ]);
});
