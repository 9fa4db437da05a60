import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/colors';
import { RADIUS } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { Icon, type IconName } from './Icon';

const SIZES = {
  small: { diameter: 36, iconSize: 18 },
  medium: { diameter: 50, iconSize: 24 },
  large: { diameter: 120, iconSize: 60 },
};

interface IconCircleProps {
  icon: IconName;
  size?: keyof typeof SIZES;
  tone?: Tone;
}

export function IconCircle({
  icon,
  size = 'small',
  tone = 'primary',
}: IconCircleProps): ReactNode {
  const { colors } = useTheme();
  const { diameter, iconSize } = SIZES[size];
  return (
    <View
      style={[
        styles.circle,
        {
          width: diameter,
          height: diameter,
          backgroundColor: colors[`${tone}Tint`],
        },
      ]}
    >
      <Icon name={icon} size={iconSize} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
