import {
  type CSSProperties,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useRef,
} from 'react';
import type { BarcodeScannerProps } from '../../src/platform/BarcodeScanner';
import { useQrScanLoop } from '../../src/platform/useQrScanLoop';

const VIDEO_STYLE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

/** Scans the computer's webcam with the decoder that Android uses. */
export function BrowserBarcodeScanner({
  onScan,
  onError,
}: BarcodeScannerProps): ReactNode {
  const videoRef = useRef<HTMLVideoElement>(null);
  const handleError = useEffectEvent(onError);

  useEffect(() => {
    const streamPromise = navigator.mediaDevices
      .getUserMedia({ video: { facingMode: 'environment' } })
      .catch(() => handleError());
    void streamPromise.then(stream => {
      if (stream && videoRef.current) {
        videoRef.current.srcObject = stream;
      }
    });
    return () => {
      void streamPromise.then(stream =>
        stream?.getTracks().forEach(track => track.stop()),
      );
    };
  }, []);

  useQrScanLoop(async () => {
    const video = videoRef.current;
    if (!video?.videoWidth) {
      return undefined;
    }
    const { videoWidth, videoHeight } = video;
    const context = new OffscreenCanvas(videoWidth, videoHeight).getContext(
      '2d',
    );
    context?.drawImage(video, 0, 0);
    return context?.getImageData(0, 0, videoWidth, videoHeight);
  }, onScan);

  return (
    <video ref={videoRef} autoPlay muted playsInline style={VIDEO_STYLE} />
  );
}
