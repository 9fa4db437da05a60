import { NOTIFICATION_TOPICS } from '@domivo/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { failWithTimeout } from '../../../dev/testing/app/FakeApi';
import { SERVER_TIME, USER_ID } from '../../../dev/testing/app/fixtures';
import {
  advanceTime,
  pressControl,
  runAndSettle,
  TestApp,
} from '../../../dev/testing/app/TestApp';

it('moves a switch at once, and back when the server does not save it', async () => {
  const app = new TestApp();
  app.api.routes['GET /profile'] = () => ({
    id: USER_ID,
    authSubject: 'phone:+79001234567',
    phone: '+79001234567',
    contractIds: [],
    createdAt: SERVER_TIME,
    notificationSettings: Object.fromEntries(
      NOTIFICATION_TOPICS.map(topic => [topic, true]),
    ),
    deletionRequest: null,
  });
  app.api.routes['PATCH /notifications/settings'] = failWithTimeout;
  await app.launchAndSignIn();
  await pressControl(/^Menu/);
  await pressControl('Profile');
  const getSwitch = () => screen.getByRole('switch', { name: 'Offers' });

  await runAndSettle(() => {
    fireEvent(getSwitch(), 'valueChange', false);
  });
  expect(getSwitch()).not.toBeChecked();

  await advanceTime(15_000);
  expect(getSwitch()).toBeChecked();
  expect(screen.getByRole('alert')).toBeOnTheScreen();
});
