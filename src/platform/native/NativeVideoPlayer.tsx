import { type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Video from 'react-native-video';
import type { VideoPlayerProps } from '../VideoPlayer';

export function NativeVideoPlayer({
  url,
  isPaused,
  isMuted,
  onProgress,
  onEnd,
  onError,
  onInterruption,
}: VideoPlayerProps): ReactNode {
  const source = useMemo(() => ({ uri: url, type: 'm3u8' }), [url]);
  return (
    <Video
      source={source}
      style={StyleSheet.absoluteFill}
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      paused={isPaused}
      muted={isMuted}
      onProgress={({ currentTime }) => onProgress(currentTime)}
      onEnd={onEnd}
      onError={() => onError()}
      onAudioBecomingNoisy={onInterruption}
      onAudioFocusChanged={({ hasAudioFocus }) => {
        if (!hasAudioFocus) {
          onInterruption();
        }
      }}
    />
  );
}
