import { mdiReceiptTextOutline } from '@mdi/js';
import type { VNode } from 'preact';
import { useTranslations } from '../i18n/translations';
import { AppRedirect } from '../layout/AppRedirect';
import { renderPage } from '../layout/renderPage';
import { buildAppUrl, requireQueryParameter } from '../pageUrl';

/** The gateway's query parameters are unverified, so no result is stated. */
function PaymentReturnPage(): VNode {
  const message = useTranslations().paymentReturn;
  const appUrl = buildAppUrl(requireQueryParameter('returnUri'), {
    paymentId: requireQueryParameter('paymentId'),
  });
  return (
    <AppRedirect
      appUrl={appUrl}
      iconPath={mdiReceiptTextOutline}
      {...message}
    />
  );
}

renderPage(<PaymentReturnPage />);
