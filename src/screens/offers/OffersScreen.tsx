import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '../../components/QueryState';
import { ListScreen } from '../../components/screen/ListScreen';
import { useContract } from '../../hooks/useAccount';
import { useRefresh } from '../../hooks/useRefresh';
import { useGetOffersQuery } from '../../services/endpoints/offersApi';
import { getVisibleData } from '../../services/queryResult';
import { OfferCard } from './OfferCard';

export function OffersScreen(): ReactNode {
  const { t } = useTranslation();
  const { id, number } = useContract();
  const query = useGetOffersQuery(id);
  const refresh = useRefresh([query]);
  const offers = getVisibleData(query)?.items ?? [];

  return (
    <ListScreen
      title={t('offers.title')}
      subtitle={t('common.contractNumber', { number })}
      refresh={refresh}
      items={offers}
      renderItem={offer => (
        <OfferCard offer={offer} buttonVariant="secondary" />
      )}
    >
      <QueryState
        query={query}
        emptyState={{
          isEmpty: offers.length === 0,
          icon: 'gift-outline',
          title: t('offers.emptyTitle'),
          message: t('offers.emptyMessage'),
          action: { label: t('common.refresh'), onPress: refresh.start },
        }}
      />
    </ListScreen>
  );
}
