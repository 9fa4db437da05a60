import { screen } from '@testing-library/react-native';
import { ProblemResponse } from '../../../dev/testing/app/FakeApi';
import {
  createContract,
  OTHER_CONTRACT_ID,
} from '../../../dev/testing/app/fixtures';
import {
  advanceTime,
  pressControl,
  TestApp,
  typeText,
} from '../../../dev/testing/app/TestApp';

let app: TestApp;

function refuseCodeRequests(code, retryAfterSeconds) {
  app.api.routes['POST /contracts/link/code'] = () => {
    throw new ProblemResponse(code, { retryAfterSeconds });
  };
}

beforeEach(async () => {
  app = new TestApp();
  app.api.routes['POST /contracts/link/code'] = () => ({
    resendAfterSeconds: 60,
    expiresInSeconds: 300,
  });
  await app.launchAndSignIn();
  await pressControl(/Contract 0012345/);
  await pressControl('Link a contract');
  await typeText('Contract number', '№ 0067-890');
  await pressControl('Send code');
});

it('sends the parsed number and code, then selects the contract', async () => {
  app.api.routes['POST /contracts/link'] = () => {
    app.api.contracts.push(
      createContract({ id: OTHER_CONTRACT_ID, number: '0067890' }),
    );
    return { contractId: OTHER_CONTRACT_ID };
  };

  await typeText('SMS code', '098 765');
  expect(app.platform.getStoredText()).not.toContain('098 765');
  await pressControl('Link contract');

  const [request] = app.api.listRequests('POST /contracts/link');
  expect(JSON.parse(request.data)).toEqual({
    contractNumber: '0067890',
    code: '098765',
  });
  expect(screen.getByText('Contract 0067890')).toBeOnTheScreen();
  expect(app.platform.getStoredText()).not.toContain('0067-890');
});

it.each(['01234', '0123456'])(
  'refuses the code %s without using an attempt',
  async code => {
    await typeText('SMS code', code);
    await pressControl('Link contract');

    expect(
      screen.getByText('Enter the 6 digits from the SMS'),
    ).toBeOnTheScreen();
    expect(app.api.listRequests('POST /contracts/link')).toEqual([]);
  },
);

it('allows a new code after the countdown', async () => {
  await advanceTime(30_000);
  expect(
    screen.getByRole('button', { name: 'New code in 0:30' }),
  ).toBeDisabled();

  await advanceTime(30_000);
  await pressControl('Send a new code');

  expect(app.api.listRequests('POST /contracts/link/code')).toHaveLength(2);
  expect(
    screen.getByRole('button', { name: 'New code in 1:00' }),
  ).toBeDisabled();
});

it('asks for the code that was just sent when a new one is refused', async () => {
  refuseCodeRequests('code_already_sent', 42);
  await pressControl('Change the contract number');
  await pressControl('Send code');

  expect(screen.getByLabelText('SMS code')).toBeOnTheScreen();
  expect(screen.getByText('New code in 0:42')).toBeOnTheScreen();
});

it('says how long to wait after too many codes', async () => {
  refuseCodeRequests('too_many_requests', 7200);
  await pressControl('Change the contract number');
  await typeText('Contract number', '555');
  await pressControl('Send code');

  expect(
    screen.getByText('Too many attempts. Try again in 2 h.'),
  ).toBeOnTheScreen();
});
