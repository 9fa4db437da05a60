import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import type { ColorName } from '../../theme/colors';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';

interface CallControlProps {
  icon: IconName;
  label: string;
  fill?: ColorName;
  /** Makes the control a switch. */
  isOn?: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

export function CallControl({
  icon,
  label,
  fill = 'mutedTint',
  isOn,
  isDisabled,
  onPress,
}: CallControlProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.control, isDisabled && styles.disabled]}
    >
      <View
        style={[
          styles.circle,
          { backgroundColor: colors[isOn ? 'text' : fill] },
        ]}
      >
        <Icon name={icon} size={30} color={isOn ? 'page' : 'text'} />
      </View>
      <AppText isCentered>{label}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  control: {
    flex: 1,
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: SPACING.sm,
  },
  disabled: { opacity: 0.4 },
  circle: {
    width: 68,
    height: 68,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
