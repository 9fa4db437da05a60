// Only a status read from the gateway completes a payment.
import {
  listPaymentSourceStatuses,
  type PaymentFailureReason,
} from '@domivo/domain';
import { and, eq, sql } from 'drizzle-orm';
import { NOW } from '../../database/columns';
import { type Executor, runTransaction } from '../../database/connection';
import { defineStatement, type Placeholders } from '../../database/statements';
import { attemptIntegration } from '../../integrations/attempt';
import type { GatewayPayment } from '../../integrations/payments/PaymentGateway';
import { enqueueJobs } from '../../jobs/definitions';
import type { ServerContext } from '../../ServerContext';
import { publishContractEvent } from '../contracts/links';
import { paymentCompletedHook } from './hooks';
import { hasExpired, reconcilePaymentJob } from './schedule';
import { type PaymentRecord, payments } from './tables';

type GatewayState = GatewayPayment['state'] | 'absent' | 'unavailable';

export function publishPaymentUpdate(
  executor: Executor,
  { id: paymentId, contractId }: PaymentRecord,
): Promise<void> {
  return publishContractEvent(executor, 'billing', {
    type: 'payment.updated',
    contractId,
    paymentId,
  });
}

type PaymentOutcome = Pick<
  typeof payments.$inferInsert,
  'id' | 'status' | 'failureReason' | 'creditStatus' | 'cardMask'
> & { sourceStatuses: PaymentRecord['status'][] };

const storeOutcome = defineStatement(
  (executor, values: Placeholders<PaymentOutcome>) =>
    executor
      .update(payments)
      .set({
        status: values.status,
        failureReason: values.failureReason,
        creditStatus: values.creditStatus,
        cardMask: values.cardMask,
        completedAt: NOW,
        nextCheckAt: NOW,
      })
      .where(
        and(
          eq(payments.id, values.id),
          sql`${payments.status} = any(${values.sourceStatuses})`,
        ),
      )
      .returning(),
);

/** The conditional update admits one of any number of concurrent callers. */
export function completePayment(
  context: ServerContext,
  paymentId: string,
  outcome: 'succeeded' | PaymentFailureReason,
  gatewayPayment: GatewayPayment | null,
): Promise<void> {
  const values =
    outcome === 'succeeded'
      ? ({
          status: outcome,
          failureReason: null,
          creditStatus: 'queued',
        } as const)
      : ({ status: 'failed', failureReason: outcome } as const);
  const { cardLastDigits, cardToken = null } = gatewayPayment ?? {};
  return runTransaction(context.database, async transaction => {
    const [payment] = await storeOutcome(transaction, {
      ...values,
      id: paymentId,
      cardMask: cardLastDigits ? `•••• ${cardLastDigits}` : null,
      sourceStatuses: listPaymentSourceStatuses(values.status),
    });
    if (payment) {
      await enqueueJobs(transaction, reconcilePaymentJob, [{ paymentId }]);
      await publishPaymentUpdate(transaction, payment);
      await context.runHook(transaction, paymentCompletedHook, {
        payment,
        cardToken,
      });
    }
  });
}

/** `gatewayPayment` is null when the gateway does not know the payment. */
export async function applyGatewayPayment(
  context: ServerContext,
  payment: PaymentRecord,
  gatewayPayment: GatewayPayment | null,
): Promise<void> {
  const { id: paymentId, amount, currency } = payment;
  switch (gatewayPayment?.state) {
    case 'processing':
      return;
    case 'failed':
      return completePayment(context, paymentId, 'declined', gatewayPayment);
    case 'succeeded': {
      const expectedAmount = `${amount} ${currency}`;
      const receivedAmount = `${gatewayPayment.receivedMinorUnits} ${gatewayPayment.currency}`;
      if (receivedAmount !== expectedAmount) {
        return context.logger.error(
          { paymentId, expectedAmount, receivedAmount },
          'payment is not credited: receivedAmount differs from expectedAmount',
        );
      }
      return completePayment(context, paymentId, 'succeeded', gatewayPayment);
    }
    default:
      if (hasExpired(payment)) {
        const reason = gatewayPayment ? 'expired' : 'gateway_unavailable';
        await completePayment(context, paymentId, reason, gatewayPayment);
      }
  }
}

/** Reads, applies and returns the state of `payment` at the gateway. */
export async function refreshPayment(
  context: ServerContext,
  payment: PaymentRecord,
  signal?: AbortSignal,
): Promise<GatewayState> {
  let state: GatewayState = 'unavailable';
  await attemptIntegration(context.logger, async () => {
    const gatewayPayment = await context.paymentGateway.findPayment(
      payment.gatewayRef,
      signal,
    );
    await applyGatewayPayment(context, payment, gatewayPayment);
    state = gatewayPayment?.state ?? 'absent';
  });
  return state;
}
