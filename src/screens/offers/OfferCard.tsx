import type { Offer } from '@domivo/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button, type ButtonVariant } from '../../components/Button';
import { DetailRow } from '../../components/DetailRow';
import { Divider } from '../../components/Divider';
import { ErrorNotice } from '../../components/ErrorNotice';
import { IconCircle } from '../../components/IconCircle';
import { Column, Row } from '../../components/Layout';
import { SectionCard } from '../../components/SectionCard';
import { StatusChip } from '../../components/StatusChip';
import { showToast } from '../../components/ToastHost';
import { useContract } from '../../hooks/useAccount';
import { useFormatter } from '../../hooks/useFormatter';
import { useIdempotentMutation } from '../../hooks/useIdempotentMutation';
import { useServerTime } from '../../hooks/useServerTime';
import { useJoinOfferMutation } from '../../services/endpoints/offersApi';
import { getOfferIcon } from './offerIcon';

const STATUS_TONES = {
  open: 'primary',
  joined: 'success',
  ended: 'muted',
} as const;
const END_CHECK_INTERVAL_MS = 10_000;

interface OfferCardProps {
  offer: Offer;
  buttonVariant: ButtonVariant;
}

export function OfferCard({ offer, buttonVariant }: OfferCardProps): ReactNode {
  const { t } = useTranslation();
  const { id: contractId } = useContract();
  const { formatDateTime } = useFormatter();
  const [triggerJoin, attempt] = useJoinOfferMutation();
  const joinOffer = useIdempotentMutation(triggerJoin);
  const hasEnded =
    useServerTime(END_CHECK_INTERVAL_MS) >= Date.parse(offer.endsAt);
  const availability = hasEnded ? 'ended' : 'open';
  const status = offer.joined || attempt.isSuccess ? 'joined' : availability;

  async function handleJoin(): Promise<void> {
    const [result] = await Promise.allSettled([
      joinOffer({ offerId: offer.id, contractId }),
    ]);
    if (result.status === 'fulfilled') {
      showToast('success', t('offers.joinedToast'));
    }
  }

  return (
    <SectionCard>
      <Row>
        <IconCircle
          icon={getOfferIcon(offer)}
          size="medium"
          tone={hasEnded ? 'muted' : 'warning'}
        />
        <Column isFlexible gap="xs">
          <AppText role="heading" variant="rowTitle">
            {offer.title}
          </AppText>
          <Row>
            <StatusChip
              label={t(`offers.statuses.${status}`)}
              tone={STATUS_TONES[status]}
            />
          </Row>
        </Column>
      </Row>
      <AppText>{offer.body}</AppText>
      <Column>
        <Divider />
        <DetailRow
          label={t('offers.start')}
          value={formatDateTime(offer.startsAt)}
        />
        <DetailRow
          label={t('offers.end')}
          value={formatDateTime(offer.endsAt)}
        />
      </Column>
      {status !== 'joined' && <ErrorNotice error={attempt.error} />}
      <Button
        label={t(status === 'joined' ? 'offers.joined' : 'offers.join')}
        variant={buttonVariant}
        isDisabled={status !== 'open'}
        isLoading={attempt.isLoading}
        onPress={handleJoin}
      />
    </SectionCard>
  );
}
