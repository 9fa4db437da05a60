import type { ReactNode } from 'react';
import { useIncomingCall } from '../../hooks/useIncomingCall';
import { CallScreen } from './CallScreen';

export function CallHost(): ReactNode {
  const incomingCall = useIncomingCall();
  return (
    incomingCall && <CallScreen key={incomingCall.callId} {...incomingCall} />
  );
}
