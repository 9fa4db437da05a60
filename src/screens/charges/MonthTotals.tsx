import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../components/DetailRow';
import { Divider } from '../../components/Divider';
import { Column } from '../../components/Stack';
import { useFormatter } from '../../hooks/useFormatter';
import type { MonthSummary } from '@domivo/domain';

/** A month's charges by service, their total, and the money paid. */
export function MonthTotals({
  summary,
}: {
  summary?: MonthSummary;
}): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatter();
  if (!summary) {
    return null;
  }

  return (
    <Column>
      {summary.services.map(({ serviceKind, charged }) => (
        <DetailRow
          key={serviceKind ?? 'other'}
          label={
            serviceKind
              ? t(`common.serviceKinds.${serviceKind}`)
              : t('charges.other')
          }
          value={formatAmount(charged)}
        />
      ))}
      <Divider />
      <DetailRow
        label={t('charges.charged')}
        value={formatAmount(summary.charged)}
        isTotal
      />
      {summary.paid > 0 && (
        <DetailRow
          label={t('charges.paid')}
          value={formatAmount(summary.paid, { hasPlusSign: true })}
          valueColor="success"
        />
      )}
      {summary.refunded > 0 && (
        <DetailRow
          label={t('charges.refunded')}
          value={formatAmount(summary.refunded)}
        />
      )}
    </Column>
  );
}
