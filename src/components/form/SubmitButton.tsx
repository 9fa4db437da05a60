import type { ReactNode } from 'react';
import { Button } from '../Button';
import { ErrorNotice } from '../ErrorNotice';

interface SubmitButtonProps {
  /** The result of useDraftForm. */
  form: { isSubmitting: boolean; submitError: unknown };
  label: string;
  isDisabled?: boolean;
  onPress(): void;
}

/** A form's main button and its last failure, for the footer of a Screen. */
export function SubmitButton({
  form,
  ...buttonProps
}: SubmitButtonProps): ReactNode {
  return (
    <>
      <ErrorNotice error={form.submitError} />
      <Button {...buttonProps} isLoading={form.isSubmitting} />
    </>
  );
}
