import { PAYMENT_RETURN_URI } from '@domivo/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  failWithNetworkError,
  ProblemResponse,
} from '../../../dev/testing/app/FakeApi';
import {
  CONTRACT_ID,
  createBilling,
  createContract,
  createPayment,
} from '../../../dev/testing/app/fixtures';
import {
  pressControl,
  runAndSettle,
  TestApp,
  typeText,
} from '../../../dev/testing/app/TestApp';

let app: TestApp;

async function openPay(balance = -350) {
  app.api.contracts = [createContract({ balance })];
  await app.launchAndSignIn();
  await pressControl('Pay');
}

beforeEach(() => {
  app = new TestApp();
  app.api.routes['POST /payments'] = () => createPayment();
});

it.each([
  [-350.5, '350.50', false],
  [-4, '10', true],
  [-150_000, '100000', true],
  [20, '', false],
])(
  'prefills a balance of %d as "%s"',
  async (balance, expectedText, isClamped) => {
    await openPay(balance);

    expect(screen.getByLabelText('Amount').props.value).toBe(expectedText);
    expect(screen.queryByText(/so we entered/) !== null).toBe(isClamped);
  },
);

it('creates one payment for a double tap, and opens its page', async () => {
  await openPay();
  await typeText('Amount', '1 234,56 ₽');

  const button = screen.getByRole('button', { name: 'Pay 1,234.56 ₽' });
  await runAndSettle(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(
    app.api.listRequests('POST /payments').map(({ data }) => JSON.parse(data)),
  ).toEqual([
    {
      contractId: CONTRACT_ID,
      amount: 1234.56,
      saveCard: false,
      returnUri: PAYMENT_RETURN_URI,
    },
  ]);
  expect(app.platform.browser.openPaymentPage.mock.calls).toEqual([
    ['https://pay.domivo.test/1'],
  ]);
});

it('keeps the Idempotency-Key only while the outcome of that request is unknown', async () => {
  await openPay();
  app.api.routes['POST /payments'] = failWithNetworkError;
  await pressControl('Pay 350.00 ₽');
  await typeText('Amount', '400');
  await pressControl('Pay 400.00 ₽');
  expect(screen.getByText(/No connection/)).toBeOnTheScreen();

  app.api.routes['POST /payments'] = () =>
    Promise.reject(new ProblemResponse('payment_gateway_unavailable'));
  await pressControl('Pay 400.00 ₽');
  await pressControl('Pay 400.00 ₽');

  const keys = app.api
    .listRequests('POST /payments')
    .map(({ headers }) => headers['Idempotency-Key']);
  expect(keys.map(key => keys.indexOf(key))).toEqual([0, 1, 1, 3]);
  expect(keys[0]).toMatch(/^[\w-]{8,128}$/);
  expect(screen.getByText(/Card payments are unavailable/)).toBeOnTheScreen();
});

it('warns, and does not prefill the debt, while a payment is being credited', async () => {
  app.api.billing = createBilling({ creditingAmount: 350 });
  await openPay();

  expect(screen.getByText('You’ve already paid 350.00 ₽')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pay' })).toBeDisabled();
});
