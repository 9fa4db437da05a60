import type { ComponentType } from 'react';

export interface BarcodeScannerProps {
  /** Called repeatedly while a code is in view. */
  onScan(text: string): void;
  /** The device has no usable camera. */
  onError(): void;
}

/** A viewfinder that fills its parent. Needs the `camera` permission. */
export type BarcodeScanner = ComponentType<BarcodeScannerProps>;
