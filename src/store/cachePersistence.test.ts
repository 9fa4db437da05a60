import { API_TIMEOUT_MS } from '@domivo/domain';
import { screen } from '@testing-library/react-native';
import {
  failWithNetworkError,
  failWithTimeout,
  getRoute,
} from '../../dev/testing/app/FakeApi';
import { createContract, OTHER_USER_ID } from '../../dev/testing/app/fixtures';
import {
  advanceTime,
  pressControl,
  runAndSettle,
  TestApp,
} from '../../dev/testing/app/TestApp';

const LAST_UPDATED = 'Last updated 4 Mar, 12:12 UTC+3';

let app: TestApp;
let handleHome;

function expectBalance(expectedBalance: string) {
  expect(screen.getByTestId('balance')).toHaveTextContent(expectedBalance);
}

beforeEach(async () => {
  app = new TestApp();
  handleHome = app.api.routes['GET /home'];
  await app.launchAndSignIn();
  app.api.contracts = [createContract({ balance: 75 })];
  app.api.routes['GET /home'] = failWithTimeout;
});

it('draws Home from the cache before its one request is answered', async () => {
  await app.relaunch();

  expectBalance('−350.00 ₽');
  expect(screen.queryByText(LAST_UPDATED)).toBeNull();
  expect(app.api.requests.map(getRoute)).toEqual(['GET /home']);
});

it('shows "Last updated" once the server has taken 15 s', async () => {
  await app.relaunch();
  await advanceTime(API_TIMEOUT_MS);

  expectBalance('−350.00 ₽');
  expect(screen.getByText(LAST_UPDATED)).toBeOnTheScreen();
});

it('shows "Last updated" as soon as the device is offline', async () => {
  await runAndSettle(() => app.platform.setConnected(false));

  expect(screen.getByText('No connection')).toBeOnTheScreen();
  expect(screen.getByText(LAST_UPDATED)).toBeOnTheScreen();
});

it('sends requests whatever the device reports about its connectivity', async () => {
  app.api.routes['GET /home'] = handleHome;
  await runAndSettle(() => app.platform.setConnected(false));

  await app.relaunch();

  expectBalance('75.00 ₽');
});

it('keeps the cache and refetches after the app is killed during a fetch', async () => {
  await app.relaunch();
  await app.relaunch();
  expectBalance('−350.00 ₽');
  expect(screen.queryByLabelText('Loading')).toBeNull();

  app.api.routes['GET /home'] = handleHome;
  await app.relaunch();

  expectBalance('75.00 ₽');
});

it('keeps the cache for the next start after a failed refetch', async () => {
  app.api.routes['GET /home'] = failWithNetworkError;
  await app.relaunch();
  await app.relaunch();

  expectBalance('−350.00 ₽');
  expect(screen.getByText(LAST_UPDATED)).toBeOnTheScreen();
});

it('discards a cache of another version, and offers a retry', async () => {
  const cache = JSON.parse(app.platform.items.get('persist:cache')!);
  app.platform.items.set(
    'persist:cache',
    JSON.stringify({ ...cache, _persist: '{"version":0}' }),
  );
  app.api.routes['GET /home'] = failWithNetworkError;
  await app.relaunch();
  expect(screen.queryByTestId('balance')).toBeNull();

  app.api.routes['GET /home'] = handleHome;
  await pressControl('Try again');

  expectBalance('75.00 ₽');
});

it('does not show a cache that belongs to another user', async () => {
  const tokens = {
    ...app.api.issueTokens(OTHER_USER_ID),
    receivedAt: Date.now(),
  };
  app.platform.secrets.set('session', JSON.stringify(tokens));

  await app.relaunch();

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  expect(app.platform.getStoredText()).not.toContain('Garden Street');
});

it('stores tokens only in the secure storage, and erases all on sign-out', async () => {
  expect(app.platform.getStoredText()).toContain('Garden Street');
  expect(app.platform.getStoredText()).not.toMatch(/signature-|refresh-/);

  await app.signOut();

  expect(app.platform.getStoredText()).not.toContain('Garden Street');
  expect(app.platform.secrets.size).toBe(0);
  expect(app.api.listRequests('POST /auth/sign-out')).toHaveLength(1);
});
