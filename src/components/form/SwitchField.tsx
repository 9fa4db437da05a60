import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { SwitchRow } from '../SwitchRow';
import type { FieldProps } from './FieldProps';

export function SwitchField<Input extends FieldValues, Output>({
  control,
  name,
  ...textProps
}: FieldProps<Input, Output> & { description: string }): ReactNode {
  const { field } = useController({ control, name });
  return (
    <SwitchRow {...textProps} isOn={field.value} onChange={field.onChange} />
  );
}
