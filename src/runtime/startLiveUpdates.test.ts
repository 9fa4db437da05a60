import { UNAUTHORIZED_CLOSE_CODE } from '@domivo/domain';
import { screen } from '@testing-library/react-native';
import { FakeWebSocket } from '../../dev/testing/app/FakeWebSocket';
import { CONTRACT_ID, createContract } from '../../dev/testing/app/fixtures';
import {
  advanceTime,
  runAndSettle,
  TestApp,
} from '../../dev/testing/app/TestApp';

let app: TestApp;

const acceptConnection = () =>
  runAndSettle(() => FakeWebSocket.getLatest().acceptConnection());
const emitEvent = event =>
  runAndSettle(() => FakeWebSocket.getLatest().emitEvent(event));

beforeEach(async () => {
  app = new TestApp();
  await app.launchAndSignIn();
  await acceptConnection();
  app.api.contracts = [createContract({ balance: 120 })];
});

it('authenticates in the first message, and does not refetch on the first ready', () => {
  expect(FakeWebSocket.instances).toMatchObject([
    {
      url: 'wss://api.domivo.test/events',
      sentMessages: [{ type: 'authenticate', accessToken: expect.any(String) }],
    },
  ]);
  expect(app.api.requests).toHaveLength(1);
});

it.each([
  [
    'an event',
    () => emitEvent({ type: 'contract.updated', contractId: CONTRACT_ID }),
  ],
  ['a return to the foreground', () => app.emitAppState('active')],
  [
    'a reconnection of the socket',
    async () => {
      FakeWebSocket.getLatest().close();
      await advanceTime(2000);
      await acceptConnection();
    },
  ],
  [
    'a return of the network',
    async () => {
      await runAndSettle(() => app.platform.setConnected(false));
      await runAndSettle(() => app.platform.setConnected(true));
    },
  ],
])('refetches after %s', async (_name, trigger) => {
  await trigger();

  expect(screen.getByTestId('balance')).toHaveTextContent('120.00 ₽');
});

it('ignores an unknown event', async () => {
  await emitEvent({ type: 'unknown.event' });

  expect(app.api.requests).toHaveLength(1);
});

it('doubles the reconnection delay up to a minute', async () => {
  for (const maxDelayMs of [2000, 4000, 8000, 16_000, 32_000, 60_000, 60_000]) {
    const socket = FakeWebSocket.getLatest();
    socket.close();

    await advanceTime(maxDelayMs / 2 - 1);
    expect(FakeWebSocket.getLatest()).toBe(socket);
    await advanceTime(maxDelayMs / 2 + 1);
    expect(FakeWebSocket.getLatest()).not.toBe(socket);
  }
});

it('goes to Sign-in and stops connecting when the session is revoked', async () => {
  app.api.revokeSessions();

  await runAndSettle(() =>
    FakeWebSocket.getLatest().close(UNAUTHORIZED_CLOSE_CODE),
  );
  await advanceTime(60_000);

  expect(screen.getByText(/session has expired/)).toBeOnTheScreen();
  expect(FakeWebSocket.instances).toHaveLength(1);
});
