import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { SectionCard } from '../../components/SectionCard';
import { useBalance } from '../../hooks/useBalance';
import { useFormatter } from '../../hooks/useFormatter';
import { SPACING } from '../../theme/metrics';

export function BalanceSummary(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { balance, suggestion } = useBalance();
  const { formatAmount } = useFormatter();

  return (
    <SectionCard style={styles.card}>
      <Column accessible>
        <AppText color="muted">{t('common.balance')}</AppText>
        <AppText variant="dialogTitle" color={suggestion ? 'error' : 'text'}>
          {formatAmount(balance)}
        </AppText>
      </Column>
      <Button
        label={t(suggestion ? 'pay.submit' : 'home.topUp')}
        isSmall
        onPress={() => navigation.navigate('Pay')}
      />
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: SPACING.md,
  },
});
