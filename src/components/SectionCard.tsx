import type { PropsWithChildren, ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { CARD_SHADOW, RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { Column } from './Layout';
import { SectionTitle } from './SectionTitle';

interface SectionCardProps extends PropsWithChildren {
  title?: string;
  style?: StyleProp<ViewStyle>;
}

export function SectionCard({
  title,
  style,
  children,
}: SectionCardProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Column
      gap="md"
      style={[styles.card, { backgroundColor: colors.card }, style]}
    >
      {title !== undefined && <SectionTitle title={title} />}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: SPACING.xl,
    borderRadius: RADIUS.lg,
    boxShadow: CARD_SHADOW,
  },
});
