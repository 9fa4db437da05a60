import { DAY_SECONDS } from '@domivo/domain';
import { inArray, lt } from 'drizzle-orm';
import { addSecondsToNow } from '../../database/columns';
import type { Transaction } from '../../database/connection';
import type { ServerContext } from '../../ServerContext';
import type { AccountChanges } from '../billing/hooks';
import { calls, contractCalls } from './tables';

const RETENTION_DAYS = 180;

export async function deleteOldCalls({
  database,
}: ServerContext): Promise<void> {
  await database
    .delete(calls)
    .where(lt(calls.startedAt, addSecondsToNow(-RETENTION_DAYS * DAY_SECONDS)));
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
