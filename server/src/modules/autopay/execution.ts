import { DAY_SECONDS } from '@domivo/domain';
import { and, eq, gt, isNull, lt, or, type SQL, sql } from 'drizzle-orm';
import { BATCH_SIZE, listContractBatches } from '../../database/batches';
import { addSecondsToNow, NOW } from '../../database/columns';
import {
  type Executor,
  runTransaction,
  type Transaction,
} from '../../database/connection';
import { defineStatement, type Placeholders } from '../../database/statements';
import { attemptIntegration } from '../../integrations/attempt';
import { defineJob, enqueueJobs } from '../../jobs/definitions';
import type { ServerContext } from '../../ServerContext';
import { synchronizeContract } from '../billing/contractSynchronization';
import { contracts } from '../contracts/tables';
import { notifyContractUsers } from '../notifications/service';
import { applyGatewayPayment } from '../payments/completion';
import { insertPayment } from '../payments/creation';
import type { PaymentCompletion } from '../payments/hooks';
import {
  getPaymentRecord,
  IS_CREDITING,
  selectPaymentTotal,
} from '../payments/queries';
import { payments } from '../payments/tables';
import { publishAutopayUpdate } from './cards';
import { type AttemptOutcome, getAttemptTitle } from './messages';
import { autopays } from './tables';

const ATTEMPT_INTERVAL_SECONDS = DAY_SECONDS;
/** A payment that is pending for longer no longer delays autopay. */
const MAX_PENDING_SECONDS = 3 * DAY_SECONDS;

interface ContractReference {
  contractId: string;
}

export const attemptAutopayJob = defineJob<ContractReference>(
  'attempt_autopay',
  { priority: 'bulk', maxAttempts: 3, getKey: ({ contractId }) => contractId },
);

const IS_IN_PROGRESS = sql`${IS_CREDITING} or (${payments.status} = 'pending'
  and ${payments.createdAt} > ${addSecondsToNow(-MAX_PENDING_SECONDS)})`;

/** Payments in progress count as paid, so autopay does not duplicate them. */
const EXPECTED_BALANCE = sql`(
  select ${contracts.balance} + ${selectPaymentTotal(IS_IN_PROGRESS)}
  from ${contracts}
  where ${contracts.id} = ${autopays.contractId} and not ${contracts.isClosed}
)`;

const IS_DUE = and(
  eq(autopays.status, 'on'),
  or(
    isNull(autopays.lastAttemptAt),
    lt(autopays.lastAttemptAt, addSecondsToNow(-ATTEMPT_INTERVAL_SECONDS)),
  ),
  gt(autopays.threshold, EXPECTED_BALANCE),
);

function matchDueAutopay({
  contractId,
}: Placeholders<ContractReference>): SQL | undefined {
  return and(eq(autopays.contractId, contractId), IS_DUE);
}

const selectDueAutopay = defineStatement(
  (executor, contract: Placeholders<ContractReference>) =>
    executor
      .select({ id: autopays.id })
      .from(autopays)
      .where(matchDueAutopay(contract)),
);

/** Of concurrent attempts, only the first still matches IS_DUE. */
const claimDueAutopay = defineStatement(
  (executor, contract: Placeholders<ContractReference>) =>
    executor
      .update(autopays)
      .set({ lastAttemptAt: NOW })
      .where(matchDueAutopay(contract))
      .returning(),
);

async function isAutopayDue(
  executor: Executor,
  contractId: string,
): Promise<boolean> {
  return (await selectDueAutopay(executor, { contractId })).length > 0;
}

export async function enqueueAttemptIfDue(
  transaction: Transaction,
  { contractId }: ContractReference,
): Promise<void> {
  if (await isAutopayDue(transaction, contractId)) {
    await enqueueJobs(transaction, attemptAutopayJob, [{ contractId }]);
  }
}

/** Enqueues an attempt for each autopay that is due by its cached balance. */
export async function enqueueDueAttempts({
  database,
}: ServerContext): Promise<void> {
  const batches = listContractBatches(lastId =>
    database
      .select({ contractId: autopays.contractId })
      .from(autopays)
      .where(and(IS_DUE, gt(autopays.contractId, lastId)))
      .orderBy(autopays.contractId)
      .limit(BATCH_SIZE),
  );
  for await (const dueAutopays of batches) {
    await enqueueJobs(database, attemptAutopayJob, dueAutopays);
  }
}

/**
 * Charges the saved card if billing's current balance is below the threshold.
 * The request to the gateway is never repeated: reconciliation reads its outcome.
 */
export async function attemptAutopay(
  context: ServerContext,
  { contractId }: ContractReference,
): Promise<void> {
  const { database, logger, paymentGateway } = context;
  if (!(await isAutopayDue(database, contractId))) {
    return;
  }
  await attemptIntegration(logger, async () => {
    await synchronizeContract(context, contractId);
    const attempt = await runTransaction(database, async transaction => {
      const [autopay] = await claimDueAutopay(transaction, { contractId });
      const { cardToken, cardUserId: userId, topUp: amount } = autopay ?? {};
      if (!cardToken || !userId || !amount) {
        return null;
      }
      const newPayment = { contractId, userId, amount, shouldSaveCard: false };
      return {
        cardToken,
        ...(await insertPayment(context, transaction, newPayment, 'autopay')),
      };
    });
    if (attempt) {
      const { paymentId, order, cardToken } = attempt;
      const result = await paymentGateway.chargeSavedCard(order, cardToken);
      const payment = await getPaymentRecord(database, paymentId);
      await applyGatewayPayment(context, payment, result);
    }
  });
}

/** Notifies the owners of each attempt's outcome, and pauses after a decline. */
export async function reportAttempt(
  transaction: Transaction,
  { payment }: PaymentCompletion,
): Promise<void> {
  const { contractId, failureReason } = payment;
  if (payment.source !== 'autopay') {
    return;
  }
  let outcome: AttemptOutcome = 'succeeded';
  if (failureReason === 'gateway_unavailable') {
    outcome = 'postponed';
  } else if (failureReason) {
    outcome = 'declined';
    await transaction
      .update(autopays)
      .set({ status: 'paused' })
      .where(
        and(eq(autopays.contractId, contractId), eq(autopays.status, 'on')),
      );
  }
  await publishAutopayUpdate(transaction, contractId);
  await notifyContractUsers(transaction, 'autopay', {
    contractId,
    kind: 'important',
    refType: 'payment',
    refId: payment.id,
    title: getAttemptTitle(outcome, payment),
  });
}
