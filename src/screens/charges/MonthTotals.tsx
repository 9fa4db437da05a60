import type { MonthSummary } from '@domivo/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { DetailRow } from '../../components/DetailRow';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Touchable } from '../../components/Touchable';
import { useFormatter } from '../../hooks/useFormatter';

/** A month's totals. The breakdown starts closed, to keep the rows in view. */
export function MonthTotals({
  summary,
}: {
  summary?: MonthSummary;
}): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  if (!summary) {
    return null;
  }
  const hasBreakdown = summary.services.length > 1;

  return (
    <Column>
      {hasBreakdown && (
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        >
          <Row>
            <Column isFlexible>
              <AppText variant="label" color="primary">
                {t('charges.breakdown')}
              </AppText>
            </Column>
            <Icon
              name={isExpanded ? 'chevron-up' : 'chevron-down'}
              color="primary"
            />
          </Row>
        </Touchable>
      )}
      {hasBreakdown &&
        isExpanded &&
        summary.services.map(({ serviceKind, charged }) => (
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
