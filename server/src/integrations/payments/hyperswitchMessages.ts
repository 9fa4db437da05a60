import { z } from 'zod';
import type { GatewayPayment } from './PaymentGateway';

/** A status with held or partly captured funds is not final for a top-up. */
const PAYMENT_STATES = new Map<string, GatewayPayment['state']>([
  ['succeeded', 'succeeded'],
  ['failed', 'failed'],
  ['cancelled', 'failed'],
  ['cancelled_post_capture', 'failed'],
  ['expired', 'failed'],
  ['requires_payment_method', 'awaiting_customer'],
  ['requires_confirmation', 'awaiting_customer'],
  ['requires_customer_action', 'awaiting_customer'],
  ['processing', 'processing'],
  ['requires_merchant_action', 'processing'],
  ['requires_capture', 'processing'],
  ['partially_captured', 'processing'],
  ['partially_captured_and_capturable', 'processing'],
  ['partially_captured_and_processing', 'processing'],
  ['partially_authorized_and_requires_capture', 'processing'],
  ['conflicted', 'processing'],
  ['review', 'processing'],
]);

export const paymentResponseSchema = z
  .object({
    status: z.string(),
    currency: z.string(),
    amount_received: z.int().nonnegative().nullish(),
    payment_method_id: z.string().nullish(),
    // Other payment methods have other shapes, and no card digits.
    payment_method_data: z
      .object({ card: z.object({ last4: z.string().regex(/^\d{4}$/) }) })
      .nullable()
      .catch(null),
  })
  .transform((payment): GatewayPayment => ({
    state: PAYMENT_STATES.get(payment.status) ?? 'processing',
    receivedMinorUnits: payment.amount_received ?? 0,
    currency: payment.currency,
    cardLastDigits: payment.payment_method_data?.card.last4 ?? null,
    cardToken: payment.payment_method_id ?? null,
  }));

export const paymentLinkResponseSchema = z.object({
  payment_link: z.object({ link: z.url({ protocol: /^https?$/ }) }),
});

export const deletionResponseSchema = z.object({ deleted: z.literal(true) });

/** The code is logged, so it must have the form of one, as in "IR_04". */
export const errorResponseSchema = z.object({
  error: z.object({
    code: z.string().regex(/^[A-Z]{2}_\d{2,3}$/),
    message: z.string(),
  }),
});

export const paymentWebhookSchema = z.object({
  content: z.object({
    type: z.literal('payment_details'),
    object: z.object({ payment_id: z.string() }),
  }),
});
