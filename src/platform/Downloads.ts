export interface DownloadRequest {
  url: string;
  headers?: Record<string, string>;
  fileName: string;
  /** Stops the transfer and rejects its promise. */
  signal: AbortSignal;
  onProgress(receivedByteCount: number): void;
}

export interface DownloadedFile {
  /** Valid until the app restarts: iOS moves the app's container on an update. */
  uri: string;
  byteCount: number;
}

/** A private directory, which the system can empty when storage runs low. */
export interface Downloads {
  /** Rejects unless the status is 200. A failure can leave a partial file. */
  downloadFile(request: DownloadRequest): Promise<void>;
  findFile(fileName: string): Promise<DownloadedFile | null>;
  listFileNames(): Promise<string[]>;
  deleteFile(fileName: string): Promise<void>;
}

export interface Gallery {
  /** Copies the file at `uri` to the gallery. Needs the `media` permission. */
  saveVideo(uri: string): Promise<void>;
}
