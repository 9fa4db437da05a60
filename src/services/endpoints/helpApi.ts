import { type Help, helpSchema } from '@domivo/domain';
import { api } from '../api';

export const helpApi = api.injectEndpoints({
  endpoints: build => ({
    getHelp: build.query<Help, void>({
      query: () => ({
        url: '/help',
        isPublic: true,
        responseSchema: helpSchema,
      }),
    }),
  }),
});

export const { useGetHelpQuery } = helpApi;
