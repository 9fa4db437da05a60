import type { MonthSummary } from '@domivo/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MonthBarChart } from '../../components/MonthBarChart';
import { useFormatter } from '../../hooks/useFormatter';

interface SpendingChartProps {
  months: MonthSummary[];
  selectedMonth: string;
  onSelect(month: string): void;
}

export function SpendingChart({
  months,
  ...selectionProps
}: SpendingChartProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatter();
  return (
    <MonthBarChart
      {...selectionProps}
      label={t('charges.chart')}
      bars={months.map(({ month, charged }) => ({ month, value: charged }))}
      formatValue={formatAmount}
      formatCaption={average =>
        t('charges.average', { amount: formatAmount(average) })
      }
    />
  );
}
