import { screen } from '@testing-library/react-native';
import { createComplexRoutes } from '../../../dev/testing/app/complexRoutes';
import {
  failWithNetworkError,
  ProblemResponse,
} from '../../../dev/testing/app/FakeApi';
import { SERVER_TIME } from '../../../dev/testing/app/fixtures';
import {
  pressControl,
  TestApp,
  typeText,
} from '../../../dev/testing/app/TestApp';

const id = '00000000-0000-4000-8000-000000000120';
const READING_ROUTE = `POST /meters/${id}/readings`;
const METER = {
  id,
  kind: 'cold_water',
  serial: '21048734',
  lastReading: {
    id: '7',
    value: 120,
    previousValue: 115,
    takenAt: SERVER_TIME,
  },
  isLastReadingCorrectable: true,
  months: [],
};

let app: TestApp;

beforeEach(async () => {
  app = new TestApp();
  Object.assign(app.api.routes, createComplexRoutes([METER]), {
    [`GET /meters/${id}`]: () => METER,
  });
  await app.launchAndSignIn();
  await pressControl('My Complex');
  await pressControl(/Cold water/);
});

it('keeps a reading whose response was lost, and repeats it with the same key', async () => {
  app.api.routes[READING_ROUTE] = failWithNetworkError;
  await typeText('New reading', '00123,456');
  await pressControl('Send reading');
  expect(screen.getByDisplayValue('00123,456')).toBeOnTheScreen();

  app.api.routes[READING_ROUTE] = () => METER.lastReading;
  await pressControl('Send reading');
  const [first, second] = app.api.listRequests(READING_ROUTE);
  expect(JSON.parse(second.data).value).toBe(123.456);
  expect(second.headers['Idempotency-Key']).toMatch(
    first.headers['Idempotency-Key'],
  );
  expect(screen.queryByDisplayValue('00123,456')).toBeNull();
});

it('hides the cached meter once the membership has ended', async () => {
  app.api.routes[`GET /meters/${id}`] = () => {
    throw new ProblemResponse('membership_required');
  };
  await app.emitAppState('active');
  expect(screen.queryByText('Last reading')).toBeNull();
  expect(screen.getByText(/Confirm your flat/)).toBeOnTheScreen();
});
