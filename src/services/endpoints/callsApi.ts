import { type CallForwarding, callForwardingSchema } from '@domivo/domain';
import { api } from '../api';

const callsApi = api.injectEndpoints({
  endpoints: build => ({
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

export const { useGetCallForwardingQuery, useSaveCallForwardingMutation } =
  callsApi;
