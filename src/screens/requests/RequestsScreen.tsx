import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { QueryState } from '../../components/QueryState';
import { ListScreen } from '../../components/screen/ListScreen';
import { useContract } from '../../hooks/useAccount';
import { useRefresh } from '../../hooks/useRefresh';
import { useGetRequestsInfiniteQuery } from '../../services/endpoints/requestsApi';
import { listPageItems } from '../../services/paging';
import { NewRequestDialog } from './NewRequestDialog';
import { RequestRow } from './RequestRow';

export function RequestsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useGetRequestsInfiniteQuery(useContract().id);
  const requests = listPageItems(query);
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  const createAction = {
    label: t('requests.create'),
    onPress: () => setIsDialogVisible(true),
  };

  return (
    <ListScreen
      title={t('requests.title')}
      subtitle={t('requests.subtitle')}
      headerAction={
        <>
          <IconButton icon="plus" {...createAction} />
          <NewRequestDialog
            isVisible={isDialogVisible}
            onClose={() => setIsDialogVisible(false)}
          />
        </>
      }
      refresh={useRefresh([query])}
      items={requests}
      paging={query}
      renderItem={request => <RequestRow request={request} />}
    >
      <QueryState
        query={query}
        emptyState={{
          isEmpty: requests.length === 0,
          icon: 'clipboard-text-outline',
          title: t('requests.emptyTitle'),
          message: t('requests.emptyMessage'),
          action: createAction,
        }}
      />
    </ListScreen>
  );
}
