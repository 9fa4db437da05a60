import {
  type Page,
  type Pass,
  passPageSchema,
  type PassRequest,
  passSchema,
} from '@domivo/domain';
import { api } from '../api';
import type { IdempotentRequest } from '../apiClient';
import { definePagedQuery, type PageCursor } from '../paging';

export const {
  useCreatePassMutation,
  useGetPassesInfiniteQuery,
  useRevokePassMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    getPasses: build.infiniteQuery<Page<Pass>, string, PageCursor>({
      ...definePagedQuery((contractId: string) => ({
        url: '/passes',
        params: { contractId },
        responseSchema: passPageSchema,
      })),
      providesTags: ['Pass'],
    }),
    createPass: build.mutation<Pass, IdempotentRequest<PassRequest>>({
      query: request => ({
        ...request,
        method: 'POST',
        url: '/passes',
        responseSchema: passSchema,
      }),
      invalidatesTags: ['Pass'],
    }),
    revokePass: build.mutation<Pass, string>({
      query: passId => ({
        method: 'POST',
        url: `/passes/${passId}/revoke`,
        body: {},
        responseSchema: passSchema,
      }),
      invalidatesTags: ['Pass'],
    }),
  }),
});
