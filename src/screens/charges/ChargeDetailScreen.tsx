import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { DetailRow } from '../../components/DetailRow';
import { DocumentButton } from '../../components/DocumentButton';
import { IconCircle } from '../../components/IconCircle';
import { Column } from '../../components/Layout';
import { Screen } from '../../components/screen/Screen';
import { SectionCard } from '../../components/SectionCard';
import { useContract } from '../../hooks/useAccount';
import { useFormatter } from '../../hooks/useFormatter';
import type { RootScreenProps } from '../../navigation/routes';
import { SPACING } from '../../theme/metrics';
import { useChargeDisplay } from './useChargeDisplay';

export function ChargeDetailScreen({
  route,
}: RootScreenProps<'ChargeDetail'>): ReactNode {
  const { charge } = route.params;
  const { t } = useTranslation();
  const contract = useContract();
  const { formatFullDateTime } = useFormatter();
  const display = useChargeDisplay(charge);

  return (
    <Screen>
      <Column gap="sm" style={styles.summary}>
        <IconCircle icon={display.icon} tone={display.tone} size="medium" />
        <AppText role="heading" variant="cardTitle" isCentered>
          {display.title}
        </AppText>
        <AppText variant="display" color={display.amountColor} isCentered>
          {display.amount}
        </AppText>
      </Column>
      <SectionCard title={t('charges.details')}>
        <Column>
          <DetailRow label={t('charges.type')} value={display.typeName} />
          <DetailRow
            label={t('charges.service')}
            value={
              charge.serviceKind
                ? t(`common.serviceKinds.${charge.serviceKind}`)
                : t('charges.wholeContract')
            }
          />
          <DetailRow
            label={t('common.date')}
            value={formatFullDateTime(charge.postedAt)}
          />
          {charge.note !== '' && (
            <DetailRow label={t('charges.note')} value={charge.note} />
          )}
          <DetailRow label={t('common.contract')} value={contract.number} />
          <DetailRow label={t('charges.number')} value={charge.id} />
        </Column>
      </SectionCard>
      {charge.type === 'payment' && (
        <DocumentButton
          label={t('documents.receipt')}
          path={`/charges/${charge.id}/receipt`}
          fileName={`receipt-${charge.id}.pdf`}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', paddingTop: SPACING.md },
});
