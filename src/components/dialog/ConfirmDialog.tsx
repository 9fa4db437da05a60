import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../AppText';
import { Button, type ButtonVariant } from '../Button';
import { Grid } from '../Grid';
import { Dialog, type DialogProps } from './Dialog';

interface ConfirmDialogProps extends DialogProps {
  message: string;
  confirmLabel: string;
  /** Replaces "Cancel" where the confirmed action is itself a cancellation. */
  dismissLabel?: string;
  confirmVariant?: ButtonVariant;
  /** Called after `onClose`. */
  onConfirm(): void;
}

export function ConfirmDialog({
  message,
  confirmLabel,
  dismissLabel,
  confirmVariant = 'destructive',
  onConfirm,
  ...dialogProps
}: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog {...dialogProps}>
      <AppText variant="subtitle" color="muted">
        {message}
      </AppText>
      <Grid columnCount={2} gap="md">
        <Button
          label={dismissLabel ?? t('common.cancel')}
          variant="secondary"
          onPress={dialogProps.onClose}
        />
        <Button
          label={confirmLabel}
          variant={confirmVariant}
          onPress={() => {
            dialogProps.onClose();
            onConfirm();
          }}
        />
      </Grid>
    </Dialog>
  );
}
