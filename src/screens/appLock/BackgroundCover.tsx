import { type ReactNode, useEffect, useState } from 'react';
import { AppState, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { Logo } from '../../components/Logo';
import { appLocked } from '../../store/appLockSlice';
import { useAppDispatch } from '../../store/hooks';
import { useTheme } from '../../theme/ThemeProvider';

export const LOCK_TIMEOUT_MS = 60_000;

/**
 * Covers the content outside the foreground, where the app switcher would show
 * it, and locks the app on a return after LOCK_TIMEOUT_MS.
 */
export function BackgroundCover(): ReactNode {
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const [isForeground, setIsForeground] = useState(true);

  useEffect(() => {
    let backgroundedAtMs: number | undefined;
    const subscription = AppState.addEventListener('change', status => {
      // iOS is `inactive` under a system prompt, which must not start the timeout.
      if (status === 'background') {
        backgroundedAtMs ??= Date.now();
      } else if (status === 'active' && backgroundedAtMs !== undefined) {
        const elapsedMs = Date.now() - backgroundedAtMs;
        backgroundedAtMs = undefined;
        // A negative elapsedMs means that the device's clock was set back.
        if (elapsedMs >= LOCK_TIMEOUT_MS || elapsedMs < 0) {
          dispatch(appLocked());
        }
      }
      setIsForeground(status === 'active');
    });
    return () => subscription.remove();
  }, [dispatch]);

  if (isForeground) {
    return null;
  }
  const cover = (
    <View
      testID="background-cover"
      style={[
        StyleSheet.absoluteFill,
        styles.cover,
        { backgroundColor: colors.page },
      ]}
    >
      <Logo size={88} />
    </View>
  );
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay>{cover}</FullWindowOverlay>
  ) : (
    cover
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center' },
});
