import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { createGallery } from './gallery';

jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: { saveAsset: jest.fn() },
}));

const URI = 'file:///clip.mp4';

it('saves the file as a video', async () => {
  await createGallery().saveVideo(URI);

  expect(CameraRoll.saveAsset).toHaveBeenCalledWith(URI, { type: 'video' });
});

it('rejects when the gallery refuses the file', async () => {
  CameraRoll.saveAsset.mockRejectedValueOnce(new Error('E_UNABLE_TO_SAVE'));

  await expect(createGallery().saveVideo(URI)).rejects.toThrow(
    'E_UNABLE_TO_SAVE',
  );
});
