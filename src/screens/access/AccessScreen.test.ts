import { API_TIMEOUT_MS, DOOR_BUTTON_COOLDOWN_MS } from '@domivo/domain';
import { screen } from '@testing-library/react-native';
import {
  failWithNetworkError,
  failWithTimeout,
  getRoute,
} from '../../../dev/testing/app/FakeApi';
import {
  advanceTime,
  pressControl,
  runAndSettle,
  TestApp,
} from '../../../dev/testing/app/TestApp';

const DOOR_ID = '00000000-0000-4000-8000-0000000000d1';
const OPEN_ROUTE = `POST /doors/${DOOR_ID}/open`;
const OPEN_LABEL = 'Open: Entrance 1';
const OFFLINE_LABEL = 'No connection: Entrance 1';

let app: TestApp;

const getButton = name => screen.getByRole('button', { name });

beforeEach(async () => {
  app = new TestApp();
  app.api.routes['GET /intercoms'] = () => ({
    items: [
      {
        id: '00000000-0000-4000-8000-0000000000d2',
        name: 'Entrance 1',
        doorId: DOOR_ID,
      },
    ],
    nextCursor: null,
  });
  app.api.routes[OPEN_ROUTE] = () => ({ result: 'opened' });
  await app.launchAndSignIn();
  await pressControl('Intercom');
});

it('words each result, and disables the button for 5 s', async () => {
  for (const [result, expectedText] of [
    ['failed', 'Didn’t open. Try again'],
    ['unconfirmed', 'No reply. It may be open'],
    ['opened', 'Opened'],
  ]) {
    app.api.routes[OPEN_ROUTE] = () => ({ result });
    await pressControl(OPEN_LABEL);
    await advanceTime(DOOR_BUTTON_COOLDOWN_MS - 600);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(getButton(OPEN_LABEL)).toBeDisabled();
    await runAndSettle();
    expect(getButton(OPEN_LABEL)).toBeEnabled();
  }
  expect(screen.queryByText('Opened')).toBeNull();
});

it('disables the button while there is no network link', async () => {
  await runAndSettle(() => app.platform.setConnected(false));
  expect(getButton(OFFLINE_LABEL)).toBeDisabled();
  await runAndSettle(() => app.platform.setConnected(true));
  expect(getButton(OPEN_LABEL)).toBeEnabled();
});

it('reports an unanswered command as unconfirmed, and waits for the server', async () => {
  app.api.routes[OPEN_ROUTE] = failWithTimeout;
  app.api.routes['GET /health'] = failWithNetworkError;
  await pressControl(OPEN_LABEL);
  await advanceTime(API_TIMEOUT_MS);
  expect(screen.getByText('No reply. It may be open')).toBeOnTheScreen();
  expect(getButton(OFFLINE_LABEL)).toBeDisabled();

  await runAndSettle();
  app.api.routes['GET /health'] = () => ({ status: 'ok' });
  await advanceTime(5_000);
  expect(app.api.listRequests(OPEN_ROUTE)).toHaveLength(1);
  await pressControl(OPEN_LABEL);

  const keys = app.api
    .listRequests(OPEN_ROUTE)
    .map(({ headers }) => headers['Idempotency-Key']);
  expect(new Set(keys).size).toBe(2);
});

it('opens a pinned door from the cache before Home has loaded', async () => {
  await pressControl('Pin to Home: Entrance 1');
  app.api.routes['GET /home'] = failWithTimeout;
  await app.relaunch();
  await pressControl(OPEN_LABEL);

  expect(screen.getByText('Opened')).toBeOnTheScreen();
  expect(app.api.requests.map(getRoute)).toEqual(['GET /home', OPEN_ROUTE]);
});

it('opens again from the same tile of Home', async () => {
  await pressControl(/^Home/);
  await pressControl('Intercom');
  expect(getButton(OPEN_LABEL)).toBeOnTheScreen();
});
