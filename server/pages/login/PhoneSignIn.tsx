import { normalizeInput } from '@domivo/domain';
import type { VNode } from 'preact';
import { Form } from '../forms/Form';
import { TextField } from '../forms/TextField';
import type { Field } from '../forms/useField';
import { useTranslations } from '../i18n/translations';
import type { Credentials } from './authApi';
import { SmsCodeActions } from './SmsCodeActions';
import { SmsCodeField } from './SmsCodeField';
import type { SmsCode } from './useSmsCode';

interface PhoneSignInProps {
  phone: Field;
  smsCode: SmsCode;
  onSignIn: (credentials: Credentials) => Promise<void>;
}

export function PhoneSignIn({
  phone,
  smsCode,
  onSignIn,
}: PhoneSignInProps): VNode {
  const translations = useTranslations();
  const { sentCode } = smsCode;

  if (!sentCode) {
    return (
      <Form
        key="phone"
        fields={{ phone }}
        onSubmit={values => smsCode.sendCode(values.phone)}
        submitLabel={translations.smsCode.request}
      >
        <TextField
          field={phone}
          label={translations.fields.phone}
          autoComplete="tel"
          inputMode="tel"
          hint={translations.signIn.phoneHint}
        />
      </Form>
    );
  }

  return (
    <>
      <p class="description">
        {translations.smsCode.sentToPhone}{' '}
        <strong>{normalizeInput(sentCode.recipient)}</strong>
      </p>
      <Form
        key="code"
        fields={{ code: smsCode.field }}
        onSubmit={({ code }) => onSignIn({ phone: sentCode.recipient, code })}
        submitLabel={translations.signIn.submit}
      >
        <SmsCodeField smsCode={smsCode} />
      </Form>
      <SmsCodeActions
        smsCode={smsCode}
        sentCode={sentCode}
        changeRecipientLabel={translations.signIn.changePhone}
      />
    </>
  );
}
