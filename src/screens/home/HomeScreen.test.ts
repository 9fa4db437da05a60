import { API_TIMEOUT_MS } from '@domivo/domain';
import { screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import {
  failWithNetworkError,
  failWithTimeout,
  getRoute,
} from '../../../dev/testing/app/FakeApi';
import {
  createContract,
  OTHER_CONTRACT_ID,
} from '../../../dev/testing/app/fixtures';
import {
  advanceTime,
  pressControl,
  runAndSettle,
  TestApp,
} from '../../../dev/testing/app/TestApp';

let app: TestApp;

beforeEach(() => {
  app = new TestApp();
});

it('synchronizes and then refetches on pull to refresh', async () => {
  app.api.routes['POST /contracts/synchronize'] = () => {
    app.api.contracts = [createContract({ balance: -0 })];
    return { isSynchronized: true };
  };
  await app.launchAndSignIn();

  await runAndSettle(screen.UNSAFE_getByType(RefreshControl).props.onRefresh);

  expect(screen.getByTestId('balance')).toHaveTextContent('0.00 ₽');
  expect(app.api.requests.map(getRoute)).toEqual([
    'GET /home',
    'POST /contracts/synchronize',
    'GET /home',
  ]);
  expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(false);
});

it('shows the time of the billing cache until billing answers again', async () => {
  app.api.routes['POST /contracts/synchronize'] = () => ({
    isSynchronized: false,
  });
  await app.launchAndSignIn();

  await pressControl('Refresh');
  expect(screen.getByText('Last updated 4 Mar, 09:00 UTC+3')).toBeOnTheScreen();

  app.api.contracts = [
    createContract({ synchronizedAt: new Date().toISOString() }),
  ];
  await app.emitAppState('active');
  expect(screen.queryByText(/Last updated/)).toBeNull();
});

it('shows "Last updated" 15 s into an unanswered refresh', async () => {
  await app.launchAndSignIn();
  app.api.routes['POST /contracts/synchronize'] = failWithTimeout;
  app.api.routes['GET /home'] = failWithTimeout;

  await pressControl('Refresh');
  await advanceTime(API_TIMEOUT_MS);

  expect(screen.getByText(/Last updated/)).toBeOnTheScreen();
});

it.each([
  ['owner', ['Pay', 'Charges', 'Autopay: Off']],
  ['member', ['Pay', 'Charges']],
  ['access_only', []],
])('offers the role %s only what it permits', async (role, expectedTiles) => {
  app.api.contracts = [createContract({ role })];
  await app.launchAndSignIn();

  const actualTiles = ['Pay', 'Charges', 'Autopay: Off'].filter(name =>
    screen.queryByRole('button', { name }),
  );

  expect(actualTiles).toEqual(expectedTiles);
  expect(screen.queryByTestId('balance') !== null).toBe(role !== 'access_only');
});

describe('with two contracts', () => {
  async function selectSecondContract() {
    await pressControl(/Contract 0012345/);
    await pressControl(/Contract 0067890/, 'radio');
  }

  beforeEach(async () => {
    app.api.contracts.push(
      createContract({ id: OTHER_CONTRACT_ID, number: '0067890', balance: 40 }),
    );
    await app.launchAndSignIn();
  });

  it('remembers the selected contract', async () => {
    await selectSecondContract();
    await app.relaunch();

    expect(screen.getByTestId('balance')).toHaveTextContent('40.00 ₽');
    expect(app.api.requests).toMatchObject([
      { params: { contractId: OTHER_CONTRACT_ID } },
    ]);
  });

  it('switches offline without showing the first contract’s billing', async () => {
    app.api.routes['GET /home'] = failWithNetworkError;
    await selectSecondContract();

    expect(screen.getByTestId('balance')).toHaveTextContent('40.00 ₽');
    expect(screen.queryByText('Monthly fee')).toBeNull();
  });

  it('falls back to the default when the selected contract is unlinked', async () => {
    await selectSecondContract();
    app.api.contracts.pop();
    await app.relaunch();
    expect(screen.getByText('Contract 0012345')).toBeOnTheScreen();

    await app.relaunch();
    expect(app.api.requests).toHaveLength(1);
  });
});

it('asks to link a contract when the last one is closed under an open screen', async () => {
  await app.launchAndSignIn();
  await pressControl('Pay now');

  app.api.contracts = [];
  await app.emitAppState('active');

  expect(screen.getByText('Step 1 of 2')).toBeOnTheScreen();
});

it.each([
  [['intercoms'], 1],
  [['intercoms', 'barriers', 'passes'], 0],
])(
  'without %j, has no Intercom tile and %i Access tabs',
  async (unavailableFeatures, tabCount) => {
    const getHome = app.api.routes['GET /home'];
    app.api.routes['GET /home'] = (...request) => ({
      ...getHome(...request),
      unavailableFeatures,
    });
    await app.launchAndSignIn();

    expect(screen.getByText('Support')).toBeOnTheScreen();
    expect(screen.queryByText('Intercom')).toBeNull();
    expect(screen.queryAllByText('Access')).toHaveLength(tabCount);
  },
);
