import { AppState } from 'react-native';

/** Calls `listener` on each return to the foreground, until unsubscribed. */
export function subscribeToForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', status => {
    if (status === 'active') {
      listener();
    }
  });
  return () => subscription.remove();
}
