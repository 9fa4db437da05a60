import { randomUUID } from 'node:crypto';
import { HOUR_SECONDS, type Language } from '@domivo/domain';
import type { Config } from '../../config';
import { runTransaction, type Transaction } from '../../database/connection';
import { pipelineInsert, updateRow } from '../../database/rows';
import { ProblemError } from '../../http/problems';
import { attemptIntegration } from '../../integrations/attempt';
import type { PaymentOrder } from '../../integrations/payments/PaymentGateway';
import { enqueueJobs } from '../../jobs/definitions';
import type { ServerContext } from '../../ServerContext';
import { getBillingIdentity } from '../contracts/queries';
import {
  type AttemptLimit,
  consumeAttempt,
} from '../verification/attemptLimits';
import { completePayment } from './completion';
import { PAYMENT_PAGE_TTL_SECONDS, reconcilePaymentJob } from './schedule';
import { type PaymentRecord, payments } from './tables';

/** It ends before the default `next_check_at`, the creation time, is overdue. */
const FIRST_CHECK_DELAY_SECONDS = 5;

const PAYMENT_CREATION_LIMIT: AttemptLimit = {
  name: 'payments_per_user',
  maxAttempts: 100,
  windowSeconds: HOUR_SECONDS,
};

interface NewPayment {
  contractId: string;
  userId: string;
  amount: number;
  shouldSaveCard: boolean;
}

/**
 * Stores a pending payment and schedules its reconciliation. The transaction
 * commits before `order` is sent, so the gateway never holds an unknown payment.
 */
export async function insertPayment(
  { config, paymentGateway }: ServerContext,
  transaction: Transaction,
  newPayment: NewPayment,
  source: PaymentRecord['source'],
): Promise<{ paymentId: string; order: PaymentOrder }> {
  const { currency, number } = await getBillingIdentity(
    transaction,
    newPayment.contractId,
  );
  const gatewayRef = paymentGateway.createReference();
  const paymentId = randomUUID();
  await pipelineInsert(transaction, payments, {
    ...newPayment,
    id: paymentId,
    source,
    currency,
    gatewayRef,
  });
  await enqueueJobs(
    transaction,
    reconcilePaymentJob,
    [{ paymentId }],
    FIRST_CHECK_DELAY_SECONDS,
  );
  return {
    paymentId,
    order: {
      reference: gatewayRef,
      customerId: newPayment.userId,
      amountMinorUnits: newPayment.amount,
      currency,
      description: `${config.OPERATOR_NAME} ${number}`,
    },
  };
}

/**
 * Browsers block a redirect to a custom scheme without a tap, so such a
 * `returnUri` is reached through the server's return page.
 */
function buildReturnUrl(
  config: Config,
  returnUri: string,
  paymentId: string,
  language: Language,
): string {
  const url = /^https?:/.test(returnUri)
    ? new URL(returnUri)
    : new URL(
        `${config.PUBLIC_URL}/payments/return?${new URLSearchParams({ returnUri, ui_locales: language })}`,
      );
  url.searchParams.set('paymentId', paymentId);
  return url.href;
}

/** Creates a payment together with its page at the gateway. */
export async function createPayment(
  context: ServerContext,
  newPayment: NewPayment,
  returnUri: string,
  language: Language,
): Promise<PaymentRecord> {
  const { config, database, logger, paymentGateway } = context;
  await consumeAttempt(context, PAYMENT_CREATION_LIMIT, newPayment.userId);
  const { paymentId, order } = await runTransaction(database, transaction =>
    insertPayment(context, transaction, newPayment, 'manual'),
  );
  let paymentWithPage: PaymentRecord | undefined;
  await attemptIntegration(logger, async () => {
    const paymentUrl = await paymentGateway.createPaymentPage({
      ...order,
      returnUrl: buildReturnUrl(config, returnUri, paymentId, language),
      shouldSaveCard: newPayment.shouldSaveCard,
      language,
      expiresInSeconds: PAYMENT_PAGE_TTL_SECONDS,
    });
    paymentWithPage = await updateRow(database, payments, paymentId, {
      paymentUrl,
    });
  });
  if (!paymentWithPage) {
    // Nobody has the page's URL, so this payment cannot be paid.
    await completePayment(context, paymentId, 'gateway_unavailable', null);
    throw new ProblemError(
      'payment_gateway_unavailable',
      `the gateway created no page for payment id=${paymentId}`,
    );
  }
  return paymentWithPage;
}
