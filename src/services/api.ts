import type { BaseQueryFn, TagDescription } from '@reduxjs/toolkit/query';
import { createApi } from '@reduxjs/toolkit/query/react';
import { extractPersistedCache } from '../store/cachePersistence';
import type { ApiClient, ApiRequest } from './apiClient';
import { type ApiError, toApiError } from './apiError';

/** `Billing` and `Autopay` are identified by contract, `Payment` by payment. */
const TAG_TYPES = [
  'Home',
  'Billing',
  'Payment',
  'Autopay',
  'Door',
  'Pass',
  'Call',
  'Request',
  'RequestList',
  'Cameras',
  'Complex',
  'Inbox',
  'Offer',
  'Profile',
  'Household',
  'Session',
] as const;

type TagType = (typeof TAG_TYPES)[number];

export type ApiTag = TagDescription<TagType>;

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
  refetchOnFocus: true,
  refetchOnReconnect: true,
  // The default lets one slow request delay every invalidation.
  invalidationBehavior: 'immediately',
  extractRehydrationInfo: action => extractPersistedCache<TagType>(action),
  endpoints: () => ({}),
});

/** Hook options for a query that sends a request only when it has no cached data. */
export const CACHE_FIRST = { refetchOnMountOrArgChange: false };
