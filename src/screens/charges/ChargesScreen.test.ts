import { listMonths } from '@domivo/domain';
import { screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { failWithNetworkError } from '../../../dev/testing/app/FakeApi';
import { FakeWebSocket } from '../../../dev/testing/app/FakeWebSocket';
import { CONTRACT_ID, createCharge } from '../../../dev/testing/app/fixtures';
import {
  advanceTime,
  pressControl,
  runAndSettle,
  TestApp,
} from '../../../dev/testing/app/TestApp';

let app: TestApp;

const scrollToEnd = () =>
  runAndSettle(screen.UNSAFE_getByType(FlatList).props.onEndReached);

async function openCharges() {
  await app.launchAndSignIn();
  await pressControl('Charges');
}

beforeEach(() => {
  app = new TestApp();
  app.api.routes['GET /charges'] = ({ params }) =>
    params.cursor
      ? {
          items: [
            createCharge({
              id: '880',
              type: 'charge',
              amount: 20,
              note: 'Router rental',
            }),
          ],
          nextCursor: null,
        }
      : { items: [createCharge()], nextCursor: 'page-2' };
  app.api.routes['GET /charges/summary'] = ({ params }) => ({
    months: listMonths(params.month, 12).map(month => ({
      month,
      charged: 900,
      paid: 0,
      refunded: 0,
      services: [],
    })),
    earliestMonth: '2024-03',
  });
});

it('takes the current month from the server’s clock', async () => {
  app.api.clockOffsetMs = Date.parse('2025-03-31T21:30:00Z') - Date.now();
  await openCharges();

  expect(screen.getByText('April 2025')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
});

it('requests one summary for 12 months, and stops at the earliest month', async () => {
  await openCharges();

  await pressControl('April 2024: 900.00 ₽', 'radio');
  await pressControl('Previous month');

  expect(
    app.api
      .listRequests('GET /charges/summary')
      .map(({ params }) => params.month),
  ).toEqual(['2025-03', '2024-03']);
  expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();
});

it('loads the next page at the end of the list, and retries only on request', async () => {
  await openCharges();
  const handleCharges = app.api.routes['GET /charges'];
  app.api.routes['GET /charges'] = failWithNetworkError;
  await scrollToEnd();
  await scrollToEnd();
  expect(app.api.listRequests('GET /charges')).toHaveLength(2);

  app.api.routes['GET /charges'] = handleCharges;
  await pressControl('Show more');

  expect(screen.getByText('+350.00 ₽')).toBeOnTheScreen();
  expect(screen.getByText('−20.00 ₽')).toBeOnTheScreen();
  expect(screen.queryByText('Show more')).toBeNull();
});

it('opens cached rows and their details offline, after a foreground refetch', async () => {
  await openCharges();
  await app.relaunch();
  await app.emitAppState('active');
  app.api.routes['GET /charges'] = failWithNetworkError;
  app.api.routes['GET /charges/summary'] = failWithNetworkError;

  await pressControl('Charges');
  expect(screen.getByText(/Last updated/)).toBeOnTheScreen();
  await pressControl(/Card payment/);

  expect(screen.getByText('4 March 2025, 12:12 UTC+3')).toBeOnTheScreen();
});

it('keeps its offline data through an event and a return to the foreground', async () => {
  await openCharges();
  await pressControl('Back');
  await advanceTime(1000);
  await runAndSettle(() => {
    FakeWebSocket.getLatest().emitEvent({
      type: 'contract.updated',
      contractId: CONTRACT_ID,
    });
  });
  await app.emitAppState('active');

  app.api.routes['GET /charges'] = failWithNetworkError;
  await pressControl('Charges');

  expect(screen.getByText('Card payment')).toBeOnTheScreen();
  expect(screen.getByText(/Last updated/)).toBeOnTheScreen();
});
