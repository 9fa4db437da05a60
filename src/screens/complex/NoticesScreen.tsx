import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '../../components/QueryState';
import { ListScreen } from '../../components/screen/ListScreen';
import { useContract } from '../../hooks/useAccount';
import { useRefresh } from '../../hooks/useRefresh';
import { useGetNoticesInfiniteQuery } from '../../services/endpoints/complexApi';
import { listPageItems } from '../../services/paging';
import { NoticeCard } from './NoticeCard';

export function NoticesScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useGetNoticesInfiniteQuery({ contractId: useContract().id });
  const refresh = useRefresh([query]);
  const notices = listPageItems(query);

  return (
    <ListScreen
      title={t('complex.notices.title')}
      refresh={refresh}
      items={notices}
      paging={query}
      renderItem={notice => <NoticeCard notice={notice} />}
    >
      <QueryState
        query={query}
        emptyState={{
          isEmpty: notices.length === 0,
          icon: 'bullhorn-outline',
          title: t('complex.notices.emptyTitle'),
          message: t('complex.notices.emptyMessage'),
        }}
      />
    </ListScreen>
  );
}
