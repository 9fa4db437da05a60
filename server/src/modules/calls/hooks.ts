import { defineHook } from '../../database/hooks';

/** Runs once the ring has committed. The call waits, so only enqueue work. */
export const callStartedHook = defineHook<{ callId: string }>('call_started');
