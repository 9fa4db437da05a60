import { type ReactNode, useEffect, useState } from 'react';
import { useRuntime } from '../runtime/RuntimeContext';
import { startLiveUpdates } from '../runtime/startLiveUpdates';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { CallHost } from '../screens/calls/CallHost';
import { IncomingCallProvider } from '../screens/calls/IncomingCallProvider';
import { useAppSelector } from '../store/hooks';
import { AccountProvider } from './AccountProvider';
import { createLinking } from './linking';
import { RootNavigator } from './RootNavigator';

/** Shows Sign-in without a session, and the navigator with one. */
export function SessionGate(): ReactNode {
  const runtime = useRuntime();
  const { status, userId } = useAppSelector(state => state.session);
  const [linking] = useState(() => createLinking(runtime.platform.browser));

  useEffect(
    () => (userId ? startLiveUpdates(runtime) : undefined),
    [runtime, userId],
  );

  if (status === 'restoring') {
    return null;
  }
  if (status !== 'signedIn') {
    return <SignInScreen isSessionExpired={status === 'expired'} />;
  }
  return (
    <IncomingCallProvider key={userId}>
      <AccountProvider>
        <RootNavigator linking={linking} />
        <CallHost />
      </AccountProvider>
    </IncomingCallProvider>
  );
}
