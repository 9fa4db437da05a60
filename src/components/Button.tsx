import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../theme/colors';
import { RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'text';

const VARIANT_COLORS: Record<
  ButtonVariant,
  { label: ColorName; fill?: ColorName }
> = {
  primary: { label: 'onPrimary', fill: 'primary' },
  secondary: { label: 'primary', fill: 'primaryTint' },
  destructive: { label: 'error', fill: 'errorTint' },
  text: { label: 'primary' },
};

interface ButtonProps {
  label: string;
  /** Tells apart several buttons that have the same `label`. */
  accessibilityLabel?: string;
  /** A screen has one `primary` button: its main action. */
  variant?: ButtonVariant;
  isSmall?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  onPress(): void;
}

export function Button({
  label,
  accessibilityLabel = label,
  variant = 'primary',
  isSmall,
  isDisabled,
  isLoading,
  onPress,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { fill, label: enabledColor } = VARIANT_COLORS[variant];
  const labelColor = isDisabled ? 'muted' : enabledColor;

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isSmall && styles.small,
        fill && { backgroundColor: colors[isDisabled ? 'mutedTint' : fill] },
      ]}
    >
      {isLoading && <Spinner color={labelColor} />}
      <AppText
        variant={isSmall ? 'label' : 'rowTitle'}
        color={labelColor}
        isCentered
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    // Leaves room for a long word in half of a 320-point dialog.
    paddingHorizontal: SPACING.sm,
    paddingVertical: 14,
    borderRadius: RADIUS.md,
  },
  small: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.sm,
    minWidth: 88,
  },
});
