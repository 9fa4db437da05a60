import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ConfirmButton } from '../../components/dialog/ConfirmButton';
import { ErrorNotice } from '../../components/ErrorNotice';
import { IconCircle } from '../../components/IconCircle';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/screen/Screen';
import { SectionCard } from '../../components/SectionCard';
import { useAccount } from '../../hooks/useAccount';
import { useIdempotentMutation } from '../../hooks/useIdempotentMutation';
import type { RootScreenProps } from '../../navigation/routes';
import {
  useGetProfileQuery,
  useRequestDataDeletionMutation,
} from '../../services/endpoints/profileApi';

const SECTIONS = [
  {
    id: 'erased',
    tone: 'error',
    items: [
      { id: 'profile', icon: 'account-outline' },
      { id: 'messages', icon: 'message-text-outline' },
      { id: 'clips', icon: 'filmstrip' },
      { id: 'cards', icon: 'credit-card-outline' },
      { id: 'passes', icon: 'car-outline' },
    ],
  },
  {
    id: 'retained',
    tone: 'muted',
    items: [
      { id: 'contract', icon: 'file-document-outline' },
      { id: 'payments', icon: 'receipt-text-outline' },
      { id: 'household', icon: 'account-multiple-outline' },
    ],
  },
] as const;

export function DataDeletionScreen({
  navigation,
}: RootScreenProps<'DataDeletion'>): ReactNode {
  const { t } = useTranslation();
  const { contract } = useAccount();
  const query = useGetProfileQuery();
  const [triggerRequest, attempt] = useRequestDataDeletionMutation();
  const requestDeletion = useIdempotentMutation(triggerRequest);
  const request = query.currentData?.deletionRequest;

  const footer = request ? (
    contract && (
      <Button
        label={t('profile.deletion.openTicket')}
        variant="secondary"
        onPress={() =>
          navigation.navigate('Ticket', { ticketId: request.ticketId })
        }
      />
    )
  ) : (
    <>
      <ErrorNotice error={attempt.error} />
      <ConfirmButton
        label={t('profile.deletion.action')}
        isLoading={attempt.isLoading || (attempt.isSuccess && query.isFetching)}
        dialog={{
          title: t('profile.deletion.confirmTitle'),
          message: t('profile.deletion.confirmMessage'),
          confirmLabel: t('profile.deletion.confirm'),
        }}
        onConfirm={() =>
          Promise.allSettled([requestDeletion({ contractId: contract?.id })])
        }
      />
    </>
  );

  return (
    <Screen
      title={t('profile.deletion.title')}
      subtitle={t('profile.deletion.subtitle')}
      footer={footer}
    >
      {request && (
        <Notice
          tone="success"
          title={t('profile.deletion.requested')}
          message={t('profile.deletion.requestedMessage')}
        />
      )}
      {SECTIONS.map(({ id, tone, items }) => (
        <SectionCard key={id} title={t(`profile.deletion.${id}`)}>
          {items.map(item => (
            <Row key={item.id}>
              <IconCircle icon={item.icon} tone={tone} />
              <AppText>{t(`profile.deletion.items.${item.id}`)}</AppText>
            </Row>
          ))}
        </SectionCard>
      ))}
    </Screen>
  );
}
