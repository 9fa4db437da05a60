import { MINUTE_MS, type TimeRange } from '@domivo/domain';
import {
  type PropsWithChildren,
  type ReactNode,
  startTransition,
  useRef,
} from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export interface ScrubberProps extends PropsWithChildren {
  /** For screen readers, which move the position by `stepMs`. */
  label: string;
  stepMs: number;
  bounds: TimeRange;
  positionMs: number;
  /** Its x axis is the window's y axis. */
  isRotated?: boolean;
  /** Maps a touch to a time. Both fractions are of the scrubber's width. */
  getTouchTime(touch: {
    startMs: number;
    startFraction: number;
    movedFraction: number;
  }): number;
  /** Receives the time under a finger that has just landed. */
  onPressIn?(positionMs: number): void;
  /** Receives null when the touch ends. */
  onPreview(positionMs: number | null): void;
  onSeek(positionMs: number): void;
}

/** The touch handling and the slider role of a track that `children` draw. */
export function Scrubber({
  label,
  stepMs,
  bounds,
  positionMs,
  isRotated,
  getTouchTime,
  onPressIn,
  onPreview,
  onSeek,
  children,
}: ScrubberProps): ReactNode {
  const { formatDateTime } = useFormatter();
  const width = useRef(1);
  const touchStart = useRef({ startMs: 0, startFraction: 0, coordinate: 0 });

  const clampPosition = (timeMs: number): number =>
    Math.min(Math.max(timeMs, bounds.startMs), bounds.endMs);
  const getMinuteIndex = (timeMs: number): number =>
    Math.round((clampPosition(timeMs) - bounds.startMs) / MINUTE_MS);
  const getCoordinate = ({ nativeEvent }: GestureResponderEvent): number =>
    isRotated ? nativeEvent.pageY : nativeEvent.pageX;

  function getEventTime(event: GestureResponderEvent): number {
    const distance = getCoordinate(event) - touchStart.current.coordinate;
    return clampPosition(
      getTouchTime({
        ...touchStart.current,
        movedFraction: distance / width.current,
      }),
    );
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={getMinuteIndex(bounds.endMs)}
      aria-valuenow={getMinuteIndex(positionMs)}
      aria-valuetext={formatDateTime(positionMs)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        onSeek(
          clampPosition(
            positionMs + (actionName === 'increment' ? stepMs : -stepMs),
          ),
        )
      }
      onLayout={({ nativeEvent }) => {
        width.current = nativeEvent.layout.width;
      }}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={event => {
        touchStart.current = {
          startMs: positionMs,
          startFraction: event.nativeEvent.locationX / width.current,
          coordinate: getCoordinate(event),
        };
        const timeMs = getEventTime(event);
        onPressIn?.(timeMs);
        onPreview(timeMs);
      }}
      onResponderMove={event => onPreview(getEventTime(event))}
      onResponderRelease={event => {
        const timeMs = getEventTime(event);
        if (timeMs !== touchStart.current.startMs) {
          onSeek(timeMs);
        }
        // An urgent render would precede the request of the seek.
        startTransition(() => onPreview(null));
      }}
      onResponderTerminate={() => onPreview(null)}
    >
      <View style={styles.track}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  // With no target among the children, `locationX` is relative to the scrubber.
  track: {
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    pointerEvents: 'none',
    userSelect: 'none',
  },
});
