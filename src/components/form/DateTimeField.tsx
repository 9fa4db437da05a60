import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useFormatter } from '../../hooks/useFormatter';
import { useWallClock } from '../../hooks/useWallClock';
import type { DateTimeRange } from '../../platform/DateTimePicker';
import { DateTimeDialog } from '../dialog/DateTimeDialog';
import type { FieldProps } from './FieldProps';
import { PickerBox } from './PickerBox';
import { useFieldErrorMessage } from './useFieldErrorMessage';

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
  const { formatDate, formatFullDateTime } = useFormatter();
  const { toTimeMs } = useWallClock();
  const { field, fieldState } = useController({ control, name });
  const errorMessage = useFieldErrorMessage(fieldState.error);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <PickerBox
        label={label}
        valueText={
          range.mode === 'date'
            ? formatDate(field.value)
            : formatFullDateTime(toTimeMs(field.value))
        }
        icon="calendar-outline"
        hint={hint}
        errorMessage={errorMessage}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimeDialog
          {...range}
          title={label}
          initialValue={field.value}
          onSelect={field.onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
