import type { VNode } from 'preact';
import { TextField } from '../forms/TextField';
import type { Field } from '../forms/useField';
import { useTranslations } from '../i18n/translations';

interface ContractNumberFieldProps {
  field: Field;
}

/** It uses the text keyboard, because a contract number can contain letters. */
export function ContractNumberField({
  field,
}: ContractNumberFieldProps): VNode {
  const label = useTranslations().fields.contractNumber;
  return <TextField field={field} label={label} autoComplete="username" />;
}
