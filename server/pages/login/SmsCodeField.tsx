import type { VNode } from 'preact';
import { TextField } from '../forms/TextField';
import { useTranslations } from '../i18n/translations';
import type { SmsCode } from './useSmsCode';

interface SmsCodeFieldProps {
  smsCode: SmsCode;
}

export function SmsCodeField({ smsCode }: SmsCodeFieldProps): VNode {
  const translations = useTranslations();
  return (
    <TextField
      field={smsCode.field}
      label={translations.fields.code}
      autoComplete="one-time-code"
      inputMode="numeric"
      hint={
        smsCode.sentCode?.isResent ? translations.smsCode.resent : undefined
      }
    />
  );
}
