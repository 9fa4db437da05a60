import {
  type PropsWithChildren,
  type ReactNode,
  useMemo,
  useState,
} from 'react';
import { IncomingCallContext } from '../../hooks/useIncomingCall';
import { useServerEvent } from '../../hooks/useServerEvent';

/** Queues calls from the moment of sign-in, even before the account has loaded. */
export function IncomingCallProvider({
  children,
}: PropsWithChildren): ReactNode {
  const [[callId], setCallIds] = useState<string[]>([]);

  useServerEvent('call.ringing', event =>
    setCallIds(ids => [...new Set([...ids, event.callId])]),
  );
  const incomingCall = useMemo(
    () =>
      callId
        ? {
            callId,
            onDismiss: () => setCallIds(ids => ids.filter(id => id !== callId)),
          }
        : null,
    [callId],
  );

  return (
    <IncomingCallContext value={incomingCall}>{children}</IncomingCallContext>
  );
}
