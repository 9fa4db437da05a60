import type { Payment } from '@domivo/domain';
import type { ParseKeys } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconCircle } from '../../components/IconCircle';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { PAYMENT_STATUS_STYLES } from '../../components/paymentStatusStyles';
import { Spinner } from '../../components/Spinner';

interface PaymentOutcomeProps {
  payment: Payment;
  isPollingExpired: boolean;
}

function getMessageKey({
  status,
  isCredited,
  failureReason,
  paymentUrl,
}: Payment): ParseKeys {
  switch (status) {
    case 'pending':
      return paymentUrl ? 'paymentResult.unfinished' : 'paymentResult.waiting';
    case 'succeeded':
      return isCredited ? 'paymentResult.credited' : 'paymentResult.crediting';
    case 'failed':
      return `paymentResult.failures.${failureReason ?? 'declined'}`;
  }
}

export function PaymentOutcome({
  payment,
  isPollingExpired,
}: PaymentOutcomeProps): ReactNode {
  const { t } = useTranslation();
  const isPending = payment.status === 'pending';

  return (
    <>
      <Column gap="md" aria-live="polite" style={styles.outcome}>
        <IconCircle {...PAYMENT_STATUS_STYLES[payment.status]} size="large" />
        <Row>
          <AppText role="heading" variant="resultTitle" isCentered>
            {t(`paymentResult.status.${payment.status}`)}
          </AppText>
          {isPending && !isPollingExpired && <Spinner color="muted" />}
        </Row>
        <AppText variant="subtitle" color="muted" isCentered>
          {t(getMessageKey(payment))}
        </AppText>
      </Column>
      {isPending && isPollingExpired && (
        <Notice
          tone="warning"
          title={t('paymentResult.delayedTitle')}
          message={t('paymentResult.delayedMessage')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ outcome: { alignItems: 'center' } });
