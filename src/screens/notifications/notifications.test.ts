import { screen } from '@testing-library/react-native';
import { failWithNetworkError } from '../../../dev/testing/app/FakeApi';
import { createNotification } from '../../../dev/testing/app/FakePushGateway';
import { FakeWebSocket } from '../../../dev/testing/app/FakeWebSocket';
import {
  CONTRACT_ID,
  createContract,
  OTHER_CONTRACT_ID,
  OTHER_USER_ID,
} from '../../../dev/testing/app/fixtures';
import { createOffer, OFFER_ID } from '../../../dev/testing/app/offerFixtures';
import {
  advanceTime,
  pressControl,
  runAndSettle,
  TestApp,
} from '../../../dev/testing/app/TestApp';
import { createSocketPushGateway } from '../../platform/socketPushGateway';
import { BANNER_DURATION_MS } from './NotificationBanner';

let app: TestApp;

beforeEach(() => {
  app = new TestApp();
});

it('opens a pushed object of another contract, whose role permits more', async () => {
  app.api.contracts = [
    createContract({ role: 'access_only' }),
    createContract({ id: OTHER_CONTRACT_ID, number: '0067890' }),
  ];
  app.api.routes[`GET /offers/${OFFER_ID}`] = () => createOffer();
  await app.launchAndSignIn();

  await runAndSettle(() =>
    app.platform.pushGateway.emitMessage({
      kind: 'offer',
      refType: 'offer',
      refId: OFFER_ID,
      contractId: OTHER_CONTRACT_ID,
    }),
  );
  await pressControl(/Notification 1/);

  expect(screen.getByRole('button', { name: 'Join' })).toBeEnabled();
  expect(app.api.listRequests(`GET /offers/${OFFER_ID}`)).toMatchObject([
    { params: { contractId: OTHER_CONTRACT_ID } },
  ]);
  expect(app.api.listRequests('POST /notifications/1/read')).toHaveLength(1);
  expect(screen.queryByTestId('notification-banner')).toBeNull();
});

it('shows the newest of several messages, and then hides the banner', async () => {
  await app.launchAndSignIn();
  const { pushGateway } = app.platform;

  await runAndSettle(() => {
    pushGateway.emitRequestStatus('1');
    pushGateway.emitIntercomCall('2');
    pushGateway.emitTicketReply('3');
  });
  expect(screen.getByTestId('notification-banner')).toHaveTextContent(
    /2 more.*Support has replied/,
  );

  await advanceTime(BANNER_DURATION_MS);
  expect(screen.queryByTestId('notification-banner')).toBeNull();
});

it('opens the inbox for an object type that this version does not know', async () => {
  await app.launchAndSignIn();

  await runAndSettle(() =>
    app.platform.pushGateway.emitOpen(
      createNotification(1, { refType: 'parcel' }),
    ),
  );

  expect(app.api.listRequests('GET /notifications')).toHaveLength(1);
});

it('registers the device once per auth session', async () => {
  await app.launchAndSignIn();
  await app.relaunch();
  expect(app.platform.pushGateway.registeredTokens).toHaveLength(1);

  await app.expireSession();
  await app.signIn();
  expect(app.platform.pushGateway.registeredTokens).toHaveLength(2);
});

describe('the socket gateway', () => {
  let receivedSequences: number[];
  let inbox;

  const listInbox = ({ params }) => {
    const items = inbox.filter(
      ({ sequence }) =>
        sequence > params.afterSequence &&
        sequence < (params.cursor ?? Infinity),
    );
    return {
      items: items.slice(0, 2),
      nextCursor: items.length > 2 ? String(items[1].sequence) : null,
    };
  };
  const addNotification = (overrides = {}) => {
    app.api.inbox.lastSequence += 1;
    inbox.unshift(createNotification(app.api.inbox.lastSequence, overrides));
  };
  const emitEvents = (...sequences) =>
    runAndSettle(() =>
      sequences.forEach(sequence =>
        FakeWebSocket.getLatest().emitEvent({
          type: 'notification.created',
          contractId: CONTRACT_ID,
          sequence,
        }),
      ),
    );

  beforeEach(async () => {
    receivedSequences = [];
    inbox = [];
    addNotification();
    app.api.routes['GET /notifications'] = listInbox;
    app.api.routes['PUT /notifications/device'] = () => '';
    app.platform.createPushGateway = connection => {
      const gateway = createSocketPushGateway(connection);
      gateway.onMessage(({ notification }) =>
        receivedSequences.push(notification.sequence),
      );
      return gateway;
    };
    await app.launchAndSignIn();
  });

  it('reports repeated and reordered events once, in order', async () => {
    addNotification();
    addNotification();

    await emitEvents(3, 2, 3);

    expect(receivedSequences).toEqual([2, 3]);
  });

  it('catches up after a disconnection, except for what was read elsewhere', async () => {
    FakeWebSocket.getLatest().close();
    [{}, { read: true }, {}, {}].forEach(overrides =>
      addNotification(overrides),
    );

    await advanceTime(2000);
    await runAndSettle(() => FakeWebSocket.getLatest().acceptConnection());
    await emitEvents(5);

    expect(receivedSequences).toEqual([2, 4, 5]);
  });

  it('repeats a failed catch-up', async () => {
    addNotification();
    app.api.routes['GET /notifications'] = failWithNetworkError;
    await emitEvents(2);

    app.api.routes['GET /notifications'] = listInbox;
    await app.emitAppState('active');

    expect(receivedSequences).toEqual([2]);
  });

  it('drops a response that arrives after another user has signed in', async () => {
    let sendResponse;
    app.api.routes['GET /notifications'] = () =>
      new Promise(resolve => (sendResponse = resolve));
    await emitEvents(2);
    await app.signOut();
    await app.signIn(OTHER_USER_ID);

    await runAndSettle(() =>
      sendResponse({ items: [createNotification(2)], nextCursor: null }),
    );

    expect(receivedSequences).toEqual([]);
  });

  it('shows only the badge for what arrived while the app was closed', async () => {
    addNotification();
    app.api.inbox.unreadCount = 2;

    await app.relaunch();

    expect(
      screen.getByRole('button', { name: 'Notifications, 2 unread' }),
    ).toBeOnTheScreen();
    expect(app.api.requests).toHaveLength(1);
  });
});
