import {
  type AmountRange,
  parseAmount,
  type StaffResourceName,
  toDecimalAmount,
} from '@domivo/domain';
import { type ReactNode, useState } from 'react';
import {
  AutocompleteInput,
  type AutocompleteInputProps,
  CheckboxGroupInput,
  type CheckboxGroupInputProps,
  DateTimeInput,
  type DateTimeInputProps,
  PasswordInput,
  ReferenceInput,
  SelectInput,
  type SelectInputProps,
  TextInput,
  type TextInputProps,
} from 'react-admin';
import { useSession } from '../api/useSession';

interface EnumProps {
  values: readonly string[];
  /** A value's translation key is `labelPrefix`.VALUE. */
  labelPrefix: string;
}

function listChoices({ values, labelPrefix }: EnumProps): object[] {
  return values.map(id => ({ id, name: `${labelPrefix}.${id}` }));
}

export function EnumInput({
  values,
  labelPrefix,
  ...inputProps
}: SelectInputProps & EnumProps): ReactNode {
  return (
    <SelectInput
      choices={listChoices({ values, labelPrefix })}
      {...inputProps}
    />
  );
}

/** Selects any number of `values`. */
export function EnumGroupInput({
  values,
  labelPrefix,
  ...inputProps
}: CheckboxGroupInputProps & EnumProps): ReactNode {
  return (
    <CheckboxGroupInput
      choices={listChoices({ values, labelPrefix })}
      {...inputProps}
    />
  );
}

/** Its text is a time in the browser's zone, and its value an ISO instant. */
export function InstantInput(inputProps: DateTimeInputProps): ReactNode {
  return (
    <DateTimeInput
      parse={(text: string) => (text ? new Date(text).toJSON() : null)}
      {...inputProps}
    />
  );
}

/** Selects a record of `reference`, whose list has the filter `q`. */
export function RecordInput({
  source,
  reference,
  filter,
  ...inputProps
}: Omit<AutocompleteInputProps, 'filter'> & {
  source: string;
  reference: StaffResourceName;
  filter?: object;
}): ReactNode {
  return (
    <ReferenceInput source={source} reference={reference} filter={filter}>
      <AutocompleteInput sx={{ minWidth: { sm: 280 } }} {...inputProps} />
    </ReferenceInput>
  );
}

/** Its value is a decimal number, or the typed text while that is invalid. */
export function AmountInput({
  range,
  ...inputProps
}: TextInputProps & { range: AmountRange }): ReactNode {
  const currency = useSession()?.currency ?? '';
  const [typedText, setTypedText] = useState<string>();
  return (
    <TextInput
      {...inputProps}
      format={value => typedText ?? String(value ?? '')}
      parse={(text: string) => {
        setTypedText(text);
        const result = parseAmount(text, currency, range);
        return result.ok ? toDecimalAmount(result.value) : text || null;
      }}
      validate={(value: unknown) => {
        const result =
          typeof value === 'string' && parseAmount(value, currency, range);
        return result && !result.ok ? `inputErrors.${result.error}` : undefined;
      }}
    />
  );
}

export function NewPasswordInput(): ReactNode {
  return (
    <PasswordInput
      source="password"
      label="console.newPassword"
      helperText="inputErrors.password_too_short"
      autoComplete="new-password"
      isRequired
    />
  );
}
