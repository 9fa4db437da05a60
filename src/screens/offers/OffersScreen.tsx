import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/screen/Screen';
import { useContract } from '../../hooks/useAccount';
import { useRefresh } from '../../hooks/useRefresh';
import { useGetOffersQuery } from '../../services/endpoints/offersApi';
import { OfferCard } from './OfferCard';

export function OffersScreen(): ReactNode {
  const { t } = useTranslation();
  const { id, number } = useContract();
  const query = useGetOffersQuery(id);
  const refresh = useRefresh([query]);

  return (
    <Screen
      title={t('offers.title')}
      subtitle={t('common.contractNumber', { number })}
      refresh={refresh}
    >
      <QueryState
        query={query}
        emptyState={{
          isEmpty: query.currentData?.items.length === 0,
          icon: 'gift-outline',
          title: t('offers.emptyTitle'),
          message: t('offers.emptyMessage'),
          action: { label: t('common.refresh'), onPress: refresh.start },
        }}
      >
        {({ items }) =>
          items.map(offer => (
            <OfferCard key={offer.id} offer={offer} buttonVariant="secondary" />
          ))
        }
      </QueryState>
    </Screen>
  );
}
