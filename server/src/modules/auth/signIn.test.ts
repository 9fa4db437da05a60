import { beforeEach, describe, expect, test, vi } from 'vitest';
import {
  exchangeCode,
  getWrongCode,
  signIn,
  verifyCredentials,
} from '../../../../dev/testing/signIn';
import { startTestBackend } from '../../../../dev/testing/testBackend';
import { IntegrationError } from '../../integrations/IntegrationError';

const DAILY_CODE_LIMIT = 15;
const backend = await startTestBackend({
  SMS_DAILY_CODE_LIMIT: String(DAILY_CODE_LIMIT),
  SMS_TIMEOUT_MS: '2000',
});
const { api, fakes } = backend;

beforeEach(() => backend.runSql('delete from attempt_counters').then(() => {}));

const requestCode = (phone, headers) =>
  api.post('/auth/code', { phone }, headers);
const advanceCounters = interval =>
  backend.runSql(
    'update attempt_counters set expires_at = expires_at - $1::interval',
    [interval],
  );

async function receiveCode() {
  const { phone } = await backend.createSubscriber();
  await requestCode(phone);
  return { phone, code: await backend.readSmsCode(phone) };
}

describe('phone code', () => {
  test('accepts the phone and the code as people type them', async () => {
    await requestCode('8 (900) 555-77-01');
    const code = await backend.readSmsCode('+79005557701');
    const userApi = await signIn(backend, {
      phone: '\u202D+7 900 555 7701\u202C',
      code: `${code.slice(0, 3)}-${code.slice(3)}`,
    });
    expect((await userApi.get('/home')).body).toMatchObject({
      user: { phone: '+79005557701', signInMethod: 'phone' },
      contract: null,
      contracts: [],
    });
  });

  test('is sent in the language of the request', async () => {
    await requestCode('+79005557702', { 'accept-language': 'ru-RU,en;q=0.5' });
    expect(fakes.sms.listMessages('+79005557702')[0].text).toContain(
      'код для входа',
    );
  });

  test.each([
    ['12345', 'phone_format'],
    ['+49 151 23456789', 'phone_country_not_allowed'],
  ])('refuses the phone %s with %s', async (phone, code) => {
    expect((await requestCode(phone)).body.errors).toEqual([
      { field: 'phone', code },
    ]);
  });

  test('is stored only as a keyed hash', async () => {
    const { phone, code } = await receiveCode();
    const [row] = await backend.runSql(
      'select code_hash from verification_codes where phone = $1',
      [phone],
    );
    expect(row.code_hash).not.toContain(code);
  });

  test('works once, also for concurrent requests', async () => {
    const credentials = await receiveCode();
    const responses = await Promise.all(
      [1, 2, 3].map(() => verifyCredentials(backend, credentials)),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([
      200, 400, 400,
    ]);
  });

  test('expires after 5 minutes', async () => {
    const credentials = await receiveCode();
    await backend.runSql(
      `update verification_codes set expires_at = expires_at - interval '5 minutes'`,
    );
    expect((await verifyCredentials(backend, credentials)).body.code).toBe(
      'invalid_code',
    );
  });

  test.each([
    [4, 200],
    [5, 400],
  ])(
    'after %i wrong attempts the right code gets %i',
    async (attemptCount, expectedStatus) => {
      const { phone, code } = await receiveCode();
      await Promise.all(
        Array.from({ length: attemptCount }, () =>
          verifyCredentials(backend, { phone, code: getWrongCode(code) }),
        ),
      );
      expect((await verifyCredentials(backend, { phone, code })).status).toBe(
        expectedStatus,
      );
    },
  );

  test('a code of five or seven digits uses no attempt', async () => {
    const credentials = await receiveCode();
    for (const code of [
      '12345',
      '1234567',
      '12345',
      '1234567',
      '12345',
      '1234567',
    ]) {
      const { body } = await verifyCredentials(backend, {
        ...credentials,
        code,
      });
      expect(body.errors).toEqual([{ field: 'code', code: 'code_format' }]);
    }
    expect((await verifyCredentials(backend, credentials)).status).toBe(200);
  });

  test('is sent again only after 60 seconds', async () => {
    const { phone } = await receiveCode();
    const refusal = await requestCode(phone);
    expect(refusal.status).toBe(429);
    expect(Number(refusal.headers.get('retry-after'))).toBeLessThanOrEqual(60);
    await advanceCounters('60 seconds');
    expect((await requestCode(phone)).status).toBe(200);
    expect(fakes.sms.listMessages(phone)).toHaveLength(2);
  });

  test('goes to one phone at most 10 times a day', async () => {
    const phone = '+79005557703';
    for (let index = 0; index < 11; index++) {
      await requestCode(phone);
      await advanceCounters('61 seconds');
    }
    expect(fakes.sms.listMessages(phone)).toHaveLength(10);
    expect((await requestCode(phone)).body.retryAfterSeconds).toBeGreaterThan(
      3600,
    );
  });

  test('stops at SMS_DAILY_CODE_LIMIT for all phones', async () => {
    const responses = await Promise.all(
      Array.from({ length: DAILY_CODE_LIMIT + 3 }, (_, index) =>
        requestCode(`+790055588${10 + index}`),
      ),
    );
    expect(responses.filter(({ status }) => status === 200)).toHaveLength(
      DAILY_CODE_LIMIT,
    );
  });

  test('a code that the gateway accepted without replying counts and works', async () => {
    fakes.sms.faultMode = 'timeout';
    const credentials = await receiveCode();
    expect((await requestCode(credentials.phone)).body.code).toBe(
      'code_already_sent',
    );
    expect((await verifyCredentials(backend, credentials)).status).toBe(200);
  });

  test("a code that was sent before a proxy's 504 counts and works", async () => {
    const { smsGateway } = backend.context;
    const { sendSms } = smsGateway;
    vi.spyOn(smsGateway, 'sendSms').mockImplementationOnce(
      async (phone, text) => {
        await sendSms(phone, text);
        throw new IntegrationError('status=504', { responseStatus: 504 });
      },
    );
    const credentials = await receiveCode();
    expect((await requestCode(credentials.phone)).status).toBe(429);
    expect((await verifyCredentials(backend, credentials)).status).toBe(200);
  });

  test('an SMS outage is reported and does not delay the next request', async () => {
    fakes.sms.faultMode = 'error';
    expect((await requestCode('+79005557704')).body.code).toBe(
      'sms_unavailable',
    );
    fakes.sms.faultMode = 'none';
    expect((await requestCode('+79005557704')).status).toBe(200);
  });
});

describe('password', () => {
  test("opens the same contract as the phone code, but none of the phone's others", async () => {
    const { contractId, contractNumber, password, phone } =
      await backend.createSubscriber();
    const secondContract = await backend.createSubscriber({ phone });
    const passwordApi = await signIn(backend, {
      contractNumber: `№ ${contractNumber.slice(0, 4)} ${contractNumber.slice(4)}`,
      password,
    });
    await requestCode(phone);
    const phoneApi = await signIn(backend, {
      phone,
      code: await backend.readSmsCode(phone),
    });

    const passwordHome = (await passwordApi.get('/home')).body;
    const phoneHome = (await phoneApi.get('/home')).body;
    expect(passwordHome.user).toMatchObject({
      phone,
      signInMethod: 'password',
    });
    expect(passwordHome.user.id).not.toBe(phoneHome.user.id);
    expect(passwordHome.contracts).toEqual([phoneHome.contract]);
    expect(phoneHome.contracts.map(({ id }) => id)).toEqual([
      contractId,
      secondContract.contractId,
    ]);
  });

  test('a wrong password and an unknown contract get the same reply', async () => {
    const { contractNumber } = await backend.createSubscriber();
    const wrongPassword = await verifyCredentials(backend, {
      contractNumber,
      password: 'wrong',
    });
    const unknownContract = await verifyCredentials(backend, {
      contractNumber: '999',
      password: 'wrong',
    });
    expect(wrongPassword.body.code).toBe('invalid_credentials');
    expect(unknownContract.body).toEqual(wrongPassword.body);
  });

  test('is throttled per contract for 15 minutes after 10 failures', async () => {
    const { contractNumber, password } = await backend.createSubscriber();
    await Promise.all(
      Array.from({ length: 10 }, () =>
        verifyCredentials(backend, { contractNumber, password: 'wrong' }),
      ),
    );
    expect(
      (await verifyCredentials(backend, { contractNumber, password })).status,
    ).toBe(429);
    await advanceCounters('15 minutes');
    expect(
      (await verifyCredentials(backend, { contractNumber, password })).status,
    ).toBe(200);
  });

  test('works while billing is down', async () => {
    const { contractNumber, password } = await backend.createSubscriber();
    fakes.billing.faultMode = 'error';
    expect(
      (await verifyCredentials(backend, { contractNumber, password })).status,
    ).toBe(200);
  });

  test('does not open a contract that billing has just closed', async () => {
    const { accountId, contractNumber, password } =
      await backend.createSubscriber();
    fakes.billing.store.updateAccount(accountId, { isClosed: true });
    expect(
      (await verifyCredentials(backend, { contractNumber, password })).status,
    ).toBe(401);
  });
});

describe('password reset', () => {
  async function receiveResetCode({ contractNumber, phone }) {
    await api.post('/auth/password/code', { contractNumber });
    return { contractNumber, code: await backend.readSmsCode(phone) };
  }

  test("sets the password exactly as typed and revokes only that user's sessions", async () => {
    const subscriber = await backend.createSubscriber();
    const { contractNumber, password: oldPassword } = subscriber;
    const passwordApi = await signIn(backend, {
      contractNumber,
      password: oldPassword,
    });
    const unusedGrant = await verifyCredentials(backend, {
      contractNumber,
      password: oldPassword,
    });
    const password = ' новый–пароль ';

    const reset = await api.post('/auth/password/reset', {
      ...(await receiveResetCode(subscriber)),
      password,
    });

    expect(reset.status).toBe(204);
    expect((await passwordApi.get('/home')).status).toBe(401);
    expect((await exchangeCode(backend, unusedGrant.body)).status).toBe(400);
    expect((await subscriber.api.get('/home')).status).toBe(200);
    for (const [candidate, status] of [
      [oldPassword, 401],
      [password.trim(), 401],
      [password, 200],
    ]) {
      expect(
        (
          await verifyCredentials(backend, {
            contractNumber,
            password: candidate,
          })
        ).status,
      ).toBe(status);
    }
  });

  test('a short password does not use up the code', async () => {
    const request = await receiveResetCode(await backend.createSubscriber());
    const refusal = await api.post('/auth/password/reset', {
      ...request,
      password: 'short',
    });
    expect(refusal.body.errors).toEqual([
      { field: 'password', code: 'password_too_short' },
    ]);
    expect(
      (
        await api.post('/auth/password/reset', {
          ...request,
          password: 'long enough',
        })
      ).status,
    ).toBe(204);
  });

  test('a reset code does not sign the phone in', async () => {
    const subscriber = await backend.createSubscriber();
    const { code } = await receiveResetCode(subscriber);
    expect(
      (await verifyCredentials(backend, { phone: subscriber.phone, code })).body
        .code,
    ).toBe('invalid_code');
  });

  test('replies do not reveal whether a contract exists', async () => {
    const requestTwice = async contractNumber => [
      (await api.post('/auth/password/code', { contractNumber })).body,
      (await api.post('/auth/password/code', { contractNumber })).status,
    ];
    const { contractNumber } = await backend.createSubscriber();
    expect(await requestTwice('999')).toEqual(
      await requestTwice(contractNumber),
    );
  });
});
