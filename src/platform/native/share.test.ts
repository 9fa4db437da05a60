import NativeShare from 'react-native-share';
import { createShare } from './share';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

const FILE = {
  uri: 'file:///clip.mp4',
  fileName: 'clip.mp4',
  mimeType: 'video/mp4',
};

describe.each([
  ['shareText', 'Code 123', { message: 'Code 123' }],
  ['shareFile', FILE, { url: FILE.uri, type: FILE.mimeType }],
])('%s', (methodName, content, expectedOptions) => {
  it('opens the sheet, and does not treat a cancellation as an error', async () => {
    await createShare()[methodName](content);

    expect(NativeShare.open).toHaveBeenLastCalledWith({
      ...expectedOptions,
      failOnCancel: false,
    });
  });

  it('rejects when the sheet fails', async () => {
    NativeShare.open.mockRejectedValueOnce(new Error('not_available'));

    await expect(createShare()[methodName](content)).rejects.toThrow(
      'not_available',
    );
  });
});
