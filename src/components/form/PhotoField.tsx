import { MAX_PHOTO_COUNT } from '@domivo/domain';
import { type ReactNode, useEffect } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AddPhotoButtons } from '../photos/AddPhotoButtons';
import { PhotoGallery } from '../photos/PhotoGallery';
import { UploadRow } from '../photos/UploadRow';
import { usePhotoUploads } from '../photos/usePhotoUploads';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './FieldProps';
import { useFieldErrorMessage } from './useFieldErrorMessage';

interface PhotoFieldProps<Input extends FieldValues, Output> extends FieldProps<
  Input,
  Output
> {
  /**
   * Receives true while a chosen photo is uploading or has failed. Disable
   * submission meanwhile, or the form is sent without that photo.
   */
  onPendingChange(hasPendingPhotos: boolean): void;
}

/** The field's value is the URLs of the uploaded photos: `photoUrlsSchema`. */
export function PhotoField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  onPendingChange,
}: PhotoFieldProps<Input, Output>): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const urls: string[] = field.value;
  const errorMessage = useFieldErrorMessage(fieldState.error);
  const { uploads, addUploads, retryUpload, removeUpload } = usePhotoUploads(
    url => field.onChange([...urls, url]),
  );
  const freeSlotCount = MAX_PHOTO_COUNT - urls.length - uploads.length;
  const hasPendingPhotos = uploads.length > 0;

  useEffect(() => {
    onPendingChange(hasPendingPhotos);
  }, [hasPendingPhotos, onPendingChange]);

  return (
    <FieldFrame
      label={label}
      hint={t('photos.hint', { maxCount: MAX_PHOTO_COUNT })}
      errorMessage={errorMessage}
    >
      <PhotoGallery
        urls={urls}
        onRemove={removedUrl =>
          field.onChange(urls.filter(url => url !== removedUrl))
        }
      />
      {uploads.map(upload => (
        <UploadRow
          key={upload.photo.uri}
          upload={upload}
          onRetry={() => retryUpload(upload.photo)}
          onRemove={() => removeUpload(upload.photo)}
        />
      ))}
      {freeSlotCount > 0 && (
        <AddPhotoButtons maxCount={freeSlotCount} onPick={addUploads} />
      )}
    </FieldFrame>
  );
}
