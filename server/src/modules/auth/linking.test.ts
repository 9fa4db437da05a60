import { expect, test } from 'vitest';
import { signIn, verifyCredentials } from '../../../../dev/testing/signIn';
import { startTestBackend } from '../../../../dev/testing/testBackend';

const backend = await startTestBackend();
const { store } = backend.fakes.billing;

async function linkContract(api, contractNumber, contractPhone) {
  await api.post('/contracts/link/code', { contractNumber });
  return api.post('/contracts/link', {
    contractNumber,
    code: await backend.readSmsCode(contractPhone),
  });
}

test("the code goes only to billing's phone, and linking grants the owner role", async () => {
  const user = await backend.createSubscriber({ isLinked: false });
  const { contractId, contractNumber, phone } =
    await backend.createSubscriber();

  expect((await linkContract(user.api, contractNumber, phone)).body).toEqual({
    contractId,
  });

  expect(backend.fakes.sms.listMessages(user.phone)).toEqual([]);
  expect((await user.api.get('/contracts')).body.items).toMatchObject([
    { id: contractId, role: 'owner' },
  ]);
});

test('a contract opened after the last synchronization is linked with its history', async () => {
  const { api, phone } = await backend.createSubscriber({ isLinked: false });
  const { accountId } = store.addAccount({
    contractNumber: '0077001',
    phone,
    holderName: 'O’Brien <b>x</b>',
    address: '=1+1',
    currency: 'RUB',
    balanceMinorUnits: 0,
    nextChargeAt: null,
  });
  store.postEntry(accountId, {
    type: 'charge',
    amountMinorUnits: 500_00,
    postedAt: new Date('2020-05-05'),
    note: 'Installation',
  });

  await linkContract(api, '0077-001', phone);

  expect((await api.get('/home')).body).toMatchObject({
    contract: {
      number: '0077001',
      address: '=1+1',
      balance: -500,
      timeZone: 'Europe/Moscow',
    },
    billing: { holderName: 'O’Brien <b>x</b>', nextChargeDate: null },
  });
  expect((await api.get('/charges?month=2020-05')).body.items).toMatchObject([
    { note: 'Installation' },
  ]);
});

test('a link code starts the synchronization, and linking repeats a missing one', async () => {
  const { api, contractId, contractNumber, phone } =
    await backend.createSubscriber({ isLinked: false });
  const clearLedgerTime = () =>
    backend.runSql(
      `update contracts set ledger_synchronized_at = null
       where id = $1 and ledger_synchronized_at is not null returning id`,
      [contractId],
    );
  await clearLedgerTime();

  await api.post('/contracts/link/code', { contractNumber });
  const code = await backend.readSmsCode(phone);
  await expect.poll(clearLedgerTime).toHaveLength(1);

  await api.post('/contracts/link', { contractNumber, code });
  expect(await clearLedgerTime()).toHaveLength(1);
});

test('linking works from the cache while billing is down', async () => {
  const { api, contractNumber, phone } = await backend.createSubscriber({
    isLinked: false,
  });
  backend.fakes.billing.faultMode = 'error';
  expect((await linkContract(api, contractNumber, phone)).status).toBe(200);
});

test('replies do not reveal whether a contract exists', async () => {
  const { api, contractNumber: existingNumber } =
    await backend.createSubscriber({ isLinked: false });
  backend.fakes.sms.faultMode = 'error';
  const probeContract = async contractNumber => [
    (await api.post('/contracts/link/code', { contractNumber })).body,
    (await api.post('/contracts/link', { contractNumber, code: '000000' }))
      .body,
  ];
  expect(await probeContract('999')).toEqual(
    await probeContract(existingNumber),
  );
});

test('a password user cannot link a contract', async () => {
  const { contractNumber, password } = await backend.createSubscriber();
  const api = await signIn(backend, { contractNumber, password });
  expect(
    (await api.post('/contracts/link/code', { contractNumber })).body.code,
  ).toBe('phone_sign_in_required');
});

test("a change of billing's phone requires a new confirmation through the new phone", async () => {
  const {
    api,
    accountId,
    contractNumber,
    phone: oldPhone,
  } = await backend.createSubscriber();
  await api.post('/contracts/link/code', { contractNumber });
  const oldCode = await backend.readSmsCode(oldPhone);

  store.updateAccount(accountId, { phone: '+79005557710' });
  await api.post('/contracts/synchronize');

  expect((await api.get('/contracts')).body.items).toEqual([]);
  expect(
    (await api.post('/contracts/link', { contractNumber, code: oldCode }))
      .status,
  ).toBe(400);
  await backend.runSql('delete from attempt_counters');
  expect((await linkContract(api, contractNumber, '+79005557710')).status).toBe(
    200,
  );
});

test('a reply from billing without a phone keeps the links', async () => {
  const { api, accountId } = await backend.createSubscriber();
  store.updateAccount(accountId, { phone: null });
  expect((await api.post('/contracts/synchronize')).body).toEqual({
    isSynchronized: true,
  });
  expect((await api.get('/contracts')).body.items).toHaveLength(1);
});

test('closing a contract ends access, which reopening does not restore', async () => {
  const { api, accountId, contractId, contractNumber, password } =
    await backend.createSubscriber();
  const passwordApi = await signIn(backend, { contractNumber, password });

  store.updateAccount(accountId, { isClosed: true });
  await api.post('/contracts/synchronize');
  store.updateAccount(accountId, { isClosed: false });
  await backend.control.post('/charges', { contractId, amount: 1 });

  expect((await api.get(`/charges?contractId=${contractId}`)).status).toBe(404);
  expect((await passwordApi.get('/home')).status).toBe(401);
  expect(
    await backend.runSql(
      'select from contract_passwords where contract_id = $1',
      [contractId],
    ),
  ).toEqual([]);
});

test("a change of billing's phone ends the password that the old phone set", async () => {
  const { api, accountId, contractNumber, password } =
    await backend.createSubscriber();
  const passwordApi = await signIn(backend, { contractNumber, password });

  store.updateAccount(accountId, { phone: '+79005557711' });
  await api.post('/contracts/synchronize');

  expect((await passwordApi.get('/home')).status).toBe(401);
  expect(
    (await verifyCredentials(backend, { contractNumber, password })).status,
  ).toBe(401);
});

test("password codes use up neither the owner's sign-in codes nor link codes", async () => {
  const { api, contractNumber, phone } = await backend.createSubscriber({
    isLinked: false,
  });
  for (let index = 0; index < 10; index++) {
    await backend.api.post('/auth/password/code', { contractNumber });
    await backend.runSql(
      `update attempt_counters set expires_at = expires_at - interval '61 seconds'`,
    );
  }
  await backend.readSmsCode(phone);
  expect(
    (await backend.api.post('/auth/password/code', { contractNumber })).status,
  ).toBe(429);
  expect((await backend.api.post('/auth/code', { phone })).status).toBe(200);
  expect((await linkContract(api, contractNumber, phone)).status).toBe(200);
});
