import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/ToastHost';
import { useRuntime } from '../../runtime/RuntimeContext';

export function useOpenPaymentPage(): (paymentUrl: string) => Promise<void> {
  const { t } = useTranslation();
  const { browser } = useRuntime().platform;
  return paymentUrl =>
    browser
      .openPaymentPage(paymentUrl)
      .catch(() => showToast('error', t('pay.pageFailed')));
}
