import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** For screen readers. */
  label: string;
  isDisabled?: boolean;
  isLoading?: boolean;
  onPress(): void;
}

export function IconButton({
  icon,
  label,
  isDisabled,
  isLoading,
  onPress,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      style={[
        styles.circle,
        { backgroundColor: colors.mutedTint },
        isDisabled && styles.disabled,
      ]}
      aria-label={label}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
    >
      {isLoading ? <Spinner /> : <Icon name={icon} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: MIN_TOUCH_SIZE,
    alignItems: 'center',
    borderRadius: RADIUS.round,
  },
  disabled: { opacity: 0.35 },
});
