import { type Camera, MINUTE_MS } from '@domivo/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import type { Playback } from '../../components/player/Playback';
import {
  usePlaybackState,
  usePositionSelector,
} from '../../components/player/usePlayback';
import { UnderlineTabs } from '../../components/UnderlineTabs';
import { ArchiveTimeField } from './ArchiveTimeField';
import { CameraCaption } from './CameraCaption';
import { CameraFavouriteButton } from './CameraFavouriteButton';
import { PlayerPanel } from './PlayerPanel';

interface ViewingPanelProps {
  camera: Camera;
  playback: Playback;
  onOpenArchive(): void;
  onCreateClip(): void;
}

export function ViewingPanel({
  camera,
  playback,
  onOpenArchive,
  onCreateClip,
}: ViewingPanelProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLive } = usePlaybackState(playback);
  const minuteMs = usePositionSelector(
    playback,
    positionMs => Math.floor(positionMs / MINUTE_MS) * MINUTE_MS,
  );
  const isActive = camera.serviceStatus === 'active';

  return (
    <PlayerPanel
      footer={
        isActive ? (
          <Button label={t('clips.create')} onPress={onCreateClip} />
        ) : (
          <Button
            label={t('cameras.openServices')}
            onPress={() => navigation.navigate('Services')}
          />
        )
      }
    >
      <Row gap="sm">
        <Column isFlexible>
          <AppText role="heading" variant="dialogTitle">
            {camera.name}
          </AppText>
          <CameraCaption camera={camera} />
        </Column>
        <CameraFavouriteButton camera={camera} />
        {!camera.isCommon && (
          <IconButton
            icon="cog-outline"
            label={t('cameras.settings')}
            onPress={() =>
              navigation.navigate('CameraSettings', { cameraId: camera.id })
            }
          />
        )}
      </Row>
      {isActive && (
        <Column gap="lg">
          <UnderlineTabs
            label={t('cameras.mode')}
            tabs={[
              { value: true, label: t('cameras.live') },
              { value: false, label: t('cameras.archive') },
            ]}
            selectedValue={isLive}
            onSelect={isLiveSelected => {
              if (isLiveSelected) {
                playback.goLive();
              } else if (isLive) {
                onOpenArchive();
              }
            }}
          />
          <ArchiveTimeField
            label={t('cameras.dateTime')}
            retentionDays={camera.retentionDays}
            timeMs={minuteMs}
            onChange={playback.seekTo}
          />
        </Column>
      )}
    </PlayerPanel>
  );
}
