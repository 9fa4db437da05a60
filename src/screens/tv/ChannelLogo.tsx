import type { Channel } from '@domivo/domain';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { RADIUS } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';

const LOGO_SIZE = 44;

/** The icon shows while the logo is missing or has not loaded. */
export function ChannelLogo({
  channel: { logoUrl },
}: {
  channel: Channel;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[styles.frame, { backgroundColor: colors.primaryTint }]}
    >
      <Icon name="television" color="primary" />
      {logoUrl !== null && (
        <Image source={{ uri: logoUrl }} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: LOGO_SIZE,
    height: LOGO_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.md,
  },
});
