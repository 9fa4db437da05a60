import { parseContractNumber, parseNewPassword } from '@domivo/domain';
import { mdiCellphoneCheck } from '@mdi/js';
import type { VNode } from 'preact';
import { useState } from 'preact/hooks';
import { useField } from '../forms/useField';
import { useTranslations } from '../i18n/translations';
import { AppRedirect } from '../layout/AppRedirect';
import { PageTitle } from '../layout/PageTitle';
import { TextButton } from '../layout/TextButton';
import {
  type Credentials,
  type PasswordCredentials,
  requestPasswordResetCode,
  requestSignInCode,
  verifyCredentials,
} from './authApi';
import { MethodTabs, type SignInMethod } from './MethodTabs';
import { PasswordReset } from './PasswordReset';
import { PasswordSignIn } from './PasswordSignIn';
import { PhoneSignIn } from './PhoneSignIn';
import { useSmsCode } from './useSmsCode';

/** Owns the state of every view, so that a change of view loses no input. */
export function LoginPage(): VNode {
  const translations = useTranslations();
  const [view, setView] = useState<SignInMethod | 'passwordReset'>('password');
  const [savedPassword, setSavedPassword] = useState<string>();
  const [appUrl, setAppUrl] = useState<string>();
  const contractNumber = useField(parseContractNumber);
  const password = useField();
  const phone = useField();
  const newPassword = useField(parseNewPassword);
  const signInCode = useSmsCode(requestSignInCode);
  const passwordResetCode = useSmsCode(requestPasswordResetCode);

  async function signIn(credentials: Credentials): Promise<void> {
    setAppUrl(await verifyCredentials(credentials));
  }

  async function signInAfterReset(
    credentials: PasswordCredentials,
  ): Promise<void> {
    try {
      await signIn(credentials);
    } catch {
      // The reset has consumed its code, so only the sign-in can be retried.
      passwordResetCode.clearRecipient();
      password.setText(credentials.password);
      setSavedPassword(credentials.password);
      setView('password');
    }
  }

  if (appUrl) {
    return (
      <AppRedirect
        appUrl={appUrl}
        iconPath={mdiCellphoneCheck}
        title={translations.signIn.completedTitle}
        text={translations.signIn.completedText}
      />
    );
  }

  if (view === 'passwordReset') {
    return (
      <>
        <PageTitle
          key="passwordReset"
          text={translations.passwordReset.title}
        />
        <PasswordReset
          contractNumber={contractNumber}
          newPassword={newPassword}
          smsCode={passwordResetCode}
          onSaved={signInAfterReset}
        />
        <TextButton onClick={() => setView('password')}>
          {translations.passwordReset.cancel}
        </TextButton>
      </>
    );
  }

  return (
    <>
      <PageTitle key="signIn" text={translations.signIn.title} />
      <MethodTabs selectedMethod={view} onSelect={setView}>
        {view === 'password' ? (
          <PasswordSignIn
            contractNumber={contractNumber}
            password={password}
            isPasswordNew={password.text === savedPassword}
            onSignIn={signIn}
            onOpenPasswordReset={() => setView('passwordReset')}
          />
        ) : (
          <PhoneSignIn phone={phone} smsCode={signInCode} onSignIn={signIn} />
        )}
      </MethodTabs>
    </>
  );
}
