import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CARD_SHADOW, RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { Touchable, type TouchableProps } from './Touchable';

/** A card that can be tapped, with its children in a row. */
export function CardButton({
  style,
  ...touchableProps
}: TouchableProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      {...touchableProps}
      style={[styles.card, { backgroundColor: colors.card }, style]}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.md,
    boxShadow: CARD_SHADOW,
  },
});
