import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { operatorConfig } from '../config/operatorConfig';

export function Logo({ size }: { size: number }): ReactNode {
  return (
    <View aria-hidden>
      <SvgXml xml={operatorConfig.logoSvg} width={size} height={size} />
    </View>
  );
}
