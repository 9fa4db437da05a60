import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { OptionDialog, type OptionListProps } from '../dialog/OptionDialog';
import type { FieldProps } from './FieldProps';
import { PickerBox } from './PickerBox';
import { useFieldErrorMessage } from './useFieldErrorMessage';

interface SelectFieldProps<
  Input extends FieldValues,
  Output,
> extends FieldProps<Input, Output> {
  options: OptionListProps<string>['options'];
  /** Shown while the value is not among `options`. */
  placeholder?: string;
}

/** A single choice. The chosen option's description is the hint. */
export function SelectField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  options,
  placeholder,
}: SelectFieldProps<Input, Output>): ReactNode {
  const { field, fieldState, formState } = useController({ control, name });
  const errorMessage = useFieldErrorMessage(
    formState.isSubmitted ? fieldState.error : undefined,
  );
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const selectedOption = options.find(({ value }) => value === field.value);

  return (
    <>
      <PickerBox
        label={label}
        valueText={selectedOption?.label}
        placeholder={placeholder}
        icon="chevron-down"
        hint={selectedOption?.description}
        errorMessage={errorMessage}
        onPress={() => setIsDialogVisible(true)}
      />
      <OptionDialog
        isVisible={isDialogVisible}
        title={label}
        options={options}
        selectedValue={field.value}
        onSelect={field.onChange}
        onClose={() => setIsDialogVisible(false)}
      />
    </>
  );
}
