import { Button } from '@mui/material';
import { type ReactNode, useState } from 'react';
import {
  useRecordContext,
  useRefresh,
  useResourceContext,
  useTranslate,
} from 'react-admin';
import type { FieldValues } from 'react-hook-form';
import { sendRequest } from '../api/sendRequest';
import { FormDialog, type FormDialogProps } from './FormDialog';

type ActionTarget =
  /** Posts to /staff/RESOURCE/ID/`action` for the enclosing record. */
  | { action: string; path?: never }
  /** Posts to /staff/`path`. */
  | { path: string; action?: never };

type ActionButtonProps<Result> = ActionTarget &
  Omit<FormDialogProps<Result>, 'onSubmit' | 'onClose'> & {
    icon?: ReactNode;
    /** Marks the page's main action. */
    isPrimary?: boolean;
    /** Maps the form's values to the body, which can be FormData or a File. */
    createBody?(values: FieldValues): object;
    onSuccess?(result: Result): void;
  };

/** Opens a dialog, posts the values of its inputs and reloads the page's data. */
export function ActionButton<Result>({
  action,
  path,
  icon,
  isPrimary,
  createBody,
  onSuccess,
  ...dialogProps
}: ActionButtonProps<Result>): ReactNode {
  const translate = useTranslate();
  const refreshData = useRefresh();
  const resource = useResourceContext();
  const record = useRecordContext();
  const [isOpen, setIsOpen] = useState(false);

  async function sendAction(values: FieldValues): Promise<Result> {
    try {
      const result = await sendRequest<Result>(
        'POST',
        path ?? `${resource}/${record?.id}/${action}`,
        createBody?.(values) ?? values,
      );
      onSuccess?.(result);
      return result;
    } finally {
      // A refusal often means that someone else has changed the record.
      refreshData();
    }
  }

  return (
    <>
      <Button
        variant={isPrimary ? 'contained' : 'outlined'}
        color={dialogProps.isDestructive ? 'error' : 'primary'}
        startIcon={icon}
        sx={{ whiteSpace: 'nowrap' }}
        onClick={event => {
          event.stopPropagation();
          setIsOpen(true);
        }}
      >
        {translate(dialogProps.label)}
      </Button>
      {isOpen && (
        <FormDialog
          {...dialogProps}
          onSubmit={sendAction}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
