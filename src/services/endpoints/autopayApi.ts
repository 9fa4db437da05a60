import {
  type Autopay,
  autopaySchema,
  type AutopaySettings,
  autopaySettingsSchema,
} from '@domivo/domain';
import type { Dispatch } from '@reduxjs/toolkit';
import { api } from '../api';

const autopayApi = api.injectEndpoints({
  endpoints: build => ({
    getAutopay: build.query<Autopay, string>({
      query: contractId => ({
        url: '/autopay',
        params: { contractId },
        responseSchema: autopaySchema,
      }),
      providesTags: (_autopay, _error, id) => [{ type: 'Autopay', id }],
    }),
    saveAutopay: build.mutation<Autopay, AutopaySettings>({
      query: settings => ({
        method: 'PUT',
        url: '/autopay',
        body: autopaySettingsSchema.encode(settings),
        responseSchema: autopaySchema,
      }),
      onQueryStarted: cacheResponse,
      invalidatesTags: autopay => (autopay ? ['Home'] : []),
    }),
    removeCard: build.mutation<Autopay, string>({
      query: contractId => ({
        method: 'DELETE',
        url: '/autopay/card',
        params: { contractId },
        responseSchema: autopaySchema,
      }),
      onQueryStarted: cacheResponse,
      invalidatesTags: autopay => (autopay ? ['Home'] : []),
    }),
  }),
});

/** Shows a mutation's result at once. Its caller reports a failure. */
async function cacheResponse(
  _argument: unknown,
  {
    dispatch,
    queryFulfilled,
  }: { dispatch: Dispatch; queryFulfilled: Promise<{ data: Autopay }> },
): Promise<void> {
  const result = await queryFulfilled.catch(() => null);
  if (result) {
    dispatch(
      autopayApi.util.upsertQueryEntries([
        {
          endpointName: 'getAutopay',
          arg: result.data.contractId,
          value: result.data,
        },
      ]),
    );
  }
}

export const {
  useGetAutopayQuery,
  useSaveAutopayMutation,
  useRemoveCardMutation,
} = autopayApi;
