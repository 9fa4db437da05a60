import {
  type ChannelPage,
  channelPageSchema,
  compareChannels,
  type Page,
  type Programme,
  programmePageSchema,
} from '@domivo/domain';
import { z } from 'zod';
import { api } from '../api';

/** Guides are large and soon out of date, so they leave the offline cache early. */
const GUIDE_CACHE_SECONDS = 120;

interface ChannelScope {
  contractId: string;
  channelId: string;
}

const tvApi = api.injectEndpoints({
  endpoints: build => ({
    getChannels: build.query<ChannelPage, string>({
      query: contractId => ({
        url: '/channels',
        params: { contractId },
        responseSchema: channelPageSchema,
      }),
      // The response holds the status of a service.
      providesTags: (_page, _error, id) => [{ type: 'Billing', id }],
    }),
    getProgrammes: build.query<Page<Programme>, ChannelScope>({
      query: ({ channelId, contractId }) => ({
        url: `/channels/${channelId}/programmes`,
        params: { contractId },
        responseSchema: programmePageSchema,
      }),
      keepUnusedDataFor: GUIDE_CACHE_SECONDS,
    }),
    searchProgrammes: build.query<
      Page<Programme>,
      { contractId: string; q: string }
    >({
      query: params => ({
        url: '/programmes',
        params,
        responseSchema: programmePageSchema,
      }),
      keepUnusedDataFor: GUIDE_CACHE_SECONDS,
    }),
    setChannelFavourite: build.mutation<
      unknown,
      ChannelScope & { favourite: boolean }
    >({
      query: ({ channelId, ...body }) => ({
        method: 'PATCH',
        url: `/channels/${channelId}`,
        body,
        responseSchema: z.unknown(),
      }),
      onQueryStarted(
        { contractId, channelId, favourite },
        { dispatch, queryFulfilled },
      ) {
        const update = dispatch(
          tvApi.util.updateQueryData('getChannels', contractId, page => {
            page.items = page.items
              .map(channel =>
                channel.id === channelId ? { ...channel, favourite } : channel,
              )
              .sort(compareChannels);
          }),
        );
        queryFulfilled.catch(update.undo);
      },
    }),
  }),
});

export const {
  useGetChannelsQuery,
  useGetProgrammesQuery,
  useSearchProgrammesQuery,
  useSetChannelFavouriteMutation,
} = tvApi;
