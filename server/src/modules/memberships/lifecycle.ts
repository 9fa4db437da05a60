import { and, eq, inArray } from 'drizzle-orm';
import { matchAnyId } from '../../database/batchedCalls';
import type { Transaction } from '../../database/connection';
import type { AccountChanges } from '../billing/hooks';
import type { FlatAssignments } from '../contracts/flatHooks';
import { defineRequestLock } from '../requests/queries';
import { withdrawRequest } from '../requests/service';
import { requests } from '../requests/tables';
import { IS_REQUEST_OPEN } from './queries';
import { memberships } from './tables';

export async function endMembershipsOfClosedContracts(
  transaction: Transaction,
  { contractIds }: AccountChanges,
): Promise<void> {
  await transaction
    .delete(memberships)
    .where(inArray(memberships.contractId, contractIds));
}

const lockOpenRequests = defineRequestLock<{ contractIds: string[] }>(
  ({ contractIds }) =>
    and(
      matchAnyId(requests.contractId, contractIds),
      eq(requests.type, 'management'),
      IS_REQUEST_OPEN,
    ),
);

/** Also cancels the open requests about the previous flat. */
export async function endMembershipsOfMovedContracts(
  transaction: Transaction,
  { contractIds }: FlatAssignments,
): Promise<void> {
  await transaction
    .delete(memberships)
    .where(inArray(memberships.contractId, contractIds));
  const openRequests = await lockOpenRequests(transaction, { contractIds });
  for (const request of openRequests) {
    await withdrawRequest(transaction, request);
  }
}
