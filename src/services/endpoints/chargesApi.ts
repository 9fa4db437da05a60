import {
  type Charge,
  type ChargeFilter,
  chargePageSchema,
  type ChargeSummary,
  chargeSummarySchema,
  type Page,
} from '@domivo/domain';
import { api, type ApiTag } from '../api';
import { definePagedQuery, type PageCursor } from '../paging';

function getFilterTags(
  _result: unknown,
  _error: unknown,
  filter: ChargeFilter,
): ApiTag[] {
  return [{ type: 'Billing', id: filter.contractId }];
}

export const { useGetChargesInfiniteQuery, useGetChargeSummaryQuery } =
  api.injectEndpoints({
    endpoints: build => ({
      getCharges: build.infiniteQuery<Page<Charge>, ChargeFilter, PageCursor>({
        ...definePagedQuery((params: ChargeFilter) => ({
          url: '/charges',
          params,
          responseSchema: chargePageSchema,
        })),
        providesTags: getFilterTags,
      }),
      getChargeSummary: build.query<ChargeSummary, ChargeFilter>({
        query: params => ({
          url: '/charges/summary',
          params,
          responseSchema: chargeSummarySchema,
        }),
        providesTags: getFilterTags,
      }),
    }),
  });
