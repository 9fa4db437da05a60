import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { SPACING } from '../theme/metrics';

interface GridProps extends PropsWithChildren {
  /** Halved for large text. */
  columnCount: number;
  gap?: keyof typeof SPACING;
}

export function Grid({ columnCount, gap, children }: GridProps): ReactNode {
  const visibleColumnCount = useIsLargeText()
    ? Math.ceil(columnCount / 2)
    : columnCount;
  const inset = gap ? SPACING[gap] / 2 : 0;

  return (
    <View style={[styles.grid, { margin: -inset }]}>
      {Children.map(children, child => (
        <View style={{ width: `${100 / visibleColumnCount}%`, padding: inset }}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
