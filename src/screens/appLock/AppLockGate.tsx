import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ContentLockContext } from '../../hooks/useIsContentLocked';
import { useAppSelector } from '../../store/hooks';
import { BackgroundCover } from './BackgroundCover';
import { LockScreen } from './LockScreen';

/** Hides `children` while the app is locked. They keep their state. */
export function AppLockGate({ children }: PropsWithChildren): ReactNode {
  const { isEnabled, isAuthenticated } = useAppSelector(state => state.appLock);
  const isLocked = isEnabled && !isAuthenticated;

  return (
    <>
      <View style={isLocked ? styles.hidden : styles.content}>
        <ContentLockContext value={isLocked}>{children}</ContentLockContext>
      </View>
      {isLocked && <LockScreen />}
      {isEnabled && <BackgroundCover />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { display: 'none' },
});
