import type { Autopay } from '@domivo/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../components/DetailRow';
import { Column } from '../../components/Layout';
import { PAYMENT_STATUS_STYLES } from '../../components/paymentStatusStyles';
import { SectionCard } from '../../components/SectionCard';
import { StatusChip } from '../../components/StatusChip';
import { useFormatter } from '../../hooks/useFormatter';

export function LastAttemptCard({
  attempt,
}: {
  attempt: NonNullable<Autopay['lastAttempt']>;
}): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDateTime } = useFormatter();
  return (
    <SectionCard title={t('autopay.lastAttempt')}>
      <Column>
        <DetailRow
          label={t('common.status')}
          value={
            <StatusChip
              label={t(`paymentResult.status.${attempt.status}`)}
              tone={PAYMENT_STATUS_STYLES[attempt.status].tone}
            />
          }
        />
        <DetailRow
          label={t('common.amount')}
          value={formatAmount(attempt.amount)}
        />
        <DetailRow
          label={t('common.date')}
          value={formatDateTime(attempt.createdAt)}
        />
      </Column>
    </SectionCard>
  );
}
