import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { Connectivity } from '../PlatformServices';

export function createConnectivity(): Connectivity {
  // By default NetInfo polls a Google address to compute isInternetReachable.
  // configure() drops existing listeners, so it precedes every subscription.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe(listener) {
      let previousState: NetInfoState | undefined;
      return NetInfo.addEventListener(state => {
        // A handover, as from Wi-Fi to cellular, breaks open connections.
        if (
          previousState?.isConnected &&
          state.isConnected &&
          previousState.type !== state.type
        ) {
          listener(false);
        }
        previousState = state;
        // isConnected is null while the link state is unknown.
        listener(state.isConnected ?? true);
      });
    },
  };
}
