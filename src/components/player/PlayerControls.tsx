import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { AppText } from '../AppText';
import type { IconName } from '../Icon';
import { Row } from '../Layout';
import { Spinner } from '../Spinner';
import type { Playback } from './Playback';
import { PlaybackMessage } from './PlaybackMessage';
import { PlayerButton } from './PlayerButton';
import { useAutoHide } from './useAutoHide';
import { usePlaybackState } from './usePlayback';

const SKIP_MS = 30_000;
/** A faster seek shows no spinner. */
const SPINNER_DELAY_MS = 250;
const MAIN_BUTTON_SIZE = 60;

interface PlayerControlsProps extends PropsWithChildren {
  playback: Playback;
  title: string;
  isFullScreen: boolean;
  onToggleFullScreen(): void;
  onBack(): void;
}

/** The buttons over the picture, with `children` along its bottom edge. */
export function PlayerControls({
  playback,
  title,
  isFullScreen,
  onToggleFullScreen,
  onBack,
  children,
}: PlayerControlsProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const state = usePlaybackState(playback);
  const { status, isPaused, isMuted, isLive } = state;
  const hasFailed = status === 'reconnecting' || status === 'refused';
  const [isVisible, setIsVisible] = useAutoHide(
    status === 'playing' && !isPaused,
  );
  const isLoading = status === 'loading';
  const isSlow = useDebouncedValue(isLoading, SPINNER_DELAY_MS);
  const panelStyle = [styles.panel, { backgroundColor: colors.scrim }];

  function renderButton(
    icon: IconName,
    label: string,
    onPress: () => void,
    size?: number,
  ): ReactNode {
    return (
      <PlayerButton
        icon={icon}
        label={label}
        size={size}
        onPress={() => {
          setIsVisible(true);
          onPress();
        }}
      />
    );
  }

  function renderMainButton(): ReactNode {
    if (isPaused) {
      return renderButton(
        'play',
        t('player.play'),
        playback.resume,
        MAIN_BUTTON_SIZE,
      );
    }
    return isLoading && isSlow ? (
      <Spinner size="large" color="text" />
    ) : (
      renderButton('pause', t('player.pause'), playback.pause, MAIN_BUTTON_SIZE)
    );
  }

  return (
    <>
      {/* Transparent controls stay available to screen readers and keyboards. */}
      <View
        style={[styles.overlay, !isVisible && styles.transparent]}
        onTouchMove={() => setIsVisible(true)}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={() => setIsVisible(false)}
        />
        {hasFailed ? (
          <PlaybackMessage state={state} onRetry={playback.reload} />
        ) : (
          <Row gap="lg" style={styles.transport}>
            <View style={styles.slot}>
              {renderButton('rewind-30', t('player.skipBack'), () =>
                playback.skipBy(-SKIP_MS),
              )}
            </View>
            <View style={styles.slot}>{renderMainButton()}</View>
            <View style={styles.slot}>
              {!isLive &&
                renderButton('fast-forward-30', t('player.skipForward'), () =>
                  playback.skipBy(SKIP_MS),
                )}
            </View>
          </Row>
        )}
        <Row gap="sm" style={styles.topRow}>
          {renderButton('chevron-left', t('common.back'), onBack)}
          {isFullScreen && (
            <AppText variant="rowTitle" numberOfLines={1} style={panelStyle}>
              {title}
            </AppText>
          )}
          {renderButton(
            isMuted ? 'volume-off' : 'volume-high',
            t(isMuted ? 'player.unmute' : 'player.mute'),
            () => playback.setMuted(!isMuted),
          )}
        </Row>
        <Row gap="sm" style={styles.bottomRow}>
          {children && !hasFailed ? (
            <View style={[panelStyle, styles.footer]}>{children}</View>
          ) : null}
          {renderButton(
            isFullScreen ? 'fullscreen-exit' : 'fullscreen',
            t(isFullScreen ? 'player.exitFullScreen' : 'player.fullScreen'),
            onToggleFullScreen,
          )}
        </Row>
      </View>
      {!isVisible && (
        <Pressable
          aria-hidden
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={() => setIsVisible(true)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, justifyContent: 'space-between', padding: SPACING.sm },
  // iOS omits a view of opacity 0 from the accessibility tree.
  transparent: { opacity: 0.011 },
  transport: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  slot: { width: MAIN_BUTTON_SIZE, alignItems: 'center' },
  topRow: { justifyContent: 'space-between', pointerEvents: 'box-none' },
  bottomRow: {
    justifyContent: 'flex-end',
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  panel: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.md,
  },
  footer: { flex: 1 },
});
