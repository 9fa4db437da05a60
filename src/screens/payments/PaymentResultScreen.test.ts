import { PAYMENT_POLL_INTERVAL_MS, PAYMENT_RETURN_URI } from '@domivo/domain';
import { screen } from '@testing-library/react-native';
import {
  createContract,
  createPayment,
  PAYMENT_ID,
} from '../../../dev/testing/app/fixtures';
import {
  advanceTime,
  pressControl,
  TestApp,
} from '../../../dev/testing/app/TestApp';

const PAYMENT_ROUTE = `GET /payments/${PAYMENT_ID}`;
const RETURN_LINK = `${PAYMENT_RETURN_URI}?paymentId=${PAYMENT_ID}&status=succeeded`;

let app: TestApp;

async function startPayment() {
  await pressControl('Pay now');
  await pressControl('Pay 350.00 ₽');
}

async function advancePollIntervals(intervalCount: number) {
  for (let index = 0; index < intervalCount; index += 1) {
    await advanceTime(PAYMENT_POLL_INTERVAL_MS);
  }
}

beforeEach(async () => {
  app = new TestApp();
  app.api.routes['POST /payments'] = () => createPayment();
  app.api.routes[PAYMENT_ROUTE] = () => createPayment();
  await app.launchAndSignIn();
});

it('polls every 5 s for 2 min, then leaves the payment pending with a notice', async () => {
  await startPayment();

  await advancePollIntervals(23);
  expect(app.api.listRequests(PAYMENT_ROUTE)).toHaveLength(24);
  expect(screen.queryByText(/longer than usual/)).toBeNull();

  await advancePollIntervals(1);
  app.api.requests = [];
  await advancePollIntervals(5);
  expect(app.api.requests).toEqual([]);
  expect(screen.getByText('Pending')).toBeOnTheScreen();
  expect(screen.getByText(/longer than usual/)).toBeOnTheScreen();
});

it('stops polling and updates the balance without the event socket', async () => {
  await startPayment();
  app.api.routes[PAYMENT_ROUTE] = () =>
    createPayment({ status: 'succeeded', isCredited: true });
  app.api.contracts = [createContract({ balance: 0 })];

  await advancePollIntervals(4);
  expect(app.api.listRequests(PAYMENT_ROUTE)).toHaveLength(2);
  await pressControl('Back to Home');

  expect(screen.getByTestId('balance')).toHaveTextContent('0.00 ₽');
});

it('stacks no second screen for the return link, and ignores its status', async () => {
  await startPayment();

  await app.emitLink({ url: RETURN_LINK });

  expect(
    screen.getAllByText('Pending', { includeHiddenElements: true }),
  ).toHaveLength(1);
});

it('opens above Home when the return link starts the app, and only once', async () => {
  await app.relaunch(RETURN_LINK);
  expect(screen.getByText('Pending')).toBeOnTheScreen();

  await pressControl('Back');
  await app.signOut();
  await app.signIn();

  expect(screen.getByTestId('balance')).toBeOnTheScreen();
});

it.each([PAYMENT_RETURN_URI, `${PAYMENT_RETURN_URI}?paymentId=../home`])(
  'reports the malformed link %s',
  async url => {
    await app.emitLink({ url });

    expect(screen.getByText(/couldn’t find this/)).toBeOnTheScreen();
  },
);
