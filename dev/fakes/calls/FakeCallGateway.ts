import { randomUUID } from 'node:crypto';
import type {
  CallConnection,
  CallGateway,
  CallListener,
  PanelCall,
} from '../../../server/src/integrations/calls/CallGateway';
import { IntegrationError } from '../../../server/src/integrations/IntegrationError';
import type { PanelPeer } from './PanelPeer';

interface ActiveCall {
  peer: PanelPeer;
  previewPeers: PanelPeer[];
}

/** Plays the panels and the gateway, with real WebRTC media on `host`. */
export class FakeCallGateway implements CallGateway {
  private listener?: CallListener;
  private readonly activeCalls = new Map<string, ActiveCall>();
  private readonly commandsByCall = new Map<string, string[]>();

  constructor(private readonly host: string) {}

  async connect(listener: CallListener): Promise<CallConnection> {
    this.listener = listener;
    return {
      acceptCall: async (callId, answerSdp) => {
        this.recordCommand(callId, 'accept');
        await this.getActiveCall(callId).peer.acceptCallAnswer(answerSdp);
      },
      endCall: async (callId, reason) => {
        this.recordCommand(callId, `end:${reason}`);
        await this.closeCall(callId);
      },
      forwardCall: async (callId, phones) => {
        this.recordCommand(callId, `forward:${phones}`);
        await this.closeCall(callId);
      },
      close: async () => {
        if (this.listener === listener) {
          this.listener = undefined;
          const callIds = [...this.activeCalls.keys()];
          await Promise.all(callIds.map(callId => this.closeCall(callId)));
        }
      },
    };
  }

  isConnected(): boolean {
    return this.listener !== undefined;
  }

  async createPreviewConnection(
    { id }: Pick<PanelCall, 'id'>,
    offerSdp: string,
  ): Promise<string> {
    const peer = await this.createPeer();
    this.getActiveCall(id).previewPeers.push(peer);
    return peer.createPreviewAnswer(offerSdp);
  }

  /** A visitor dials `dialledNumber` on a panel. Returns the call's id. */
  async dialNumber(intercomId: string, dialledNumber: string): Promise<string> {
    const { listener } = this;
    if (!listener) {
      throw new Error('no server process is connected to the call gateway');
    }
    const id = randomUUID();
    const peer = await this.createPeer();
    const offerSdp = await peer.createCallOffer();
    this.activeCalls.set(id, { peer, previewPeers: [] });
    listener.onIncomingCall({ id, intercomId, dialledNumber, offerSdp });
    return id;
  }

  /** The visitor cancels or ends the call. */
  async hangUpCall(callId: string): Promise<void> {
    await this.closeCall(callId);
    this.listener?.onHangUp(callId);
  }

  /** Returns the server's commands for an active call, oldest first. */
  listCommands(callId: string): string[] {
    return this.commandsByCall.get(callId) ?? [];
  }

  private recordCommand(callId: string, command: string): void {
    if (this.activeCalls.has(callId)) {
      this.commandsByCall.set(callId, [...this.listCommands(callId), command]);
    }
  }

  private async createPeer(): Promise<PanelPeer> {
    // werift is slow to load, and most test files place no call.
    const panelPeerModule = await import('./PanelPeer');
    return new panelPeerModule.PanelPeer(this.host);
  }

  private getActiveCall(callId: string): ActiveCall {
    const call = this.activeCalls.get(callId);
    if (!call) {
      throw new IntegrationError(`callId=${callId} has ended`);
    }
    return call;
  }

  private async closeCall(callId: string): Promise<void> {
    const call = this.activeCalls.get(callId);
    if (call) {
      this.activeCalls.delete(callId);
      const peers = [call.peer, ...call.previewPeers];
      await Promise.all(peers.map(peer => peer.close()));
    }
  }
}
