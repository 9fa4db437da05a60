import { UNAUTHORIZED_CLOSE_CODE } from '@domivo/domain';
import { expect, test } from 'vitest';
import { openEventSocket } from '../../../../dev/testing/eventSocket';
import { signIn } from '../../../../dev/testing/signIn';
import { startTestBackend } from '../../../../dev/testing/testBackend';

const backend = await startTestBackend();

const listSessions = async api => (await api.get('/sessions')).body.items;

async function signInOnDevice({ phone }, deviceName) {
  await backend.runSql('delete from attempt_counters');
  await backend.api.post('/auth/code', { phone });
  return signIn(backend, {
    phone,
    code: await backend.readSmsCode(phone),
    deviceName,
  });
}

test('this device is listed first, and only a refresh records activity', async () => {
  const user = await backend.createSubscriber();
  const api = await signInOnDevice(user, ' Apple\0  iPhone 15 ');
  const sessions = await listSessions(api);
  expect(sessions).toMatchObject([
    { deviceName: 'Apple iPhone 15', isCurrent: true },
    { deviceName: null, isCurrent: false },
  ]);

  await user.api.get('/home');
  expect(await listSessions(api)).toEqual(sessions);

  await backend.api.post('/auth/refresh', { refreshToken: user.refreshToken });
  const [currentSession, refreshedSession] = await listSessions(api);
  expect(currentSession).toEqual(sessions[0]);
  expect(Date.parse(refreshedSession.lastActiveAt)).toBeGreaterThan(
    Date.parse(sessions[1].lastActiveAt),
  );
});

test('a remote sign-out closes the socket and refuses both tokens', async () => {
  const user = await backend.createSubscriber();
  const api = await signInOnDevice(user, 'Tablet');
  const socket = await openEventSocket(backend.apiUrl, user.accessToken);

  await api.delete(`/sessions/${(await listSessions(api))[1].id}`);

  expect(await socket.closeCode).toBe(UNAUTHORIZED_CLOSE_CODE);
  expect((await user.api.get('/home')).status).toBe(401);
  const { refreshToken } = user;
  expect(
    (await backend.api.post('/auth/refresh', { refreshToken })).status,
  ).toBe(401);
});

test('signing the others out keeps this device and other users', async () => {
  const user = await backend.createSubscriber();
  const member = await backend.createHouseholdUser(user, 'member');
  await signInOnDevice(user, 'Tablet');
  const api = await signInOnDevice(user, 'Phone');

  await api.post('/sessions/revoke-others');

  expect(await listSessions(api)).toMatchObject([{ deviceName: 'Phone' }]);
  expect(await listSessions(member.api)).toHaveLength(1);
});
