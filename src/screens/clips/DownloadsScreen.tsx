import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '../../components/screen/ListScreen';
import { StateMessage } from '../../components/StateMessage';
import type { RootScreenProps } from '../../navigation/routes';
import { DownloadCard } from './DownloadCard';
import { useDownloads } from './useDownloads';

export function DownloadsScreen({
  navigation,
}: RootScreenProps<'Downloads'>): ReactNode {
  const { t } = useTranslation();
  const downloads = useDownloads();

  return (
    <ListScreen
      title={t('clips.title')}
      subtitle={t('clips.subtitle')}
      items={downloads}
      renderItem={download => <DownloadCard download={download} />}
    >
      {downloads.length === 0 && (
        <StateMessage
          icon="movie-open-outline"
          title={t('clips.emptyTitle')}
          message={t('clips.emptyMessage')}
          action={{
            label: t('clips.openCameras'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Cameras' }),
          }}
        />
      )}
    </ListScreen>
  );
}
