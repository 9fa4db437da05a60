// Credits each succeeded payment to billing exactly once.
import { and, eq, type SQL, sql } from 'drizzle-orm';
import pRetry from 'p-retry';
import type { Executor, Transaction } from '../../database/connection';
import { defineStatement, type Placeholders } from '../../database/statements';
import type { PaymentCredit } from '../../integrations/billing/BillingGateway';
import type { ServerContext } from '../../ServerContext';
import { synchronizeContract } from '../billing/contractSynchronization';
import type { ContractSynchronization } from '../billing/hooks';
import { getBillingIdentity } from '../contracts/queries';
import { publishPaymentUpdate } from './completion';
import { IS_CREDITING } from './queries';
import { type PaymentRecord, payments } from './tables';

const STATUS_WRITE_RETRY_COUNT = 6;
/** Time that billing may take to apply a credit to its balance and ledger. */
const CREDIT_PROCESSING_MS = 10 * 60 * 1000;

export function matchCreditStatus(
  paymentId: string | SQL,
  creditStatus: NonNullable<PaymentRecord['creditStatus']>,
): SQL | undefined {
  return and(
    eq(payments.id, paymentId),
    eq(payments.creditStatus, creditStatus),
  );
}

/** Whether the latest credit request is older than CREDIT_PROCESSING_MS. */
export function isCreditOverdue({
  creditRequestedAt,
}: Pick<PaymentRecord, 'creditRequestedAt'>): boolean {
  return (
    Date.now() - (creditRequestedAt?.getTime() ?? Infinity) >
    CREDIT_PROCESSING_MS
  );
}

async function createCredit(
  executor: Executor,
  payment: PaymentRecord,
): Promise<PaymentCredit> {
  const { billingAccountId } = await getBillingIdentity(
    executor,
    payment.contractId,
  );
  return {
    paymentId: payment.id,
    accountId: billingAccountId,
    amountMinorUnits: payment.amount,
    currency: payment.currency,
  };
}

/** Returns whether billing has the credit. */
async function sendQueuedCredit(
  { billingGateway, database }: ServerContext,
  credit: PaymentCredit,
): Promise<boolean> {
  const { paymentId } = credit;
  // `unconfirmed` commits before the request: one worker wins, and after a
  // crash the credit is looked up instead of being sent again.
  const creditRequestedAt = new Date();
  const { rowCount } = await database
    .update(payments)
    .set({ creditStatus: 'unconfirmed', creditRequestedAt })
    .where(matchCreditStatus(paymentId, 'queued'));
  if (rowCount === 0) {
    return false;
  }
  const outcome = await billingGateway.creditPayment(credit);
  if (outcome === 'rejected') {
    // Only this process knows of the refusal, so the write is retried. A repeat
    // must not match a later request, which has another creditRequestedAt.
    await pRetry(
      () =>
        database
          .update(payments)
          .set({ creditStatus: 'queued' })
          .where(
            and(
              matchCreditStatus(paymentId, 'unconfirmed'),
              eq(payments.creditRequestedAt, creditRequestedAt),
            ),
          ),
      { retries: STATUS_WRITE_RETRY_COUNT },
    );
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
    (await billingGateway.lookUpCredit(credit)) === 'credited' ||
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
  const isOverdue = isCreditOverdue(payment);
  if (creditStatus === 'queued' || creditStatus === 'unconfirmed') {
    const credit = await createCredit(database, payment);
    const isCredited =
      creditStatus === 'queued'
        ? await sendQueuedCredit(context, credit)
        : await confirmCredit(context, credit);
    if (!isCredited) {
      context.logger[isOverdue ? 'error' : 'info'](
        { paymentId, creditStatus },
        'payment is not credited yet',
      );
      return;
    }
    await database
      .update(payments)
      .set({ creditStatus: 'credited' })
      .where(matchCreditStatus(paymentId, 'unconfirmed'));
  }
  await synchronizeContract(context, contractId, {
    includedTime: payment.createdAt,
    // Billing's ledger can omit the correlation id of a credit that it confirmed.
    creditedPaymentId:
      creditStatus === 'credited' && isOverdue ? paymentId : undefined,
  });
}

const setSynchronizedStatus = defineStatement(
  (executor, values: Placeholders<ContractSynchronization>) =>
    executor
      .update(payments)
      .set({ creditStatus: 'synchronized', nextCheckAt: null })
      .where(
        and(
          eq(payments.contractId, values.contractId),
          IS_CREDITING,
          // Other systems' correlation ids are not UUIDs.
          sql`${payments.id}::text = any(${values.creditedPaymentIds})`,
        ),
      )
      .returning(),
);

export async function markSynchronizedPayments(
  transaction: Transaction,
  synchronization: ContractSynchronization,
): Promise<void> {
  for (const payment of await setSynchronizedStatus(
    transaction,
    synchronization,
  )) {
    await publishPaymentUpdate(transaction, payment);
  }
}
