import { PAYMENT_AMOUNT_RANGE } from './limits';

export const PAYMENT_STATUSES = ['pending', 'succeeded', 'failed'] as const;

export type PaymentStatus = (typeof PAYMENT_STATUSES)[number];

/** A bank can confirm a payment late, so `failed` can still succeed. */
const PAYMENT_TRANSITIONS: Record<PaymentStatus, readonly PaymentStatus[]> = {
  pending: ['succeeded', 'failed'],
  failed: ['succeeded'],
  succeeded: [],
};

/** Returns the statuses from which a payment can move to `targetStatus`. */
export function listPaymentSourceStatuses(
  targetStatus: PaymentStatus,
): PaymentStatus[] {
  return PAYMENT_STATUSES.filter(status =>
    PAYMENT_TRANSITIONS[status].includes(targetStatus),
  );
}

export interface PaymentSuggestion {
  amountMinorUnits: number;
  /** The payment limit that replaced the debt, if any. */
  clampedTo: 'minimum' | 'maximum' | null;
}

/** Returns the debt clamped to the payment limits, or null without a debt. */
export function suggestPayment(
  balanceMinorUnits: number,
): PaymentSuggestion | null {
  const debt = -balanceMinorUnits;
  const { minimum, maximum } = PAYMENT_AMOUNT_RANGE;
  if (debt <= 0) {
    return null;
  }
  if (debt < minimum) {
    return { amountMinorUnits: minimum, clampedTo: 'minimum' };
  }
  if (debt > maximum) {
    return { amountMinorUnits: maximum, clampedTo: 'maximum' };
  }
  return { amountMinorUnits: debt, clampedTo: null };
}
