import { homeSchema, HOUR_MS } from '@domivo/domain';
import { AxiosError } from 'axios';
import {
  failWithNetworkError,
  FakeApi,
  getRoute,
  ProblemResponse,
} from '../../dev/testing/app/FakeApi';
import { FakePlatform } from '../../dev/testing/app/FakePlatform';
import { OTHER_USER_ID, USER_ID } from '../../dev/testing/app/fixtures';
import { createApiClient } from './apiClient';
import { createHttpClient } from './httpClient';
import { Session } from './Session';

async function createContext(clockOffsetMs = 0) {
  jest.useFakeTimers();
  const api = Object.assign(new FakeApi(), { clockOffsetMs });
  const platform = new FakePlatform();
  const listener = { onStart: jest.fn(), onEnd: jest.fn() };
  const httpClient = createHttpClient('https://api.domivo.test', () => 'ru');
  httpClient.defaults.adapter = api.handleRequest;
  const session = new Session(httpClient, platform.secureStorage, listener);
  await session.signIn(api.issueTokens());
  const apiClient = createApiClient(httpClient, session);
  const getHome = () =>
    apiClient.sendRequest({ url: '/home', responseSchema: homeSchema });
  return { api, platform, listener, session, getHome };
}

function delayRoute(api, route, handler = api.routes[route]) {
  api.routes[route] = async (...parameters) => {
    await new Promise(resolve => setTimeout(resolve, 1000));
    return handler(...parameters);
  };
}

it('refreshes once for six requests that get 401 together', async () => {
  const { api, getHome } = await createContext();
  api.revokeAccessTokens();

  const homes = await Promise.all(Array.from({ length: 6 }, getHome));

  expect(homes.map(home => home.contract.balance)).toEqual(
    Array(6).fill(-35000),
  );
  expect(api.listRequests('POST /auth/refresh')).toHaveLength(1);
});

it.each([
  ['fast', -HOUR_MS],
  ['slow', HOUR_MS],
])(
  'refreshes only at expiry when the clock is an hour %s',
  async (_name, offsetMs) => {
    const { api, listener, getHome } = await createContext(offsetMs);

    await getHome();
    jest.advanceTimersByTime(HOUR_MS / 4);
    await getHome();
    await getHome();

    expect(api.requests.map(getRoute)).toEqual([
      'GET /home',
      'POST /auth/refresh',
      'GET /home',
      'GET /home',
    ]);
    expect(listener.onEnd).not.toHaveBeenCalled();
  },
);

it.each([
  ['a network failure', failWithNetworkError],
  [
    'a server error',
    () => Promise.reject(new ProblemResponse('internal_error')),
  ],
  [
    'a 401 from a proxy',
    () =>
      Promise.reject(
        new AxiosError('', '', undefined, null, {
          status: 401,
          data: '<html>',
        }),
      ),
  ],
])('stays signed in after %s during a refresh', async (_name, failRefresh) => {
  const { api, listener, getHome } = await createContext();
  const handleRefresh = api.routes['POST /auth/refresh'];
  api.revokeAccessTokens();
  api.routes['POST /auth/refresh'] = failRefresh;
  await expect(getHome()).rejects.toBeInstanceOf(AxiosError);

  api.routes['POST /auth/refresh'] = handleRefresh;

  await expect(getHome()).resolves.toMatchObject({ user: { id: USER_ID } });
  expect(listener.onEnd).not.toHaveBeenCalled();
});

it('ends the session once when the refresh is refused', async () => {
  const { api, platform, listener, getHome } = await createContext();
  api.revokeSessions();

  await Promise.allSettled([getHome(), getHome()]);

  expect(listener.onEnd.mock.calls).toEqual([[USER_ID, 'expired']]);
  expect(platform.secrets.size).toBe(0);
});

it('discards tokens that arrive after a sign-out', async () => {
  const { api, platform, session, getHome } = await createContext();
  api.revokeAccessTokens();
  delayRoute(api, 'POST /auth/refresh');
  const failure = getHome().catch(error => error);
  await jest.advanceTimersByTimeAsync(500);

  await session.signOut();
  await jest.advanceTimersByTimeAsync(1000);

  expect(await failure).toMatchObject({ code: 'unauthorized' });
  expect(platform.secrets.size).toBe(0);
});

it('does not repeat a request as the next user', async () => {
  const { api, session, getHome } = await createContext();
  delayRoute(api, 'GET /home', () =>
    Promise.reject(new ProblemResponse('unauthorized')),
  );
  const failure = getHome().catch(error => error);
  await jest.advanceTimersByTimeAsync(500);

  await session.signOut();
  await session.signIn(api.issueTokens(OTHER_USER_ID));
  await jest.advanceTimersByTimeAsync(3000);

  expect(await failure).toMatchObject({ code: 'unauthorized' });
  expect(api.listRequests('GET /home')).toHaveLength(1);
});

it('signs out while the server is unreachable', async () => {
  const { api, platform, listener, session } = await createContext();
  api.routes['POST /auth/sign-out'] = failWithNetworkError;

  await session.signOut();

  expect(listener.onEnd).toHaveBeenCalledWith(USER_ID, 'signedOut');
  expect(platform.secrets.size).toBe(0);
});

it('starts signed out when the stored tokens are corrupt', async () => {
  const { platform, listener, session } = await createContext();
  platform.secrets.set('session', '{"accessToken":');

  await session.restore();

  expect(listener.onEnd).toHaveBeenCalledWith(null, 'signedOut');
});
