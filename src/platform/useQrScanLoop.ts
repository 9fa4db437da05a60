import decodeQR from 'qr/decode.js';
import { useEffect, useEffectEvent } from 'react';

/** Decoding blocks the JavaScript thread in proportion to the frame's area. */
export const SCAN_FRAME_SIZE = 480;
const SCAN_DELAY_MS = 300;

/** Four bytes per pixel, with alpha last. */
export interface ScanFrame {
  width: number;
  height: number;
  data: Uint8Array | Uint8ClampedArray;
}

/** Decodes the frames of `captureFrame`, one at a time, while mounted. */
export function useQrScanLoop(
  captureFrame: () => Promise<ScanFrame | undefined>,
  onScan: (text: string) => void,
): void {
  const handleScan = useEffectEvent(onScan);
  const decodeFrame = useEffectEvent(async () => {
    const frame = await captureFrame();
    // Labels are ASCII, so the decoder needs no global TextDecoder.
    return (
      frame &&
      decodeQR(frame, { textDecoder: bytes => String.fromCharCode(...bytes) })
    );
  });

  useEffect(() => {
    let isMounted = true;
    let timer = setTimeout(scanFrame, SCAN_DELAY_MS);

    async function scanFrame(): Promise<void> {
      // A camera that is still starting and a frame without a code both throw.
      const text = await decodeFrame().catch(() => undefined);
      if (isMounted) {
        timer = setTimeout(scanFrame, SCAN_DELAY_MS);
        if (text) {
          handleScan(text);
        }
      }
    }

    return () => {
      isMounted = false;
      clearTimeout(timer);
    };
  }, []);
}
