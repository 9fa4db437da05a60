import { type ReactNode, useEffect, useState } from 'react';
import { useRuntime } from '../runtime/RuntimeContext';
import { startLiveUpdates } from '../runtime/startLiveUpdates';
import { AppLockGate } from '../screens/appLock/AppLockGate';
import { CallHost } from '../screens/calls/CallHost';
import { IncomingCallProvider } from '../screens/calls/IncomingCallProvider';
import { useHelpPrefetch } from '../screens/help/useHelp';
import { useAppSelector } from '../store/hooks';
import { AccountProvider } from './AccountProvider';
import { createLinking } from './linking';
import { RootNavigator } from './RootNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

/** Shows Sign-in without a session, and the navigator with one. */
export function SessionGate(): ReactNode {
  const runtime = useRuntime();
  const { status, userId } = useAppSelector(state => state.session);
  const [linking] = useState(() => createLinking(runtime.platform.browser));
  useHelpPrefetch();

  useEffect(
    () => (userId ? startLiveUpdates(runtime) : undefined),
    [runtime, userId],
  );

  if (status === 'restoring') {
    return null;
  }
  if (status !== 'signedIn') {
    return <SignedOutNavigator isSessionExpired={status === 'expired'} />;
  }
  return (
    <IncomingCallProvider key={userId}>
      <AccountProvider>
        <AppLockGate>
          <RootNavigator linking={linking} />
        </AppLockGate>
        <CallHost />
      </AccountProvider>
    </IncomingCallProvider>
  );
}
