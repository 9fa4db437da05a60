import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { DarkTheme } from '../../theme/ThemeProvider';
import { createDateTimePicker } from './dateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('../../hooks/useLanguage', () => ({ useLanguage: () => 'ru' }));

it('joins the results of Android’s date and time dialogs', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const onChange = jest.fn();
  const getDialog = () => DateTimePickerAndroid.open.mock.lastCall[0];
  render(
    createElement(createDateTimePicker().Picker, {
      mode: 'datetime',
      value: '2025-01-31T23:30',
      onChange,
    }),
  );

  expect(getDialog().value.getDate()).toBe(31);
  getDialog().onValueChange({}, new Date(2025, 1, 4, 12));
  expect(getDialog()).toMatchObject({
    mode: 'time',
    timeZoneName: 'UTC',
    value: new Date('2025-02-04T23:30Z'),
  });
  getDialog().onValueChange({}, new Date('2025-02-04T14:00Z'));

  expect(onChange.mock.calls).toEqual([['2025-02-04T14:00']]);
});

it('runs the iOS wheels in UTC, in the language and theme of the app', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const onChange = jest.fn();
  render(
    createElement(createDateTimePicker().Picker, {
      mode: 'date',
      value: '2025-03-09',
      minimum: '2025-03-04',
      onChange,
    }),
    { wrapper: DarkTheme },
  );

  expect(screen.root.props).toMatchObject({
    timeZoneName: 'UTC',
    locale: 'ru-RU',
    themeVariant: 'dark',
    value: new Date('2025-03-09T00:00Z'),
    minimumDate: new Date('2025-03-04T00:00Z'),
  });
  fireEvent(screen.root, 'valueChange', {}, new Date('2025-03-10T00:00Z'));

  expect(onChange.mock.calls).toEqual([['2025-03-10']]);
});
