import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/screen/Screen';
import { useContract } from '../../hooks/useAccount';
import type { RootScreenProps } from '../../navigation/routes';
import { useGetOfferQuery } from '../../services/endpoints/offersApi';
import { OfferCard } from './OfferCard';

export function OfferScreen({
  navigation,
  route,
}: RootScreenProps<'Offer'>): ReactNode {
  const { t } = useTranslation();
  const { id: contractId, number } = useContract();
  const query = useGetOfferQuery({ offerId: route.params.offerId, contractId });

  return (
    <Screen
      title={t('offers.singleTitle')}
      subtitle={t('common.contractNumber', { number })}
    >
      <QueryState query={query}>
        {offer => (
          <OfferCard key={offer.id} offer={offer} buttonVariant="primary" />
        )}
      </QueryState>
      <Button
        label={t('offers.showAll')}
        variant="text"
        onPress={() => navigation.popTo('Offers')}
      />
    </Screen>
  );
}
