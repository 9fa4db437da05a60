import type { Connectivity } from '../../src/platform/PlatformServices';
import { CALLBACK_PATH } from './paths';

const PROBE_INTERVAL_MS = 1_000;

/** A machine without a network is offline for the browser, yet reaches loopback. */
async function checkConnection(): Promise<boolean> {
  return (
    navigator.onLine ||
    fetch(CALLBACK_PATH, { method: 'HEAD', cache: 'no-store' }).then(
      () => true,
      () => navigator.onLine,
    )
  );
}

export const browserConnectivity: Connectivity = {
  subscribe(listener) {
    let wasConnected: boolean | undefined;
    async function reportChange(): Promise<void> {
      const isConnected = await checkConnection();
      if (isConnected !== wasConnected) {
        wasConnected = isConnected;
        listener(isConnected);
      }
    }

    const timer = setInterval(reportChange, PROBE_INTERVAL_MS);
    window.addEventListener('online', reportChange);
    window.addEventListener('offline', reportChange);
    void reportChange();
    return () => {
      clearInterval(timer);
      window.removeEventListener('online', reportChange);
      window.removeEventListener('offline', reportChange);
    };
  },
};
