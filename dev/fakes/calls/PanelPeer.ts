import {
  MediaStreamTrack,
  RTCPeerConnection,
  RtpHeader,
  RtpPacket,
  useH264 as createH264Codec,
  usePCMU as createPcmuCodec,
} from 'werift';
import { IntegrationError } from '../../../server/src/integrations/IntegrationError';
import { FRAMES_PER_SECOND, readVisitorFrames } from './visitorClip';

const VIDEO_CLOCK_RATE = 90_000;
const SEQUENCE_NUMBER_COUNT = 2 ** 16;
const VISITOR_FRAMES = readVisitorFrames();

/** A WebRTC peer that loops the visitor clip and echoes the audio it receives. */
export class PanelPeer {
  private readonly connection: RTCPeerConnection;
  private readonly videoTrack = new MediaStreamTrack({ kind: 'video' });
  private frameTimer?: NodeJS.Timeout;

  constructor(host: string) {
    this.connection = new RTCPeerConnection({
      // Without ICE lite, werift contacts a public STUN server.
      iceLite: true,
      iceServers: [],
      iceUseIpv4: false,
      iceUseIpv6: false,
      iceAdditionalHostAddresses: [host],
      iceInterfaceAddresses: { udp4: host },
      bundlePolicy: 'max-bundle',
      codecs: { audio: [createPcmuCodec()], video: [createH264Codec()] },
    });
    this.connection.addTransceiver(this.videoTrack, { direction: 'sendonly' });
    this.connection.connectionStateChange.subscribe(state => {
      clearInterval(this.frameTimer);
      if (state === 'connected') {
        this.startVideo();
      }
    });
  }

  async createCallOffer(): Promise<string> {
    const audioTrack = new MediaStreamTrack({ kind: 'audio' });
    this.connection
      .addTransceiver(audioTrack, { direction: 'sendrecv' })
      .onTrack.subscribe(track =>
        track.onReceiveRtp.subscribe(packet => audioTrack.writeRtp(packet)),
      );
    return (await this.connection.setLocalDescription()).string;
  }

  acceptCallAnswer(answerSdp: string): Promise<void> {
    return this.setRemoteDescription('answer', answerSdp);
  }

  async createPreviewAnswer(offerSdp: string): Promise<string> {
    await this.setRemoteDescription('offer', offerSdp);
    return (await this.connection.setLocalDescription()).string;
  }

  close(): Promise<void> {
    clearInterval(this.frameTimer);
    return this.connection.close();
  }

  private async setRemoteDescription(
    type: 'offer' | 'answer',
    sdp: string,
  ): Promise<void> {
    try {
      await this.connection.setRemoteDescription({ type, sdp });
    } catch {
      throw new IntegrationError(`the panel refused the SDP of type=${type}`);
    }
  }

  private startVideo(): void {
    let frameIndex = 0;
    let packetCount = 0;
    this.frameTimer = setInterval(() => {
      const units = VISITOR_FRAMES[frameIndex % VISITOR_FRAMES.length] ?? [];
      for (const unit of units) {
        const header = new RtpHeader({
          sequenceNumber: packetCount % SEQUENCE_NUMBER_COUNT,
          timestamp: (frameIndex * VIDEO_CLOCK_RATE) / FRAMES_PER_SECOND,
          marker: unit === units.at(-1),
        });
        this.videoTrack.writeRtp(new RtpPacket(header, unit));
        packetCount += 1;
      }
      frameIndex += 1;
    }, 1000 / FRAMES_PER_SECOND);
  }
}
