import { getCallTimeoutMs, isCallActive } from '@domivo/domain';
import { attemptIntegration } from '../../integrations/attempt';
import type {
  CallConnection,
  CallGateway,
  PanelCall,
  RejectionReason,
} from '../../integrations/calls/CallGateway';
import type { ServerContext } from '../../ServerContext';
import { createCall } from './creation';
import { listForwardingPhones } from './forwarding';
import { advanceCall, type LockedCall } from './transitions';

/** Finds door openings, and repeats a reconciliation that has failed. */
const RECONCILIATION_INTERVAL_MS = 1_000;

/** The gateway's side of one call. */
interface CallLeg {
  panelCall: PanelCall;
  isStored: boolean;
  isAccepted: boolean;
  isDisconnected: boolean;
  /** Serializes the reconciliations of this call. */
  queue: Promise<void>;
  timer?: NodeJS.Timeout;
}

function getRejectionReason(call: LockedCall | undefined): RejectionReason {
  return call?.state === 'declined' ? 'declined' : 'unanswered';
}

/**
 * Keeps the gateway's calls in the state that the database holds for them. Any
 * server process commands the gateway by committing a transition.
 */
export class GatewayRelay {
  isConnected = false;
  /** A call can arrive before the connection has finished opening. */
  private connection?: Promise<CallConnection>;
  private readonly legs = new Map<string, CallLeg>();

  constructor(private readonly context: ServerContext) {}

  async connect(gateway: CallGateway): Promise<void> {
    this.connection = gateway.connect({
      onIncomingCall: panelCall => {
        this.legs.set(panelCall.id, {
          panelCall,
          isStored: false,
          isAccepted: false,
          isDisconnected: false,
          queue: Promise.resolve(),
        });
        this.scheduleReconciliation(panelCall.id);
      },
      onHangUp: callId => this.disconnectLeg(callId),
      onDisconnect: () => {
        this.isConnected = false;
      },
    });
    await this.connection;
    this.isConnected = true;
  }

  async close(): Promise<void> {
    const { connection } = this;
    this.connection = undefined;
    this.isConnected = false;
    await (await connection?.catch(() => null))?.close();
    const legs = [...this.legs.values()];
    this.legs.clear();
    await Promise.all(legs.map(leg => leg.queue));
    legs.forEach(leg => clearTimeout(leg.timer));
  }

  scheduleReconciliation(callId: string): void {
    const leg = this.legs.get(callId);
    if (leg) {
      leg.queue = leg.queue
        .then(() =>
          this.legs.has(callId) ? this.reconcileLeg(leg) : undefined,
        )
        .catch((error: unknown) => {
          this.context.logger.error({ err: error }, 'call update failed');
          this.startTimer(leg, RECONCILIATION_INTERVAL_MS);
        });
    }
  }

  private startTimer(leg: CallLeg, delayMs: number): void {
    clearTimeout(leg.timer);
    leg.timer = setTimeout(
      () => this.scheduleReconciliation(leg.panelCall.id),
      delayMs,
    );
  }

  private disconnectLeg(callId: string): void {
    const leg = this.legs.get(callId);
    if (leg) {
      leg.isDisconnected = true;
      this.scheduleReconciliation(callId);
    }
  }

  private async reconcileLeg(leg: CallLeg): Promise<void> {
    const { id } = leg.panelCall;
    leg.isStored ||= await createCall(this.context, leg.panelCall);
    if (!leg.isStored) {
      return this.endLeg(id, 'unknownNumber');
    }
    const call = await advanceCall(
      this.context,
      id,
      leg.isDisconnected ? 'disconnect' : undefined,
    );
    if (call?.isForwarded) {
      const phones = await listForwardingPhones(this.context.database, id);
      await this.sendCommand(connection => connection.forwardCall(id, phones));
    }
    if (!call || !isCallActive(call.state)) {
      return this.endLeg(id, getRejectionReason(call));
    }
    const timeoutMs = getCallTimeoutMs(call.state, call.elapsedMs);
    this.startTimer(leg, Math.min(timeoutMs, RECONCILIATION_INTERVAL_MS));
    const { answerSdp } = call;
    if (answerSdp && !leg.isAccepted) {
      leg.isAccepted = await this.sendCommand(connection =>
        connection.acceptCall(id, answerSdp),
      );
      if (!leg.isAccepted) {
        this.disconnectLeg(id);
      }
    }
  }

  private async endLeg(callId: string, reason: RejectionReason): Promise<void> {
    clearTimeout(this.legs.get(callId)?.timer);
    this.legs.delete(callId);
    await this.sendCommand(connection => connection.endCall(callId, reason));
  }

  private sendCommand(
    command: (connection: CallConnection) => Promise<void>,
  ): Promise<boolean> {
    return attemptIntegration(
      this.context.logger,
      async () => this.connection && command(await this.connection),
    );
  }
}
