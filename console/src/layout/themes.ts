import type { DrawerProps } from '@mui/material';
import type { RaThemeOptions } from 'react-admin';
import { BRAND } from '../brand';

const INPUT_PROPS = {
  variant: 'outlined',
  margin: 'dense',
  size: 'small',
  fullWidth: true,
} as const;

const PHONE_MEDIA_QUERY = '@media (width < 600px)';
const TOOLBAR_STYLE = {
  '&&': { background: 'none' },
  '&:empty': { display: 'none' },
};

export function createConsoleTheme(mode: 'light' | 'dark'): RaThemeOptions {
  const colors = BRAND.colors[mode];
  return {
    palette: {
      mode,
      primary: { main: colors.primary, contrastText: colors.onPrimary },
      // react-admin paints its app bar in the secondary colour.
      secondary: { main: colors.bar, contrastText: colors.text },
      success: { main: colors.success },
      warning: { main: colors.warning },
      error: { main: colors.error },
      background: { default: colors.page, paper: colors.card },
      text: { primary: colors.text, secondary: colors.muted },
      divider: colors.border,
      // The default darkens a hovered button below a contrast of 4.5.
      tonalOffset: { light: 0.2, dark: 0.2 },
    },
    shape: { borderRadius: 12 },
    typography: {
      fontFamily:
        "-apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif",
      h5: { fontWeight: 700 },
      h6: { fontWeight: 700, fontSize: '1.125rem' },
      button: { fontWeight: 600, textTransform: 'none' },
    },
    sidebar: { width: 264, closedWidth: 72 },
    components: {
      MuiTextField: { defaultProps: INPUT_PROPS },
      MuiFormControl: { defaultProps: INPUT_PROPS },
      MuiAutocomplete: { defaultProps: { fullWidth: true } },
      // Keeps a hint clear of the next input's floating label.
      MuiFormHelperText: { styleOverrides: { root: { marginBottom: 6 } } },
      MuiButton: { defaultProps: { disableElevation: true } },
      // react-admin gives neither of these an accessible name.
      MuiCircularProgress: { defaultProps: { 'aria-hidden': true } },
      MuiDrawer: {
        defaultProps: {
          slotProps: {
            paper: ({ variant }: DrawerProps) =>
              variant === 'temporary' ? { 'aria-label': BRAND.name } : {},
          },
        },
      },
      MuiPaper: { styleOverrides: { root: { backgroundImage: 'none' } } },
      MuiAppBar: {
        defaultProps: { elevation: 0 },
        styleOverrides: {
          root: { borderBottom: `1px solid ${colors.border}` },
        },
      },
      MuiCard: {
        styleOverrides: { root: { boxShadow: '0 2px 4px rgb(0 0 0 / 0.1)' } },
      },
      MuiTableCell: {
        styleOverrides: {
          root: {
            borderColor: colors.border,
            height: 48,
            paddingInline: 12,
            '.RaDataTable-expandRow > &': { height: 'auto' },
          },
          head: { color: colors.muted, fontWeight: 600 },
        },
      },
      RaLayout: {
        styleOverrides: {
          root: {
            minWidth: 0,
            '& .RaLayout-content': { minWidth: 0, padding: '8px 20px 20px' },
          },
        },
      },
      // A wide table scrolls inside its card instead of widening the page.
      RaList: {
        styleOverrides: { root: { '& .RaList-main': { minWidth: 0 } } },
      },
      RaShow: {
        styleOverrides: { root: { '& .RaShow-card': { minWidth: 0 } } },
      },
      RaListToolbar: { styleOverrides: { root: TOOLBAR_STYLE } },
      RaTopToolbar: {
        styleOverrides: {
          root: {
            ...TOOLBAR_STYLE,
            [PHONE_MEDIA_QUERY]: { flexWrap: 'wrap', minHeight: 0 },
          },
        },
      },
      RaToolbar: { styleOverrides: { root: { background: colors.card } } },
      RaMenuItemLink: {
        styleOverrides: {
          root: {
            margin: '0 8px',
            borderRadius: 12,
            fontSize: '0.875rem',
            '.RaMenu-open & .MuiTypography-root': { whiteSpace: 'normal' },
            '&.RaMenuItemLink-active': {
              backgroundColor: colors.primaryTint,
              color: colors.primary,
              fontWeight: 600,
              '& .MuiSvgIcon-root': { color: colors.primary },
            },
          },
        },
      },
    },
  };
}
