import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard } from 'react-native';
import {
  failWithNetworkError,
  ProblemResponse,
} from '../../dev/testing/app/FakeApi';
import { createContract, OTHER_USER_ID } from '../../dev/testing/app/fixtures';
import {
  pressControl,
  runAndSettle,
  TestApp,
  typeText,
} from '../../dev/testing/app/TestApp';

let app: TestApp;

function expectAmount(expectedText: string) {
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue(expectedText);
}

async function changeBalance(balance: number) {
  app.api.contracts = [createContract({ balance })];
  await app.emitAppState('active');
}

beforeEach(async () => {
  app = new TestApp();
  await app.launchAndSignIn();
  await pressControl('Pay now');
});

it('restores an invalid draft with its error after a restart', async () => {
  await typeText('Amount', '7');

  await app.relaunch();
  await pressControl('Pay now');

  expectAmount('7');
  expect(screen.getByText('The minimum is 10 ₽')).toBeOnTheScreen();
});

it('keeps a draft through an expired session, for its author only', async () => {
  await typeText('Amount', '777');
  await app.expireSession();

  await app.signIn(OTHER_USER_ID);
  await pressControl('Pay now');
  expectAmount('350');

  await app.expireSession();
  await app.signIn();
  await pressControl('Pay now');
  expectAmount('777');
});

it('erases drafts on sign-out', async () => {
  await typeText('Amount', '777.77');
  await pressControl('Back');
  expect(app.platform.getStoredText()).toContain('777.77');

  await app.signOut();

  expect(app.platform.getStoredText()).not.toContain('777.77');
});

it('follows new default values until the field is edited', async () => {
  await changeBalance(-420);
  expectAmount('420');

  await typeText('Amount', '500');
  await changeBalance(-610);
  expectAmount('500');
});

it('shows a field error of the server beside the field', async () => {
  app.api.routes['POST /payments'] = () => {
    throw new ProblemResponse('validation_failed', {
      errors: [{ field: 'amount', code: 'amount_above_maximum' }],
    });
  };

  await pressControl('Pay 350.00 ₽');

  expect(screen.getByText('The maximum is 100,000 ₽')).toBeOnTheScreen();
});

it('never shows the error above the button together with the keyboard', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  app.api.routes['POST /payments'] = failWithNetworkError;

  await pressControl('Pay 350.00 ₽');
  expect(screen.getByText(/^No connection\./)).toBeOnTheScreen();
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);

  await runAndSettle(() =>
    DeviceEventEmitter.emit('keyboardDidShow', {
      endCoordinates: { height: 260 },
    }),
  );
  expect(screen.queryByText(/^No connection\./)).toBeNull();
});
