import { type Page, type Service, servicePageSchema } from '@domivo/domain';
import { api } from '../api';

export const { useGetServicesQuery } = api.injectEndpoints({
  endpoints: build => ({
    getServices: build.query<Page<Service>, string>({
      query: contractId => ({
        url: '/services',
        params: { contractId },
        responseSchema: servicePageSchema,
      }),
      providesTags: (_page, _error, id) => [{ type: 'Billing', id }],
    }),
  }),
});
