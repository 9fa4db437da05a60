import type { Service, Tariff } from '@domivo/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { SectionCard } from '../../components/SectionCard';
import { useFormatter } from '../../hooks/useFormatter';

const UNKNOWN_VALUE = '—';

interface ComparisonRowProps {
  label: string;
  current: string;
  next: string;
}

function ComparisonRow({
  label,
  current,
  next,
}: ComparisonRowProps): ReactNode {
  const { t } = useTranslation();
  const isChanged = current !== next;
  return (
    <Column
      accessible
      role="group"
      aria-label={t('tariffChange.row', { label, current, next })}
    >
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
      <Row gap="sm">
        <AppText style={styles.current}>{current}</AppText>
        <Icon
          name={isChanged ? 'arrow-right' : 'equal'}
          size={18}
          color="muted"
        />
        <AppText
          variant={isChanged ? 'label' : 'body'}
          color={isChanged ? 'primary' : 'text'}
          style={styles.next}
        >
          {next}
        </AppText>
      </Row>
    </Column>
  );
}

interface TariffComparisonProps {
  service: Service;
  /** Empty when the catalogue lacks the service's tariff. */
  serviceAttributes: Tariff['attributes'];
  tariff: Tariff;
}

function getAttribute(attributes: Tariff['attributes'], label: string): string {
  return attributes.find(item => item.label === label)?.value ?? UNKNOWN_VALUE;
}

export function TariffComparison({
  service,
  serviceAttributes,
  tariff,
}: TariffComparisonProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatter();
  const formatPrice = (amountMinorUnits: number): string =>
    formatAmount(amountMinorUnits, { isCompact: true });
  const difference = tariff.monthlyPrice - service.monthlyPrice;
  const labels = new Set(
    [...tariff.attributes, ...serviceAttributes].map(({ label }) => label),
  );

  return (
    <SectionCard>
      <Row aria-hidden>
        <AppText variant="rowTitle" style={styles.current}>
          {t('tariffChange.current')}
        </AppText>
        <AppText variant="rowTitle" style={styles.next}>
          {t('tariffChange.next')}
        </AppText>
      </Row>
      <Divider />
      <ComparisonRow
        label={t('services.tariff')}
        current={service.tariffName}
        next={tariff.name}
      />
      {[...labels].map(label => (
        <ComparisonRow
          key={label}
          label={label}
          current={getAttribute(serviceAttributes, label)}
          next={getAttribute(tariff.attributes, label)}
        />
      ))}
      <ComparisonRow
        label={t('common.monthlyFee')}
        current={formatPrice(service.monthlyPrice)}
        next={formatPrice(tariff.monthlyPrice)}
      />
      <Notice
        icon="wallet-outline"
        message={
          difference === 0
            ? t('tariffChange.samePrice')
            : t(difference > 0 ? 'tariffChange.more' : 'tariffChange.less', {
                amount: formatPrice(Math.abs(difference)),
              })
        }
      />
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  current: { flex: 1 },
  next: { flex: 1, textAlign: 'right' },
});
