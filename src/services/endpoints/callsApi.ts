import {
  type CallForwarding,
  callForwardingSchema,
  type IntercomCall,
  intercomCallPageSchema,
  type Page,
} from '@domivo/domain';
import { api } from '../api';
import { definePagedQuery, type PageCursor } from '../paging';

const CALL_PAGE_SIZE = 20;

const callsApi = api.injectEndpoints({
  endpoints: build => ({
    getCalls: build.infiniteQuery<Page<IntercomCall>, string, PageCursor>({
      ...definePagedQuery((contractId: string) => ({
        url: '/calls',
        params: { contractId, limit: CALL_PAGE_SIZE },
        responseSchema: intercomCallPageSchema,
      })),
      providesTags: (_calls, _error, id) => [{ type: 'Call', id }],
    }),
    getCallForwarding: build.query<CallForwarding, string>({
      query: contractId => ({
        url: '/call-forwarding',
        params: { contractId },
        responseSchema: callForwardingSchema,
      }),
    }),
    saveCallForwarding: build.mutation<
      CallForwarding,
      { contractId: string; enabled: boolean }
    >({
      query: body => ({
        method: 'PUT',
        url: '/call-forwarding',
        body,
        responseSchema: callForwardingSchema,
      }),
      async onQueryStarted(
        { contractId, enabled },
        { dispatch, queryFulfilled },
      ) {
        const patch = dispatch(
          callsApi.util.updateQueryData(
            'getCallForwarding',
            contractId,
            forwarding => ({ ...forwarding, enabled }),
          ),
        );
        await queryFulfilled.catch(patch.undo);
      },
    }),
  }),
});

export const {
  useGetCallsInfiniteQuery,
  useGetCallForwardingQuery,
  useSaveCallForwardingMutation,
} = callsApi;
