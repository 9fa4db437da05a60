import type { ImagePicker } from '../../src/platform/ImagePicker';

export const browserImagePicker: ImagePicker = {
  pickPhotos: (source, maxCount) =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = 'image/*';
      input.multiple = maxCount > 1;
      if (source === 'camera') {
        input.capture = 'environment';
      }
      input.addEventListener('cancel', () => resolve([]));
      input.addEventListener('change', () =>
        resolve(
          Array.from(input.files ?? [], file => ({
            uri: URL.createObjectURL(file),
            byteCount: file.size,
            formPart: file,
          })),
        ),
      );
      input.click();
    }),
};
