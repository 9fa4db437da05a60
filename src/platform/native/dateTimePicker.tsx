// The pickers run in UTC, where no clock change skips a wall-clock time.
import { LOCALES } from '@domivo/domain';
import NativePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useLanguage } from '../../hooks/useLanguage';
import { useTheme } from '../../theme/ThemeProvider';
import { formatAsUtc, parseAsUtc } from '../../utils/wallClock';
import type { DateTimePicker, DateTimePickerProps } from '../DateTimePicker';

function formatValue(date: Date, mode: DateTimePickerProps['mode']): string {
  return formatAsUtc(date).slice(0, mode === 'date' ? 10 : undefined);
}

/** Android's calendar reads its limits in the device's zone, whatever `timeZoneName` is. */
function toDeviceNoon(wallClock: string): Date {
  return new Date(`${wallClock.slice(0, 10)}T12:00:00`);
}

/** Android has no combined picker, so a time dialog follows the date dialog. */
function openAndroidDialogs({
  mode,
  value,
  minimum,
  maximum,
  onChange,
  onDismiss,
}: DateTimePickerProps): void {
  DateTimePickerAndroid.open({
    mode: 'date',
    value: toDeviceNoon(value),
    minimumDate: minimum ? toDeviceNoon(minimum) : undefined,
    maximumDate: maximum ? toDeviceNoon(maximum) : undefined,
    onDismiss,
    onError: onDismiss,
    onValueChange(_dateEvent, day) {
      const date = parseAsUtc(value);
      date.setUTCFullYear(day.getFullYear(), day.getMonth(), day.getDate());
      if (mode === 'date') {
        onChange(formatValue(date, mode));
        return;
      }
      DateTimePickerAndroid.open({
        mode: 'time',
        value: date,
        timeZoneName: 'UTC',
        is24Hour: true,
        onDismiss,
        onError: onDismiss,
        onValueChange: (_timeEvent, time) => onChange(formatValue(time, mode)),
      });
    },
  });
}

function AndroidPicker(props: DateTimePickerProps): ReactNode {
  const openDialogs = useEffectEvent(() => openAndroidDialogs(props));
  useEffect(() => openDialogs(), []);
  return null;
}

function IosPicker({
  mode,
  label,
  value,
  minimum,
  maximum,
  onChange,
}: DateTimePickerProps): ReactNode {
  return (
    <NativePicker
      aria-label={label}
      display="spinner"
      mode={mode}
      timeZoneName="UTC"
      locale={LOCALES[useLanguage()]}
      themeVariant={useTheme().scheme}
      value={parseAsUtc(value)}
      minimumDate={minimum ? parseAsUtc(minimum) : undefined}
      maximumDate={maximum ? parseAsUtc(maximum) : undefined}
      onValueChange={(_event, date) => onChange(formatValue(date, mode))}
      style={styles.wheels}
    />
  );
}

export function createDateTimePicker(): DateTimePicker {
  return Platform.OS === 'android'
    ? { isModal: true, Picker: AndroidPicker }
    : { isModal: false, Picker: IosPicker };
}

const styles = StyleSheet.create({ wheels: { alignSelf: 'center' } });
