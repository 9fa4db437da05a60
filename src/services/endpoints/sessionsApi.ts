import {
  type AuthSession,
  authSessionPageSchema,
  type Page,
} from '@domivo/domain';
import { z } from 'zod';
import { api } from '../api';

export const {
  useGetSessionsQuery,
  useRevokeOtherSessionsMutation,
  useRevokeSessionMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    getSessions: build.query<Page<AuthSession>, void>({
      query: () => ({
        url: '/sessions',
        responseSchema: authSessionPageSchema,
      }),
      providesTags: ['Session'],
    }),
    revokeSession: build.mutation<unknown, string>({
      query: sessionId => ({
        method: 'DELETE',
        url: `/sessions/${sessionId}`,
        responseSchema: z.unknown(),
      }),
      invalidatesTags: ['Session'],
    }),
    revokeOtherSessions: build.mutation<unknown, void>({
      query: () => ({
        method: 'POST',
        url: '/sessions/revoke-others',
        body: {},
        responseSchema: z.unknown(),
      }),
      invalidatesTags: ['Session'],
    }),
  }),
});
