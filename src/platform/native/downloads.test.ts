import RNFS from 'react-native-fs';
import { createDownloads } from './downloads';

jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  mkdir: jest.fn(),
  downloadFile: jest.fn(),
  stopDownload: jest.fn(),
}));

/** `runTransfer` stands for the native job: it gets the library's options. */
function startDownload(runTransfer, signal = new AbortController().signal) {
  const onProgress = jest.fn();
  RNFS.downloadFile.mockImplementation(options => ({
    jobId: 7,
    promise: Promise.resolve(options).then(runTransfer),
  }));
  const result = createDownloads().downloadFile({
    url: 'https://api.example/clip',
    fileName: 'clip.mp4',
    signal,
    onProgress,
  });
  return { result, onProgress };
}

it('writes to the cache directory and reports progress', async () => {
  const { result, onProgress } = startDownload(({ progress }) => {
    progress({ bytesWritten: 40 });
    return { statusCode: 200 };
  });
  await result;

  expect(onProgress).toHaveBeenCalledWith(40);
  expect(RNFS.downloadFile.mock.lastCall[0].toFile).toBe(
    '/cache/downloads/clip.mp4',
  );
});

it('rejects an error status, for which the library resolves', async () => {
  const { result } = startDownload(() => ({ statusCode: 403 }));

  await expect(result).rejects.toThrow('statusCode=403');
});

it('rejects an interrupted transfer whose promise never settles', async () => {
  const { result } = startDownload(
    ({ resumable }) => new Promise(() => resumable()),
  );

  await expect(result).rejects.toThrow('interrupted');
});

it('stops the native job on abort', async () => {
  const controller = new AbortController();
  const { result } = startDownload(
    () => new Promise(() => controller.abort()),
    controller.signal,
  );

  await expect(result).rejects.toThrow('interrupted');
  expect(RNFS.stopDownload).toHaveBeenCalledWith(7);
});
