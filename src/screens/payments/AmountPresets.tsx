import { checkAmountRange, PAYMENT_AMOUNT_RANGE } from '@domivo/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/Layout';
import { Touchable } from '../../components/Touchable';
import { useAccount } from '../../hooks/useAccount';
import { useBalance } from '../../hooks/useBalance';
import { useFormatter } from '../../hooks/useFormatter';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';

/** One-tap amounts: the debt, and one or three monthly fees. */
export function AmountPresets({
  onSelect,
}: {
  onSelect(amountMinorUnits: number): void;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatAmount } = useFormatter();
  const { suggestion } = useBalance();
  const monthlyFee = useAccount().billing?.monthlyFee ?? 0;

  const presets = [
    {
      label: t('pay.presets.debt'),
      amount:
        suggestion && !suggestion.clampedTo ? suggestion.amountMinorUnits : 0,
    },
    { label: t('pay.presets.month'), amount: monthlyFee },
    { label: t('pay.presets.quarter'), amount: monthlyFee * 3 },
  ].filter(({ amount }) => checkAmountRange(amount, PAYMENT_AMOUNT_RANGE).ok);
  if (presets.length === 0) {
    return null;
  }

  return (
    <Row gap="sm" style={styles.presets}>
      {presets.map(({ label, amount }) => (
        <Touchable
          key={label}
          style={[styles.preset, { backgroundColor: colors.primaryTint }]}
          onPress={() => onSelect(amount)}
        >
          <AppText variant="caption" color="muted">
            {label}
          </AppText>
          <AppText variant="label" color="primary">
            {formatAmount(amount, { isCompact: true })}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  presets: { flexWrap: 'wrap' },
  preset: {
    flexGrow: 1,
    alignItems: 'center',
    padding: SPACING.sm,
    borderRadius: RADIUS.md,
  },
});
