import { inArray, lt } from 'drizzle-orm';
import { addSecondsToNow } from '../../database/columns';
import type { Transaction } from '../../database/connection';
import type { ServerContext } from '../../ServerContext';
import type { AccountChanges } from '../billing/hooks';
import { SECONDS_PER_DAY } from '../verification/attemptLimits';
import { calls, contractCalls } from './tables';

const RETENTION_DAYS = 180;

export async function deleteOldCalls({
  database,
}: ServerContext): Promise<void> {
  await database
    .delete(calls)
    .where(
      lt(calls.startedAt, addSecondsToNow(-RETENTION_DAYS * SECONDS_PER_DAY)),
    );
}

/** Billing can reopen a closed account for the next resident. */
export async function deleteClosedContractCalls(
  transaction: Transaction,
  { contractIds }: AccountChanges,
): Promise<void> {
  await transaction
    .delete(contractCalls)
    .where(inArray(contractCalls.contractId, contractIds));
}
