import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../hooks/useFormatter';
import { SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Column } from './Layout';
import { Touchable } from './Touchable';

const MAX_BAR_HEIGHT = 80;
const MIN_BAR_HEIGHT = 3;

interface MonthBarChartProps {
  /** For screen readers. */
  label: string;
  /** Integer values by YYYY-MM month, oldest first. */
  bars: { month: string; value: number }[];
  selectedMonth: string;
  formatValue(value: number): string;
  /** Words the average of the positive values. */
  formatCaption(averageValue: number): string;
  onSelect(month: string): void;
}

/** Each bar is a radio button that names its value. Needs a positive value. */
export function MonthBarChart({
  label,
  bars,
  selectedMonth,
  formatValue,
  formatCaption,
  onSelect,
}: MonthBarChartProps): ReactNode {
  const { colors } = useTheme();
  const { formatMonth } = useFormatter();
  const values = bars.map(bar => bar.value).filter(value => value > 0);
  if (values.length === 0) {
    return null;
  }
  const maxValue = Math.max(...values);
  const averageValue = Math.round(
    values.reduce((total, value) => total + value) / values.length,
  );

  return (
    <Column gap="sm">
      <View role="radiogroup" aria-label={label} style={styles.bars}>
        {bars.map(({ month, value }) => {
          const isSelected = month === selectedMonth;
          const monthName = formatMonth(month);
          const height = Math.max(
            MIN_BAR_HEIGHT,
            (value / maxValue) * MAX_BAR_HEIGHT,
          );
          return (
            <Touchable
              key={month}
              role="radio"
              aria-checked={isSelected}
              aria-label={`${monthName}: ${formatValue(value)}`}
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
        {formatCaption(averageValue)}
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
