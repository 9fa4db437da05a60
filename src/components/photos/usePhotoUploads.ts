import { useEffect, useEffectEvent, useState } from 'react';
import type { PickedPhoto } from '../../platform/ImagePicker';
import { type ApiError, toApiError } from '../../services/apiError';
import { useUploadPhotoMutation } from '../../services/endpoints/uploadsApi';

export interface PendingUpload {
  photo: PickedPhoto;
  /** From 0 to 1. */
  progress: number;
  error?: ApiError;
}

interface PhotoUploads {
  /** Waiting, running and failed uploads. */
  uploads: PendingUpload[];
  addUploads(photos: PickedPhoto[]): void;
  retryUpload(photo: PickedPhoto): void;
  removeUpload(photo: PickedPhoto): void;
}

/** Uploads photos one at a time, and passes the URL of each to `onUploaded`. */
export function usePhotoUploads(
  onUploaded: (url: string) => void,
): PhotoUploads {
  const [uploadPhoto] = useUploadPhotoMutation();
  const [uploads, setUploads] = useState<PendingUpload[]>([]);

  function replaceUpload(nextUpload: PendingUpload): void {
    setUploads(current =>
      current.map(upload =>
        upload.photo === nextUpload.photo ? nextUpload : upload,
      ),
    );
  }

  function removeUpload(photo: PickedPhoto): void {
    setUploads(current => current.filter(upload => upload.photo !== photo));
  }

  const completeUpload = useEffectEvent((photo: PickedPhoto, url: string) => {
    onUploaded(url);
    removeUpload(photo);
  });

  const activePhoto = uploads.find(({ error }) => !error)?.photo;
  useEffect(() => {
    if (!activePhoto) {
      return undefined;
    }
    let isAborted = false;
    const request = uploadPhoto({
      photo: activePhoto,
      onProgress: progress =>
        !isAborted && replaceUpload({ photo: activePhoto, progress }),
    });
    void request.then(({ data, error }) => {
      if (isAborted) {
        return;
      }
      if (data) {
        completeUpload(activePhoto, data.url);
      } else {
        replaceUpload({
          photo: activePhoto,
          progress: 0,
          error: toApiError(error),
        });
      }
    });
    return () => {
      isAborted = true;
      request.abort();
    };
  }, [activePhoto, uploadPhoto]);

  return {
    uploads,
    addUploads: photos =>
      setUploads(current => [
        ...current,
        ...photos.map(photo => ({ photo, progress: 0 })),
      ]),
    retryUpload: photo => replaceUpload({ photo, progress: 0 }),
    removeUpload,
  };
}
