import type { IceServer } from '@domivo/domain';
import type { CallStream, PeerConnection, WebRtc } from '../../platform/WebRtc';

export interface MediaListener {
  onConnect(stream: CallStream): void;
  onFailure(): void;
}

/**
 * One WebRTC connection to the operator's media servers. They have reachable
 * addresses and learn the device's from its ICE checks, so a description is
 * sent without waiting for candidates.
 */
export class MediaConnection {
  private readonly peer: PeerConnection;
  private microphone?: CallStream;
  private isClosed = false;

  constructor(
    private readonly webRtc: WebRtc,
    iceServers: IceServer[],
    listener: MediaListener,
  ) {
    this.peer = webRtc.createPeerConnection(iceServers);
    this.peer.addEventListener('connectionstatechange', () => {
      const state = this.isClosed ? 'closed' : this.peer.connectionState;
      if (state === 'connected') {
        listener.onConnect(this.createRemoteStream());
      } else if (state === 'failed') {
        listener.onFailure();
      }
    });
  }

  /** Offers video only: on iOS, even receiving audio opens the microphone. */
  async negotiatePreview(
    sendOffer: (offerSdp: string) => Promise<string>,
  ): Promise<void> {
    this.peer.addTransceiver('video', { direction: 'recvonly' });
    const { sdp = '' } = await this.peer.createOffer();
    await this.peer.setLocalDescription({ type: 'offer', sdp });
    const answerSdp = await sendOffer(sdp);
    await this.peer.setRemoteDescription({ type: 'answer', sdp: answerSdp });
  }

  /** Returns whether the microphone is open. It is closed with the connection. */
  async openMicrophone(): Promise<boolean> {
    this.microphone = await this.webRtc.openMicrophone().catch(() => undefined);
    if (this.isClosed) {
      this.closeMicrophone();
    }
    return this.microphone !== undefined;
  }

  /** The answer is receive-only unless the microphone is open. */
  async createAnswer(offerSdp: string): Promise<string> {
    await this.peer.setRemoteDescription({ type: 'offer', sdp: offerSdp });
    const { microphone } = this;
    microphone
      ?.getAudioTracks()
      .forEach(track => this.peer.addTrack(track, microphone));
    const { sdp = '' } = await this.peer.createAnswer();
    await this.peer.setLocalDescription({ type: 'answer', sdp });
    return sdp;
  }

  setMuted(isMuted: boolean): void {
    for (const track of this.microphone?.getAudioTracks() ?? []) {
      track.enabled = !isMuted;
    }
  }

  close(): void {
    if (!this.isClosed) {
      this.isClosed = true;
      this.peer.close();
      this.closeMicrophone();
    }
  }

  private closeMicrophone(): void {
    if (this.microphone) {
      this.webRtc.closeMicrophone(this.microphone);
      this.microphone = undefined;
    }
  }

  private createRemoteStream(): CallStream {
    const stream = this.webRtc.createStream();
    for (const { track } of this.peer.getReceivers()) {
      if (track) {
        stream.addTrack(track);
      }
    }
    return stream;
  }
}
