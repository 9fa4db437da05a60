import { and, eq, inArray } from 'drizzle-orm';
import type { Transaction } from '../../database/connection';
import type { AccountChanges } from '../billing/hooks';
import type { FlatAssignment } from '../contracts/flatHooks';
import { lockRequests } from '../requests/queries';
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

/** Also cancels the open requests about the previous flat. */
export async function endMembershipOfMovedContract(
  transaction: Transaction,
  { contractId }: FlatAssignment,
): Promise<void> {
  await transaction
    .delete(memberships)
    .where(eq(memberships.contractId, contractId));
  const openRequests = await lockRequests(
    transaction,
    and(
      eq(requests.contractId, contractId),
      eq(requests.type, 'management'),
      IS_REQUEST_OPEN,
    ),
  );
  for (const request of openRequests) {
    await withdrawRequest(transaction, request);
  }
}
