export interface PanelCall {
  /** A UUID that the gateway assigns. */
  id: string;
  /** The authenticated panel. */
  intercomId: string;
  dialledNumber: string;
  /** A complete WebRTC offer from an ICE-lite peer. */
  offerSdp: string;
}

export interface PreviewedCall extends Pick<PanelCall, 'id' | 'intercomId'> {
  /** The RTSP URL of the panel's camera; null unless staff have entered it. */
  sourceUrl: string | null;
}

/** What the panel is told about a call that was never accepted. */
export type RejectionReason = 'unknownNumber' | 'declined' | 'unanswered';

export interface CallListener {
  onIncomingCall(call: PanelCall): void;
  /** The panel has hung up, or the media connection has ended. */
  onHangUp(callId: string): void;
  /** The connection is lost, and every call with it. */
  onDisconnect(): void;
}

/** Each command rejects with an IntegrationError. */
export interface CallConnection {
  acceptCall(callId: string, answerSdp: string): Promise<void>;
  /** Rejects or hangs up the call. It has no effect on a call that has ended. */
  endCall(callId: string, reason: RejectionReason): Promise<void>;
  /** Hands a ringing call to the trunk, which rings the E.164 `phones` at once. */
  forwardCall(callId: string, phones: string[]): Promise<void>;
  /** Ends every call of this connection. */
  close(): Promise<void>;
}

/** Bridges the panels' SIP calls to WebRTC. */
export interface CallGateway {
  /** Starts to receive calls. Only one server process at a time is connected. */
  connect(listener: CallListener): Promise<CallConnection>;
  /** Whether this server process receives calls now. */
  isConnected(): boolean;
  /**
   * Answers a receive-only offer with the panel's video, for as long as a call
   * can ring. It works in any server process, connected or not.
   */
  createPreviewConnection(
    call: PreviewedCall,
    offerSdp: string,
  ): Promise<string>;
}
