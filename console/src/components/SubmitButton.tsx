import { Button, type ButtonProps } from '@mui/material';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';

/** Submits the enclosing form, and is disabled until the request ends. */
export function SubmitButton(props: ButtonProps): ReactNode {
  const { isSubmitting } = useFormState();
  return (
    <Button
      type="submit"
      variant="contained"
      loading={isSubmitting}
      {...props}
    />
  );
}
