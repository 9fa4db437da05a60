import {
  type Executor,
  runTransaction,
  type Transaction,
} from '../../database/connection';
import { attemptIntegration } from '../../integrations/attempt';
import type { BillingAccount } from '../../integrations/billing/BillingGateway';
import type { ServerContext } from '../../ServerContext';
import {
  deleteInvalidLinks,
  listPermittedUsers,
  publishContractUpdates,
} from '../contracts/links';
import { type ContractRecord, findOpenContract } from '../contracts/queries';
import { upsertAccounts } from './cacheWrites';
import { accountsChangedHook, contractsClosedHook } from './hooks';

/** Limit on a billing call for which a user is waiting. */
export const INTERACTIVE_TIMEOUT_MS = 4_000;

export async function publishBillingChanges(
  executor: Executor,
  contractIds: string[],
): Promise<void> {
  await publishContractUpdates(
    executor,
    await listPermittedUsers(executor, contractIds, 'billing'),
  );
}

/** Stores `accounts` and applies the consequences of their changes. */
export async function storeAccounts(
  context: ServerContext,
  transaction: Transaction,
  accounts: BillingAccount[],
  requestedAt: Date,
): Promise<void> {
  const changedContracts = await upsertAccounts(
    transaction,
    accounts,
    requestedAt,
  );
  if (changedContracts.length === 0) {
    return;
  }
  const contractIds = changedContracts.map(({ id }) => id);
  await deleteInvalidLinks(context, transaction, contractIds);
  await context.runHook(transaction, accountsChangedHook, { contractIds });
  const closedContracts = changedContracts.filter(({ isClosed }) => isClosed);
  if (closedContracts.length > 0) {
    await context.runHook(transaction, contractsClosedHook, {
      contractIds: closedContracts.map(({ id }) => id),
    });
  }
  await publishBillingChanges(transaction, contractIds);
}

/**
 * Finds a contract with its current phone, also one that billing opened after
 * the last synchronization. When billing is down, the cache answers.
 */
export async function lookUpOpenContract(
  context: ServerContext,
  contractNumber: string,
): Promise<ContractRecord | null> {
  await attemptIntegration(context.logger, async () => {
    const requestedAt = new Date();
    const account = await context.billingGateway.findAccountByNumber(
      contractNumber,
      AbortSignal.timeout(INTERACTIVE_TIMEOUT_MS),
    );
    if (account) {
      await runTransaction(context.database, transaction =>
        storeAccounts(context, transaction, [account], requestedAt),
      );
    }
  });
  return findOpenContract(context.database, contractNumber);
}
