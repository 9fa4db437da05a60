import { MINUTE_MS } from '@domivo/domain';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { ListCard } from '../../components/ListCard';
import { QueryState } from '../../components/QueryState';
import { ListScreen } from '../../components/screen/ListScreen';
import { RefreshButton } from '../../components/screen/RefreshButton';
import { useContract } from '../../hooks/useAccount';
import { useRefresh } from '../../hooks/useRefresh';
import { useGetCamerasQuery } from '../../services/endpoints/camerasApi';
import { getVisibleData } from '../../services/queryResult';
import { useDownloads } from '../clips/useDownloads';
import { CameraCard } from './CameraCard';

function DownloadsLink(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const downloads = useDownloads();
  const queuedCount = downloads.filter(
    ({ status }) => status === 'queued',
  ).length;
  return (
    downloads.length > 0 && (
      <ListCard
        icon="tray-arrow-down"
        title={t('clips.title')}
        subtitle={
          queuedCount > 0
            ? t('clips.queuedCount', { clipCount: queuedCount })
            : t('clips.clipCount', { clipCount: downloads.length })
        }
        onPress={() => navigation.navigate('Downloads')}
      />
    )
  );
}

export function CamerasScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useGetCamerasQuery(useContract().id, {
    pollingInterval: useIsFocused() ? MINUTE_MS : 0,
  });
  const refresh = useRefresh([query]);
  const cameras = getVisibleData(query)?.items ?? [];
  const thumbnailVersion = Math.floor(
    (query.fulfilledTimeStamp ?? 0) / MINUTE_MS,
  );
  const addAction = {
    label: t('cameras.add'),
    onPress: () => navigation.navigate('AddCamera'),
  };

  return (
    <ListScreen
      hasBackButton={false}
      headerAction={<IconButton icon="plus" {...addAction} />}
      title={t('cameras.title')}
      subtitle={t('cameras.subtitle')}
      leadingHeaderAction={<RefreshButton refresh={refresh} />}
      refresh={refresh}
      items={cameras}
      renderItem={camera => (
        <CameraCard camera={camera} thumbnailVersion={thumbnailVersion} />
      )}
    >
      <DownloadsLink />
      <QueryState
        query={query}
        emptyState={{
          isEmpty: cameras.length === 0,
          icon: 'cctv',
          title: t('cameras.emptyTitle'),
          message: t('cameras.emptyMessage'),
          action: addAction,
        }}
      />
    </ListScreen>
  );
}
