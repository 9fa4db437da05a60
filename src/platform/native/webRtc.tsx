import { StyleSheet } from 'react-native';
import {
  mediaDevices,
  MediaStream,
  RTCPeerConnection,
  RTCView,
} from 'react-native-webrtc';
import type { WebRtc } from '../WebRtc';

export function createWebRtc(): WebRtc {
  return {
    createPeerConnection: iceServers => new RTCPeerConnection({ iceServers }),
    createStream: () => new MediaStream(),
    openMicrophone: () => mediaDevices.getUserMedia({ audio: true }),
    // Unlike in a browser, stopping a track does not free the native source.
    closeMicrophone: (stream: MediaStream) => stream.release(),
    // The library plays remote audio without a view.
    StreamView: ({ stream, objectFit }) => (
      <RTCView
        streamURL={(stream as MediaStream).toURL()}
        objectFit={objectFit}
        style={StyleSheet.absoluteFill}
      />
    ),
  };
}
