import RNFS from 'react-native-fs';
import type { DownloadRequest, Downloads } from '../Downloads';

/** Excluded from backups, and readable by react-native-share's file provider. */
const DOWNLOAD_DIRECTORY = `${RNFS.CachesDirectoryPath}/downloads`;
const PROGRESS_INTERVAL_MS = 250;

function getFilePath(fileName: string): string {
  return `${DOWNLOAD_DIRECTORY}/${fileName}`;
}

async function downloadFile({
  url,
  headers,
  fileName,
  signal,
  onProgress,
}: DownloadRequest): Promise<void> {
  await RNFS.mkdir(DOWNLOAD_DIRECTORY);
  const { statusCode } = await new Promise<RNFS.DownloadResult>(
    (resolve, reject) => {
      const rejectAsInterrupted = (): void =>
        reject(new Error(`download of fileName=${fileName} was interrupted`));
      if (signal.aborted) {
        rejectAsInterrupted();
        return;
      }
      const { jobId, promise } = RNFS.downloadFile({
        fromUrl: url,
        headers,
        toFile: getFilePath(fileName),
        progressInterval: PROGRESS_INTERVAL_MS,
        // iOS reports progress only when `begin` is set.
        begin: () => onProgress(0),
        progress: ({ bytesWritten }) => onProgress(bytesWritten),
        // On iOS `promise` never settles for a transfer that could be resumed.
        resumable: rejectAsInterrupted,
      });
      promise.then(resolve, reject);
      signal.addEventListener('abort', () => {
        RNFS.stopDownload(jobId);
        rejectAsInterrupted();
      });
    },
  );
  if (statusCode !== 200) {
    throw new Error(
      `download of fileName=${fileName} returned statusCode=${statusCode}`,
    );
  }
}

export function createDownloads(): Downloads {
  return {
    downloadFile,
    async findFile(fileName) {
      const filePath = getFilePath(fileName);
      if (!(await RNFS.exists(filePath))) {
        return null;
      }
      const { size } = await RNFS.stat(filePath);
      return { uri: `file://${filePath}`, byteCount: Number(size) };
    },
    async listFileNames() {
      await RNFS.mkdir(DOWNLOAD_DIRECTORY);
      return RNFS.readdir(DOWNLOAD_DIRECTORY);
    },
    deleteFile: fileName => RNFS.unlink(getFilePath(fileName)),
  };
}
