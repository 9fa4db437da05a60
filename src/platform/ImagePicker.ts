export type PhotoSource = 'library' | 'camera';

export interface PickedPhoto {
  /** Displays the photo before it is uploaded. */
  uri: string;
  byteCount?: number;
  /** The photo as the platform's FormData accepts it. */
  formPart: Blob | { uri: string; name: string; type: string };
}

export interface ImagePicker {
  /**
   * Resolves to no photos when the user cancels. The `camera` source needs the
   * camera permission.
   */
  pickPhotos(source: PhotoSource, maxCount: number): Promise<PickedPhoto[]>;
}
