import {
  type Page,
  type RequestDetail,
  requestDetailSchema,
  type RequestEntry,
  requestPageSchema,
  type ServiceRequestCreation,
  type Tariff,
  tariffPageSchema,
  type Ticket,
  type TicketCreation,
  type TicketMessage,
  ticketMessageSchema,
  ticketSchema,
} from '@domivo/domain';
import { api, type ApiTag } from '../api';
import type { IdempotentRequest } from '../apiClient';
import { definePagedQuery, type PageCursor } from '../paging';

function getChangedTags(id: string): ApiTag[] {
  return ['RequestList', { type: 'Request', id }];
}

export const {
  useGetTariffsQuery,
  useGetRequestsInfiniteQuery,
  useGetRequestQuery,
  useCreateServiceRequestMutation,
  useCancelRequestMutation,
  useGetTicketQuery,
  useCreateTicketMutation,
  useReplyToTicketMutation,
  useCloseTicketMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    getTariffs: build.query<Page<Tariff>, void>({
      query: () => ({ url: '/tariffs', responseSchema: tariffPageSchema }),
    }),
    getRequests: build.infiniteQuery<Page<RequestEntry>, string, PageCursor>({
      ...definePagedQuery((contractId: string) => ({
        url: '/requests',
        params: { contractId },
        responseSchema: requestPageSchema,
      })),
      providesTags: ['RequestList'],
    }),
    getRequest: build.query<RequestDetail, string>({
      query: id => ({
        url: `/requests/${id}`,
        responseSchema: requestDetailSchema,
      }),
      providesTags: (_request, _error, id) => [{ type: 'Request', id }],
    }),
    createServiceRequest: build.mutation<
      RequestDetail,
      IdempotentRequest<ServiceRequestCreation>
    >({
      query: request => ({
        ...request,
        method: 'POST',
        url: '/requests',
        responseSchema: requestDetailSchema,
      }),
      invalidatesTags: ['RequestList'],
    }),
    cancelRequest: build.mutation<RequestDetail, string>({
      query: id => ({
        method: 'POST',
        url: `/requests/${id}/cancel`,
        responseSchema: requestDetailSchema,
      }),
      invalidatesTags: (_request, _error, id) => getChangedTags(id),
    }),
    getTicket: build.query<Ticket, string>({
      query: id => ({ url: `/tickets/${id}`, responseSchema: ticketSchema }),
      providesTags: (_ticket, _error, id) => [{ type: 'Request', id }],
    }),
    createTicket: build.mutation<Ticket, IdempotentRequest<TicketCreation>>({
      query: request => ({
        ...request,
        method: 'POST',
        url: '/tickets',
        responseSchema: ticketSchema,
      }),
      invalidatesTags: ['RequestList'],
    }),
    replyToTicket: build.mutation<
      TicketMessage,
      IdempotentRequest<{ ticketId: string; text: string }>
    >({
      query: ({ body: { ticketId, text }, idempotencyKey }) => ({
        method: 'POST',
        url: `/tickets/${ticketId}/messages`,
        body: { text },
        idempotencyKey,
        responseSchema: ticketMessageSchema,
      }),
      invalidatesTags: (_message, _error, { body }) =>
        getChangedTags(body.ticketId),
    }),
    closeTicket: build.mutation<Ticket, string>({
      query: id => ({
        method: 'POST',
        url: `/tickets/${id}/close`,
        responseSchema: ticketSchema,
      }),
      invalidatesTags: (_ticket, _error, id) => getChangedTags(id),
    }),
  }),
});
