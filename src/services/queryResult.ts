import { type ApiErrorCode, toApiError } from './apiError';

/** The part of a query hook's result that the shared components read. */
export interface QueryResult<Data = unknown> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  /** When `currentData` arrived, on the device's clock. */
  fulfilledTimeStamp?: number;
  refetch(): PromiseLike<unknown>;
}

const ACCESS_DENIED_CODES: ApiErrorCode[] = [
  'forbidden',
  'membership_required',
  'not_found',
];

/** Returns the fresh or cached data, unless the user has lost access to it. */
export function getVisibleData<Data>({
  currentData,
  error,
}: QueryResult<Data>): Data | undefined {
  return error && ACCESS_DENIED_CODES.includes(toApiError(error).code)
    ? undefined
    : currentData;
}
