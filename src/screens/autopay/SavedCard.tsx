import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ConfirmButton } from '../../components/dialog/ConfirmButton';
import { ErrorNotice } from '../../components/ErrorNotice';
import { IconCircle } from '../../components/IconCircle';
import { Column, Row } from '../../components/Layout';
import { SectionCard } from '../../components/SectionCard';
import { showToast } from '../../components/ToastHost';
import { useContract } from '../../hooks/useAccount';
import { useRemoveCardMutation } from '../../services/endpoints/autopayApi';

export function SavedCard({
  cardMask,
}: {
  cardMask: string | null;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const contract = useContract();
  const [removeCard, removal] = useRemoveCardMutation();

  async function confirmRemoval(): Promise<void> {
    const { error } = await removeCard(contract.id);
    if (!error) {
      showToast('success', t('autopay.card.removed'));
    }
  }

  return (
    <SectionCard>
      <Row accessible>
        <IconCircle
          icon="credit-card-outline"
          size="medium"
          tone={cardMask ? 'primary' : 'muted'}
        />
        <Column isFlexible>
          <AppText variant="rowTitle">
            {cardMask ?? t('autopay.card.none')}
          </AppText>
          <AppText color="muted">
            {t(cardMask ? 'autopay.card.saved' : 'autopay.card.noneHint')}
          </AppText>
        </Column>
      </Row>
      {cardMask !== null && (
        <>
          <ErrorNotice error={removal.error} />
          <Button
            label={t('autopay.card.replace')}
            variant="secondary"
            isSmall
            onPress={() => navigation.navigate('Pay')}
          />
          <ConfirmButton
            label={t('autopay.card.remove')}
            isSmall
            isLoading={removal.isLoading}
            dialog={{
              title: t('autopay.card.removeTitle'),
              message: t('autopay.card.removeMessage', { cardMask }),
              confirmLabel: t('autopay.card.removeConfirm'),
            }}
            onConfirm={confirmRemoval}
          />
        </>
      )}
    </SectionCard>
  );
}
