import { screen } from '@testing-library/react-native';
import { pressControl, TestApp } from '../../../dev/testing/app/TestApp';

it('starts in the device’s language and prefers a saved choice', async () => {
  const app = new TestApp();
  app.platform.languageTags = ['de-DE', 'ru-RU'];
  await app.launch();
  expect(screen.getByText('Версия 1.2.3')).toBeOnTheScreen();

  await pressControl('English');
  await app.relaunch();

  expect(screen.getByText('Version 1.2.3')).toBeOnTheScreen();
});

it('passes the language and the theme to the login page and the API', async () => {
  const app = new TestApp();
  app.platform.browser.signIn.mockResolvedValue(app.api.issueTokens());
  await app.launch();

  await pressControl('Switch to the dark theme');
  await pressControl('Русский');
  await pressControl('Войти');

  expect(app.platform.browser.signIn).toHaveBeenCalledWith({
    authorizationEndpoint: 'https://api.domivo.test/auth/authorize',
    tokenEndpoint: 'https://api.domivo.test/auth/token',
    parameters: {
      ui_locales: 'ru',
      theme: 'dark',
      device_name: 'Google Pixel 8',
    },
  });
  expect(app.api.listRequests('GET /home')[0].headers['Accept-Language']).toBe(
    'ru',
  );
});

it('reports a failed sign-in, but not a closed login page', async () => {
  const app = new TestApp();
  app.platform.browser.signIn
    .mockRejectedValueOnce(new Error('network'))
    .mockResolvedValueOnce(null);
  await app.launch();

  await pressControl('Sign in');
  expect(screen.getByText(/Couldn’t sign you in/)).toBeOnTheScreen();

  await pressControl('Sign in');
  expect(screen.queryByText(/Couldn’t sign you in/)).toBeNull();
});
