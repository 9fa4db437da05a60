import { TextInput } from 'react-native';
import type { DateTimePickerProps } from '../../../src/platform/DateTimePicker';

/** Changing the text of `dateTimePicker` picks that value. */
export function FakeDateTimePicker({
  onChange,
  ...pickerProps
}: DateTimePickerProps) {
  return (
    <TextInput
      {...pickerProps}
      testID="dateTimePicker"
      onChangeText={onChange}
    />
  );
}
