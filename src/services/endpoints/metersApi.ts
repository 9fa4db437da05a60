import {
  type Meter,
  type MeterHistory,
  meterHistorySchema,
  meterPageSchema,
  type MeterReading,
  meterReadingSchema,
  type Page,
  type ReadingSubmission,
  readingSubmissionSchema,
} from '@domivo/domain';
import { api } from '../api';
import type { IdempotentRequest } from '../apiClient';

export const { useGetMetersQuery, useGetMeterQuery, useSubmitReadingMutation } =
  api.injectEndpoints({
    endpoints: build => ({
      getMeters: build.query<Page<Meter>, string>({
        query: contractId => ({
          url: '/meters',
          params: { contractId },
          responseSchema: meterPageSchema,
        }),
        providesTags: ['Complex'],
      }),
      getMeter: build.query<
        MeterHistory,
        { contractId: string; meterId: string }
      >({
        query: ({ contractId, meterId }) => ({
          url: `/meters/${meterId}`,
          params: { contractId },
          responseSchema: meterHistorySchema,
        }),
        providesTags: ['Complex'],
      }),
      submitReading: build.mutation<
        MeterReading,
        IdempotentRequest<ReadingSubmission & { meterId: string }>
      >({
        query: ({ body, idempotencyKey }) => ({
          method: 'POST',
          url: `/meters/${body.meterId}/readings`,
          body: readingSubmissionSchema.encode(body),
          idempotencyKey,
          responseSchema: meterReadingSchema,
        }),
        // A refusal can mean that someone else has sent a reading.
        invalidatesTags: ['Complex'],
      }),
    }),
  });
