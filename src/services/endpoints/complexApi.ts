import {
  type ComplexState,
  complexStateSchema,
  type ContractScope,
  type ManagementRequest,
  type Notice,
  noticePageSchema,
  noticeSchema,
  type Page,
  type Registration,
  type RequestDetail,
  requestDetailSchema,
  type RequestEntry,
  requestPageSchema,
} from '@domivo/domain';
import { api } from '../api';
import type { IdempotentRequest } from '../apiClient';
import { definePagedQuery, type PageCursor } from '../paging';

interface ListScope {
  contractId: string;
  limit?: number;
}

export const {
  useGetComplexQuery,
  useRegisterMembershipMutation,
  useRequestBuildingConnectionMutation,
  useGetManagementRequestsQuery,
  useCreateManagementRequestMutation,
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
      // The state includes the open request to connect the building.
      providesTags: ['Complex', 'RequestList'],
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
      invalidatesTags: ['RequestList'],
    }),
    getManagementRequests: build.query<Page<RequestEntry>, ListScope>({
      query: params => ({
        url: '/complex/requests',
        params,
        responseSchema: requestPageSchema,
      }),
      providesTags: ['RequestList'],
    }),
    createManagementRequest: build.mutation<
      RequestDetail,
      IdempotentRequest<ManagementRequest>
    >({
      query: request => ({
        ...request,
        method: 'POST',
        url: '/complex/requests',
        responseSchema: requestDetailSchema,
      }),
      invalidatesTags: ['RequestList'],
    }),
    getNotices: build.infiniteQuery<Page<Notice>, ListScope, PageCursor>({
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
