import {
  type Household,
  householdSchema,
  type InvitationRequest,
  type LinkResult,
  linkResultSchema,
  type Page,
  type ReceivedInvitation,
  receivedInvitationPageSchema,
  type SentInvitation,
  sentInvitationSchema,
} from '@domivo/domain';
import { z } from 'zod';
import { api } from '../api';
import type { IdempotentRequest } from '../apiClient';

export const {
  useAcceptInvitationMutation,
  useCreateInvitationMutation,
  useDeclineInvitationMutation,
  useGetHouseholdQuery,
  useGetInvitationsQuery,
  useRemoveMemberMutation,
  useWithdrawInvitationMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    getHousehold: build.query<Household, string>({
      query: contractId => ({
        url: '/household',
        params: { contractId },
        responseSchema: householdSchema,
      }),
      providesTags: ['Household'],
    }),
    createInvitation: build.mutation<
      SentInvitation,
      IdempotentRequest<InvitationRequest>
    >({
      query: request => ({
        ...request,
        method: 'POST',
        url: '/household/invitations',
        responseSchema: sentInvitationSchema,
      }),
      invalidatesTags: ['Household'],
    }),
    withdrawInvitation: build.mutation<unknown, string>({
      query: invitationId => ({
        method: 'DELETE',
        url: `/household/invitations/${invitationId}`,
        responseSchema: z.unknown(),
      }),
      invalidatesTags: ['Household'],
    }),
    removeMember: build.mutation<
      unknown,
      { contractId: string; userId: string }
    >({
      query: ({ contractId, userId }) => ({
        method: 'DELETE',
        url: `/household/members/${userId}`,
        params: { contractId },
        responseSchema: z.unknown(),
      }),
      invalidatesTags: ['Home', 'Household'],
    }),
    getInvitations: build.query<Page<ReceivedInvitation>, void>({
      query: () => ({
        url: '/invitations',
        responseSchema: receivedInvitationPageSchema,
      }),
      providesTags: ['Household'],
    }),
    acceptInvitation: build.mutation<LinkResult, string>({
      query: invitationId => ({
        method: 'POST',
        url: `/invitations/${invitationId}/accept`,
        body: {},
        responseSchema: linkResultSchema,
      }),
      invalidatesTags: ['Home', 'Household'],
    }),
    declineInvitation: build.mutation<unknown, string>({
      query: invitationId => ({
        method: 'POST',
        url: `/invitations/${invitationId}/decline`,
        body: {},
        responseSchema: z.unknown(),
      }),
      invalidatesTags: ['Home', 'Household'],
    }),
  }),
});
