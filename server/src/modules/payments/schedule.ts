// When a payment expires and when it is next reconciled.
import { eq, lt } from 'drizzle-orm';
import { addSecondsToNow } from '../../database/columns';
import { pipelineStatement, type Transaction } from '../../database/connection';
import { defineStatement, type Placeholders } from '../../database/statements';
import { defineJob, enqueueJobs } from '../../jobs/definitions';
import type { ServerContext } from '../../ServerContext';
import { type PaymentRecord, payments } from './tables';

export const PAYMENT_PAGE_TTL_SECONDS = 15 * 60;
/** Leaves time for a 3-D Secure check that began just before the page expired. */
export const PAYMENT_TTL_SECONDS = 2 * PAYMENT_PAGE_TTL_SECONDS;
const MIN_CHECK_DELAY_SECONDS = 2;
const MAX_CHECK_DELAY_SECONDS = 10 * 60;
const OVERDUE_CHECK_SECONDS = 30;
const MAX_RECOVERED_CHECKS = 10_000;

export const reconcilePaymentJob = defineJob<{ paymentId: string }>(
  'reconcile_payment',
  { getKey: ({ paymentId }) => paymentId },
);

function getElapsedSeconds(since: Date): number {
  return (Date.now() - since.getTime()) / 1000;
}

export function hasOpenPage(payment: PaymentRecord): boolean {
  return (
    payment.status === 'pending' &&
    getElapsedSeconds(payment.createdAt) < PAYMENT_PAGE_TTL_SECONDS
  );
}

export function hasExpired(payment: PaymentRecord): boolean {
  return getElapsedSeconds(payment.createdAt) > PAYMENT_TTL_SECONDS;
}

/** Exponential backoff from the payment's latest change of status. */
export function computeCheckDelaySeconds(payment: PaymentRecord): number {
  const elapsedSeconds = getElapsedSeconds(
    payment.completedAt ?? payment.createdAt,
  );
  return Math.min(
    Math.max(elapsedSeconds / 2, MIN_CHECK_DELAY_SECONDS),
    MAX_CHECK_DELAY_SECONDS,
  );
}

const setNextCheckTime = defineStatement(
  (
    executor,
    values: Placeholders<{ paymentId: string; delaySeconds: number }>,
  ) =>
    executor
      .update(payments)
      .set({ nextCheckAt: addSecondsToNow(values.delaySeconds) })
      .where(eq(payments.id, values.paymentId)),
);

export async function scheduleCheck(
  transaction: Transaction,
  paymentId: string,
  delaySeconds: number,
): Promise<void> {
  await pipelineStatement(
    transaction,
    setNextCheckTime(transaction, { paymentId, delaySeconds }),
  );
  await enqueueJobs(
    transaction,
    reconcilePaymentJob,
    [{ paymentId }],
    delaySeconds,
  );
}

/** Replaces a job that used up its attempts, or that the queue merged into a running one. */
export async function enqueueOverdueChecks({
  database,
}: ServerContext): Promise<void> {
  const overdueChecks = await database
    .select({ paymentId: payments.id })
    .from(payments)
    .where(lt(payments.nextCheckAt, addSecondsToNow(-OVERDUE_CHECK_SECONDS)))
    .orderBy(payments.nextCheckAt)
    .limit(MAX_RECOVERED_CHECKS);
  await enqueueJobs(database, reconcilePaymentJob, overdueChecks);
}
