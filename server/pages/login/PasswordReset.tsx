import type { VNode } from 'preact';
import { Form } from '../forms/Form';
import { PasswordField } from '../forms/PasswordField';
import type { Field } from '../forms/useField';
import { useTranslations } from '../i18n/translations';
import { type PasswordCredentials, resetPassword } from './authApi';
import { ContractNumberField } from './ContractNumberField';
import { SmsCodeActions } from './SmsCodeActions';
import { SmsCodeField } from './SmsCodeField';
import type { SmsCode } from './useSmsCode';

interface PasswordResetProps {
  contractNumber: Field;
  newPassword: Field;
  smsCode: SmsCode;
  onSaved: (credentials: PasswordCredentials) => Promise<void>;
}

export function PasswordReset({
  contractNumber,
  newPassword,
  smsCode,
  onSaved,
}: PasswordResetProps): VNode {
  const translations = useTranslations();
  const labels = translations.passwordReset;
  const { sentCode } = smsCode;

  if (!sentCode) {
    return (
      <Form
        key="contractNumber"
        fields={{ contractNumber }}
        onSubmit={values => smsCode.sendCode(values.contractNumber)}
        submitLabel={translations.smsCode.request}
      >
        <p class="description">{labels.introduction}</p>
        <ContractNumberField field={contractNumber} />
      </Form>
    );
  }

  return (
    <>
      <p class="description">
        <strong>{labels.formatContract(sentCode.recipient)}</strong>{' '}
        {labels.codeSent}
      </p>
      <Form
        key="code"
        fields={{ code: smsCode.field, password: newPassword }}
        onSubmit={async ({ code, password }) => {
          const credentials = { contractNumber: sentCode.recipient, password };
          await resetPassword({ ...credentials, code });
          await onSaved(credentials);
        }}
        submitLabel={labels.submit}
      >
        {/* Names the account under which a password manager saves the password. */}
        <input
          hidden
          readOnly
          autocomplete="username"
          value={sentCode.recipient}
        />
        <SmsCodeField smsCode={smsCode} />
        <PasswordField
          field={newPassword}
          label={translations.fields.newPassword}
          autoComplete="new-password"
          hint={translations.fields.newPasswordHint}
        />
      </Form>
      <SmsCodeActions
        smsCode={smsCode}
        sentCode={sentCode}
        changeRecipientLabel={labels.changeContract}
      />
    </>
  );
}
