import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_SHADOW, RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { Touchable, type TouchableProps } from './Touchable';

/** A card with its children in a row. With `onPress`, it can be tapped. */
export function CardButton({
  style,
  ...touchableProps
}: TouchableProps): ReactNode {
  const { colors } = useTheme();
  const cardStyle = [styles.card, { backgroundColor: colors.card }, style];
  return touchableProps.onPress ? (
    <Touchable {...touchableProps} style={cardStyle} />
  ) : (
    <View accessible style={cardStyle}>
      {touchableProps.children}
    </View>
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
