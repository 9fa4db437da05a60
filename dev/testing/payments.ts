import type { Payment } from '@domivo/domain';
import { expect } from 'vitest';
import type { LedgerEntry } from '../../server/src/integrations/billing/BillingGateway';
import type { TestBackend, TestSubscriber } from './testBackend';

/** `request` is the wire body of POST /payments. */
export async function createPendingPayment(
  { api }: TestSubscriber,
  request: object = { amount: 350 },
): Promise<Payment> {
  const response = await api.post('/payments', request);
  expect(response.status).toBe(201);
  return response.body as Payment;
}

export async function waitUntilCredited(
  { api }: TestSubscriber,
  paymentId: string,
): Promise<void> {
  await expect
    .poll(async () => (await api.get(`/payments/${paymentId}`)).body)
    .toMatchObject({ status: 'succeeded', isCredited: true });
}

export async function createCreditedPayment(
  { fakes }: TestBackend,
  subscriber: TestSubscriber,
  request?: object,
): Promise<Payment> {
  const payment = await createPendingPayment(subscriber, request);
  await fakes.payment.completePayment(payment.gatewayRef, 'succeeded');
  await waitUntilCredited(subscriber, payment.id);
  return payment;
}

/** Returns the payments that the server credited to the subscriber's account. */
export function listBillingCredits(
  { fakes }: TestBackend,
  { accountId }: TestSubscriber,
): LedgerEntry[] {
  return fakes.billing.store
    .getAccount(accountId)
    .entries.filter(entry => entry.correlationId);
}
