import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { createDateTimePicker } from './dateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));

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
