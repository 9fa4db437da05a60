import {
  useIsFocused,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useState,
} from 'react';
import {
  Platform,
  StatusBar,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS } from '../../theme/colors';
import { CONTENT_COLUMN, SPACING } from '../../theme/metrics';
import { DarkTheme } from '../../theme/ThemeProvider';
import { LandscapeLock } from './LandscapeLock';
import type { Playback } from './Playback';
import { PlayerControls } from './PlayerControls';
import { Timeline, type TimelineOptions } from './Timeline';
import { VideoSurface } from './VideoSurface';

/** A lower landscape window has room only for the picture. */
const MIN_SPLIT_HEIGHT = 500;

interface PlayerScreenProps extends PropsWithChildren {
  playback: Playback;
  /** Shown over the picture in full screen. */
  title: string;
  timeline?: TimelineOptions;
}

/** Turns a landscape frame a quarter turn, so that it fills a portrait window. */
function getRotatedStyle(width: number, height: number): ViewStyle {
  return {
    position: 'absolute',
    top: '50%',
    left: '50%',
    width: height,
    height: width,
    marginLeft: -height / 2,
    marginTop: -width / 2,
    transform: [{ rotate: '90deg' }],
  };
}

/**
 * A dark screen: the picture with its controls, the timeline, then `children`,
 * which bring their own scroll view (see useScrollProps).
 */
export function PlayerScreen({
  playback,
  title,
  timeline,
  children,
}: PlayerScreenProps): ReactNode {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [isExpanded, setIsExpanded] = useState(false);
  // Full screen that began with a turn of the phone also ends with one.
  const [isRequested, setIsRequested] = useState(false);
  const isLowLandscape = width > height && height < MIN_SPLIT_HEIGHT;
  // Android's video surface ignores a rotation; there the window itself turns.
  const isRotated = isExpanded && height > width && Platform.OS !== 'android';

  function setFullScreen(isFullScreen: boolean): void {
    setIsExpanded(isFullScreen);
    setIsRequested(isFullScreen);
  }

  useEffect(() => {
    setIsExpanded(isLowLandscape);
    setIsRequested(wasRequested => wasRequested && isLowLandscape);
  }, [isLowLandscape]);
  // The swipe that goes back would take over a drag on the timeline.
  useEffect(
    () => navigation.setOptions({ gestureEnabled: false }),
    [navigation],
  );
  usePreventRemove(isExpanded, () => setFullScreen(false));

  const expandedStyle = isRotated
    ? getRotatedStyle(width, height - 2 * Math.max(insets.top, insets.bottom))
    : [styles.flexible, { marginBottom: insets.bottom }];

  return (
    <DarkTheme>
      {isFocused && <StatusBar barStyle="light-content" hidden={isExpanded} />}
      {Platform.OS === 'android' && (
        <LandscapeLock isEnabled={isRequested && isFocused} />
      )}
      <View
        style={[
          styles.screen,
          { paddingLeft: insets.left, paddingRight: insets.right },
        ]}
      >
        <View
          style={
            isExpanded
              ? expandedStyle
              : [styles.picture, { marginTop: insets.top }]
          }
        >
          <VideoSurface playback={playback} />
          <PlayerControls
            playback={playback}
            title={title}
            isFullScreen={isExpanded}
            onToggleFullScreen={() => setFullScreen(!isExpanded)}
            onBack={navigation.goBack}
          >
            {isExpanded && timeline && (
              <Timeline
                {...timeline}
                playback={playback}
                isCompact
                isRotated={isRotated}
              />
            )}
          </PlayerControls>
        </View>
        <View style={isExpanded ? styles.hidden : styles.content}>
          {!isExpanded && timeline && (
            <View style={styles.timeline}>
              <Timeline {...timeline} playback={playback} />
            </View>
          )}
          {children}
        </View>
      </View>
    </DarkTheme>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: 'black' },
  flexible: { flex: 1 },
  picture: {
    width: '100%',
    minWidth: '100%',
    maxHeight: '50%',
    aspectRatio: 16 / 9,
  },
  content: { flex: 1, backgroundColor: COLORS.dark.page },
  hidden: { display: 'none' },
  timeline: { ...CONTENT_COLUMN, paddingTop: SPACING.sm },
});
