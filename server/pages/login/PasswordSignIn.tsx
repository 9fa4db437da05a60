import type { VNode } from 'preact';
import { Form } from '../forms/Form';
import { PasswordField } from '../forms/PasswordField';
import type { Field } from '../forms/useField';
import { useTranslations } from '../i18n/translations';
import { TextButton } from '../layout/TextButton';
import type { Credentials } from './authApi';
import { ContractNumberField } from './ContractNumberField';

interface PasswordSignInProps {
  contractNumber: Field;
  password: Field;
  /** Whether `password` holds the password that a reset has just saved. */
  isPasswordNew: boolean;
  onSignIn: (credentials: Credentials) => Promise<void>;
  onOpenPasswordReset: () => void;
}

export function PasswordSignIn({
  contractNumber,
  password,
  isPasswordNew,
  onSignIn,
  onOpenPasswordReset,
}: PasswordSignInProps): VNode {
  const translations = useTranslations();
  return (
    <>
      <Form
        fields={{ contractNumber, password }}
        onSubmit={onSignIn}
        submitLabel={translations.signIn.submit}
      >
        <ContractNumberField field={contractNumber} />
        <PasswordField
          field={password}
          label={translations.fields.password}
          autoComplete="current-password"
          hint={isPasswordNew ? translations.passwordReset.saved : undefined}
        />
      </Form>
      <TextButton onClick={onOpenPasswordReset}>
        {translations.signIn.openPasswordReset}
      </TextButton>
    </>
  );
}
