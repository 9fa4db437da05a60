import { z } from 'zod';
import { api } from '../api';

export const { useGetHealthQuery } = api.injectEndpoints({
  endpoints: build => ({
    getHealth: build.query<object, void>({
      query: () => ({ url: '/health', responseSchema: z.object({}) }),
    }),
  }),
});
