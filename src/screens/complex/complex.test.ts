import { screen } from '@testing-library/react-native';
import {
  COMPLEX_STATE,
  createComplexRoutes,
} from '../../../dev/testing/app/complexRoutes';
import { failWithNetworkError } from '../../../dev/testing/app/FakeApi';
import { CONTRACT_ID } from '../../../dev/testing/app/fixtures';
import {
  pressControl,
  TestApp,
  typeText,
} from '../../../dev/testing/app/TestApp';

const TEXT = 'The lift stops between floors';

it('confirms a flat, and repeats a failed management request under one key', async () => {
  const app = new TestApp();
  let state = { ...COMPLEX_STATE, membership: null };
  Object.assign(app.api.routes, createComplexRoutes(), {
    'GET /complex': () => state,
    'POST /complex/membership': () => (state = COMPLEX_STATE),
    'POST /complex/requests': failWithNetworkError,
  });
  await app.launchAndSignIn();

  await pressControl('My Complex');
  await typeText('Flat number', '45');
  await typeText('Confirmation code', '123456');
  await pressControl('Confirm');
  await pressControl('New request');
  await pressControl(/^Category/);
  await pressControl('Lift', 'radio');
  await typeText('Description', TEXT);
  await pressControl('Send request');
  expect(screen.getByText(/No connection/)).toBeOnTheScreen();
  await pressControl('Send request');

  const [first, second] = app.api.listRequests('POST /complex/requests');
  expect(JSON.parse(second.data)).toEqual({
    contractId: CONTRACT_ID,
    topic: 'lift',
    text: TEXT,
    photoUrls: [],
  });
  expect(second.headers['Idempotency-Key']).toBe(
    first.headers['Idempotency-Key'],
  );
});
