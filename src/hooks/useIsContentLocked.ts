import { createContext, useContext } from 'react';

export const ContentLockContext = createContext(false);

/**
 * True while the app lock hides the caller. A Modal has a window of its own and
 * a player has sound, so each must react to it.
 */
export function useIsContentLocked(): boolean {
  return useContext(ContentLockContext);
}
