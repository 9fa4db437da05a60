import { readFile } from 'node:fs/promises';
import { sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { signIn } from '../../dev/testing/signIn';
import { startTestBackend } from '../../dev/testing/testBackend';
import { MAX_BODY_BYTES } from './http/app';

const backend = await startTestBackend();

test('reports its health', async () => {
  expect(await backend.api.get('/health')).toMatchObject({
    status: 200,
    body: { status: 'ok' },
  });
});

test('docs/openapi.json is current (`npm run openapi` rewrites it)', async () => {
  const committedText = await readFile(
    new URL('../../docs/openapi.json', import.meta.url),
    'utf8',
  );
  expect((await backend.api.get('/openapi.json')).body).toEqual(
    JSON.parse(committedText),
  );
});

describe('problem documents', () => {
  const postRaw = (contentType, body) => ({
    method: 'POST',
    headers: { 'content-type': contentType },
    body,
  });

  test.each([
    ['/missing', {}, 404, 'not_found'],
    ['/assets/missing.js', {}, 404, 'not_found'],
    ['/charges/%E0%A4%A', {}, 400, 'malformed_request'],
    [
      '/auth/code',
      postRaw('application/json', '{"phone":'),
      400,
      'malformed_request',
    ],
    ['/auth/code', postRaw('application/json', '[]'), 400, 'validation_failed'],
    [
      '/auth/code',
      postRaw('application/x-www-form-urlencoded', 'phone=1'),
      415,
      'unsupported_media_type',
    ],
    [
      '/auth/code',
      postRaw('application/json', ' '.repeat(MAX_BODY_BYTES + 1)),
      413,
      'payload_too_large',
    ],
  ])('%s, case %#', async (path, options, status, code) => {
    const response = await fetch(backend.apiUrl + path, options);
    expect(response.headers.get('content-type')).toContain(
      'application/problem+json',
    );
    expect(await response.json()).toMatchObject({ status, code });
  });
});

describe('logs', () => {
  test('hold no credential or personal data', async () => {
    const { phone, contractNumber, password, api, accessToken, refreshToken } =
      await backend.createSubscriber();
    await signIn(backend, { contractNumber, password });
    await backend.api.post('/auth/code', { phone });
    await api.get(`/home?phone=${phone}`);
    await backend.api.post('/auth/refresh', { refreshToken });
    backend.fakes.sms.faultMode = 'error';
    await backend.api.post('/auth/password/code', { contractNumber });
    await backend.readSmsCode(phone);

    const log = backend.logLines.join('');
    expect(log).toContain('"route":"/auth/verify","status":200');
    expect(log).toContain('SMS gateway did not confirm a code');
    const { SECRET_KEY, SMS_PASSWORD } = backend.context.config;
    for (const secret of [
      phone.slice(1),
      contractNumber,
      password,
      accessToken,
      refreshToken,
      SECRET_KEY,
      SMS_PASSWORD,
    ]) {
      expect(log).not.toContain(secret);
    }
  });

  test.each([
    ['22P02', phone => sql`select ${phone}::uuid`],
    [
      '23505',
      phone =>
        sql`insert into users (auth_subject, language) values (${`phone:${phone}`}, 'en')`,
    ],
  ])(
    'omit the values of a statement that failed with %s',
    async (sqlState, createStatement) => {
      const { phone } = await backend.createSubscriber();
      const { database, logger } = backend.context;
      await database
        .execute(createStatement(phone))
        .catch(error => logger.error({ err: error }, 'failed'));
      expect(backend.logLines.at(-1)).toContain(sqlState);
      expect(backend.logLines.at(-1)).not.toContain(phone);
    },
  );
});
