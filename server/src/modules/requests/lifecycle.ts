// Changes to requests at their contract's closure and their author's erasure.
import { and, eq, inArray, not, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../database/connection';
import type { AccountChanges } from '../billing/hooks';
import type { UserErasure } from '../users/hooks';
import { publishRequestUpdate } from './audience';
import { IS_UNFINISHED, lockRequests } from './queries';
import { withdrawRequest } from './service';
import { requests, requestStatusChanges, ticketMessages } from './tables';

async function withdrawUnfinishedRequests(
  transaction: Transaction,
  ...conditions: SQL[]
): Promise<void> {
  const records = await lockRequests(
    transaction,
    and(IS_UNFINISHED, ...conditions),
  );
  for (const record of records) {
    await withdrawRequest(transaction, record);
  }
}

/**
 * Billing can reopen a closed account for the next resident. A data deletion
 * concerns the user, so it outlasts the contract.
 */
export async function archiveRequestsOfClosedContracts(
  transaction: Transaction,
  { contractIds }: AccountChanges,
): Promise<void> {
  const conditions = [
    inArray(requests.contractId, contractIds),
    not(requests.isPrivate),
    not(requests.isArchived),
  ];
  await withdrawUnfinishedRequests(transaction, ...conditions);
  await transaction
    .update(requests)
    .set({ isArchived: true })
    .where(and(...conditions));
}

/**
 * Deletes the user's tickets. The other requests belong to the contract, and
 * the data deletion ticket is the record of the erasure, so both remain
 * without their text and photos.
 */
export async function eraseUserRequests(
  transaction: Transaction,
  { userId }: UserErasure,
): Promise<void> {
  const isAuthored = eq(requests.userId, userId);
  await withdrawUnfinishedRequests(
    transaction,
    isAuthored,
    eq(requests.isPrivate, true),
  );
  const deletedRecords = await transaction
    .delete(requests)
    .where(
      and(
        isAuthored,
        eq(requests.type, 'ticket'),
        eq(requests.isPrivate, false),
      ),
    )
    .returning();
  const keptRecords = await transaction
    .update(requests)
    .set({ text: '', photoIds: [] })
    .where(isAuthored)
    .returning();
  const keptIds = keptRecords.map(({ id }) => id);
  await transaction
    .delete(ticketMessages)
    .where(inArray(ticketMessages.requestId, keptIds));
  // A reason can quote the request.
  await transaction
    .update(requestStatusChanges)
    .set({ reason: null })
    .where(inArray(requestStatusChanges.requestId, keptIds));
  for (const record of [...deletedRecords, ...keptRecords]) {
    await publishRequestUpdate(transaction, record);
  }
}
