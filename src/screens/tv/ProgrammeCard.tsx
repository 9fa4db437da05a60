import type { Programme } from '@domivo/domain';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { CardButton } from '../../components/CardButton';
import { Column } from '../../components/Layout';
import type { Playback } from '../../components/player/Playback';
import { useFormatter } from '../../hooks/useFormatter';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { AvailabilityLabel } from './AvailabilityLabel';
import { getAvailability, isPlayable } from './programmeTiming';

/** What the strip and the day guide both draw from. */
export interface GuideProps {
  programmes: Programme[];
  playingProgramme: Programme | undefined;
  playback: Playback;
  nowMs: number;
}

interface ProgrammeCardProps extends Pick<GuideProps, 'playback' | 'nowMs'> {
  isPlaying: boolean;
  programme: Programme;
  /** Makes it a tile of the strip in place of a full-width row. */
  tileWidth?: number;
}

export const ProgrammeCard = memo(function ProgrammeCardContent({
  programme,
  isPlaying,
  playback,
  nowMs,
  tileWidth,
}: ProgrammeCardProps): ReactNode {
  const { colors } = useTheme();
  const { formatTime } = useFormatter();
  const availability = getAvailability(programme, nowMs);
  return (
    <CardButton
      disabled={!isPlayable(availability)}
      style={[
        styles.card,
        tileWidth !== undefined && [styles.tile, { width: tileWidth }],
        isPlaying && { backgroundColor: colors.primaryTint },
      ]}
      onPress={() =>
        availability === 'onAir'
          ? playback.goLive()
          : playback.seekTo(Date.parse(programme.startsAt))
      }
    >
      <AppText color="muted" style={styles.time}>
        {formatTime(programme.startsAt)}
      </AppText>
      <Column gap="xs" style={styles.details}>
        <AppText
          variant="label"
          color={availability === 'expired' ? 'muted' : 'text'}
          numberOfLines={2}
        >
          {programme.title}
        </AppText>
        <AvailabilityLabel status={isPlaying ? 'playing' : availability} />
      </Column>
    </CardButton>
  );
});

const styles = StyleSheet.create({
  card: { alignItems: 'stretch', padding: SPACING.md },
  tile: {
    flexGrow: 1,
    flexDirection: 'column',
    gap: 0,
    marginRight: SPACING.sm,
  },
  time: { flexShrink: 0, fontVariant: ['tabular-nums'] },
  details: { flexGrow: 1, flexShrink: 1, justifyContent: 'space-between' },
});
