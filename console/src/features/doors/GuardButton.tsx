import type { PassEntryResult } from '@domivo/domain';
import { Button } from '@mui/material';
import { type ReactNode, useState } from 'react';
import { useNotify, useRefresh } from 'react-admin';
import { sendRequest } from '../../api/sendRequest';

interface GuardButtonProps {
  text: string;
  /** The action under /staff. */
  path: string;
  body?: object;
  isPrimary?: boolean;
}

const RESULT_SEVERITIES = {
  recorded: 'success',
  opened: 'success',
  failed: 'error',
  unconfirmed: 'warning',
} as const;

/** Acts on one click, because a car is waiting, and reports the barrier's result. */
export function GuardButton({
  text,
  path,
  body = {},
  isPrimary,
}: GuardButtonProps): ReactNode {
  const notify = useNotify();
  const refreshData = useRefresh();
  const [isPending, setIsPending] = useState(false);

  async function sendAction(): Promise<void> {
    setIsPending(true);
    try {
      const { result = 'recorded' } = await sendRequest<PassEntryResult>(
        'POST',
        path,
        body,
      );
      notify(`doors.results.${result}`, { type: RESULT_SEVERITIES[result] });
    } catch (error) {
      notify((error as Error).message, { type: 'error' });
    }
    setIsPending(false);
    refreshData();
  }

  return (
    <Button
      size="small"
      variant={isPrimary ? 'contained' : 'outlined'}
      loading={isPending}
      onClick={sendAction}
    >
      {text}
    </Button>
  );
}
