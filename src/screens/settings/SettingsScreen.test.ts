import { fireEvent, screen } from '@testing-library/react-native';
import { Appearance } from 'react-native';
import { pressControl, TestApp } from '../../../dev/testing/app/TestApp';

let app: TestApp;

beforeEach(async () => {
  app = new TestApp();
  await app.launchAndSignIn();
  await pressControl(/^Menu/);
  await pressControl('Settings');
  await pressControl(/^Theme/);
});

it('applies the theme to the system’s dialogs, also after a restart', async () => {
  await pressControl('Dark', 'radio');
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  await app.relaunch();

  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});

it('stores a change on entering the background, where timers do not run', async () => {
  fireEvent.press(screen.getByRole('radio', { name: 'Dark' }));
  jest.clearAllTimers();

  await app.emitAppState('background');

  expect(app.platform.items.get('persist:preferences')).toContain('dark');
});
