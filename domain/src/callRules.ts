export const CALL_STATES = [
  'ringing',
  'answered',
  'declined',
  'missed',
  'ended',
] as const;

export type CallState = (typeof CALL_STATES)[number];

export type CallTrigger =
  | 'answer'
  /** The last user of the household has declined. */
  | 'decline'
  | 'openDoor'
  | 'forward'
  | 'hangUp'
  /** The panel has hung up, or the gateway has lost the call. */
  | 'disconnect'
  | 'timeout';

export const RING_TIMEOUT_MS = 30_000;
export const FORWARDING_DELAY_MS = 5_000;
export const MAX_CALL_DURATION_MS = 300_000;

const CALL_TRANSITIONS: Record<
  CallState,
  Partial<Record<CallTrigger, CallState>>
> = {
  ringing: {
    answer: 'answered',
    decline: 'declined',
    openDoor: 'ended',
    forward: 'ended',
    disconnect: 'missed',
    timeout: 'missed',
  },
  answered: { hangUp: 'ended', disconnect: 'ended', timeout: 'ended' },
  declined: {},
  missed: {},
  ended: {},
};

/** When each active state times out, counted from the start of the call. */
const STATE_TIMEOUTS_MS: Partial<Record<CallState, number>> = {
  ringing: RING_TIMEOUT_MS,
  answered: MAX_CALL_DURATION_MS,
};

/** Returns null when `trigger` has no effect in `state`. */
export function getNextCallState(
  state: CallState,
  trigger: CallTrigger,
): CallState | null {
  return CALL_TRANSITIONS[state][trigger] ?? null;
}

export function isCallActive(state: CallState): boolean {
  return state in STATE_TIMEOUTS_MS;
}

/** Returns the time until `state` times out, which is 0 for a final state. */
export function getCallTimeoutMs(state: CallState, elapsedMs: number): number {
  return Math.max(0, (STATE_TIMEOUTS_MS[state] ?? 0) - elapsedMs);
}

/** Returns the state that a call has once a due timeout is applied. */
export function getCurrentCallState(
  state: CallState,
  elapsedMs: number,
): CallState {
  return getCallTimeoutMs(state, elapsedMs) > 0
    ? state
    : (getNextCallState(state, 'timeout') ?? state);
}
