import {
  type ComplexState,
  complexStateSchema,
  type ContractScope,
  type Notice,
  noticePageSchema,
  noticeSchema,
  type Page,
  type Registration,
} from '@domivo/domain';
import { api } from '../api';
import type { IdempotentRequest } from '../apiClient';
import { definePagedQuery, type PageCursor } from '../paging';

export const {
  useGetComplexQuery,
  useRegisterMembershipMutation,
  useRequestBuildingConnectionMutation,
  useGetNoticesInfiniteQuery,
  useGetNoticeQuery,
} = api.injectEndpoints({
  endpoints: build => ({
    getComplex: build.query<ComplexState, string>({
      query: contractId => ({
        url: '/complex',
        params: { contractId },
        responseSchema: complexStateSchema,
      }),
      providesTags: ['Complex'],
    }),
    registerMembership: build.mutation<
      ComplexState,
      IdempotentRequest<Registration>
    >({
      query: request => ({
        ...request,
        method: 'POST',
        url: '/complex/membership',
        responseSchema: complexStateSchema,
      }),
      invalidatesTags: ['Complex'],
    }),
    requestBuildingConnection: build.mutation<ComplexState, ContractScope>({
      query: body => ({
        method: 'POST',
        url: '/complex/connection-request',
        body,
        responseSchema: complexStateSchema,
      }),
      invalidatesTags: ['Complex'],
    }),
    getNotices: build.infiniteQuery<
      Page<Notice>,
      { contractId: string; limit?: number },
      PageCursor
    >({
      ...definePagedQuery(params => ({
        url: '/notices',
        params,
        responseSchema: noticePageSchema,
      })),
      providesTags: ['Complex'],
    }),
    getNotice: build.query<Notice, { contractId: string; noticeId: string }>({
      query: ({ contractId, noticeId }) => ({
        url: `/notices/${noticeId}`,
        params: { contractId },
        responseSchema: noticeSchema,
      }),
      providesTags: ['Complex'],
    }),
  }),
});
