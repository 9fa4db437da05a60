import { type CallDetail, isCallActive, RING_TIMEOUT_MS } from '@domivo/domain';
import { AppState } from 'react-native';
import type { PlatformServices } from '../../platform/PlatformServices';
import type { CallStream } from '../../platform/WebRtc';
import { type ApiError, toApiError } from '../../services/apiError';
import type { CallClient } from '../../services/callClient';
import { MediaConnection } from './MediaConnection';

/** Polling covers events that a broken socket loses. */
const POLL_INTERVAL_MS = 4_000;
const OUTCOME_DISPLAY_MS = 3_000;

export type CallOutcome =
  | 'missed'
  | 'answeredElsewhere'
  | 'doorOpened'
  | 'forwarded'
  | 'ended'
  | 'failed';

export interface CallView {
  /** Null until the server has confirmed that the call is ringing. */
  call: CallDetail | null;
  phase: 'ringing' | 'connecting' | 'connected';
  outcome: CallOutcome | null;
  stream: CallStream | null;
  isPreviewUnavailable: boolean;
  isMicrophoneUnavailable: boolean;
  isMuted: boolean;
  isSpeakerOn: boolean;
  answerError: ApiError | null;
}

const INITIAL_CALL_VIEW: CallView = {
  call: null,
  phase: 'ringing',
  outcome: null,
  stream: null,
  isPreviewUnavailable: false,
  isMicrophoneUnavailable: false,
  isMuted: false,
  isSpeakerOn: true,
  answerError: null,
};

interface CallSessionListener {
  onChange(view: CallView): void;
  onDismiss(): void;
}

/** Returns why `call` stopped ringing on a device that did not answer it. */
function getRingOutcome(call: CallDetail): CallOutcome {
  if (call.answeredAt) {
    return 'answeredElsewhere';
  }
  if (call.isForwarded) {
    return 'forwarded';
  }
  if (call.doorOpened) {
    return 'doorOpened';
  }
  return call.state === 'missed' ? 'missed' : 'ended';
}

/** This device's part in one call: its media, its sounds and its commands. */
export class CallSession {
  private view = INITIAL_CALL_VIEW;
  private isStopped = false;
  private isPresented = false;
  private preview?: MediaConnection;
  private conversation?: MediaConnection;
  private stopAudio?: () => void;
  private pollTimer?: ReturnType<typeof setInterval>;
  private deadlineTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly platform: PlatformServices,
    private readonly client: CallClient,
    private readonly listener: CallSessionListener,
  ) {}

  start(): void {
    this.pollTimer = setInterval(() => this.refreshCall(), POLL_INTERVAL_MS);
    this.setDeadline(RING_TIMEOUT_MS, () => this.dismissCall());
    void this.refreshCall();
  }

  /** Releases the media and the timers, and hangs up if this device answered. */
  stop(): void {
    this.isStopped = true;
    clearInterval(this.pollTimer);
    clearTimeout(this.deadlineTimer);
    this.preview?.close();
    this.closeConversation(true);
    this.switchAudio();
  }

  async refreshCall(): Promise<void> {
    const call = await this.client.getCall().catch((error: unknown) => {
      // The user has lost the contract that was called.
      if (!this.isStopped && toApiError(error).code === 'not_found') {
        this.dismissCall();
      }
    });
    if (!call || this.isStopped) {
      return;
    }
    if (this.conversation) {
      if (!isCallActive(call.state)) {
        this.finishCall(call.answeredAt ? 'ended' : getRingOutcome(call));
      }
    } else if (call.state === 'ringing' && !call.isDeclinedByUser) {
      this.startRinging(call);
    } else if (this.view.call && !call.isDeclinedByUser) {
      this.finishCall(getRingOutcome(call));
    } else {
      this.dismissCall();
    }
  }

  async answerCall(): Promise<void> {
    const { call } = this.view;
    if (!call?.offerSdp || this.conversation || this.isStopped) {
      return;
    }
    const { callAudio, permissions, webRtc } = this.platform;
    const conversation = new MediaConnection(webRtc, call.iceServers, {
      onConnect: stream => {
        this.updateView({ phase: 'connected', stream });
        this.preview?.close();
        // WebRTC resets the route when it activates the audio session.
        callAudio.setSpeakerOn(this.view.isSpeakerOn);
      },
      onFailure: () => this.finishCall('failed'),
    });
    this.conversation = conversation;
    clearTimeout(this.deadlineTimer);
    this.switchAudio();
    this.updateView({ phase: 'connecting', answerError: null });
    try {
      const hasMicrophone =
        (await permissions.requestPermission('microphone')) === 'granted' &&
        (await conversation.openMicrophone());
      const answerSdp = await conversation.createAnswer(call.offerSdp);
      if (!this.isStopped) {
        conversation.setMuted(this.view.isMuted);
        this.switchAudio(callAudio.startVoiceSession);
        this.updateView({ isMicrophoneUnavailable: !hasMicrophone });
        await this.client.answerCall(answerSdp);
      }
    } catch (error) {
      await this.handleAnswerFailure(toApiError(error));
    }
  }

  declineCall(): void {
    // If the request fails, the call times out on the server.
    void Promise.allSettled([this.client.declineCall()]);
    this.dismissCall();
  }

  dismissCall(): void {
    this.stop();
    this.listener.onDismiss();
  }

  setMuted(isMuted: boolean): void {
    this.conversation?.setMuted(isMuted);
    this.updateView({ isMuted });
  }

  setSpeakerOn(isSpeakerOn: boolean): void {
    this.platform.callAudio.setSpeakerOn(isSpeakerOn);
    this.updateView({ isSpeakerOn });
  }

  private async handleAnswerFailure(error: ApiError): Promise<void> {
    // Connected media prove that only the response was lost.
    if (this.isStopped || this.view.phase === 'connected') {
      return;
    }
    const isRefused = error.code === 'call_not_ringing';
    this.closeConversation(!isRefused);
    this.switchAudio();
    this.setDeadline(RING_TIMEOUT_MS, () => this.finishCall('failed'));
    this.updateView({
      phase: 'ringing',
      answerError: isRefused ? null : error,
    });
    await this.refreshCall();
  }

  private startRinging(call: CallDetail): void {
    this.setDeadline(call.remainingRingMs, () => this.finishCall('missed'));
    if (!this.view.call) {
      this.updateView({ call });
      this.switchAudio(this.platform.callAudio.startRingtone);
      void this.startPreview(call);
    }
    void this.reportPresentation();
  }

  private async reportPresentation(): Promise<void> {
    if (!this.isPresented && AppState.currentState === 'active') {
      const [{ status }] = await Promise.allSettled([
        this.client.presentCall(),
      ]);
      this.isPresented = status === 'fulfilled';
    }
  }

  private async startPreview({ iceServers }: CallDetail): Promise<void> {
    const onFailure = (): void =>
      this.updateView({ isPreviewUnavailable: true });
    try {
      this.preview = new MediaConnection(this.platform.webRtc, iceServers, {
        onConnect: stream => this.updateView({ stream }),
        onFailure,
      });
      await this.preview.negotiatePreview(this.client.createPreview);
    } catch {
      onFailure();
    }
  }

  private closeConversation(shouldHangUp: boolean): void {
    if (this.conversation && shouldHangUp) {
      // If the request fails, the gateway notices that the media have ended.
      void Promise.allSettled([this.client.hangUpCall()]);
    }
    this.conversation?.close();
    this.conversation = undefined;
  }

  private finishCall(outcome: CallOutcome): void {
    this.updateView({ outcome, stream: null });
    this.stop();
    this.setDeadline(OUTCOME_DISPLAY_MS, () => this.dismissCall());
  }

  private switchAudio(startAudio?: () => () => void): void {
    this.stopAudio?.();
    this.stopAudio = startAudio?.();
  }

  private setDeadline(delayMs: number, onDeadline: () => void): void {
    clearTimeout(this.deadlineTimer);
    this.deadlineTimer = setTimeout(onDeadline, delayMs);
  }

  private updateView(changes: Partial<CallView>): void {
    this.view = { ...this.view, ...changes };
    this.listener.onChange(this.view);
  }
}
