// Codes that prove control of the phone that billing holds for a contract.
import { DAY_SECONDS, type Language } from '@domivo/domain';
import { runTransaction, type Transaction } from '../../database/connection';
import { ProblemError } from '../../http/problems';
import { defineJob, enqueueJobs } from '../../jobs/definitions';
import type { ServerContext } from '../../ServerContext';
import { lookUpOpenContract } from '../billing/accounts';
import { refreshContract } from '../billing/contractSynchronization';
import { type ContractRecord, findOpenContract } from '../contracts/queries';
import {
  type AttemptLimit,
  consumeAttempt,
} from '../verification/attemptLimits';
import {
  type CodeScope,
  createInvalidCodeProblem,
  redeemCode,
  sendCode,
  throttleResend,
} from '../verification/codes';

interface ContractCodeDelivery {
  scope: CodeScope;
  contractNumber: string;
  language: Language;
}

const CONTRACT_DAILY_LIMIT: AttemptLimit = {
  name: 'codes_per_contract',
  maxAttempts: 10,
  windowSeconds: DAY_SECONDS,
};

export const contractCodeJob = defineJob<ContractCodeDelivery>(
  'send_contract_code',
  { priority: 'interactive', maxAttempts: 1 },
);

/**
 * A job looks up the contract and sends the code, so neither the reply nor its
 * duration reveals whether the contract exists.
 */
export function requestContractCode(
  context: ServerContext,
  delivery: ContractCodeDelivery,
): Promise<void> {
  return throttleResend(context, delivery.scope, async () => {
    await consumeAttempt(
      context,
      CONTRACT_DAILY_LIMIT,
      `${delivery.scope.purpose}:${delivery.contractNumber}`,
    );
    await enqueueJobs(context.database, contractCodeJob, [delivery]);
  });
}

export async function sendContractCode(
  context: ServerContext,
  { scope, contractNumber, language }: ContractCodeDelivery,
): Promise<void> {
  const contract = await lookUpOpenContract(context, contractNumber);
  if (!contract?.phone) {
    return;
  }
  try {
    await sendCode(context, scope, contract.phone, language);
  } catch (error) {
    if (!(error instanceof ProblemError)) {
      throw error;
    }
    context.logger.warn(
      { contractId: contract.id, problemCode: error.problemCode },
      'contract code was not sent',
    );
    return;
  }
  if (scope.purpose === 'contract_link') {
    // This runs while the user types the code, so linking does not wait for billing.
    await refreshContract(context, contract.id);
  }
}

/**
 * Uses up `code` and runs `operation` in a transaction, provided that the
 * contract is still open and still has the phone that received the code.
 */
export async function redeemContractCode<Result>(
  context: ServerContext,
  scope: CodeScope,
  { contractNumber, code }: { contractNumber: string; code: string },
  operation: (
    transaction: Transaction,
    contract: ContractRecord,
    phone: string,
  ) => Promise<Result>,
): Promise<Result> {
  const phone = await redeemCode(context, scope, code);
  return runTransaction(context.database, async transaction => {
    const contract = await findOpenContract(transaction, contractNumber);
    if (contract?.phone !== phone) {
      throw createInvalidCodeProblem();
    }
    return operation(transaction, contract, phone);
  });
}
