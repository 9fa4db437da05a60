import { APP_VERSION_HEADER } from '@domivo/domain';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { ProblemResponse } from '../../../dev/testing/app/FakeApi';
import { pressControl, TestApp } from '../../../dev/testing/app/TestApp';

it('requires an update although the rest of the refusal is unknown, and keeps the session', async () => {
  const app = new TestApp();
  await app.launchAndSignIn();
  const getHome = app.api.routes['GET /home'];
  app.api.routes['GET /home'] = () => {
    throw new ProblemResponse('app_update_required', {
      storeUrls: {
        android: 'https://android.example',
        ios: 'https://ios.example',
      },
      errors: 'a later format',
    });
  };
  await app.relaunch();
  expect(app.api.requests[0].headers[APP_VERSION_HEADER]).toBe('1.2.3');
  expect(screen.queryByTestId('balance')).toBeNull();

  jest.mocked(Linking.openURL).mockResolvedValue(undefined);
  await pressControl('Update in the App Store');
  expect(Linking.openURL).toHaveBeenCalledWith('https://ios.example');

  app.api.routes['GET /home'] = getHome;
  await pressControl('Check again');
  expect(screen.getByTestId('balance')).toBeOnTheScreen();
});
