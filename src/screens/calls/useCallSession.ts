import { useEffect, useEffectEvent, useState } from 'react';
import { useRuntime } from '../../runtime/RuntimeContext';
import { createCallClient } from '../../services/callClient';
import { subscribeToForeground } from '../../utils/subscribeToForeground';
import { CallSession, type CallView } from './CallSession';

export interface ActiveCall {
  session: CallSession;
  view: CallView;
}

/** Returns undefined until the server has confirmed that the call is ringing. */
export function useCallSession(
  callId: string,
  onDismiss: () => void,
): ActiveCall | undefined {
  const { platform, serverEvents, store } = useRuntime();
  const [activeCall, setActiveCall] = useState<ActiveCall>();
  const handleDismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    const session: CallSession = new CallSession(
      platform,
      createCallClient(store.dispatch, callId),
      {
        onChange: view => setActiveCall({ session, view }),
        onDismiss: () => handleDismiss(),
      },
    );
    const unsubscribeFromEvents = serverEvents.subscribe(event => {
      if (event.type === 'call.updated' && event.callId === callId) {
        void session.refreshCall();
      }
    });
    const unsubscribeFromForeground = subscribeToForeground(() =>
      session.refreshCall(),
    );
    session.start();
    return () => {
      unsubscribeFromEvents();
      unsubscribeFromForeground();
      session.stop();
    };
  }, [callId, platform, serverEvents, store]);

  return activeCall;
}
