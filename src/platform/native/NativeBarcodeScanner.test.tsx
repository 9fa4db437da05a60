import { act, render, screen } from '@testing-library/react-native';
import encodeQR from 'qr';
import { Platform } from 'react-native';
import { SCAN_FRAME_SIZE } from '../useQrScanLoop';
import { NativeBarcodeScanner } from './NativeBarcodeScanner';

jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  isScannedCode: object => 'value' in object,
  useCameraDevice: position => ({ position }),
  useObjectOutput: options => options,
}));

const LABEL = 'DM-4471-0093';

/** Returns an RGBA frame that the QR code of `text` fills. */
function drawQrCode(text) {
  const modules = encodeQR(text, 'raw', { border: 4 });
  const toModule = pixel =>
    Math.floor((pixel * modules.length) / SCAN_FRAME_SIZE);
  const pixels = new Uint8Array(4 * SCAN_FRAME_SIZE ** 2).fill(255);
  for (let y = 0; y < SCAN_FRAME_SIZE; y += 1) {
    for (let x = 0; x < SCAN_FRAME_SIZE; x += 1) {
      if (modules[toModule(y)][toModule(x)]) {
        const offset = 4 * (y * SCAN_FRAME_SIZE + x);
        pixels.fill(0, offset, offset + 3);
      }
    }
  }
  return {
    width: SCAN_FRAME_SIZE,
    height: SCAN_FRAME_SIZE,
    buffer: pixels.buffer,
  };
}

it('reports the codes that iOS decodes, and a failure of the camera', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const [onScan, onError] = [jest.fn(), jest.fn()];
  render(<NativeBarcodeScanner onScan={onScan} onError={onError} />);
  const camera = screen.root.props;

  camera.outputs[0].onObjectsScanned([]);
  camera.outputs[0].onObjectsScanned([{ type: 'face' }, { value: LABEL }]);
  camera.onError(new Error('camera-in-use'));

  expect(camera.device).toEqual({ position: 'back' });
  expect(onScan.mock.calls).toEqual([[LABEL]]);
  expect(onError).toHaveBeenCalledTimes(1);
});

it('decodes the centre of a snapshot on Android, once the camera has started', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.useFakeTimers();
  const image = {
    width: 800,
    height: 600,
    cropAsync: jest.fn(async () => image),
    resizeAsync: async () => image,
    toRawPixelDataAsync: async () => drawQrCode(LABEL),
  };
  const takeSnapshot = jest
    .fn(async () => image)
    .mockRejectedValueOnce(new Error('preview is not ready'));
  const onScan = jest.fn();
  render(<NativeBarcodeScanner onScan={onScan} />, {
    createNodeMock: () => ({ takeSnapshot }),
  });

  await act(() => jest.advanceTimersByTimeAsync(700));

  expect(image.cropAsync.mock.calls).toEqual([[100, 0, 700, 600]]);
  expect(onScan.mock.calls).toEqual([[LABEL]]);
});
