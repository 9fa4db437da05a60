import { setupListeners } from '@reduxjs/toolkit/query';
import { api } from '../services/api';
import { EventSocket } from '../services/EventSocket';
import { getEventTags } from '../services/eventTags';
import { connectivityChanged } from '../store/connectivitySlice';
import { subscribeToForeground } from '../utils/subscribeToForeground';
import type { Runtime } from './createRuntime';

/**
 * Keeps a signed-in user's queries current: server events invalidate tags, and
 * live queries refetch whenever events may have been missed. Returns the stop
 * function.
 */
export function startLiveUpdates({
  apiUrl,
  platform,
  serverEvents,
  session,
  store,
}: Runtime): () => void {
  return setupListeners(store.dispatch, (dispatch, { onFocus, onOnline }) => {
    const socket = new EventSocket(apiUrl, session, {
      onEvent(event) {
        dispatch(api.util.invalidateTags(getEventTags(event)));
        serverEvents.emit(event);
      },
      onReconnect() {
        dispatch(onOnline());
        serverEvents.emit({ type: 'ready' });
      },
    });
    socket.connect();

    const unsubscribeFromForeground = subscribeToForeground(() => {
      dispatch(onFocus());
      socket.connect();
    });

    const unsubscribeFromConnectivity = platform.connectivity.subscribe(
      isConnected => {
        const wasConnected = store.getState().connectivity.isConnected;
        dispatch(connectivityChanged(isConnected));
        if (isConnected && !wasConnected) {
          dispatch(onOnline());
          // A connection made over the lost link can stay half-open.
          socket.disconnect();
          socket.connect();
        }
      },
    );

    return () => {
      unsubscribeFromConnectivity();
      unsubscribeFromForeground();
      socket.disconnect();
    };
  });
}
