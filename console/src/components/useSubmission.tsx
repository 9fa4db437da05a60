import { Alert } from '@mui/material';
import { type ReactNode, useState } from 'react';
import { HttpError, useTranslate } from 'react-admin';
import type { FieldValues } from 'react-hook-form';

interface Submission {
  /** A form's `onSubmit`, which resolves to the server's field errors. */
  submitForm(values: FieldValues): Promise<object | undefined>;
  /** Describes a failure that belongs to no field. */
  failureAlert: ReactNode;
}

export function useSubmission(
  sendValues: (values: FieldValues) => Promise<unknown>,
): Submission {
  const translate = useTranslate();
  const [failureKey, setFailureKey] = useState<string>();

  return {
    async submitForm(values) {
      setFailureKey(undefined);
      try {
        await sendValues(values);
      } catch (error) {
        if (!(error instanceof HttpError)) {
          throw error;
        }
        return error.body?.errors ?? setFailureKey(error.message);
      }
    },
    failureAlert: failureKey && (
      <Alert severity="error" sx={{ mb: 2, textAlign: 'start' }}>
        {translate(failureKey, { _: translate('errors.validation_failed') })}
      </Alert>
    ),
  };
}
