import type { MeterHistory } from '@domivo/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { DetailRow } from '../../components/DetailRow';
import { Divider } from '../../components/Divider';
import { Column } from '../../components/Layout';
import { MonthBarChart } from '../../components/MonthBarChart';
import { MonthPager } from '../../components/MonthPager';
import { SectionCard } from '../../components/SectionCard';
import { useMeterDisplay } from './useMeterDisplay';

export function ConsumptionCard({
  meter: { kind, months },
}: {
  meter: MeterHistory;
}): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity } = useMeterDisplay(kind);
  const [chosenMonth, setChosenMonth] = useState<string>();
  const selection =
    months.find(({ month }) => month === chosenMonth) ??
    months.filter(({ consumption }) => consumption !== null).at(-1);

  if (!selection) {
    return (
      <SectionCard title={t('meters.consumption')}>
        <AppText color="muted">{t('meters.noHistory')}</AppText>
      </SectionCard>
    );
  }

  const formatDetail = (value: number | null): string =>
    value === null ? t('meters.noReading') : formatQuantity(value);

  return (
    <SectionCard>
      <MonthPager
        month={selection.month}
        firstMonth={(months[0] ?? selection).month}
        lastMonth={(months.at(-1) ?? selection).month}
        onSelect={setChosenMonth}
      />
      <MonthBarChart
        label={t('meters.chart')}
        bars={months.map(({ month, consumption }) => ({
          month,
          value: consumption ?? 0,
        }))}
        selectedMonth={selection.month}
        formatValue={formatQuantity}
        formatCaption={average =>
          t('meters.average', {
            consumption: formatQuantity(Number(average.toPrecision(3))),
          })
        }
        onSelect={setChosenMonth}
      />
      <Column>
        <DetailRow
          label={t('meters.reading')}
          value={formatDetail(selection.lastValue)}
        />
        <Divider />
        <DetailRow
          label={t('meters.consumption')}
          value={formatDetail(selection.consumption)}
          isTotal
        />
      </Column>
    </SectionCard>
  );
}
