import { View } from 'react-native';

class FakeStream {
  tracks: { enabled: boolean }[] = [];

  getAudioTracks() {
    return this.tracks;
  }

  addTrack(track: { enabled: boolean }) {
    this.tracks.push(track);
  }
}

class FakePeerConnection {
  connectionState = 'new';
  addTrack = jest.fn();
  addTransceiver = jest.fn();
  createOffer = async () => ({ type: 'offer', sdp: 'preview offer' });
  createAnswer = async () => ({ type: 'answer', sdp: 'call answer' });
  setLocalDescription = async () => {};
  setRemoteDescription = async () => {};
  getReceivers = () => [];
  private stateListener = () => {};

  addEventListener(_type: string, listener: () => void) {
    this.stateListener = listener;
  }

  setConnectionState(connectionState: string) {
    this.connectionState = connectionState;
    this.stateListener();
  }

  close() {
    this.connectionState = 'closed';
  }
}

export class FakeWebRtc {
  peers: FakePeerConnection[] = [];
  microphoneTrack = { enabled: true };

  createStream = () => new FakeStream();
  closeMicrophone = jest.fn();
  StreamView = () => <View testID="call-video" />;

  openMicrophone = jest.fn(async () => {
    const stream = new FakeStream();
    stream.addTrack(this.microphoneTrack);
    return stream;
  });

  createPeerConnection() {
    const peer = new FakePeerConnection();
    this.peers.push(peer);
    return peer;
  }
}

export class FakeCallAudio {
  mode = 'silent';
  setSpeakerOn = jest.fn();
  startRingtone = () => this.startMode('ringtone');
  startVoiceSession = () => this.startMode('voice');

  private startMode(mode: string) {
    this.mode = mode;
    return () => {
      this.mode = 'silent';
    };
  }
}
