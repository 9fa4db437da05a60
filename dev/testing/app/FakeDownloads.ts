import type {
  DownloadRequest,
  Downloads,
} from '../../../src/platform/Downloads';

/** Transfers stay open until the test completes or fails them. */
export class FakeDownloads implements Downloads {
  /** Byte counts by file name. */
  files = new Map<string, number>();
  transfers: (DownloadRequest & { complete(byteCount: number): void })[] = [];

  downloadFile = (request: DownloadRequest) =>
    new Promise<void>((resolve, reject) => {
      this.files.set(request.fileName, 0);
      request.signal.addEventListener('abort', () =>
        reject(new Error('aborted')),
      );
      this.transfers.push({
        ...request,
        complete: byteCount => {
          this.files.set(request.fileName, byteCount);
          resolve();
        },
      });
    });

  findFile = async (fileName: string) => {
    const byteCount = this.files.get(fileName);
    return byteCount === undefined
      ? null
      : { uri: `file:///downloads/${fileName}`, byteCount };
  };

  listFileNames = async () => [...this.files.keys()];

  deleteFile = async (fileName: string) => {
    this.files.delete(fileName);
  };
}
