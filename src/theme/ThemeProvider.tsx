import {
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useMemo,
} from 'react';
import {
  Appearance,
  StatusBar,
  StyleSheet,
  useColorScheme,
  View,
} from 'react-native';
import { useAppSelector } from '../store/hooks';
import { createRequiredContext } from '../utils/createRequiredContext';
import { COLORS, type Colors, type ColorScheme } from './colors';

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
}

const [ThemeContext, useTheme] = createRequiredContext<Theme>('ThemeContext');

export { useTheme };

const DARK_THEME: Theme = { scheme: 'dark', colors: COLORS.dark };

/** Gives a video screen the dark colours, whatever the user's preference. */
export function DarkTheme({ children }: PropsWithChildren): ReactNode {
  return <ThemeContext value={DARK_THEME}>{children}</ThemeContext>;
}

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const preference = useAppSelector(state => state.preferences.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;
  const theme = useMemo<Theme>(
    () => ({ scheme, colors: COLORS[scheme] }),
    [scheme],
  );
  // Gives the system's pickers, share sheets and text menus the same theme.
  useEffect(() => {
    Appearance.setColorScheme(
      preference === 'system' ? 'unspecified' : preference,
    );
  }, [preference]);

  return (
    <ThemeContext value={theme}>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      {/* Fills the window while the navigator mounts. */}
      <View style={[styles.page, { backgroundColor: theme.colors.page }]}>
        {children}
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
