export interface SharedFile {
  /** A URI that `Downloads.findFile` returned. */
  uri: string;
  fileName: string;
  mimeType: string;
}

/** The system's share sheet. Closing it without sharing is not an error. */
export interface Share {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
}
