import type { BaseQueryFn, TagDescription } from '@reduxjs/toolkit/query';
import { createApi } from '@reduxjs/toolkit/query/react';
import { extractPersistedCache } from '../store/cachePersistence';
import type { ApiClient, ApiRequest } from './apiClient';
import { type ApiError, toApiError } from './apiError';

/** `Billing` and `Autopay` are identified by contract, `Payment` by payment. */
const TAG_TYPES = ['Home', 'Billing', 'Payment', 'Autopay'] as const;

type TagType = (typeof TAG_TYPES)[number];

export type ApiTag = TagDescription<TagType>;

/**
 * Options for every query hook: refetch on a return to the foreground and on a
 * reconnection. Set on the API instead, they would evict the entries without a
 * subscriber, which are the offline cache.
 */
export const LIVE_QUERY = { refetchOnFocus: true, refetchOnReconnect: true };

const baseQuery: BaseQueryFn<ApiRequest, unknown, ApiError> = async (
  request,
  { extra },
) => {
  try {
    return { data: await (extra as ApiClient).sendRequest(request) };
  } catch (error) {
    return { error: toApiError(error) };
  }
};

/** Each feature injects its endpoints from a file in ./endpoints. */
export const api = createApi({
  baseQuery,
  tagTypes: TAG_TYPES,
  keepUnusedDataFor: Infinity,
  refetchOnMountOrArgChange: true,
  // The default lets one slow request delay every invalidation.
  invalidationBehavior: 'immediately',
  extractRehydrationInfo: action => extractPersistedCache<TagType>(action),
  endpoints: () => ({}),
});
