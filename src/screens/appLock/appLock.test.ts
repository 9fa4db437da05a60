import { fireEvent, screen } from '@testing-library/react-native';
import {
  pressControl,
  runAndSettle,
  TestApp,
} from '../../../dev/testing/app/TestApp';
import { LOCK_TIMEOUT_MS } from './BackgroundCover';

let app: TestApp;

const isLocked = () => screen.queryByText('Domivo is locked') !== null;
const setPromptResult = result =>
  app.platform.deviceAuthenticator.authenticateUser.mockResolvedValue(result);
const toggleLock = (isOn: boolean) =>
  runAndSettle(() =>
    fireEvent(screen.getByLabelText('App lock'), 'valueChange', isOn),
  );

beforeEach(async () => {
  app = new TestApp();
  await app.launchAndSignIn();
  await pressControl(/^Menu/);
  await pressControl('Profile');
  await toggleLock(true);
  setPromptResult('cancelled');
});

it.each([
  ['background', LOCK_TIMEOUT_MS / 2, false],
  ['background', LOCK_TIMEOUT_MS, true],
  ['background', -LOCK_TIMEOUT_MS, true],
  ['inactive', LOCK_TIMEOUT_MS, false],
])(
  'is covered while %s, and after %d ms has isLocked=%s',
  async (status, elapsedMs, expectedIsLocked) => {
    await app.emitAppState(status);
    expect(screen.getByTestId('background-cover')).toBeOnTheScreen();

    jest.setSystemTime(Date.now() + elapsedMs);
    await app.emitAppState('active');

    expect(screen.queryByTestId('background-cover')).toBeNull();
    expect(isLocked()).toBe(expectedIsLocked);
  },
);

it('stays on when the prompt to turn it off is cancelled', async () => {
  await toggleLock(false);
  await app.relaunch();

  expect(isLocked()).toBe(true);
  expect(screen.queryByTestId('balance')).toBeNull();
});

it('lets a user whose phone has lost its screen lock sign in again', async () => {
  setPromptResult('unavailable');
  await app.relaunch();
  expect(screen.getByText(/Set up a screen lock/)).toBeOnTheScreen();

  await pressControl('Sign out');
  await pressControl('Sign out');
  await app.signIn();
  await app.relaunch();

  expect(screen.getByTestId('balance')).toBeOnTheScreen();
});

it('outlasts an expired session, but does not follow the new sign-in', async () => {
  await app.relaunch();
  await app.expireSession();
  await app.signIn();
  expect(isLocked()).toBe(false);

  await app.relaunch();
  expect(isLocked()).toBe(true);
});
