import type { TextStyle, ViewStyle } from 'react-native';

export const SPACING = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 32,
} as const;
export const RADIUS = { sm: 10, md: 12, lg: 16, xl: 20, round: 999 } as const;

export const GUTTER = SPACING.xl;
export const MIN_TOUCH_SIZE = 44;
/** Keeps lines readable on a tablet and in landscape. */
export const MAX_CONTENT_WIDTH = 600;
export const CONTENT_COLUMN: ViewStyle = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
  paddingHorizontal: GUTTER,
};
export const HEADER_HEIGHT = 60;
export const CARD_SHADOW = '0 2px 4px rgba(0, 0, 0, 0.1)';
export const OVERLAY_SHADOW = '0 4px 16px rgba(0, 0, 0, 0.25)';

export const TYPOGRAPHY = {
  display: { fontSize: 34, lineHeight: 42, fontWeight: '700' },
  resultTitle: { fontSize: 26, lineHeight: 32, fontWeight: '700' },
  pageTitle: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  dialogTitle: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  cardTitle: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  rowTitle: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  subtitle: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 14, lineHeight: 20 },
  chip: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
