import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '../../components/QueryState';
import { ListScreen } from '../../components/screen/ListScreen';
import { RefreshButton } from '../../components/screen/RefreshButton';
import { SectionTitle } from '../../components/SectionTitle';
import { useContract } from '../../hooks/useAccount';
import { useRefresh } from '../../hooks/useRefresh';
import type { RootScreenProps } from '../../navigation/routes';
import { useGetCallsInfiniteQuery } from '../../services/endpoints/callsApi';
import { listPageItems } from '../../services/paging';
import { CallRow } from './CallRow';
import { ForwardingCard } from './ForwardingCard';

export function CallHistoryScreen({
  navigation,
}: RootScreenProps<'CallHistory'>): ReactNode {
  const { t } = useTranslation();
  const { id: contractId, address } = useContract();
  const query = useGetCallsInfiniteQuery(contractId);
  const refresh = useRefresh([query]);
  const calls = listPageItems(query);

  return (
    <ListScreen
      title={t('calls.title')}
      subtitle={address}
      headerAction={<RefreshButton refresh={refresh} />}
      refresh={refresh}
      items={calls}
      paging={query}
      renderItem={call => <CallRow call={call} />}
    >
      <ForwardingCard contractId={contractId} />
      <QueryState
        query={query}
        emptyState={{
          isEmpty: calls.length === 0,
          icon: 'phone-log-outline',
          title: t('calls.emptyTitle'),
          message: t('calls.emptyMessage'),
          action: {
            label: t('calls.emptyAction'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Access' }),
          },
        }}
      >
        {() => <SectionTitle title={t('calls.historyTitle')} />}
      </QueryState>
    </ListScreen>
  );
}
