import type { IceServer } from '@domivo/domain';
import type { ReactNode } from 'react';

export interface MediaTrack {
  enabled: boolean;
}

export interface CallStream {
  getAudioTracks(): MediaTrack[];
  addTrack(track: MediaTrack): void;
}

interface Description {
  type: 'offer' | 'answer';
  sdp: string;
}

/** The part of the W3C RTCPeerConnection that a call uses. */
export interface PeerConnection {
  readonly connectionState: string;
  addEventListener(type: 'connectionstatechange', listener: () => void): void;
  addTrack(track: MediaTrack, stream: CallStream): unknown;
  addTransceiver(kind: 'video', options: { direction: 'recvonly' }): unknown;
  createOffer(): Promise<{ sdp?: string }>;
  createAnswer(): Promise<{ sdp?: string }>;
  setLocalDescription(description: Description): Promise<void>;
  setRemoteDescription(description: Description): Promise<void>;
  getReceivers(): { track: MediaTrack | null }[];
  close(): void;
}

export interface StreamViewProps {
  stream: CallStream;
  objectFit: 'cover' | 'contain';
}

export interface WebRtc {
  createPeerConnection(iceServers: IceServer[]): PeerConnection;
  createStream(): CallStream;
  openMicrophone(): Promise<CallStream>;
  closeMicrophone(stream: CallStream): void;
  /** Fills its parent with the stream's video, and plays the stream's audio. */
  StreamView(props: StreamViewProps): ReactNode;
}
