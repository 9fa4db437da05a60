import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { DocumentButton } from '../../components/DocumentButton';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/screen/Screen';
import { useContract } from '../../hooks/useAccount';
import type { RootScreenProps } from '../../navigation/routes';
import { getVisibleData } from '../../services/queryResult';
import { PaymentDetails } from './PaymentDetails';
import { PaymentOutcome } from './PaymentOutcome';
import { useIsAutopaySetup } from './useIsAutopaySetup';
import { useOpenPaymentPage } from './useOpenPaymentPage';
import { usePaymentStatus } from './usePaymentStatus';

export function PaymentResultScreen({
  navigation,
  route,
}: RootScreenProps<'PaymentResult'>): ReactNode {
  const { t } = useTranslation();
  const contract = useContract();
  const isAutopaySetup = useIsAutopaySetup();
  const openPaymentPage = useOpenPaymentPage();
  const { query, isPollingExpired } = usePaymentStatus(route.params?.paymentId);
  const payment = getVisibleData(query);
  const paymentUrl = payment?.status === 'pending' ? payment.paymentUrl : null;
  // Pay works on the selected contract, and a link can name another one's payment.
  const canRetry =
    payment?.status === 'failed' && payment.contractId === contract.id;

  const footer = (
    <>
      {canRetry && (
        <Button
          label={t('common.retry')}
          onPress={() =>
            navigation.replace('Pay', { amountMinorUnits: payment.amount })
          }
        />
      )}
      {paymentUrl !== null && (
        <Button
          label={t('paymentResult.openPage')}
          variant="secondary"
          onPress={() => openPaymentPage(paymentUrl)}
        />
      )}
      <Button
        label={t(
          isAutopaySetup ? 'paymentResult.toAutopay' : 'paymentResult.toHome',
        )}
        variant={canRetry ? 'text' : 'primary'}
        onPress={() =>
          isAutopaySetup
            ? navigation.popTo('Autopay')
            : navigation.popTo('Tabs', { screen: 'Home' })
        }
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <QueryState query={query}>
        {loadedPayment => (
          <>
            <PaymentOutcome
              payment={loadedPayment}
              isPollingExpired={isPollingExpired}
            />
            <PaymentDetails payment={loadedPayment} />
            {loadedPayment.status === 'succeeded' && (
              <DocumentButton
                label={t('documents.receipt')}
                path={`/payments/${loadedPayment.id}/receipt`}
                fileName={`receipt-${loadedPayment.id.slice(0, 8)}.pdf`}
              />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
