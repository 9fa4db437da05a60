import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { DetailRow } from '../../components/DetailRow';
import { Divider } from '../../components/Divider';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { SectionCard } from '../../components/SectionCard';
import { StatusChip } from '../../components/StatusChip';
import { useAccount } from '../../hooks/useAccount';
import { useBalance } from '../../hooks/useBalance';
import { useFormatter } from '../../hooks/useFormatter';
import { AutopayRow } from './AutopayRow';

export function BalanceCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAmount, formatDate } = useFormatter();
  const { billing } = useAccount();
  const { balance, creditingAmount, suggestion } = useBalance();
  const isPaymentDue = suggestion !== null;

  return (
    <SectionCard>
      <Column accessible gap="xs">
        <Row style={styles.labelRow}>
          <AppText variant="subtitle" color="muted">
            {t('common.balance')}
          </AppText>
          {isPaymentDue && (
            <StatusChip label={t('home.paymentDue')} tone="error" />
          )}
        </Row>
        <AppText
          testID="balance"
          variant="display"
          color={isPaymentDue ? 'error' : 'text'}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {formatAmount(balance)}
        </AppText>
      </Column>
      {creditingAmount > 0 && (
        <Notice
          icon="clock-check-outline"
          message={t('home.crediting', {
            amount: formatAmount(creditingAmount),
          })}
        />
      )}
      {billing && (
        <Column>
          <Divider />
          {billing.nextChargeDate !== null && (
            <DetailRow
              label={t('home.nextCharge')}
              value={formatDate(billing.nextChargeDate)}
            />
          )}
          <DetailRow
            label={t('common.monthlyFee')}
            value={formatAmount(billing.monthlyFee)}
          />
          <AutopayRow status={billing.autopayStatus} />
        </Column>
      )}
      <Button
        label={t(isPaymentDue ? 'home.payDebt' : 'home.topUp')}
        onPress={() => navigation.navigate('Pay')}
      />
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  labelRow: { justifyContent: 'space-between' },
});
