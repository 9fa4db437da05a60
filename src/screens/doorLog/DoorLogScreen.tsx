import { SNAPSHOT_RETENTION_DAYS } from '@domivo/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { QueryState } from '../../components/QueryState';
import { ListScreen } from '../../components/screen/ListScreen';
import { RefreshButton } from '../../components/screen/RefreshButton';
import { useContract } from '../../hooks/useAccount';
import { useRefresh } from '../../hooks/useRefresh';
import type { RootScreenProps } from '../../navigation/routes';
import { useGetDoorLogInfiniteQuery } from '../../services/endpoints/doorLogApi';
import { listPageItems } from '../../services/paging';
import { ForwardingCard } from '../calls/ForwardingCard';
import { DoorLogRow } from './DoorLogRow';

export function DoorLogScreen({
  navigation,
}: RootScreenProps<'DoorLog'>): ReactNode {
  const { t } = useTranslation();
  const { id: contractId, address } = useContract();
  const query = useGetDoorLogInfiniteQuery(contractId);
  const refresh = useRefresh([query]);
  const entries = listPageItems(query);

  return (
    <ListScreen
      title={t('doorLog.title')}
      subtitle={address}
      headerAction={<RefreshButton refresh={refresh} />}
      refresh={refresh}
      items={entries}
      paging={query}
      renderItem={entry => <DoorLogRow entry={entry} />}
    >
      <ForwardingCard contractId={contractId} />
      <QueryState
        query={query}
        emptyState={{
          isEmpty: entries.length === 0,
          icon: 'history',
          title: t('doorLog.emptyTitle'),
          message: t('doorLog.emptyMessage'),
          action: {
            label: t('doorLog.emptyAction'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Access' }),
          },
        }}
      >
        {() => (
          <AppText variant="caption" color="muted">
            {t('doorLog.retention', { dayCount: SNAPSHOT_RETENTION_DAYS })}
          </AppText>
        )}
      </QueryState>
    </ListScreen>
  );
}
