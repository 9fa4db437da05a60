import { eq } from 'drizzle-orm';
import { getOnlyRow, runTransaction } from '../../database/connection';
import { attemptIntegration } from '../../integrations/attempt';
import type { ServerContext } from '../../ServerContext';
import { refreshPayment } from './completion';
import { advanceCredit } from './crediting';
import { getPaymentRecord } from './queries';
import {
  computeCheckDelaySeconds,
  hasExpired,
  scheduleCheck,
} from './schedule';
import { payments } from './tables';

/**
 * Takes the payment's next step and schedules the one after it. It is safe to
 * run repeatedly and concurrently.
 */
export async function reconcilePayment(
  context: ServerContext,
  { paymentId }: { paymentId: string },
): Promise<void> {
  const payment = await getPaymentRecord(context.database, paymentId);
  if (!payment.nextCheckAt) {
    return;
  }
  // A failed payment with a page is checked for a late success until it expires.
  let isCheckedAfterExpiry = false;
  if (payment.status === 'succeeded') {
    await attemptIntegration(context.logger, () =>
      advanceCredit(context, payment),
    );
  } else {
    const wasExpired = hasExpired(payment);
    const state = await refreshPayment(context, payment);
    isCheckedAfterExpiry =
      wasExpired && state !== 'unavailable' && state !== 'processing';
  }

  await runTransaction(context.database, async transaction => {
    const isPayment = eq(payments.id, paymentId);
    const current = getOnlyRow(
      await transaction.select().from(payments).where(isPayment).for('update'),
    );
    const isFinalFailure =
      current.status === 'failed' &&
      (isCheckedAfterExpiry || current.paymentUrl === null);
    if (isFinalFailure) {
      await transaction
        .update(payments)
        .set({ nextCheckAt: null })
        .where(isPayment);
    } else if (current.nextCheckAt) {
      // A payment that has just succeeded is credited at once.
      const delaySeconds =
        current.creditStatus && !payment.creditStatus
          ? 0
          : computeCheckDelaySeconds(current);
      await scheduleCheck(transaction, paymentId, delaySeconds);
    }
  });
}
