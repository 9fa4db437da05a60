import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../PlatformServices';

export function createConnectivity(): Connectivity {
  // By default NetInfo polls a Google address to compute isInternetReachable.
  // configure() drops existing listeners, so it precedes every subscription.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe: listener =>
      // isConnected is null while the link state is unknown.
      NetInfo.addEventListener(state => listener(state.isConnected ?? true)),
  };
}
