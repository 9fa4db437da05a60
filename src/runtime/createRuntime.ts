import {
  type Language,
  selectLanguage,
  type ServerEvent,
  type StoreUrls,
} from '@domivo/domain';
import type { i18n as I18n } from 'i18next';
import { AppState } from 'react-native';
import { persistStore } from 'redux-persist';
import { createI18n } from '../i18n/createI18n';
import type { PlatformServices } from '../platform/PlatformServices';
import type { PushGateway } from '../platform/PushGateway';
import { api } from '../services/api';
import { createApiClient } from '../services/apiClient';
import { ClipDownloader } from '../services/ClipDownloader';
import { createHttpClient, enableVersionCheck } from '../services/httpClient';
import { Session } from '../services/Session';
import { type AppStore, createStore } from '../store/createStore';
import { sessionEnded, sessionStarted } from '../store/sessionSlice';
import { Emitter } from '../utils/Emitter';
import { connectPushGateway } from './connectPushGateway';
import { restoreSession } from './restoreSession';

/** The objects that live as long as the app. */
export interface Runtime {
  platform: PlatformServices;
  apiUrl: string;
  store: AppStore;
  session: Session;
  i18n: I18n;
  clipDownloader: ClipDownloader;
  /** Events of the socket. `ready` is emitted only after a reconnection. */
  serverEvents: Emitter<ServerEvent>;
  pushGateway: PushGateway;
  /** Emits when the server refuses this version of the app. */
  versionRefusals: Emitter<StoreUrls>;
  /** Restores the persisted state and the session. Returns the stop function. */
  start(): () => void;
}

export function createRuntime(
  platform: PlatformServices,
  apiUrl: string,
): Runtime {
  const httpClient = createHttpClient(apiUrl, getLanguage);
  const versionRefusals = new Emitter<StoreUrls>();
  enableVersionCheck(
    httpClient,
    platform.deviceInfo.getAppVersion(),
    storeUrls => versionRefusals.emit(storeUrls),
  );
  const session = new Session(httpClient, platform.secureStorage, {
    onStart(userId) {
      if (store.getState().cacheOwnerId !== userId) {
        store.dispatch(api.util.resetApiState());
      }
      store.dispatch(sessionStarted({ userId }));
    },
    onEnd(userId, reason) {
      store.dispatch(sessionEnded({ userId, reason }));
      store.dispatch(api.util.resetApiState());
    },
  });
  const apiClient = createApiClient(httpClient, session);
  const store: AppStore = createStore(platform.keyValueStorage, apiClient);
  const clipDownloader = new ClipDownloader(
    store,
    apiClient,
    platform.downloads,
  );
  const i18n = createI18n(getLanguage());
  const serverEvents = new Emitter<ServerEvent>();
  const pushGateway = connectPushGateway(
    platform,
    store,
    apiClient,
    serverEvents,
  );

  function getLanguage(): Language {
    return (
      store.getState().preferences.language ??
      selectLanguage(platform.deviceInfo.getLanguageTags())
    );
  }

  function applySavedLanguage(): void {
    const { language } = store.getState().preferences;
    if (language && language !== i18n.language) {
      void i18n.changeLanguage(language);
    }
  }

  function start(): () => void {
    const unsubscribe = store.subscribe(applySavedLanguage);
    const stopDownloads = clipDownloader.start();
    const persistor = persistStore(store, null, () =>
      restoreSession(session, platform.keyValueStorage),
    );
    // redux-persist writes on a timer, and timers stop in the background.
    const appStateSubscription = AppState.addEventListener('change', status => {
      if (status === 'background') {
        void persistor.flush();
      }
    });
    return () => {
      appStateSubscription.remove();
      unsubscribe();
      stopDownloads();
      persistor.pause();
    };
  }

  return {
    platform,
    apiUrl,
    store,
    session,
    i18n,
    clipDownloader,
    serverEvents,
    pushGateway,
    versionRefusals,
    start,
  };
}
