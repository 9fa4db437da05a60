import { type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Video from 'react-native-video';
import { useIncomingCall } from '../../hooks/useIncomingCall';
import type { VideoPlayerProps } from '../VideoPlayer';

/** On Android, a `startPosition` of 0 selects the newest segment. */
const FIRST_POSITION_MS = 1;

export function NativeVideoPlayer({
  url,
  isLive,
  isPaused,
  isMuted,
  onProgress,
  onEnd,
  onError,
  onInterruption,
}: VideoPlayerProps): ReactNode {
  const hasCall = useIncomingCall() !== null;
  const source = useMemo(
    () => ({
      uri: url,
      type: 'm3u8',
      startPosition: isLive ? undefined : FIRST_POSITION_MS,
    }),
    [url, isLive],
  );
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
      preventsDisplaySleepDuringVideoPlayback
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
