import { operatorConfig } from '../config/operatorConfig';

const lightColors = {
  page: '#f8f9fa',
  bar: '#ffffff',
  card: '#ffffff',
  text: '#333333',
  muted: '#666666',
  mutedTint: '#eef0f2',
  primary: operatorConfig.primaryColor.light,
  primaryTint: '#e8f0fe',
  onPrimary: '#ffffff',
  accent: operatorConfig.accentColor,
  onAccent: '#121212',
  success: '#2e7d32',
  successTint: '#edf7ee',
  warning: '#9a5b00',
  warningTint: '#fff3e0',
  error: '#c62828',
  errorTint: '#fdecea',
  border: '#e1e5e9',
  inputBorder: '#8a9199',
  switchThumb: '#ffffff',
  callAnswer: '#2e8b3a',
  callEnd: '#d93a34',
  scrim: 'rgba(0, 0, 0, 0.5)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;
export type ColorScheme = 'light' | 'dark';

/** A colour that has a `<tone>Tint` background on which it is legible. */
export type Tone = 'muted' | 'primary' | 'success' | 'warning' | 'error';

const darkColors: Colors = {
  ...lightColors,
  page: '#121212',
  bar: '#1e1e1e',
  card: '#2d2d2d',
  text: '#ffffff',
  muted: '#b0b0b0',
  mutedTint: '#3a3a3a',
  primary: operatorConfig.primaryColor.dark,
  primaryTint: '#1a3a5a',
  onPrimary: '#121212',
  success: '#81c784',
  successTint: '#1f3d25',
  warning: '#ffb74d',
  warningTint: '#43310f',
  error: '#ef9a9a',
  errorTint: '#4d2427',
  border: '#404040',
  inputBorder: '#8a8a8a',
};

export const COLORS: Record<ColorScheme, Colors> = {
  light: lightColors,
  dark: darkColors,
};
