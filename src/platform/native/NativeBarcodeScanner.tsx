// VisionCamera's own scanner package embeds ML Kit, which reports to Google.
// iOS decodes with AVFoundation instead, and Android in JavaScript.
import { type ComponentProps, type ReactNode, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import {
  Camera,
  type CameraRef,
  isScannedCode,
  type ScannedObjectType,
  useCameraDevice,
  useObjectOutput,
} from 'react-native-vision-camera';
import type { BarcodeScannerProps } from '../BarcodeScanner';
import {
  SCAN_FRAME_SIZE,
  type ScanFrame,
  useQrScanLoop,
} from '../useQrScanLoop';

const CODE_TYPES: ScannedObjectType[] = ['qr'];

function IosScanner({ onScan, onError }: BarcodeScannerProps): ReactNode {
  const output = useObjectOutput({
    types: CODE_TYPES,
    onObjectsScanned(objects) {
      const text = objects.find(isScannedCode)?.value;
      if (text) {
        onScan(text);
      }
    },
  });
  return <BackCamera outputs={[output]} onError={onError} />;
}

/** Returns the centre square of the viewfinder. */
async function captureFrame(camera: CameraRef): Promise<ScanFrame> {
  const snapshot = await camera.takeSnapshot();
  const size = Math.min(snapshot.width, snapshot.height);
  const left = Math.floor((snapshot.width - size) / 2);
  const top = Math.floor((snapshot.height - size) / 2);
  const square = await snapshot.cropAsync(left, top, left + size, top + size);
  const image = await square.resizeAsync(SCAN_FRAME_SIZE, SCAN_FRAME_SIZE);
  const { width, height, buffer } = await image.toRawPixelDataAsync();
  return { width, height, data: new Uint8Array(buffer) };
}

function AndroidScanner({ onScan, onError }: BarcodeScannerProps): ReactNode {
  const cameraRef = useRef<CameraRef>(null);
  useQrScanLoop(
    async () =>
      cameraRef.current ? captureFrame(cameraRef.current) : undefined,
    onScan,
  );
  return <BackCamera ref={cameraRef} onError={onError} />;
}

function BackCamera(
  cameraProps: Pick<
    ComponentProps<typeof Camera>,
    'ref' | 'outputs' | 'onError'
  >,
): ReactNode {
  const device = useCameraDevice('back');
  return (
    device && (
      <Camera
        {...cameraProps}
        isActive
        device={device}
        style={StyleSheet.absoluteFill}
      />
    )
  );
}

export function NativeBarcodeScanner(props: BarcodeScannerProps): ReactNode {
  const Scanner = Platform.OS === 'ios' ? IosScanner : AndroidScanner;
  return <Scanner {...props} />;
}
