import { Box, Card, Stack, Typography } from '@mui/material';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslate } from 'react-admin';

interface SectionCardProps extends PropsWithChildren {
  /** A translation key. */
  title: string;
  actions?: ReactNode;
}

export function SectionCard({
  title,
  actions,
  children,
}: SectionCardProps): ReactNode {
  const heading = useTranslate()(title);
  return (
    <Card component="section" aria-label={heading} sx={{ p: 2.5 }}>
      <Stack
        direction="row"
        sx={{ alignItems: 'center', flexWrap: 'wrap', gap: 1, mb: 1.5 }}
      >
        <Typography variant="h6" component="h2" sx={{ flexGrow: 1 }}>
          {heading}
        </Typography>
        {actions}
      </Stack>
      {children}
    </Card>
  );
}

/** Lays react-admin's RecordFields out in as many columns as fit. */
export function DetailGrid({ children }: PropsWithChildren): ReactNode {
  return (
    <Box
      sx={{
        display: 'grid',
        gridTemplateColumns: 'repeat(auto-fill, minmax(200px, 1fr))',
        gap: 2,
        typography: 'body2',
        overflowWrap: 'anywhere',
      }}
    >
      {children}
    </Box>
  );
}
