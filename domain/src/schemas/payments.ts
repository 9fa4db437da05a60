import { z } from 'zod';
import { PAYMENT_AMOUNT_RANGE } from '../limits';
import { PAYMENT_STATUSES } from '../paymentRules';
import {
  amountSchema,
  contractScopeSchema,
  createBoundedAmountSchema,
  idSchema,
  instantSchema,
  requiredTextSchema,
} from './fields';

export const PAYMENT_SOURCES = ['manual', 'autopay'] as const;

/**
 * `expired`: nobody completed the payment in time.
 * `gateway_unavailable`: the payment never reached the gateway.
 */
export const PAYMENT_FAILURE_REASONS = [
  'declined',
  'expired',
  'gateway_unavailable',
] as const;

export const paymentRequestSchema = contractScopeSchema.extend({
  amount: createBoundedAmountSchema(PAYMENT_AMOUNT_RANGE),
  /** The owner's consent to save the card for autopay. */
  saveCard: z.boolean().optional(),
  /** An allow-listed URI that reopens the app; defaults to the first one. */
  returnUri: requiredTextSchema.optional(),
});

export const paymentSchema = z.object({
  id: idSchema,
  contractId: idSchema,
  amount: amountSchema,
  currency: z.string(),
  status: z.enum(PAYMENT_STATUSES),
  failureReason: z.enum(PAYMENT_FAILURE_REASONS).nullable(),
  source: z.enum(PAYMENT_SOURCES),
  gatewayRef: z.string(),
  /** The gateway's page, while it awaits the user who created the payment. */
  paymentUrl: z.string().nullable(),
  /** As in "•••• 4242". */
  cardMask: z.string().nullable(),
  /** True once the contract's balance includes the payment. */
  isCredited: z.boolean(),
  createdAt: instantSchema,
});

export type PaymentRequest = z.output<typeof paymentRequestSchema>;
export type Payment = z.output<typeof paymentSchema>;
export type PaymentFailureReason = (typeof PAYMENT_FAILURE_REASONS)[number];
