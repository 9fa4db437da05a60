import { isInputErrorCode } from '@domivo/domain';
import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { useWallClock } from '../../hooks/useWallClock';
import type { DateTimeRange } from '../../platform/DateTimePicker';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { AppText } from '../AppText';
import { DateTimeDialog } from '../dialog/DateTimeDialog';
import { Icon } from '../Icon';
import { Column } from '../Layout';
import { Touchable } from '../Touchable';
import type { FieldProps } from './FieldProps';

interface DateTimeFieldProps<Input extends FieldValues, Output>
  extends FieldProps<Input, Output>, DateTimeRange {
  hint?: string;
}

/**
 * A date, or a date and time, in the contract's zone. The form's value is
 * wall-clock text, never empty, which useWallClock converts to an instant.
 */
export function DateTimeField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  ...range
}: DateTimeFieldProps<Input, Output>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate, formatFullDateTime } = useFormatter();
  const { toTimeMs } = useWallClock();
  const { field, fieldState } = useController({ control, name });
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const { error } = fieldState;
  const errorCode = isInputErrorCode(error?.message)
    ? error.message
    : 'invalid_value';
  const helperText = error ? t(`inputErrors.${errorCode}`) : hint;
  const text =
    range.mode === 'date'
      ? formatDate(field.value)
      : formatFullDateTime(toTimeMs(field.value));

  return (
    <Column gap="sm">
      <AppText variant="label">{label}</AppText>
      <Touchable
        aria-label={`${label}: ${text}`}
        style={[
          styles.box,
          { borderColor: error ? colors.error : colors.inputBorder },
        ]}
        onPress={() => {
          Keyboard.dismiss();
          setIsPickerOpen(true);
        }}
      >
        <AppText variant="subtitle">{text}</AppText>
        <Icon name="calendar-outline" color="muted" />
      </Touchable>
      {helperText !== undefined && (
        <AppText aria-live="polite" color={error ? 'error' : 'muted'}>
          {helperText}
        </AppText>
      )}
      {isPickerOpen && (
        <DateTimeDialog
          {...range}
          title={label}
          initialValue={field.value}
          onSelect={field.onChange}
          onClose={() => {
            setIsPickerOpen(false);
            field.onBlur();
          }}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
    minHeight: 54,
    paddingHorizontal: SPACING.lg,
    borderWidth: 1,
    borderRadius: RADIUS.md,
  },
});
