// A staff member's decision to send an unconfirmed credit again.
import type { CreditResendResult } from '@domivo/domain';
import { and, eq } from 'drizzle-orm';
import { NOW } from '../../database/columns';
import type { Transaction } from '../../database/connection';
import { defineStatement, type Placeholders } from '../../database/statements';
import { ProblemError, requireFound } from '../../http/problems';
import { IntegrationError } from '../../integrations/IntegrationError';
import { enqueueJobs } from '../../jobs/definitions';
import type { ServerContext } from '../../ServerContext';
import { contracts } from '../contracts/tables';
import { isCreditOverdue, matchCreditStatus } from './crediting';
import { reconcilePaymentJob } from './schedule';
import { type PaymentRecord, payments } from './tables';

/** Billing's state of the credit request that began at `creditRequestedAt`. */
interface CreditLookup {
  paymentId: string;
  creditRequestedAt: Date;
  isCredited: boolean;
}

function createNotResendableProblem(paymentId: string): ProblemError {
  return new ProblemError(
    'credit_not_resendable',
    `paymentId=${paymentId} has no unconfirmed credit request`,
  );
}

const selectCreditRequest = defineStatement(
  (executor, { paymentId }: Placeholders<{ paymentId: string }>) =>
    executor
      .select({
        paymentId: payments.id,
        accountId: contracts.billingAccountId,
        amountMinorUnits: payments.amount,
        currency: payments.currency,
        creditStatus: payments.creditStatus,
        creditRequestedAt: payments.creditRequestedAt,
      })
      .from(payments)
      .innerJoin(contracts, eq(contracts.id, payments.contractId))
      .where(eq(payments.id, paymentId)),
);

/** Throws unless the payment's latest credit request has certainly ended. */
export async function lookUpUnconfirmedCredit(
  { database, billingGateway }: ServerContext,
  paymentId: string,
): Promise<CreditLookup> {
  const [row] = await selectCreditRequest(database, { paymentId });
  const payment = requireFound(row, 'payments', paymentId);
  const { creditStatus, creditRequestedAt } = payment;
  if (creditStatus !== 'unconfirmed' || !creditRequestedAt) {
    throw createNotResendableProblem(paymentId);
  }
  const wasOverdue = isCreditOverdue(payment);
  const creditState = await billingGateway
    .lookUpCredit(payment)
    .catch((error: unknown) => {
      throw error instanceof IntegrationError
        ? new ProblemError('service_unavailable', error.message)
        : error;
    });
  if (creditState === 'pending' || (creditState === 'absent' && !wasOverdue)) {
    throw new ProblemError(
      'request_in_progress',
      `the credit request of paymentId=${paymentId} may still be running in billing`,
    );
  }
  return {
    paymentId,
    creditRequestedAt,
    isCredited: creditState === 'credited',
  };
}

const resolveCreditRequest = defineStatement(
  (
    executor,
    values: Placeholders<CreditLookup & Pick<PaymentRecord, 'creditStatus'>>,
  ) =>
    executor
      .update(payments)
      .set({ creditStatus: values.creditStatus, nextCheckAt: NOW })
      .where(
        and(
          matchCreditStatus(values.paymentId, 'unconfirmed'),
          eq(payments.creditRequestedAt, values.creditRequestedAt),
        ),
      ),
);

/** The conditional update admits one of any number of concurrent resends. */
export async function applyCreditLookup(
  transaction: Transaction,
  lookup: CreditLookup,
): Promise<CreditResendResult> {
  const { paymentId, isCredited } = lookup;
  const { rowCount } = await resolveCreditRequest(transaction, {
    ...lookup,
    creditStatus: isCredited ? 'credited' : 'queued',
  });
  if (rowCount === 0) {
    throw createNotResendableProblem(paymentId);
  }
  await enqueueJobs(transaction, reconcilePaymentJob, [{ paymentId }]);
  return { isResent: !isCredited };
}
