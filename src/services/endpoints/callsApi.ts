import {
  type IntercomCall,
  intercomCallPageSchema,
  type Page,
} from '@domivo/domain';
import { api } from '../api';
import { definePagedQuery, type PageCursor } from '../paging';

const CALL_PAGE_SIZE = 20;

export const { useGetCallsInfiniteQuery } = api.injectEndpoints({
  endpoints: build => ({
    getCalls: build.infiniteQuery<Page<IntercomCall>, string, PageCursor>({
      ...definePagedQuery((contractId: string) => ({
        url: '/calls',
        params: { contractId, limit: CALL_PAGE_SIZE },
        responseSchema: intercomCallPageSchema,
      })),
      providesTags: (_calls, _error, id) => [{ type: 'Call', id }],
    }),
  }),
});
