import Hls from 'hls.js';
import {
  type CSSProperties,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useRef,
} from 'react';
import type { VideoPlayerProps } from '../../src/platform/VideoPlayer';

/** By default hls.js buffers ten minutes of a stream with a low bit rate. */
const MAX_BUFFER_SECONDS = 30;

const VIDEO_STYLE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
};

export function BrowserVideoPlayer({
  url,
  isLive,
  isPaused,
  isMuted,
  onProgress,
  onEnd,
  onError,
  onInterruption,
}: VideoPlayerProps): ReactNode {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportError = useEffectEvent(onError);
  const reportInterruption = useEffectEvent(onInterruption);

  useEffect(() => {
    const hls = new Hls({
      startPosition: isLive ? -1 : 0,
      maxMaxBufferLength: MAX_BUFFER_SECONDS,
      // Otherwise a playlist that arrives early waits for a 100 ms timer.
      startFragPrefetch: true,
    });
    hls.on(Hls.Events.ERROR, (_event, { fatal, response }) => {
      // hls.js would retry a refused token for several seconds.
      if (fatal || response?.code === 403) {
        reportError();
      }
    });
    hls.loadSource(url);
    hls.attachMedia(videoRef.current as HTMLVideoElement);
    // The next player requests its playlist first.
    return () => {
      setTimeout(() => hls.destroy());
    };
  }, [url, isLive]);

  useEffect(() => {
    if (isPaused) {
      videoRef.current?.pause();
      return;
    }
    videoRef.current?.play().catch((error: DOMException) => {
      // The autoplay policy refuses sound before the first click on a page.
      if (error.name === 'NotAllowedError') {
        reportInterruption();
      }
    });
  }, [url, isPaused]);

  return (
    <video
      ref={videoRef}
      playsInline
      muted={isMuted}
      style={VIDEO_STYLE}
      onTimeUpdate={({ currentTarget }) =>
        onProgress(currentTarget.currentTime)
      }
      onEnded={onEnd}
    />
  );
}
