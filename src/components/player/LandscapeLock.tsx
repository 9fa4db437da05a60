import type { ReactNode } from 'react';
import { Screen, ScreenContainer } from 'react-native-screens';

const ACTIVE_STATE = 2;

/**
 * Turns the Android window. The stack navigator has no orientation option, but
 * react-native-screens applies that of the innermost screen, even an empty one.
 */
export function LandscapeLock({
  isEnabled,
}: {
  isEnabled: boolean;
}): ReactNode {
  return (
    <ScreenContainer>
      <Screen
        activityState={ACTIVE_STATE}
        screenOrientation={isEnabled ? 'landscape' : 'default'}
      />
    </ScreenContainer>
  );
}
