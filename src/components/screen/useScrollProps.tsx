import { RefreshControl, type ScrollViewProps, StyleSheet } from 'react-native';
import { CONTENT_COLUMN, GUTTER } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { useBottomInset } from './useBottomInset';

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
  const bottomInset = useBottomInset();

  return {
    keyboardShouldPersistTaps: 'handled',
    // Lets a keyboard scroll a screen that has no control.
    tabIndex: 0,
    contentContainerStyle: [
      styles.content,
      { gap, paddingBottom: GUTTER + (hasFooter ? 0 : bottomInset) },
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
