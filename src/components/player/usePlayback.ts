import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useContract } from '../../hooks/useAccount';
import { useIncomingCall } from '../../hooks/useIncomingCall';
import { useIsContentLocked } from '../../hooks/useIsContentLocked';
import { useRuntime } from '../../runtime/RuntimeContext';
import { loadPlaybackWindow } from '../../services/endpoints/playbackApi';
import { Playback, type PlaybackState } from './Playback';

/**
 * Returns the playback of the endpoint at `path`, as in "/cameras/ID/playback",
 * live or from `startMs`. It plays only while its screen has the focus, the
 * app is in the foreground, and neither the app lock nor a call covers it. The
 * caller does not re-render as it plays.
 */
export function usePlayback(path: string, startMs?: number): Playback {
  const { store } = useRuntime();
  const contractId = useContract().id;
  const hasCall = useIncomingCall() !== null;
  const isCovered = useIsContentLocked() || hasCall;
  const playback = useMemo(
    () =>
      new Playback(
        {
          loadWindow: startTime =>
            store.dispatch(loadPlaybackWindow(path, { contractId, startTime })),
          getServerTime: () => Date.now() + store.getState().clock.offsetMs,
        },
        startMs,
      ),
    [store, path, contractId, startMs],
  );

  useFocusEffect(
    useCallback(() => {
      if (isCovered) {
        return;
      }
      playback.setActive(AppState.currentState !== 'background');
      const subscription = AppState.addEventListener('change', status =>
        playback.setActive(status !== 'background'),
      );
      return () => {
        subscription.remove();
        playback.setActive(false);
      };
    }, [playback, isCovered]),
  );
  return playback;
}

export function usePlaybackState(playback: Playback): PlaybackState {
  return useSyncExternalStore(playback.subscribe, playback.getState);
}

/** Re-renders the caller only when the result of `selectValue` changes. */
export function usePositionSelector<Value>(
  playback: Playback,
  selectValue: (positionMs: number) => Value,
): Value {
  return useSyncExternalStore(playback.subscribe, () =>
    selectValue(playback.getPositionMs()),
  );
}

/** The position in Unix milliseconds, which changes once a second. */
export function usePlaybackPosition(playback: Playback): number {
  return usePositionSelector(
    playback,
    positionMs => Math.floor(positionMs / 1000) * 1000,
  );
}
