import { MAX_PHOTO_BYTES, type Upload, uploadSchema } from '@domivo/domain';
import type { PickedPhoto } from '../../platform/ImagePicker';
import { api } from '../api';
import { createApiError } from '../apiError';

const UPLOAD_TIMEOUT_MS = 120_000;

interface UploadRequest {
  photo: PickedPhoto;
  /** `fraction` is from 0 to 1. */
  onProgress(fraction: number): void;
}

export const { useUploadPhotoMutation } = api.injectEndpoints({
  endpoints: build => ({
    uploadPhoto: build.mutation<Upload, UploadRequest>({
      async queryFn({ photo, onProgress }, { signal }, _options, baseQuery) {
        if ((photo.byteCount ?? 0) > MAX_PHOTO_BYTES) {
          return { error: createApiError('photo_too_large') };
        }
        const body = new FormData();
        body.append('file', photo.formPart as Blob);
        const { data, error } = await baseQuery({
          method: 'POST',
          url: '/uploads',
          body,
          signal,
          timeout: UPLOAD_TIMEOUT_MS,
          onUploadProgress: ({ progress = 0 }) => onProgress(progress),
          responseSchema: uploadSchema,
        });
        return error ? { error } : { data: data as Upload };
      },
    }),
  }),
});
