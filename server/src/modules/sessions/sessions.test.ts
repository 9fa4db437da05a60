import { afterEach, expect, test, vi } from 'vitest';
import { createApiClient } from '../../../../dev/testing/apiClient';
import { startTestBackend } from '../../../../dev/testing/testBackend';

const backend = await startTestBackend();

afterEach(() => vi.useRealTimers());

const refreshTokens = ({ refreshToken }) =>
  backend.api.post('/auth/refresh', { refreshToken });
const getHomeStatus = async ({ accessToken }) =>
  (await createApiClient(backend.apiUrl, accessToken).get('/home')).status;
const advanceClock = seconds => vi.setSystemTime(Date.now() + seconds * 1000);

test('an access token lasts 15 minutes, and the refresh token outlives it', async () => {
  const subscriber = await backend.createSubscriber();
  advanceClock(14 * 60);
  expect(await getHomeStatus(subscriber)).toBe(200);
  advanceClock(61);
  expect(await getHomeStatus(subscriber)).toBe(401);
  expect(await getHomeStatus((await refreshTokens(subscriber)).body)).toBe(200);
});

test('concurrent refreshes all receive the same new refresh token', async () => {
  const subscriber = await backend.createSubscriber();
  const responses = await Promise.all(
    Array.from({ length: 6 }, () => refreshTokens(subscriber)),
  );
  const newTokens = new Set(responses.map(({ body }) => body.refreshToken));
  expect([...newTokens]).toEqual([expect.any(String)]);
  expect(newTokens).not.toContain(subscriber.refreshToken);
});

test('a rotated token is accepted for 60 seconds, and later reuse revokes the session', async () => {
  const subscriber = await backend.createSubscriber();
  const secondPair = (await refreshTokens(subscriber)).body;
  const thirdPair = (await refreshTokens(secondPair)).body;
  advanceClock(50);
  expect((await refreshTokens(subscriber)).body.refreshToken).toBe(
    thirdPair.refreshToken,
  );

  advanceClock(11);
  expect((await refreshTokens(subscriber)).status).toBe(401);
  expect((await refreshTokens(thirdPair)).status).toBe(401);
  expect(await getHomeStatus(thirdPair)).toBe(401);
});

test('an altered token is refused and revokes nothing', async () => {
  const subscriber = await backend.createSubscriber();
  const refreshToken = subscriber.refreshToken.replace('.0.', '.1.');
  expect((await refreshTokens({ refreshToken })).status).toBe(401);
  await backend.api.post('/auth/sign-out', { refreshToken });
  expect(
    await getHomeStatus({
      accessToken: subscriber.accessToken.replace(/[^.]+$/, ''),
    }),
  ).toBe(401);
  expect(await getHomeStatus({ accessToken: subscriber.refreshToken })).toBe(
    401,
  );
  expect(await getHomeStatus(subscriber)).toBe(200);
});

test.each([
  ['sign-out', subscriber => backend.api.post('/auth/sign-out', subscriber)],
  [
    'the control panel',
    subscriber => backend.control.post('/tokens/expire', subscriber),
  ],
  [
    'idle expiry',
    ({ userId }) =>
      backend.runSql(
        `update auth_sessions set expires_at = '2020-01-01' where user_id = $1`,
        [userId],
      ),
  ],
])('%s ends both tokens at the next request', async (_name, endSession) => {
  const subscriber = await backend.createSubscriber();
  await endSession(subscriber);
  expect(await getHomeStatus(subscriber)).toBe(401);
  expect((await refreshTokens(subscriber)).status).toBe(401);
});
