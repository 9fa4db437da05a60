import type { UnknownAction } from '@reduxjs/toolkit';
import { type CombinedState, QueryStatus } from '@reduxjs/toolkit/query';
import { createTransform, type PersistedState, REHYDRATE } from 'redux-persist';

const CACHE_KEY = 'cache';

/** Increment when a response schema changes: an older cache is discarded. */
const CACHE_VERSION = 2;

const MAX_ENTRIES_PER_ENDPOINT = 12;

/** Merges the writes that a screen's parallel requests cause. */
const WRITE_THROTTLE_MS = 50;

/** Guides are large and soon out of date. Every write would serialize them again. */
const TRANSIENT_ENDPOINTS = ['getProgrammes', 'searchProgrammes'];

/** True for an entry that is not part of the offline cache. */
export function isTransientEntry(queryCacheKey: string): boolean {
  return TRANSIENT_ENDPOINTS.some(name => queryCacheKey.startsWith(`${name}(`));
}

interface CacheEntry {
  endpointName: string;
  status: QueryStatus;
  data?: unknown;
  error?: unknown;
  fulfilledTimeStamp: number;
}

/** The part of RTK Query's state that rehydration reads. */
interface CacheSnapshot {
  queries: Record<string, CacheEntry>;
  mutations: object;
  provided: { keys: Record<string, unknown> };
}

/**
 * Keeps the last data of each endpoint's newest entries. They are stored as
 * fulfilled, because a request that is running or has failed says nothing
 * about the next start, and rehydration skips a pending entry.
 */
function createSnapshot(state: CacheSnapshot): CacheSnapshot {
  const snapshot: CacheSnapshot = {
    queries: {},
    mutations: {},
    provided: { keys: {} },
  };
  const entryCounts = new Map<string, number>();
  const newestEntries = Object.entries(state.queries)
    .filter(
      ([key, entry]) => entry.data !== undefined && !isTransientEntry(key),
    )
    .sort(
      ([, first], [, second]) =>
        second.fulfilledTimeStamp - first.fulfilledTimeStamp,
    );

  for (const [key, entry] of newestEntries) {
    const entryCount = entryCounts.get(entry.endpointName) ?? 0;
    if (entryCount < MAX_ENTRIES_PER_ENDPOINT) {
      entryCounts.set(entry.endpointName, entryCount + 1);
      snapshot.queries[key] = {
        ...entry,
        status: QueryStatus.fulfilled,
        error: undefined,
      };
      snapshot.provided.keys[key] = state.provided.keys[key];
    }
  }
  return snapshot;
}

/** The redux-persist configuration of the offline cache. */
export const cachePersistence = {
  key: CACHE_KEY,
  version: CACHE_VERSION,
  whitelist: ['api', 'cacheOwnerId', 'clock'],
  throttle: WRITE_THROTTLE_MS,
  transforms: [createTransform(createSnapshot, null, { whitelist: ['api'] })],
  migrate: async (state: PersistedState): Promise<PersistedState> =>
    state?._persist.version === CACHE_VERSION ? state : undefined,
};

/** Returns RTK Query's state if `action` restores the offline cache. */
export function extractPersistedCache<TagType extends string>(
  action: UnknownAction,
): CombinedState<{}, TagType, 'api'> | undefined {
  if (action.type !== REHYDRATE || action.key !== CACHE_KEY) {
    return undefined;
  }
  return (
    action.payload as { api?: CombinedState<{}, TagType, 'api'> } | undefined
  )?.api;
}
