import { z } from 'zod';
import { AUTOPAY_THRESHOLD_RANGE, PAYMENT_AMOUNT_RANGE } from '../limits';
import {
  amountSchema,
  contractScopeSchema,
  createBoundedAmountSchema,
  idSchema,
} from './fields';
import { paymentSchema } from './payments';

/** `paused` follows a declined attempt and lasts until settings are saved. */
export const AUTOPAY_STATUSES = ['off', 'on', 'paused'] as const;

export const autopaySettingsSchema = contractScopeSchema.extend({
  enabled: z.boolean(),
  threshold: createBoundedAmountSchema(AUTOPAY_THRESHOLD_RANGE),
  topUp: createBoundedAmountSchema(PAYMENT_AMOUNT_RANGE),
});

export const autopaySchema = z.object({
  /** Null until a card or settings are saved. */
  id: idSchema.nullable(),
  contractId: idSchema,
  /** Equals `status === 'on'`. */
  enabled: z.boolean(),
  status: z.enum(AUTOPAY_STATUSES),
  /** Until settings are saved, both amounts are suggestions. */
  threshold: amountSchema,
  topUp: amountSchema,
  cardMask: z.string().nullable(),
  lastAttempt: paymentSchema
    .pick({ id: true, amount: true, status: true, createdAt: true })
    .nullable(),
});

export type AutopaySettings = z.output<typeof autopaySettingsSchema>;
export type Autopay = z.output<typeof autopaySchema>;
export type AutopayStatus = Autopay['status'];
