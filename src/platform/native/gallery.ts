import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import type { Gallery } from '../Downloads';

export function createGallery(): Gallery {
  return {
    async saveVideo(uri) {
      await CameraRoll.saveAsset(uri, { type: 'video' });
    },
  };
}
