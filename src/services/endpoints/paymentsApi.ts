import {
  type Payment,
  type PaymentRequest,
  paymentRequestSchema,
  paymentSchema,
} from '@domivo/domain';
import { api } from '../api';
import type { IdempotentRequest } from '../apiClient';

export const paymentsApi = api.injectEndpoints({
  endpoints: build => ({
    createPayment: build.mutation<Payment, IdempotentRequest<PaymentRequest>>({
      query: ({ body, idempotencyKey }) => ({
        method: 'POST',
        url: '/payments',
        body: paymentRequestSchema.encode(body),
        idempotencyKey,
        responseSchema: paymentSchema,
      }),
    }),
    getPayment: build.query<Payment, string>({
      query: paymentId => ({
        // The id can come from a deep link.
        url: `/payments/${encodeURIComponent(paymentId)}`,
        responseSchema: paymentSchema,
      }),
      providesTags: (_payment, _error, id) => [{ type: 'Payment', id }],
    }),
  }),
});

export const { useCreatePaymentMutation, useGetPaymentQuery } = paymentsApi;
