import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';

/** Decorative: a text beside it gives the value. `fraction` is from 0 to 1. */
export function ProgressBar({ fraction }: { fraction: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.bar, { backgroundColor: colors.border }]}>
      <View
        style={[
          styles.bar,
          { width: `${100 * fraction}%`, backgroundColor: colors.primary },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 4, borderRadius: RADIUS.round },
});
