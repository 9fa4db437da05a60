import { memo, type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { GUTTER, SPACING } from '../../theme/metrics';
import { type GuideProps, ProgrammeCard } from './ProgrammeCard';

const TILE_WIDTH = 148;
/** The count of programmes on each side of the position. */
const NEIGHBOUR_COUNT = 6;
/** This much of the previous programme stays in view. */
const PREVIOUS_TILE_FRACTION = 0.3;

/** The programmes before and after the picture on screen. */
export const EpgStrip = memo(function EpgStripContent({
  programmes,
  playingProgramme,
  ...cardProps
}: GuideProps): ReactNode {
  const scrollView = useRef<ScrollView>(null);
  const tileWidth = TILE_WIDTH * useWindowDimensions().fontScale;
  const positionMs = cardProps.playback.getPositionMs();
  const currentIndex = programmes.filter(
    ({ endsAt }) => Date.parse(endsAt) <= positionMs,
  ).length;
  const firstIndex = Math.max(0, currentIndex - NEIGHBOUR_COUNT);
  const offset =
    (currentIndex - firstIndex - PREVIOUS_TILE_FRACTION) *
    (tileWidth + SPACING.sm);

  return (
    <ScrollView
      key={currentIndex}
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
      onContentSizeChange={() =>
        scrollView.current?.scrollTo({
          x: Math.max(0, offset),
          animated: false,
        })
      }
    >
      {programmes
        .slice(firstIndex, currentIndex + NEIGHBOUR_COUNT + 1)
        .map(programme => (
          <ProgrammeCard
            key={programme.startsAt}
            {...cardProps}
            programme={programme}
            isPlaying={programme === playingProgramme}
            tileWidth={tileWidth}
          />
        ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -GUTTER },
  content: { paddingHorizontal: GUTTER },
});
