// A staff member's decision to send an unconfirmed credit again.
import type { CreditResendResult } from '@domivo/domain';
import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../../database/connection';
import { ProblemError } from '../../http/problems';
import { IntegrationError } from '../../integrations/IntegrationError';
import type { ServerContext } from '../../ServerContext';
import { createCredit, isCreditOverdue, matchCreditStatus } from './crediting';
import { getPaymentRecord } from './queries';
import { scheduleCheck } from './schedule';
import { payments } from './tables';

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

/** Throws unless the payment's latest credit request has certainly ended. */
export async function lookUpUnconfirmedCredit(
  { database, billingGateway }: ServerContext,
  paymentId: string,
): Promise<CreditLookup> {
  const payment = await getPaymentRecord(database, paymentId);
  const { creditStatus, creditRequestedAt } = payment;
  if (creditStatus !== 'unconfirmed' || !creditRequestedAt) {
    throw createNotResendableProblem(paymentId);
  }
  const wasOverdue = isCreditOverdue(payment);
  const creditState = await billingGateway
    .lookUpCredit(await createCredit(database, payment))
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

/** The conditional update admits one of any number of concurrent resends. */
export async function applyCreditLookup(
  transaction: Transaction,
  { paymentId, creditRequestedAt, isCredited }: CreditLookup,
): Promise<CreditResendResult> {
  const { rowCount } = await transaction
    .update(payments)
    .set({ creditStatus: isCredited ? 'credited' : 'queued' })
    .where(
      and(
        matchCreditStatus(paymentId, 'unconfirmed'),
        eq(payments.creditRequestedAt, creditRequestedAt),
      ),
    );
  if (rowCount === 0) {
    throw createNotResendableProblem(paymentId);
  }
  await scheduleCheck(transaction, paymentId, 0);
  return { isResent: !isCredited };
}
