import type { ReactNode } from 'react';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { Playback } from './Playback';
import { usePlaybackState } from './usePlayback';

/** Connects `playback` to the platform's player. */
export function VideoSurface({ playback }: { playback: Playback }): ReactNode {
  const { VideoPlayer } = useRuntime().platform;
  const { source, isPaused, isMuted } = usePlaybackState(playback);
  return (
    source && (
      <VideoPlayer
        key={source.id}
        url={source.url}
        isLive={source.endsAt === null}
        isPaused={isPaused}
        isMuted={isMuted}
        onProgress={playback.handleProgress}
        onEnd={playback.handleEnd}
        onError={playback.handleError}
        onInterruption={playback.pause}
      />
    )
  );
}
