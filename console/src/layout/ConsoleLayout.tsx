import { Box, Chip } from '@mui/material';
import type { PropsWithChildren, ReactNode } from 'react';
import {
  AppBar,
  Layout,
  LoadingIndicator,
  LocalesMenuButton,
  TitlePortal,
  ToggleThemeButton,
} from 'react-admin';
import { useSession } from '../api/useSession';
import { BRAND } from '../brand';
import { AccountMenu } from './AccountMenu';
import { ConsoleMenu } from './ConsoleMenu';

/** A phone has no room for the preferences, and uses those of its system. */
const TOOLBAR = (
  <>
    <Box sx={{ display: { xs: 'none', sm: 'contents' } }}>
      <LocalesMenuButton />
      <ToggleThemeButton />
    </Box>
    <LoadingIndicator />
  </>
);

function ConsoleAppBar(): ReactNode {
  const complexName = useSession()?.complexName;
  return (
    <AppBar alwaysOn toolbar={TOOLBAR} userMenu={<AccountMenu />}>
      <Box
        component="img"
        src={BRAND.logoUrl}
        alt={BRAND.name}
        sx={{ height: 28, mr: 1.5 }}
      />
      <TitlePortal component="h1" sx={{ '& span': { display: 'inline' } }} />
      {complexName && (
        <Chip
          label={complexName}
          size="small"
          sx={{ mx: 1, display: { xs: 'none', md: 'flex' } }}
        />
      )}
    </AppBar>
  );
}

export function ConsoleLayout({ children }: PropsWithChildren): ReactNode {
  return (
    <Layout appBarAlwaysOn appBar={ConsoleAppBar} menu={ConsoleMenu}>
      {children}
    </Layout>
  );
}
