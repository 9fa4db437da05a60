import { TV_ARCHIVE_HOURS } from '@domivo/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PlayerScreen } from '../../components/player/PlayerScreen';
import { usePlayback } from '../../components/player/usePlayback';
import { useContract } from '../../hooks/useAccount';
import type { RootScreenProps } from '../../navigation/routes';
import { CACHE_FIRST } from '../../services/api';
import { useGetChannelsQuery } from '../../services/endpoints/tvApi';
import { ChannelDetails } from './ChannelDetails';
import { DeviceTimeZone } from './DeviceTimeZone';

export function ChannelScreen({
  route,
}: RootScreenProps<'Channel'>): ReactNode {
  const { channelId, startMs } = route.params;
  const { t } = useTranslation();
  const playback = usePlayback(`/channels/${channelId}/playback`, startMs);
  const { currentData } = useGetChannelsQuery(useContract().id, CACHE_FIRST);
  const channel = currentData?.items.find(({ id }) => id === channelId);

  return (
    <DeviceTimeZone>
      <PlayerScreen
        playback={playback}
        title={channel?.name ?? t('tv.title')}
        timeline={{ archiveHours: TV_ARCHIVE_HOURS }}
      >
        {channel && <ChannelDetails channel={channel} playback={playback} />}
      </PlayerScreen>
    </DeviceTimeZone>
  );
}
