import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../runtime/RuntimeContext';
import type { ButtonVariant } from './Button';
import { ConfirmButton } from './dialog/ConfirmButton';

export function SignOutButton({
  variant,
}: {
  variant?: ButtonVariant;
}): ReactNode {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const label = t('auth.signOut.action');
  return (
    <ConfirmButton
      label={label}
      variant={variant}
      dialog={{
        title: t('auth.signOut.title'),
        message: t('auth.signOut.message'),
        confirmLabel: label,
      }}
      onConfirm={() => session.signOut()}
    />
  );
}
