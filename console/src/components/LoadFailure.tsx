import { Alert, Button } from '@mui/material';
import type { ReactNode } from 'react';
import { useTranslate } from 'react-admin';

interface LoadFailureProps {
  /** Its message is a translation key. Without it, nothing is rendered. */
  error?: Error | null;
  refetch(): unknown;
}

/** Explains a failed query, and offers to repeat it. */
export function LoadFailure({ error, refetch }: LoadFailureProps): ReactNode {
  const translate = useTranslate();
  const retryButton = (
    <Button color="inherit" size="small" onClick={() => refetch()}>
      {translate('console.retry')}
    </Button>
  );

  return (
    error && (
      <Alert severity="error" action={retryButton}>
        {translate(error.message)}
      </Alert>
    )
  );
}
