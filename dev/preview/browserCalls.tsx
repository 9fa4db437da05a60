import { type CSSProperties, type ReactNode, useEffect, useRef } from 'react';
import type { CallAudio } from '../../src/platform/CallAudio';
import type { StreamViewProps, WebRtc } from '../../src/platform/WebRtc';

const CHIME_FREQUENCIES_HZ = [659, 523];
const CHIME_INTERVAL_MS = 2_500;
const VIDEO_STYLE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
};

function StreamView({ stream, objectFit }: StreamViewProps): ReactNode {
  const videoRef = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (videoRef.current) {
      videoRef.current.srcObject = stream as MediaStream;
    }
  }, [stream]);
  return (
    <video
      ref={videoRef}
      aria-hidden
      autoPlay
      playsInline
      style={{ ...VIDEO_STYLE, objectFit }}
    />
  );
}

export const webRtc: WebRtc = {
  createPeerConnection: iceServers => new RTCPeerConnection({ iceServers }),
  createStream: () => new MediaStream(),
  openMicrophone: () => navigator.mediaDevices.getUserMedia({ audio: true }),
  closeMicrophone: (stream: MediaStream) =>
    stream.getTracks().forEach(track => track.stop()),
  StreamView,
};

function playChime(context: AudioContext): void {
  CHIME_FREQUENCIES_HZ.forEach((frequency, index) => {
    const startTime = context.currentTime + index / 2;
    const oscillator = new OscillatorNode(context, { frequency });
    const envelope = new GainNode(context);
    envelope.gain
      .setValueAtTime(0.2, startTime)
      .exponentialRampToValueAtTime(0.001, startTime + 1);
    oscillator.connect(envelope).connect(context.destination);
    oscillator.start(startTime);
    oscillator.stop(startTime + 1);
  });
}

/** A browser has one audio route, so the voice session changes nothing. */
export const callAudio: CallAudio = {
  startRingtone() {
    const context = new AudioContext();
    const timer = setInterval(playChime, CHIME_INTERVAL_MS, context);
    playChime(context);
    return () => {
      clearInterval(timer);
      void context.close();
    };
  },
  startVoiceSession: () => () => {},
  setSpeakerOn() {},
};
