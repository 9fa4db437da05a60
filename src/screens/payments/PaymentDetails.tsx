import type { Payment } from '@domivo/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../components/DetailRow';
import { Divider } from '../../components/Divider';
import { Column } from '../../components/Layout';
import { SectionCard } from '../../components/SectionCard';
import { useAccount } from '../../hooks/useAccount';
import { useFormatter } from '../../hooks/useFormatter';

export function PaymentDetails({ payment }: { payment: Payment }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatFullDateTime } = useFormatter();
  const contract = useAccount().contracts.find(
    ({ id }) => id === payment.contractId,
  );

  return (
    <SectionCard>
      <Column>
        <DetailRow
          label={t('common.amount')}
          value={formatAmount(payment.amount, { currency: payment.currency })}
          isTotal
        />
        <Divider />
        {contract && (
          <DetailRow label={t('common.contract')} value={contract.number} />
        )}
        {payment.cardMask !== null && (
          <DetailRow label={t('common.card')} value={payment.cardMask} />
        )}
        <DetailRow
          label={t('common.date')}
          value={formatFullDateTime(payment.createdAt)}
        />
      </Column>
    </SectionCard>
  );
}
