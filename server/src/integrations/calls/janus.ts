import { randomUUID } from 'node:crypto';
import { idSchema } from '@domivo/domain';
import { IntegrationError } from '../IntegrationError';
import type { CallConfig } from './callConfig';
import type {
  CallConnection,
  CallGateway,
  CallListener,
  RejectionReason,
} from './CallGateway';
import {
  type JanusMessage,
  JanusSession,
  type SipRequest,
} from './JanusSession';
import { normalizeH264Parameters } from './sdp';
import { createWhepSession } from './whep';

// The address and the headers are those of deploy/kamailio/kamailio.cfg.
const KAMAILIO_ADDRESS = '127.0.0.1:5060';
const GATEWAY_URI = `sip:gateway@${KAMAILIO_ADDRESS}`;
const HEADER_PREFIX = 'X-Intercom-';

const REGISTRATION_TIMEOUT_MS = 5_000;

const REJECTION_CODES: Record<RejectionReason, number> = {
  unknownNumber: 404,
  unanswered: 480,
  declined: 486,
};
const NOT_ACCEPTABLE_CODE = 488;

/** Janus 1.1 misroutes RTCP keyframe requests, so SIP INFO (RFC 5168) repeats them. */
const KEYFRAME_REQUEST_DELAYS_MS = [0, 500, 1_500];
const KEYFRAME_REQUEST: SipRequest = {
  request: 'info',
  type: 'application/media_control+xml',
  content:
    '<?xml version="1.0" encoding="utf-8"?><media_control><vc_primitive><to_encoder><picture_fast_update/></to_encoder></vc_primitive></media_control>',
};

interface HandleCall {
  id: string;
  handleId: number;
  isAccepted: boolean;
}

/** A SIP handle carries one call at a time, so the master handle has helpers. */
class JanusConnection implements CallConnection {
  isRegistered = false;
  private readonly session: JanusSession;
  private readonly callsByHandle = new Map<number, HandleCall>();
  private registration?: {
    resolve(masterId?: number): void;
    reject(error: Error): void;
  };

  constructor(
    url: string,
    private readonly config: CallConfig,
    private readonly listener: CallListener,
  ) {
    this.session = new JanusSession(url, config.JANUS_API_SECRET, {
      onMessage: message => this.handleMessage(message),
      onClose: () => {
        this.isRegistered = false;
        this.registration?.reject(
          new IntegrationError('Janus did not register with Kamailio'),
        );
        listener.onDisconnect();
      },
    });
  }

  async open(): Promise<void> {
    await this.session.open();
    const masterId = await this.registerMaster();
    for (let count = 1; count < this.config.JANUS_MAX_CALLS; count += 1) {
      await this.session.sendSipRequest(await this.session.attachSipHandle(), {
        request: 'register',
        type: 'helper',
        username: GATEWAY_URI,
        master_id: masterId,
      });
    }
  }

  async acceptCall(callId: string, answerSdp: string): Promise<void> {
    const call = this.findCall(callId);
    if (!call) {
      throw new IntegrationError(`Janus has no call with id=${callId}`);
    }
    await this.session.sendSipRequest(
      call.handleId,
      { request: 'accept' },
      { type: 'answer', sdp: answerSdp },
    );
    call.isAccepted = true;
  }

  endCall(callId: string, reason: RejectionReason): Promise<void> {
    return this.releaseCall(callId, { code: REJECTION_CODES[reason] });
  }

  forwardCall(callId: string, phones: string[]): Promise<void> {
    // The SIP plugin cannot send a redirect, so Kamailio reads this header.
    return this.releaseCall(callId, {
      code: REJECTION_CODES.unanswered,
      headers: { [`${HEADER_PREFIX}Forward`]: phones.join() },
    });
  }

  async close(): Promise<void> {
    this.session.close();
  }

  private async registerMaster(): Promise<number | undefined> {
    const handleId = await this.session.attachSipHandle();
    const timer = setTimeout(
      () => this.session.close(),
      REGISTRATION_TIMEOUT_MS,
    );
    return new Promise<number | undefined>((resolve, reject) => {
      this.registration = { resolve, reject };
      this.session
        .sendSipRequest(handleId, {
          request: 'register',
          username: GATEWAY_URI,
          secret: this.config.JANUS_SIP_PASSWORD,
          proxy: `sip:${KAMAILIO_ADDRESS}`,
          sips: false,
          force_udp: true,
          incoming_header_prefixes: [HEADER_PREFIX],
        })
        .catch(reject);
    }).finally(() => clearTimeout(timer));
  }

  private findCall(callId: string): HandleCall | undefined {
    return [...this.callsByHandle.values()].find(({ id }) => id === callId);
  }

  private async releaseCall(callId: string, rejection: object): Promise<void> {
    const call = this.findCall(callId);
    if (call) {
      this.callsByHandle.delete(call.handleId);
      await this.session.sendSipRequest(
        call.handleId,
        call.isAccepted
          ? { request: 'hangup' }
          : { request: 'decline', ...rejection },
      );
    }
  }

  private handleMessage(message: JanusMessage): void {
    const { sender: handleId = 0, plugindata } = message;
    const result = plugindata?.data.result;
    const call = this.callsByHandle.get(handleId);
    if (result?.event === 'registered') {
      this.isRegistered = true;
      this.registration?.resolve(result.master_id);
    } else if (result?.event === 'registration_failed') {
      this.registration?.reject(
        new IntegrationError(
          `Janus registration failed with code=${result.code}`,
        ),
      );
      this.session.close();
    } else if (result?.event === 'incomingcall') {
      this.handleIncomingCall(handleId, result.headers, message.jsep?.sdp);
    } else if (call && result?.event === 'hangup') {
      this.callsByHandle.delete(handleId);
      this.listener.onHangUp(call.id);
    } else if (call && message.janus === 'webrtcup') {
      for (const delayMs of KEYFRAME_REQUEST_DELAYS_MS) {
        setTimeout(
          () => this.sendIgnoringFailure(handleId, KEYFRAME_REQUEST),
          delayMs,
        ).unref();
      }
    }
  }

  private handleIncomingCall(
    handleId: number,
    headers: Record<string, string> = {},
    sdp?: string,
  ): void {
    const intercomId = idSchema.safeParse(headers[`${HEADER_PREFIX}Id`]).data;
    const dialledNumber = headers[`${HEADER_PREFIX}Number`];
    if (!intercomId || !dialledNumber || !sdp) {
      return this.sendIgnoringFailure(handleId, {
        request: 'decline',
        code: NOT_ACCEPTABLE_CODE,
      });
    }
    const id = randomUUID();
    this.callsByHandle.set(handleId, { id, handleId, isAccepted: false });
    this.listener.onIncomingCall({
      id,
      intercomId,
      dialledNumber,
      offerSdp: normalizeH264Parameters(sdp),
    });
  }

  /** Such a request fails when its call has ended in the meantime. */
  private sendIgnoringFailure(handleId: number, request: SipRequest): void {
    void Promise.allSettled([this.session.sendSipRequest(handleId, request)]);
  }
}

/** Returns null when JANUS_URL is not set. */
export function createJanusGateway(config: CallConfig): CallGateway | null {
  const url = config.JANUS_URL;
  if (!url) {
    return null;
  }
  let latestConnection: JanusConnection | undefined;
  return {
    async connect(listener) {
      const connection = new JanusConnection(url, config, listener);
      latestConnection = connection;
      try {
        await connection.open();
        return connection;
      } catch (error) {
        await connection.close();
        throw error;
      }
    },
    isConnected: () => latestConnection?.isRegistered ?? false,
    createPreviewConnection: (call, offerSdp) =>
      createWhepSession(config, call, offerSdp),
  };
}
