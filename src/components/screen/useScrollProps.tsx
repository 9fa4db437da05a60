import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { RefreshControl, type ScrollViewProps, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_COLUMN, GUTTER } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';

/** The state and the action of pull to refresh. */
export interface Refresh {
  isRefreshing: boolean;
  start(): void;
}

interface ScrollOptions {
  gap: number;
  hasFooter: boolean;
  refresh?: Refresh;
}

/** Returns the props that Screen and ListScreen give their scroll views. */
export function useScrollProps({
  gap,
  hasFooter,
  refresh,
}: ScrollOptions): ScrollViewProps {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasFooter || hasTabBar ? 0 : insets.bottom;

  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: [
      styles.content,
      { gap, paddingBottom: GUTTER + bottomInset },
    ],
    refreshControl: refresh && (
      <RefreshControl
        refreshing={refresh.isRefreshing}
        onRefresh={refresh.start}
        tintColor={colors.primary}
        colors={[colors.primary]}
        progressBackgroundColor={colors.card}
      />
    ),
  };
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, flexGrow: 1, paddingTop: GUTTER },
});
