import { createHmac, randomBytes } from 'node:crypto';
import { z } from 'zod';
import { isEqualInConstantTime } from '../../keyedHash';
import {
  baseUrlSchema,
  nonEmptyStringSchema,
  positiveIntegerSchema,
} from '../configFields';
import {
  assertSuccess,
  type HttpRequest,
  type HttpResponse,
  parseJson,
  parseResponseBody,
  sendRequest,
} from '../httpClient';
import {
  deletionResponseSchema,
  errorResponseSchema,
  paymentLinkResponseSchema,
  paymentResponseSchema,
  paymentWebhookSchema,
} from './hyperswitchMessages';
import type { PaymentGateway, PaymentOrder } from './PaymentGateway';

export const hyperswitchConfigSchema = z.object({
  PAYMENT_URL: baseUrlSchema,
  PAYMENT_API_KEY: nonEmptyStringSchema,
  PAYMENT_WEBHOOK_KEY: nonEmptyStringSchema,
  PAYMENT_PROFILE_ID: nonEmptyStringSchema.optional(),
  PAYMENT_TIMEOUT_MS: positiveIntegerSchema.default(10_000),
});

export type HyperswitchConfig = z.output<typeof hyperswitchConfigSchema>;

/** Gives a payment_id of 30 characters, the length of Hyperswitch's own. */
const REFERENCE_BYTE_COUNT = 13;

function parseError(
  response: HttpResponse,
): { code: string; message: string } | undefined {
  return errorResponseSchema.safeParse(parseJson(response.text)).data?.error;
}

function isDuplicate(response: HttpResponse): boolean {
  return response.status === 400 && parseError(response)?.code === 'HE_01';
}

/**
 * HE_02 also reports a missing connector, profile or customer of an existing
 * payment. Only the message names the entity that is missing.
 */
function isNotFound(
  response: HttpResponse,
  entityName: 'Payment' | 'Payment method',
): boolean {
  const error = parseError(response);
  return (
    response.status === 404 &&
    error?.code === 'HE_02' &&
    error.message.startsWith(`${entityName} does not exist`)
  );
}

function parseSuccess<Body>(
  response: HttpResponse,
  schema: z.ZodType<Body>,
): Body {
  assertSuccess(response, parseError(response)?.code);
  return parseResponseBody(response, schema);
}

export function createHyperswitchGateway(
  config: HyperswitchConfig,
): PaymentGateway {
  function callApi(
    path: string,
    request: Omit<HttpRequest, 'url' | 'timeoutMs'>,
  ): Promise<HttpResponse> {
    return sendRequest({
      ...request,
      url: config.PAYMENT_URL + path,
      headers: { ...request.headers, 'api-key': config.PAYMENT_API_KEY },
      timeoutMs: config.PAYMENT_TIMEOUT_MS,
    });
  }

  function retrievePayment(
    reference: string,
    signal?: AbortSignal,
  ): Promise<HttpResponse> {
    return callApi(`/payments/${encodeURIComponent(reference)}`, {
      operation: 'Hyperswitch GET /payments/{id}',
      query: { force_sync: 'true' },
      signal,
    });
  }

  /** A repeated `order.reference` resolves with the existing payment. */
  async function createPayment(
    order: PaymentOrder,
    fields: object,
    headers?: HttpRequest['headers'],
  ): Promise<HttpResponse> {
    const response = await callApi('/payments', {
      operation: 'Hyperswitch POST /payments',
      method: 'POST',
      headers,
      jsonBody: {
        payment_id: order.reference,
        amount: order.amountMinorUnits,
        currency: order.currency,
        description: order.description,
        customer: { id: order.customerId },
        capture_method: 'automatic',
        profile_id: config.PAYMENT_PROFILE_ID,
        ...fields,
      },
    });
    return isDuplicate(response) ? retrievePayment(order.reference) : response;
  }

  return {
    createReference() {
      return `pay_${randomBytes(REFERENCE_BYTE_COUNT).toString('hex')}`;
    },

    async createPaymentPage(order) {
      const response = await createPayment(
        order,
        {
          payment_link: true,
          return_url: order.returnUrl,
          session_expiry: order.expiresInSeconds,
          setup_future_usage: order.shouldSaveCard ? 'off_session' : undefined,
        },
        { 'accept-language': order.language },
      );
      return parseSuccess(response, paymentLinkResponseSchema).payment_link
        .link;
    },

    async chargeSavedCard(order, cardToken) {
      const response = await createPayment(order, {
        confirm: true,
        off_session: true,
        recurring_details: { type: 'payment_method_id', data: cardToken },
      });
      if (isNotFound(response, 'Payment method')) {
        return {
          state: 'failed',
          receivedMinorUnits: 0,
          currency: order.currency,
          cardLastDigits: null,
          cardToken: null,
        };
      }
      return parseSuccess(response, paymentResponseSchema);
    },

    async findPayment(reference, signal) {
      const response = await retrievePayment(reference, signal);
      return isNotFound(response, 'Payment')
        ? null
        : parseSuccess(response, paymentResponseSchema);
    },

    async deleteSavedCard(cardToken) {
      const response = await callApi(
        `/payment_methods/${encodeURIComponent(cardToken)}`,
        {
          operation: 'Hyperswitch DELETE /payment_methods/{id}',
          method: 'DELETE',
        },
      );
      if (!isNotFound(response, 'Payment method')) {
        parseSuccess(response, deletionResponseSchema);
      }
    },

    verifyWebhook(rawBody, headers) {
      const actualSignature = String(
        headers['x-webhook-signature-512'],
      ).toLowerCase();
      const expectedSignature = createHmac('sha512', config.PAYMENT_WEBHOOK_KEY)
        .update(rawBody)
        .digest('hex');
      if (!isEqualInConstantTime(actualSignature, expectedSignature)) {
        return null;
      }
      const event = paymentWebhookSchema.safeParse(
        parseJson(rawBody.toString()),
      );
      return { reference: event.data?.content.object.payment_id ?? null };
    },
  };
}
