import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';

interface PlayerButtonProps {
  icon: IconName;
  /** For screen readers. */
  label: string;
  size?: number;
  onPress(): void;
}

/** A round button that is legible over any picture. */
export function PlayerButton({
  icon,
  label,
  size = MIN_TOUCH_SIZE,
  onPress,
}: PlayerButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: colors.scrim },
      ]}
      onPress={() => onPress()}
    >
      <Icon name={icon} size={Math.round(size * 0.55)} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', borderRadius: RADIUS.round },
});
