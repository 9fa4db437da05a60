import { and, eq, inArray, lt, type SQL } from 'drizzle-orm';
import { NOW } from '../../database/columns';
import { runTransaction, type Transaction } from '../../database/connection';
import type { ServerContext } from '../../ServerContext';
import type { AccountChanges } from '../billing/hooks';
import { contractLinks } from '../contracts/tables';
import { doorCommands } from '../doors/tables';
import { enqueueFileDeletion } from '../files/deletion';
import { guardEntries } from '../passes/tables';
import type { UserErasure } from '../users/hooks';
import { callSnapshots } from './tables';

export function getSnapshotFileKey(snapshotId: string): string {
  return `snapshots/${snapshotId}.jpg`;
}

async function deleteSnapshots(
  transaction: Transaction,
  condition: SQL,
): Promise<void> {
  const rows = await transaction
    .delete(callSnapshots)
    .where(condition)
    .returning({ id: callSnapshots.id });
  await enqueueFileDeletion(
    transaction,
    rows.map(({ id }) => getSnapshotFileKey(id)),
  );
}

export function deleteExpiredSnapshots({
  database,
}: ServerContext): Promise<void> {
  return runTransaction(database, transaction =>
    deleteSnapshots(transaction, lt(callSnapshots.expiresAt, NOW)),
  );
}

/**
 * Billing can reopen a closed account for the next resident. The commands stay
 * in the operator's own log, without their contract.
 */
export async function clearClosedContractLogs(
  transaction: Transaction,
  { contractIds }: AccountChanges,
): Promise<void> {
  await deleteSnapshots(
    transaction,
    inArray(callSnapshots.contractId, contractIds),
  );
  await transaction
    .delete(guardEntries)
    .where(inArray(guardEntries.contractId, contractIds));
  await transaction
    .update(doorCommands)
    .set({ contractId: null })
    .where(inArray(doorCommands.contractId, contractIds));
}

export function deleteOwnerSnapshots(
  transaction: Transaction,
  { userId }: UserErasure,
): Promise<void> {
  const ownedContractIds = transaction
    .select({ id: contractLinks.contractId })
    .from(contractLinks)
    .where(
      and(eq(contractLinks.userId, userId), eq(contractLinks.role, 'owner')),
    );
  return deleteSnapshots(
    transaction,
    inArray(callSnapshots.contractId, ownedContractIds),
  );
}
