import type { Page } from '@domivo/domain';
import type { ApiRequest } from './apiClient';
import { getVisibleData, type QueryResult } from './queryResult';

/** The third type argument of `build.infiniteQuery`; null is the first page. */
export type PageCursor = string | null;

interface PagedQuery<Argument> {
  infiniteQueryOptions: {
    initialPageParam: PageCursor;
    getNextPageParam(lastPage: Page<unknown>): PageCursor;
  };
  query(input: { queryArg: Argument; pageParam: PageCursor }): ApiRequest;
}

/** Returns the options of `build.infiniteQuery` for an `{items, nextCursor}` list. */
export function definePagedQuery<Argument>(
  getRequest: (argument: Argument) => ApiRequest,
): PagedQuery<Argument> {
  return {
    infiniteQueryOptions: {
      initialPageParam: null,
      getNextPageParam: lastPage => lastPage.nextCursor,
    },
    query({ queryArg, pageParam }) {
      const request = getRequest(queryArg);
      return { ...request, params: { ...request.params, cursor: pageParam } };
    },
  };
}

/** Returns the items of the pages that an infinite query has loaded. */
export function listPageItems<Item>(
  query: QueryResult<{ pages: Page<Item>[] }>,
): Item[] {
  return getVisibleData(query)?.pages.flatMap(page => page.items) ?? [];
}
