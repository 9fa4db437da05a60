import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { createImagePicker } from './imagePicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const { pickPhotos } = createImagePicker();

it('asks the library for converted photos, and returns form parts', async () => {
  const uri = 'file:///cache/photo.jpg';
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri, fileSize: 900, type: 'image/jpeg' }],
  });

  expect(await pickPhotos('library', 2)).toEqual([
    {
      uri,
      byteCount: 900,
      formPart: { uri, name: 'photo', type: 'image/jpeg' },
    },
  ]);
  expect(launchImageLibrary.mock.lastCall[0]).toMatchObject({
    selectionLimit: 2,
    assetRepresentationMode: 'compatible',
  });
});

it('distinguishes a cancellation from a failure', async () => {
  launchCamera.mockResolvedValue({ didCancel: true });
  expect(await pickPhotos('camera', 1)).toEqual([]);

  launchCamera.mockResolvedValue({ errorCode: 'camera_unavailable' });
  await expect(pickPhotos('camera', 1)).rejects.toThrow('camera_unavailable');
});
