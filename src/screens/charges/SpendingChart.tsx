import type { MonthSummary } from '@domivo/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/Layout';
import { Touchable } from '../../components/Touchable';
import { useFormatter } from '../../hooks/useFormatter';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';

const MAX_BAR_HEIGHT = 80;
const MIN_BAR_HEIGHT = 3;

interface SpendingChartProps {
  months: MonthSummary[];
  selectedMonth: string;
  onSelect(month: string): void;
}

/** Charges by month. Each bar is a radio button that names its amount. */
export function SpendingChart({
  months,
  selectedMonth,
  onSelect,
}: SpendingChartProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatAmount, formatMonth } = useFormatter();
  const amounts = months
    .map(({ charged }) => charged)
    .filter(charged => charged > 0);
  if (amounts.length === 0) {
    return null;
  }
  const maxAmount = Math.max(...amounts);
  const averageAmount = Math.round(
    amounts.reduce((total, amount) => total + amount) / amounts.length,
  );

  return (
    <Column gap="sm">
      <View
        role="radiogroup"
        aria-label={t('charges.chart')}
        style={styles.bars}
      >
        {months.map(({ month, charged }) => {
          const isSelected = month === selectedMonth;
          const monthName = formatMonth(month);
          const height = Math.max(
            MIN_BAR_HEIGHT,
            (charged / maxAmount) * MAX_BAR_HEIGHT,
          );
          return (
            <Touchable
              key={month}
              role="radio"
              aria-checked={isSelected}
              aria-label={`${monthName}: ${formatAmount(charged)}`}
              style={styles.column}
              onPress={() => onSelect(month)}
            >
              <View
                style={[
                  styles.bar,
                  { height, backgroundColor: colors.primary },
                  !isSelected && styles.unselectedBar,
                ]}
              />
              <AppText
                variant={isSelected ? 'chip' : 'caption'}
                color={isSelected ? 'primary' : 'muted'}
                maxFontSizeMultiplier={1.4}
              >
                {monthName.charAt(0)}
              </AppText>
              <View
                style={[
                  styles.marker,
                  isSelected && { backgroundColor: colors.accent },
                ]}
              />
            </Touchable>
          );
        })}
      </View>
      <AppText variant="caption" color="muted" isCentered>
        {t('charges.average', { amount: formatAmount(averageAmount) })}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  bars: {
    flexDirection: 'row',
    marginHorizontal: -SPACING.xs,
    paddingTop: SPACING.xs,
  },
  column: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
  },
  bar: { width: '68%', borderRadius: 5 },
  unselectedBar: { opacity: 0.4 },
  marker: { width: 6, height: 6, borderRadius: 3 },
});
