import { defineHook } from '../../database/hooks';
import type { PaymentRecord } from './tables';

export interface PaymentCompletion {
  payment: PaymentRecord;
  /** The gateway's token for the card, if it saved one. */
  cardToken: string | null;
}

/** Runs once for each move of a payment to `succeeded` or `failed`. */
export const paymentCompletedHook =
  defineHook<PaymentCompletion>('payment_completed');
