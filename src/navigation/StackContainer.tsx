import {
  DefaultTheme,
  type LinkingOptions,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import {
  createStackNavigator,
  type StackNavigationOptions,
} from '@react-navigation/stack';
import { type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { useTheme } from '../theme/ThemeProvider';
import type { RootStackParamList } from './routes';

export const Stack = createStackNavigator<RootStackParamList>();

export const STACK_OPTIONS: StackNavigationOptions = {
  headerShown: false,
  cardStyle: { flex: 1 },
};

export function StackContainer({
  linking,
  children,
}: PropsWithChildren<{
  linking?: LinkingOptions<RootStackParamList>;
}>): ReactNode {
  const { colors, scheme } = useTheme();
  const navigationTheme = useMemo<Theme>(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: {
        ...colors,
        background: colors.page,
        card: colors.bar,
        notification: colors.accent,
      },
    }),
    [colors, scheme],
  );

  return (
    <NavigationContainer
      linking={linking}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      {children}
    </NavigationContainer>
  );
}
