import { formatPhone } from '@domivo/domain/phone';
import { useTranslation } from 'react-i18next';
import { useAccount } from './useAccount';

/** Returns a line that says how the user signed in. */
export function useSignedInLabel(): string {
  const { t } = useTranslation();
  const { user } = useAccount();
  return user.signInMethod === 'phone' && user.phone
    ? t('auth.signedInByPhone', { phone: formatPhone(user.phone) })
    : t('auth.signedInByPassword');
}
