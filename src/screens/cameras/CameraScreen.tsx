import { type Camera, MINUTE_MS, type TimeRange } from '@domivo/domain';
import { type ReactNode, useState } from 'react';
import { PlayerScreen } from '../../components/player/PlayerScreen';
import { usePlayback } from '../../components/player/usePlayback';
import type { RootScreenProps } from '../../navigation/routes';
import { ClipEditor } from '../clips/ClipEditor';
import { useClipRangeFactory } from '../clips/useClipRangeFactory';
import { CameraGate } from './CameraGate';
import { useRecordedRanges } from './useRecordedRanges';
import { ViewingPanel } from './ViewingPanel';

/** The archive opens this long before the newest recorded moment. */
const ARCHIVE_REWIND_MS = 5 * MINUTE_MS;

function CameraPlayer({ camera }: { camera: Camera }): ReactNode {
  const playback = usePlayback(`/cameras/${camera.id}/playback`);
  const recordedRanges = useRecordedRanges(camera.id);
  const createClipRange = useClipRangeFactory();
  const [selection, setSelection] = useState<TimeRange>();

  function openArchive(): void {
    const recordingEndMs = recordedRanges?.at(-1)?.endMs ?? Infinity;
    playback.seekTo(
      Math.min(playback.getPositionMs(), recordingEndMs) - ARCHIVE_REWIND_MS,
    );
  }

  return (
    <PlayerScreen
      playback={playback}
      title={camera.name}
      timeline={{
        archiveHours: camera.retentionDays * 24,
        recordedRanges,
        selection,
      }}
    >
      {selection ? (
        <ClipEditor
          camera={camera}
          playback={playback}
          recordedRanges={recordedRanges}
          selection={selection}
          onChange={setSelection}
          onClose={() => setSelection(undefined)}
        />
      ) : (
        <ViewingPanel
          camera={camera}
          playback={playback}
          onOpenArchive={openArchive}
          onCreateClip={() =>
            setSelection(createClipRange(playback.getPositionMs(), MINUTE_MS))
          }
        />
      )}
    </PlayerScreen>
  );
}

export function CameraScreen({ route }: RootScreenProps<'Camera'>): ReactNode {
  return (
    <CameraGate cameraId={route.params.cameraId}>
      {camera => <CameraPlayer camera={camera} />}
    </CameraGate>
  );
}
