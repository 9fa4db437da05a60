import type { Home, ServerEvent } from '@domivo/domain';
import { nanoid } from '@reduxjs/toolkit';
import type { PlatformServices } from '../platform/PlatformServices';
import type { PushGateway } from '../platform/PushGateway';
import type { ApiClient } from '../services/apiClient';
import { homeApi } from '../services/endpoints/homeApi';
import type { AppStore } from '../store/createStore';
import {
  deviceRegistered,
  selectIsDeviceRegistered,
} from '../store/userDataSlice';
import type { Emitter } from '../utils/Emitter';

/** Reports each response of GET /home, but not the one of the offline cache. */
function subscribeToHome(
  store: AppStore,
  listener: (home: Home) => void,
): void {
  const selectHome = homeApi.endpoints.getHome.select();
  let wasLoading = false;
  store.subscribe(() => {
    const { data, isLoading, isSuccess } = selectHome(store.getState());
    const hasLoaded = wasLoading && isSuccess;
    wasLoading = isLoading;
    if (hasLoaded && data) {
      listener(data);
    }
  });
}

/**
 * Creates the platform's PushGateway, and registers the device once per auth
 * session. GET /home follows every reconnection and return to the foreground,
 * so its response is what starts a catch-up or repeats a failed registration.
 */
export function connectPushGateway(
  platform: PlatformServices,
  store: AppStore,
  apiClient: ApiClient,
  serverEvents: Emitter<ServerEvent>,
): PushGateway {
  const gateway = platform.createPushGateway({
    apiClient,
    subscribeToInbox(listener) {
      subscribeToHome(store, ({ user, inbox }) =>
        listener({
          userId: user.id,
          sequence: inbox.lastSequence,
          isNew: false,
        }),
      );
      serverEvents.subscribe(event => {
        const { userId } = store.getState().session;
        if (userId && event.type === 'notification.created') {
          listener({ userId, sequence: event.sequence, isNew: true });
        }
      });
    },
  });

  subscribeToHome(store, async ({ user }) => {
    if (!selectIsDeviceRegistered(store.getState())) {
      const [result] = await Promise.allSettled([gateway.register(nanoid())]);
      if (result.status === 'fulfilled') {
        store.dispatch(deviceRegistered({ userId: user.id }));
      }
    }
  });
  return gateway;
}
