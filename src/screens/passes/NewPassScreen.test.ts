import { fireEvent, screen } from '@testing-library/react-native';
import { CONTRACT_ID } from '../../../dev/testing/app/fixtures';
import {
  advanceTime,
  pressControl,
  runAndSettle,
  TestApp,
  typeText,
} from '../../../dev/testing/app/TestApp';

let app: TestApp;

async function pickDateTime(label, wallClock) {
  await pressControl(label);
  await runAndSettle(() =>
    fireEvent.changeText(screen.getByTestId('dateTimePicker'), wallClock),
  );
}

const getSentBody = () =>
  JSON.parse(app.api.listRequests('POST /passes')[0].data);

beforeEach(async () => {
  app = new TestApp();
  app.api.routes['GET /passes'] = () => ({ items: [], nextCursor: null });
  app.api.routes['POST /passes'] = ({ data }) => ({
    ...JSON.parse(data),
    id: CONTRACT_ID,
    complexId: CONTRACT_ID,
    status: 'active',
    code: '012345',
    lastEntryAt: null,
  });
  await app.launchAndSignIn();
  await pressControl(/^Access/);
  await pressControl('Passes', 'tab');
  await pressControl('New pass');
});

it('reads times in the contract’s zone, and expires the pass on screen', async () => {
  await typeText('Guest name', 'O’Brien');
  await pickDateTime(/^Valid to/, '2025-03-04T14:00');
  await pickDateTime(/^Valid from/, '2025-03-04T15:00');
  expect(screen.getByText('The end must be after the start')).toBeOnTheScreen();
  await pickDateTime(/^Valid from/, '2025-03-04T12:00');
  expect(screen.queryByText('The end must be after the start')).toBeNull();
  await pressControl('Create pass');

  expect(getSentBody()).toMatchObject({
    validFrom: '2025-03-04T09:00:00.000Z',
    validTo: '2025-03-04T11:00:00.000Z',
  });
  expect(screen.getByText('Active')).toBeOnTheScreen();
  jest.setSystemTime(new Date('2025-03-04T11:00:00Z'));
  await advanceTime(6_000);
  expect(screen.getByText('Expired')).toBeOnTheScreen();
});

it('requires a plate for a permanent pass, and sends no end', async () => {
  await pressControl('Permanent', 'tab');
  await pressControl('Create pass');
  expect(
    screen.getByText('A permanent pass needs a number plate'),
  ).toBeOnTheScreen();

  await typeText('Number plate', 'а123вс77');
  await pressControl('Create pass');
  expect(getSentBody()).toMatchObject({
    kind: 'permanent',
    plate: 'A123BC77',
    validTo: null,
  });
});
