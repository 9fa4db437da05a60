import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../AppText';
import { Button, type ButtonVariant } from '../Button';
import { Grid } from '../Grid';
import { Dialog } from './Dialog';

interface ConfirmButtonProps {
  label: string;
  variant?: ButtonVariant;
  isSmall?: boolean;
  isLoading?: boolean;
  dialog: { title: string; message: string; confirmLabel: string };
  onConfirm(): void;
}

/** A button for a destructive action, which asks in a dialog first. */
export function ConfirmButton({
  dialog,
  onConfirm,
  variant = 'destructive',
  ...buttonProps
}: ConfirmButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const closeDialog = (): void => setIsDialogVisible(false);

  return (
    <>
      <Button
        {...buttonProps}
        variant={variant}
        onPress={() => setIsDialogVisible(true)}
      />
      <Dialog
        isVisible={isDialogVisible}
        title={dialog.title}
        onClose={closeDialog}
      >
        <AppText variant="subtitle" color="muted">
          {dialog.message}
        </AppText>
        <Grid columnCount={2} gap="md">
          <Button
            label={t('common.cancel')}
            variant="secondary"
            onPress={closeDialog}
          />
          <Button
            label={dialog.confirmLabel}
            variant="destructive"
            onPress={() => {
              closeDialog();
              onConfirm();
            }}
          />
        </Grid>
      </Dialog>
    </>
  );
}
