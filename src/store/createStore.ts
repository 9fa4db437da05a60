import {
  combineReducers,
  configureStore,
  type Middleware,
  type Reducer,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {
  createMigrate,
  FLUSH,
  type MigrationManifest,
  PERSIST,
  persistReducer,
  REHYDRATE,
} from 'redux-persist';
import type { KeyValueStorage } from '../platform/PlatformServices';
import { api } from '../services/api';
import type { ApiClient } from '../services/apiClient';
import { appLockSlice } from './appLockSlice';
import { cachePersistence, isTransientEntry } from './cachePersistence';
import { clockSlice } from './clockSlice';
import { connectivitySlice } from './connectivitySlice';
import { downloadsSlice } from './downloadsSlice';
import { helpSlice } from './helpSlice';
import { preferencesSlice } from './preferencesSlice';
import { cacheOwnerReducer, sessionSlice } from './sessionSlice';
import { userDataSlice } from './userDataSlice';

const reducers = {
  api: api.reducer,
  appLock: appLockSlice.reducer,
  cacheOwnerId: cacheOwnerReducer,
  clock: clockSlice.reducer,
  connectivity: connectivitySlice.reducer,
  downloads: downloadsSlice.reducer,
  help: helpSlice.reducer,
  preferences: preferencesSlice.reducer,
  session: sessionSlice.reducer,
  userData: userDataSlice.reducer,
};

export type RootState = {
  [Key in keyof typeof reducers]: ReturnType<(typeof reducers)[Key]>;
};
export type AppDispatch = ThunkDispatch<RootState, ApiClient, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/**
 * RTK Query evicts outdated entries that no screen shows, but they are the
 * offline cache. Keeping them is safe, because a screen refetches when it opens.
 */
const retainCacheEntries: Middleware = () => next => action =>
  api.internalActions.removeQueryResult.match(action) &&
  !isTransientEntry(action.payload.queryCacheKey)
    ? action
    : next(action);

/**
 * Each slice with a key is a separate record, so a keystroke in a form does not
 * rewrite the cache. When the shape of such a slice changes, add a migration
 * under its next version number.
 */
export function createStore(
  storage: KeyValueStorage,
  apiClient: ApiClient,
): AppStore {
  // After a timeout, redux-persist would overwrite a record it has not read.
  const storageConfig = { storage, timeout: 0 };

  function persistSlice<State>(
    key: string,
    reducer: Reducer<State>,
    migrations: MigrationManifest = {},
  ): Reducer<State> {
    const version = Math.max(1, ...Object.keys(migrations).map(Number));
    const config = {
      ...storageConfig,
      key,
      version,
      migrate: createMigrate(migrations),
    };
    return persistReducer(config, reducer) as Reducer;
  }

  const rootReducer = combineReducers({
    ...reducers,
    appLock: persistReducer(
      { ...storageConfig, key: 'appLock', whitelist: ['isEnabled'] },
      reducers.appLock,
    ),
    downloads: persistSlice('downloads', reducers.downloads),
    help: persistSlice('help', reducers.help),
    preferences: persistSlice('preferences', reducers.preferences),
    userData: persistSlice('userData', reducers.userData),
  });

  return configureStore({
    reducer: persistReducer<ReturnType<typeof rootReducer>>(
      { ...storageConfig, ...cachePersistence },
      rootReducer,
    ),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: apiClient },
        serializableCheck: {
          ignoredActions: [FLUSH, PERSIST, REHYDRATE],
          ignoredPaths: [api.reducerPath],
        },
      }).concat(retainCacheEntries, api.middleware),
  });
}
