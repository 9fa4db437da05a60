import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import type { ApiErrorCode } from '../../services/apiError';
import { RADIUS } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ErrorNotice } from '../ErrorNotice';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { ProgressBar } from '../ProgressBar';
import type { PendingUpload } from './usePhotoUploads';

/** Sending the same file again cannot succeed after these errors. */
const PERMANENT_ERROR_CODES: ApiErrorCode[] = [
  'photo_too_large',
  'photo_resolution_too_high',
  'photo_unsupported',
];

interface UploadRowProps {
  upload: PendingUpload;
  onRetry(): void;
  onRemove(): void;
}

export function UploadRow({
  upload: { photo, progress, error },
  onRetry,
  onRemove,
}: UploadRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const percent = Math.round(progress * 100);

  const canRetry = error && !PERMANENT_ERROR_CODES.includes(error.code);

  return (
    <Column gap="sm">
      <Row>
        <Image
          aria-hidden
          source={{ uri: photo.uri }}
          style={[styles.preview, { backgroundColor: colors.mutedTint }]}
        />
        <Column isFlexible gap="sm">
          {canRetry ? (
            <Button
              isSmall
              variant="secondary"
              label={t('common.retry')}
              onPress={onRetry}
            />
          ) : (
            <AppText color="muted">
              {error ? t('photos.refused') : t('photos.uploading', { percent })}
            </AppText>
          )}
          {!error && <ProgressBar fraction={progress} />}
        </Column>
        <IconButton
          icon="close"
          label={t('photos.discard')}
          onPress={onRemove}
        />
      </Row>
      <ErrorNotice error={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  preview: { width: 52, height: 52, borderRadius: RADIUS.sm },
});
