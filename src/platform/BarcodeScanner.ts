import type { ComponentType } from 'react';

export interface BarcodeScannerProps {
  /** Called repeatedly while a code is in view. */
  onScan(text: string): void;
  /** The camera has failed to start or has stopped. */
  onError(): void;
}

/** A viewfinder that fills its parent. Needs the `camera` permission. */
export type BarcodeScanner = ComponentType<BarcodeScannerProps>;
