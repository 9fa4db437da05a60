import { intersectRanges, MINUTE_MS, type TimeRange } from '@domivo/domain';
import type { ReactNode } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import type { ColorName } from '../../theme/colors';
import { RADIUS } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { AppText } from '../AppText';

const TICK_INTERVAL_MS = 5 * MINUTE_MS;
/** Every UTC offset is a multiple of this, so labels are round in any zone. */
const LABEL_INTERVAL_MS = 15 * MINUTE_MS;
/** A label closer than this to an edge would be cut off. */
const LABEL_MARGIN_MS = 4 * MINUTE_MS;
const LABEL_WIDTH = 60;
const THUMB_SIZE = 16;

interface TrackProps {
  /** The times at the track's edges. */
  viewport: TimeRange;
  recordedRanges: TimeRange[];
  selection?: TimeRange;
}

function getOffset(
  { startMs, endMs }: TimeRange,
  timeMs: number,
): DimensionValue {
  return `${(100 * (timeMs - startMs)) / (endMs - startMs)}%`;
}

function RangeBars({
  viewport,
  ranges,
  color,
}: {
  viewport: TimeRange;
  ranges: TimeRange[];
  color: ColorName;
}): ReactNode {
  const { colors } = useTheme();
  return intersectRanges(ranges, viewport).map(({ startMs, endMs }, index) => (
    <View
      key={index}
      style={[
        styles.bar,
        {
          left: getOffset(viewport, startMs),
          width: getOffset(viewport, viewport.startMs + endMs - startMs),
          backgroundColor: colors[color],
        },
      ]}
    />
  ));
}

/** A time scale that moves under a fixed playhead. */
export function RulerTrack({
  viewport,
  recordedRanges,
  selection,
}: TrackProps): ReactNode {
  const { colors } = useTheme();
  const { formatTime } = useFormatter();
  const firstTickMs = viewport.startMs - (viewport.startMs % TICK_INTERVAL_MS);
  const tickTimes = Array.from(
    { length: (viewport.endMs - viewport.startMs) / TICK_INTERVAL_MS + 2 },
    (_, index) => firstTickMs + index * TICK_INTERVAL_MS,
  );
  return (
    <View style={[styles.ruler, { backgroundColor: colors.bar }]}>
      <RangeBars
        viewport={viewport}
        ranges={recordedRanges}
        color="primaryTint"
      />
      {tickTimes.map(timeMs => {
        const hasLabel =
          timeMs % LABEL_INTERVAL_MS === 0 &&
          Math.min(timeMs - viewport.startMs, viewport.endMs - timeMs) >
            LABEL_MARGIN_MS;
        return (
          <View
            key={timeMs}
            style={[styles.tick, { left: getOffset(viewport, timeMs) }]}
          >
            <View
              style={[
                styles.mark,
                hasLabel && styles.longMark,
                { backgroundColor: colors.muted },
              ]}
            />
            {hasLabel && (
              <AppText
                variant="caption"
                color="muted"
                maxFontSizeMultiplier={1.3}
              >
                {formatTime(timeMs)}
              </AppText>
            )}
          </View>
        );
      })}
      <View style={styles.underline}>
        <RangeBars
          viewport={viewport}
          ranges={recordedRanges}
          color="primary"
        />
        {selection && (
          <RangeBars viewport={viewport} ranges={[selection]} color="accent" />
        )}
      </View>
      <View style={[styles.playhead, { backgroundColor: colors.text }]} />
    </View>
  );
}

/** The whole archive, with a thumb at `positionMs`. */
export function OverviewTrack({
  viewport,
  recordedRanges,
  positionMs,
}: TrackProps & { positionMs: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <>
      <View style={[styles.overview, { backgroundColor: colors.mutedTint }]}>
        <RangeBars
          viewport={viewport}
          ranges={recordedRanges}
          color="primary"
        />
      </View>
      <View
        style={[
          styles.thumb,
          {
            left: getOffset(viewport, Math.max(positionMs, viewport.startMs)),
            backgroundColor: colors.text,
          },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', top: 0, bottom: 0, minWidth: 1 },
  ruler: { flex: 1, overflow: 'hidden', borderRadius: RADIUS.sm },
  tick: {
    position: 'absolute',
    width: LABEL_WIDTH,
    marginLeft: -LABEL_WIDTH / 2,
    alignItems: 'center',
    gap: 3,
  },
  mark: { width: 1, height: 6 },
  longMark: { height: 12 },
  underline: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 4 },
  playhead: { flex: 1, width: 2, alignSelf: 'center' },
  overview: { height: 6, overflow: 'hidden', borderRadius: RADIUS.round },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: RADIUS.round,
  },
});
