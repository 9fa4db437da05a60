import {
  HOUR_MS,
  intersectRanges,
  MINUTE_MS,
  type TimeRange,
} from '@domivo/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { useServerTime } from '../../hooks/useServerTime';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import { AppText } from '../AppText';
import { Column, Row } from '../Layout';
import { StatusChip } from '../StatusChip';
import { LiveButton } from './LiveButton';
import type { Playback } from './Playback';
import { Scrubber } from './Scrubber';
import { OverviewTrack, RulerTrack } from './timelineTracks';
import { usePlaybackPosition } from './usePlayback';

const RULER_SPAN_MS = HOUR_MS;
const CLOCK_INTERVAL_MS = 5_000;
/** A longer archive is labelled in days. */
const MAX_LABEL_HOURS = 72;

export interface TimelineOptions {
  archiveHours: number;
  /** Oldest first. Without them, the whole archive is drawn as recorded. */
  recordedRanges?: TimeRange[];
  /** A span to highlight, such as a clip. */
  selection?: TimeRange;
}

interface TimelineProps extends TimelineOptions {
  playback: Playback;
  /** Omits the slider of the whole archive. */
  isCompact?: boolean;
  isRotated?: boolean;
}

/** The position, a ruler of the hour around it, and a slider of the whole archive. */
export function Timeline({
  playback,
  archiveHours,
  recordedRanges,
  selection,
  isCompact,
  isRotated,
}: TimelineProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const playedMs = usePlaybackPosition(playback);
  const nowMs = useServerTime(CLOCK_INTERVAL_MS);
  const [previewMs, setPreviewMs] = useState<number | null>(null);

  const positionMs = Math.round(previewMs ?? playedMs);
  const archiveMs = archiveHours * HOUR_MS;
  const bounds = { startMs: nowMs - archiveMs, endMs: nowMs };
  const ranges = intersectRanges(recordedRanges ?? [bounds], bounds);
  const isOverGap =
    previewMs !== null &&
    !ranges.some(
      ({ startMs, endMs }) => startMs <= previewMs && previewMs <= endMs,
    );
  const scrubberProps = {
    bounds,
    positionMs,
    isRotated,
    onPreview: setPreviewMs,
    onSeek: playback.seekTo,
  };

  return (
    <View>
      <Row style={styles.header}>
        <AppText
          testID="playback-position"
          variant="rowTitle"
          style={styles.position}
        >
          {formatDateTime(positionMs, { hasSeconds: true })}
        </AppText>
        <View>
          {isOverGap ? (
            <StatusChip label={t('player.noRecording')} tone="warning" />
          ) : (
            <LiveButton playback={playback} />
          )}
        </View>
      </Row>
      <Scrubber
        {...scrubberProps}
        label={t('player.ruler')}
        stepMs={MINUTE_MS}
        getTouchTime={touch =>
          touch.startMs - touch.movedFraction * RULER_SPAN_MS
        }
      >
        <RulerTrack
          viewport={{
            startMs: positionMs - RULER_SPAN_MS / 2,
            endMs: positionMs + RULER_SPAN_MS / 2,
          }}
          recordedRanges={ranges}
          selection={selection}
        />
      </Scrubber>
      {!isCompact && (
        <Row gap="lg">
          <AppText variant="caption" color="muted">
            {archiveHours > MAX_LABEL_HOURS
              ? t('player.daysAgo', { dayCount: Math.round(archiveHours / 24) })
              : t('player.hoursAgo', { hourCount: archiveHours })}
          </AppText>
          <Column isFlexible>
            <Scrubber
              {...scrubberProps}
              label={t('player.timeline')}
              stepMs={HOUR_MS}
              onPressIn={playback.prefetchWindow}
              getTouchTime={touch =>
                bounds.startMs +
                (touch.startFraction + touch.movedFraction) * archiveMs
              }
            >
              <OverviewTrack
                viewport={bounds}
                recordedRanges={ranges}
                positionMs={positionMs}
              />
            </Scrubber>
          </Column>
          <AppText variant="caption" color="muted">
            {t('player.now')}
          </AppText>
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    marginBottom: SPACING.sm,
    justifyContent: 'space-between',
  },
  position: { fontVariant: ['tabular-nums'] },
});
