import { type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Video from 'react-native-video';
import { useIncomingCall } from '../../hooks/useIncomingCall';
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
  const hasCall = useIncomingCall() !== null;
  return (
    <Video
      source={source}
      style={StyleSheet.absoluteFill}
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      // On iOS the library answers every route change by restoring the playback
      // category, which has no microphone. On Android it takes the audio focus.
      disableAudioSessionManagement={hasCall}
      disableFocus={hasCall}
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
