import {
  type DoorLogEntry,
  doorLogPageSchema,
  type Page,
} from '@domivo/domain';
import { api } from '../api';
import { definePagedQuery, type PageCursor } from '../paging';

const LOG_PAGE_SIZE = 20;

export const { useGetDoorLogInfiniteQuery } = api.injectEndpoints({
  endpoints: build => ({
    getDoorLog: build.infiniteQuery<Page<DoorLogEntry>, string, PageCursor>({
      ...definePagedQuery((contractId: string) => ({
        url: '/door-log',
        params: { contractId, limit: LOG_PAGE_SIZE },
        responseSchema: doorLogPageSchema,
      })),
      providesTags: (_entries, _error, id) => [{ type: 'Call', id }, 'Pass'],
    }),
  }),
});
