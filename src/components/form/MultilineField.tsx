import type { TextRules } from '@domivo/domain';
import type { ReactNode } from 'react';
import { type FieldValues, useWatch } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

/** A message, with a counter and errors that name the lengths of `rules`. */
export function MultilineField<Input extends FieldValues, Output>({
  rules: { minLength, maxLength },
  ...fieldProps
}: TextFieldProps<Input, Output> & { rules: TextRules }): ReactNode {
  const { control, name } = fieldProps;
  const text: string = useWatch({ control, name });
  const codePointCount = [...text.trim()].length;

  return (
    <TextField
      multiline
      // iOS keeps the caret in view only if the page scrolls instead of the field.
      scrollEnabled={false}
      counter={`${codePointCount} / ${maxLength}`}
      showsErrorWhileTyping={codePointCount > maxLength}
      errorValues={{ context: 'withLength', minLength: String(minLength) }}
      {...fieldProps}
    />
  );
}
