import { fireEvent, screen } from '@testing-library/react-native';
import { failWithNetworkError } from '../../../dev/testing/app/FakeApi';
import {
  CONTRACT_ID,
  createAutopay,
  createPayment,
} from '../../../dev/testing/app/fixtures';
import {
  pressControl,
  runAndSettle,
  TestApp,
  typeText,
} from '../../../dev/testing/app/TestApp';

const CARD_MASK = '•••• 4242';

let app: TestApp;

beforeEach(async () => {
  app = new TestApp();
  app.api.routes['GET /autopay'] = () =>
    createAutopay({
      status: 'paused',
      cardMask: CARD_MASK,
      lastAttempt: createPayment({ status: 'failed' }),
    });
  await app.launchAndSignIn();
  await pressControl(/^Autopay:/);
});

it('resumes a paused autopay, and shows the result without another response', async () => {
  expect(screen.getByText('Autopay is paused')).toBeOnTheScreen();
  expect(screen.getByText('Failed')).toBeOnTheScreen();
  app.api.routes['GET /autopay'] = failWithNetworkError;
  app.api.routes['PUT /autopay'] = ({ data }) =>
    createAutopay({ ...JSON.parse(data), status: 'on', cardMask: CARD_MASK });

  await runAndSettle(() =>
    fireEvent(screen.getByRole('switch'), 'valueChange', true),
  );
  await typeText('When the balance is below', '0');
  expect(screen.getByText(/top-up of 900.00 ₽ will follow/)).toBeOnTheScreen();
  await pressControl('Save');

  const [request] = app.api.listRequests('PUT /autopay');
  expect(JSON.parse(request.data)).toEqual({
    contractId: CONTRACT_ID,
    enabled: true,
    threshold: 0,
    topUp: 900,
  });
  expect(screen.queryByText('Autopay is paused')).toBeNull();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('keeps the typed values after a failed save, until they are discarded', async () => {
  app.api.routes['PUT /autopay'] = failWithNetworkError;
  await typeText('Top up by', '1500');

  await pressControl('Keep autopay off');
  expect(screen.getByText(/No connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Top up by')).toHaveDisplayValue('1500');

  await pressControl('Discard');
  expect(screen.getByLabelText('Top up by')).toHaveDisplayValue('900');
  expect(screen.queryByText('Changes not saved yet')).toBeNull();
});
