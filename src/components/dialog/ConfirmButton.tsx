import { type ReactNode, useState } from 'react';
import { Button, type ButtonVariant } from '../Button';
import { ConfirmDialog } from './ConfirmDialog';

interface ConfirmButtonProps {
  label: string;
  variant?: ButtonVariant;
  isSmall?: boolean;
  isLoading?: boolean;
  dialog: {
    title: string;
    message: string;
    confirmLabel: string;
    dismissLabel?: string;
  };
  onConfirm(): void;
}

/** A button for a destructive action, which asks in a dialog first. */
export function ConfirmButton({
  dialog,
  onConfirm,
  variant = 'destructive',
  ...buttonProps
}: ConfirmButtonProps): ReactNode {
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  return (
    <>
      <Button
        {...buttonProps}
        variant={variant}
        onPress={() => setIsDialogVisible(true)}
      />
      <ConfirmDialog
        {...dialog}
        isVisible={isDialogVisible}
        onConfirm={onConfirm}
        onClose={() => setIsDialogVisible(false)}
      />
    </>
  );
}
