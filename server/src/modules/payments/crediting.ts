// Credits each succeeded payment to billing exactly once.
import { and, eq, sql } from 'drizzle-orm';
import { NOW } from '../../database/columns';
import type { Database, Transaction } from '../../database/connection';
import type { PaymentCredit } from '../../integrations/billing/BillingGateway';
import type { ServerContext } from '../../ServerContext';
import { synchronizeContract } from '../billing/contractSynchronization';
import type { ContractSynchronization } from '../billing/hooks';
import { getContract } from '../contracts/queries';
import { publishPaymentUpdate } from './completion';
import { IS_CREDITING } from './queries';
import { type PaymentRecord, payments } from './tables';

type CreditStatus = NonNullable<PaymentRecord['creditStatus']>;

/** Returns false when the payment's credit status is not `expectedStatus`. */
async function updateCreditStatus(
  database: Database,
  paymentId: string,
  expectedStatus: CreditStatus,
  creditStatus: CreditStatus,
): Promise<boolean> {
  const { rowCount } = await database
    .update(payments)
    .set({
      creditStatus,
      creditRequestedAt: creditStatus === 'unconfirmed' ? NOW : undefined,
    })
    .where(
      and(
        eq(payments.id, paymentId),
        eq(payments.creditStatus, expectedStatus),
      ),
    );
  return rowCount === 1;
}

/** Returns whether billing has the credit. */
async function sendQueuedCredit(
  { billingGateway, database }: ServerContext,
  credit: PaymentCredit,
): Promise<boolean> {
  const { paymentId } = credit;
  // `unconfirmed` commits before the request: one worker wins, and after a
  // crash the credit is looked up instead of being sent again.
  if (
    !(await updateCreditStatus(database, paymentId, 'queued', 'unconfirmed'))
  ) {
    return false;
  }
  const outcome = await billingGateway.creditPayment(credit);
  if (outcome === 'rejected') {
    await updateCreditStatus(database, paymentId, 'unconfirmed', 'queued');
  }
  return outcome === 'credited';
}

/**
 * Returns whether billing has the credit. An absent credit may still be running
 * in billing, so it is sent again only to a billing system that deduplicates.
 */
async function confirmCredit(
  { billingGateway }: ServerContext,
  credit: PaymentCredit,
): Promise<boolean> {
  return (
    (await billingGateway.hasCredit(credit)) ||
    (billingGateway.isDeduplicating &&
      (await billingGateway.creditPayment(credit)) === 'credited')
  );
}

/** Moves a succeeded `payment` as far towards `synchronized` as billing allows. */
export async function advanceCredit(
  context: ServerContext,
  payment: PaymentRecord,
): Promise<void> {
  const { database } = context;
  const { id: paymentId, contractId, creditStatus } = payment;
  if (creditStatus === 'queued' || creditStatus === 'unconfirmed') {
    const credit: PaymentCredit = {
      paymentId,
      accountId: (await getContract(database, contractId)).billingAccountId,
      amountMinorUnits: payment.amount,
      currency: payment.currency,
      paidAt: payment.completedAt ?? payment.createdAt,
    };
    const isCredited =
      creditStatus === 'queued'
        ? await sendQueuedCredit(context, credit)
        : await confirmCredit(context, credit);
    if (!isCredited) {
      return;
    }
    await updateCreditStatus(database, paymentId, 'unconfirmed', 'credited');
  }
  await synchronizeContract(context, contractId, {
    includedTime: payment.createdAt,
  });
}

export async function markSynchronizedPayments(
  transaction: Transaction,
  { contractId, creditedPaymentIds }: ContractSynchronization,
): Promise<void> {
  const synchronizedPayments = await transaction
    .update(payments)
    .set({ creditStatus: 'synchronized', nextCheckAt: null })
    .where(
      and(
        eq(payments.contractId, contractId),
        IS_CREDITING,
        // Other systems' correlation ids are not UUIDs.
        sql`${payments.id}::text = any(${sql.param(creditedPaymentIds)})`,
      ),
    )
    .returning();
  for (const payment of synchronizedPayments) {
    await publishPaymentUpdate(transaction, payment);
  }
}
