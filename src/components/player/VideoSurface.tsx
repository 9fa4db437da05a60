import type { ReactNode } from 'react';
import { useIncomingCall } from '../../hooks/useIncomingCall';
import { useIsContentLocked } from '../../hooks/useIsContentLocked';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { Playback } from './Playback';
import { usePlaybackState } from './usePlayback';

/** Connects `playback` to the platform's player. */
export function VideoSurface({ playback }: { playback: Playback }): ReactNode {
  const { VideoPlayer } = useRuntime().platform;
  const { source, isPaused, isMuted } = usePlaybackState(playback);
  const hasCall = useIncomingCall() !== null;
  const isLocked = useIsContentLocked();
  return (
    source && (
      <VideoPlayer
        key={source.id}
        url={source.url}
        isLive={source.endsAt === null}
        isPaused={isPaused}
        isMuted={isMuted || hasCall || isLocked}
        onProgress={playback.handleProgress}
        onEnd={playback.handleEnd}
        onError={playback.handleError}
        onInterruption={playback.pause}
      />
    )
  );
}
