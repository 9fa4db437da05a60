import {
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogContentText,
  DialogTitle,
} from '@mui/material';
import type { ReactNode } from 'react';
import { Form, useNotify, useRecordContext, useTranslate } from 'react-admin';
import type { FieldValues } from 'react-hook-form';
import { SubmitButton } from './SubmitButton';
import { useSubmission } from './useSubmission';

/** Keeps the enclosing record's fields out of the submitted values. */
const EMPTY_RECORD = {};

/** The texts are translation keys. */
export interface FormDialogProps<Result = unknown> {
  /** The text of the confirming button. */
  label: string;
  /** Defaults to `label`. */
  title?: string;
  /** Can interpolate the fields of the enclosing record. */
  description?: string;
  successMessage?: string | ((result: Result) => string);
  isDestructive?: boolean;
  defaultValues?: FieldValues;
  /** The inputs. Without any, the dialog is a confirmation. */
  children?: ReactNode;
  onSubmit(values: FieldValues): Promise<Result>;
  onClose(): void;
}

export function FormDialog<Result>({
  label,
  title = label,
  description,
  successMessage = 'console.done',
  isDestructive,
  defaultValues,
  children,
  onSubmit,
  onClose,
}: FormDialogProps<Result>): ReactNode {
  const translate = useTranslate();
  const notify = useNotify();
  const record = useRecordContext();
  const { submitForm, failureAlert } = useSubmission(async values => {
    const result = await onSubmit(values);
    notify(
      typeof successMessage === 'string'
        ? successMessage
        : successMessage(result),
      { type: 'success' },
    );
    onClose();
  });

  return (
    <Dialog
      open
      fullWidth
      maxWidth="xs"
      // A stray click must not discard typed text or open the enclosing row.
      onClose={(_event, reason) => reason === 'escapeKeyDown' && onClose()}
      onClick={event => event.stopPropagation()}
    >
      <Form
        record={EMPTY_RECORD}
        defaultValues={defaultValues}
        onSubmit={submitForm}
        disableInvalidFormNotification
      >
        <DialogTitle>{translate(title)}</DialogTitle>
        <DialogContent sx={{ pb: 0 }}>
          {description && (
            <DialogContentText sx={{ mb: 2 }}>
              {translate(description, record)}
            </DialogContentText>
          )}
          {failureAlert}
          {children}
        </DialogContent>
        <DialogActions sx={{ px: 3, pb: 2 }}>
          <Button onClick={onClose}>{translate('ra.action.cancel')}</Button>
          <SubmitButton color={isDestructive ? 'error' : 'primary'}>
            {translate(label)}
          </SubmitButton>
        </DialogActions>
      </Form>
    </Dialog>
  );
}
