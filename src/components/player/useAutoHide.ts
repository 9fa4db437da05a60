import { useEffect, useState } from 'react';

const HIDE_DELAY_MS = 3_500;

/** Returns a visibility that ends a while after it is set, if `canHide`. */
export function useAutoHide(
  canHide: boolean,
): [boolean, (isVisible: boolean) => void] {
  // A new object restarts the delay also when the value is the same.
  const [state, setState] = useState({ isVisible: true });
  useEffect(() => {
    if (canHide && state.isVisible) {
      const timer = setTimeout(
        () => setState({ isVisible: false }),
        HIDE_DELAY_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [canHide, state]);
  return [state.isVisible || !canHide, isVisible => setState({ isVisible })];
}
