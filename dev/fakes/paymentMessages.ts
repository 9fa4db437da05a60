import { createHmac, randomUUID } from 'node:crypto';
import type { Language } from '@domivo/domain';
import { z } from 'zod';
import type { CardOutcome, TestCard } from './testCards';

export interface FakePayment {
  reference: string;
  customerId: string;
  amountMinorUnits: number;
  receivedMinorUnits: number | null;
  currency: string;
  description: string;
  status: CardOutcome | 'requires_payment_method';
  isOffSession: boolean;
  shouldSaveCard: boolean;
  language: Language;
  pageUrl: string | null;
  returnUrl: string | null;
  expiresAt: Date;
  card: TestCard | null;
  cardToken: string | null;
}

export const WEBHOOK_KEY = 'fake-payment-webhook-key';

const MERCHANT_ID = 'merchant_domivo';

export const createPaymentRequestSchema = z
  .object({
    payment_id: z.string().regex(/^[\w-]{1,64}$/),
    amount: z.int().positive(),
    currency: z.string().regex(/^[A-Z]{3}$/),
    description: z.string().max(255).default(''),
    customer: z.object({ id: z.string().regex(/^[\w-]{1,64}$/) }),
    payment_link: z.boolean().default(false),
    return_url: z.url().max(2048).optional(),
    session_expiry: z.int().min(60).max(7_890_000).default(900),
    setup_future_usage: z.enum(['off_session', 'on_session']).optional(),
    confirm: z.boolean().default(false),
    off_session: z.boolean().default(false),
    recurring_details: z
      .object({ type: z.literal('payment_method_id'), data: z.string() })
      .optional(),
  })
  .refine(
    order => !order.payment_link || (order.return_url && !order.confirm),
    'payment_link requires return_url and confirm=false',
  )
  .refine(
    order => !order.recurring_details || (order.off_session && order.confirm),
    'recurring_details requires off_session=true and confirm=true',
  );

export function signMessage(message: string): string {
  return createHmac('sha512', WEBHOOK_KEY).update(message).digest('hex');
}

export function serializePayment(payment: FakePayment): object {
  const { reference, amountMinorUnits, card, pageUrl } = payment;
  return {
    payment_id: reference,
    merchant_id: MERCHANT_ID,
    processor_merchant_id: MERCHANT_ID,
    status: payment.status,
    amount: amountMinorUnits,
    net_amount: amountMinorUnits,
    amount_capturable: 0,
    amount_received: payment.receivedMinorUnits,
    currency: payment.currency,
    customer_id: payment.customerId,
    description: payment.description,
    attempt_count: 1,
    off_session: payment.isOffSession,
    setup_future_usage: payment.shouldSaveCard ? 'off_session' : null,
    payment_method: 'card',
    payment_method_id: payment.cardToken,
    payment_method_data: card && { card: { last4: card.number.slice(-4) } },
    payment_link: pageUrl && {
      link: pageUrl,
      payment_link_id: `plink_${reference}`,
    },
    return_url: payment.returnUrl,
    expires_on: payment.expiresAt,
  };
}

/** Returns the body of a webhook which claims that `payment` has `status`. */
export function serializeWebhook(
  payment: FakePayment,
  status: CardOutcome,
): string {
  const receivedMinorUnits =
    status === 'succeeded'
      ? (payment.receivedMinorUnits ?? payment.amountMinorUnits)
      : null;
  return JSON.stringify({
    merchant_id: MERCHANT_ID,
    event_id: `evt_${randomUUID()}`,
    event_type: `payment_${status}`,
    content: {
      type: 'payment_details',
      object: serializePayment({ ...payment, status, receivedMinorUnits }),
    },
    timestamp: new Date(),
  });
}

/** Adds the parameters that a payment link's status page adds. */
export function createRedirectUrl(
  payment: FakePayment,
  returnUrl: string,
): string {
  const url = new URL(returnUrl);
  url.searchParams.set('payment_id', payment.reference);
  url.searchParams.set('status', payment.status);
  return url.href;
}
