import { createContext, useContext } from 'react';

export interface IncomingCall {
  callId: string;
  onDismiss(): void;
}

export const IncomingCallContext = createContext<IncomingCall | null>(null);

/** Returns the intercom call that covers the app, if any. */
export function useIncomingCall(): IncomingCall | null {
  return useContext(IncomingCallContext);
}
