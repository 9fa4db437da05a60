import { fireEvent, screen } from '@testing-library/react-native';
import {
  failWithNetworkError,
  ProblemResponse,
} from '../../../dev/testing/app/FakeApi';
import {
  advanceTime,
  pressControl,
  runAndSettle,
  TestApp,
  typeText,
} from '../../../dev/testing/app/TestApp';
import {
  addTvRoutes,
  CHANNELS,
  PLAYBACK_ROUTE,
} from '../../../dev/testing/app/tvRoutes';
import { STALL_TIMEOUT_MS } from '../../components/player/Playback';
import { LOCK_TIMEOUT_MS } from '../appLock/BackgroundCover';

let app: TestApp;

const getVideoUrl = () => screen.queryByTestId('video')?.props.url;
const listChannelNames = () =>
  screen
    .getAllByText(/^(Meridian One|Globe 24)$/)
    .map(text => text.props.children);

async function openTv() {
  await app.launchAndSignIn();
  await pressControl(/^TV/);
}

async function openChannel() {
  await openTv();
  await pressControl(/^Meridian One$/);
}

beforeEach(() => {
  app = new TestApp();
  addTvRoutes(app.api);
});

test('the tab and the tile are absent when the server lacks TV', async () => {
  const getHome = app.api.routes['GET /home'];
  app.api.routes['GET /home'] = (...request) => ({
    ...getHome(...request),
    unavailableFeatures: ['tv'],
  });
  await app.launchAndSignIn();
  expect(screen.getByTestId('balance')).toBeTruthy();
  expect(screen.queryByText('TV')).toBeNull();
});

test('a failed favourite is undone, and search narrows the grid', async () => {
  app.api.routes[`PATCH /channels/${CHANNELS[1].id}`] = failWithNetworkError;
  await openTv();
  await pressControl('Add Globe 24 to favourites');
  expect(screen.getByText(/^No connection/)).toBeTruthy();
  expect(listChannelNames()).toEqual(['Meridian One', 'Globe 24']);
  await typeText('Search channels and programmes', 'GLOBE24');
  expect(listChannelNames()).toEqual(['Globe 24']);
});

test('a token refresh keeps the source, and the background releases it', async () => {
  await openChannel();
  app.api.revokeAccessTokens();
  await app.emitAppState('active');
  expect(app.api.listRequests('POST /auth/refresh')).toHaveLength(1);
  expect(getVideoUrl()).toBe('live-1');

  await app.emitAppState('background');
  expect(getVideoUrl()).toBeUndefined();
  await app.emitAppState('active');
  expect(getVideoUrl()).toBe('live-2');
});

test('a stall recovers with a message, and a suspension says why', async () => {
  await openChannel();
  await advanceTime(STALL_TIMEOUT_MS + 1_000);
  expect(screen.getByText('Reconnecting…')).toBeTruthy();
  fireEvent(screen.getByTestId('video'), 'progress', 1);
  expect(screen.queryByText('Reconnecting…')).toBeNull();

  app.api.routes[PLAYBACK_ROUTE] = () => {
    throw new ProblemResponse('service_suspended');
  };
  await runAndSettle(screen.getByTestId('video').props.onError);
  await advanceTime(20_000);
  expect(screen.getByText(/^This service is suspended/)).toBeTruthy();
  expect(app.api.listRequests(PLAYBACK_ROUTE)).toHaveLength(3);
});

it('holds no stream behind the app lock', async () => {
  const { authenticateUser } = app.platform.deviceAuthenticator;
  await app.launchAndSignIn();
  await pressControl(/^Menu/);
  await pressControl('Profile');
  await runAndSettle(() =>
    fireEvent(screen.getByLabelText('App lock'), 'valueChange', true),
  );
  await pressControl('Back');
  await pressControl(/^TV/);
  await pressControl(/^Meridian One$/);

  authenticateUser.mockResolvedValueOnce('cancelled');
  await app.emitAppState('background');
  jest.setSystemTime(Date.now() + LOCK_TIMEOUT_MS);
  await app.emitAppState('active');
  expect(
    screen.queryByTestId('video', { includeHiddenElements: true }),
  ).toBeNull();

  await pressControl('Unlock');
  expect(getVideoUrl()).toMatch(/^live/);
});
