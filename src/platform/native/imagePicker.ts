import { MAX_PHOTO_SIDE_PIXELS } from '@domivo/domain';
import {
  launchCamera,
  launchImageLibrary,
  type OptionsCommon,
} from 'react-native-image-picker';
import type { ImagePicker } from '../ImagePicker';

const PHOTO_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: MAX_PHOTO_SIDE_PIXELS,
  maxHeight: MAX_PHOTO_SIDE_PIXELS,
  quality: 0.9,
  // Converts HEIC to JPEG.
  assetRepresentationMode: 'compatible',
};

export function createImagePicker(): ImagePicker {
  return {
    async pickPhotos(source, maxCount) {
      const { assets = [], errorCode } = await (source === 'camera'
        ? launchCamera(PHOTO_OPTIONS)
        : launchImageLibrary({ ...PHOTO_OPTIONS, selectionLimit: maxCount }));
      if (errorCode) {
        throw new Error(`source=${source} failed with errorCode=${errorCode}`);
      }
      return assets.flatMap(({ uri, fileSize, type = 'image/jpeg' }) =>
        uri
          ? { uri, byteCount: fileSize, formPart: { uri, name: 'photo', type } }
          : [],
      );
    },
  };
}
