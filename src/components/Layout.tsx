import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING } from '../theme/metrics';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Takes the free space of its parent. */
  isFlexible?: boolean;
}

/** Lays its children out from top to bottom. */
export function Column({
  gap,
  isFlexible,
  style,
  ...viewProps
}: LayoutProps): ReactNode {
  return (
    <View
      {...viewProps}
      style={[
        gap && { gap: SPACING[gap] },
        isFlexible && styles.flexible,
        style,
      ]}
    />
  );
}

/** Lays its children out side by side, centred vertically. */
export function Row({
  gap = 'md',
  style,
  ...layoutProps
}: LayoutProps): ReactNode {
  return <Column {...layoutProps} gap={gap} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
});
