import type { Pass } from '@domivo/domain';
import { and, eq, inArray, type SQL, sql } from 'drizzle-orm';
import { NOW } from '../../database/columns';
import {
  type Database,
  type Executor,
  getOnlyRow,
  runTransaction,
  type Transaction,
} from '../../database/connection';
import { requireFound } from '../../http/problems';
import { selectBuildingComplexId } from '../addresses/queries';
import type { AccountChanges } from '../billing/hooks';
import type { FlatAssignments } from '../contracts/flatHooks';
import {
  type DeletedLink,
  matchPermittedUser,
  publishContractEvent,
} from '../contracts/links';
import { contracts } from '../contracts/tables';
import { IS_ACTIVE, PASS_FIELDS } from './queries';
import { passes } from './tables';

export function publishPassUpdate(
  executor: Executor,
  contractId: string,
): Promise<void> {
  return publishContractEvent(executor, 'passes', {
    type: 'pass.updated',
    contractId,
  });
}

/** `condition` can refer to the pass's row of `contracts`. */
async function revokeActivePasses(
  transaction: Transaction,
  condition: SQL | undefined,
): Promise<void> {
  const revokedPasses = await transaction
    .update(passes)
    .set({ revokedAt: NOW })
    .from(contracts)
    .where(and(eq(contracts.id, passes.contractId), IS_ACTIVE, condition))
    .returning({ contractId: passes.contractId });
  for (const contractId of new Set(
    revokedPasses.map(pass => pass.contractId),
  )) {
    await publishPassUpdate(transaction, contractId);
  }
}

/** A pass that has already ended is returned unchanged. */
export function revokePass(
  database: Database,
  userId: string,
  passId: string,
): Promise<Pass> {
  const isRequestedPass = and(
    eq(passes.id, passId),
    matchPermittedUser(userId, passes.contractId, 'passes'),
  );
  return runTransaction(database, async transaction => {
    await revokeActivePasses(transaction, isRequestedPass);
    const [pass] = await transaction
      .select(PASS_FIELDS)
      .from(passes)
      .where(isRequestedPass);
    return requireFound(pass, 'pass', passId);
  });
}

/** Billing can reopen a closed account for the next resident. */
export async function deletePassesOfClosedContracts(
  transaction: Transaction,
  { contractIds }: AccountChanges,
): Promise<void> {
  await transaction
    .delete(passes)
    .where(inArray(passes.contractId, contractIds));
}

/** Otherwise a former member's own pass would still open the barrier. */
export async function revokePassesOfFormerMembers(
  transaction: Transaction,
  links: DeletedLink[],
): Promise<void> {
  for (const { userId, contractId, role } of links) {
    if (role !== 'owner') {
      await revokeActivePasses(
        transaction,
        and(eq(passes.userId, userId), eq(passes.contractId, contractId)),
      );
    }
  }
}

export function revokePassesOfFormerComplex(
  transaction: Transaction,
  { contractIds }: FlatAssignments,
): Promise<void> {
  return revokeActivePasses(
    transaction,
    and(
      inArray(contracts.id, contractIds),
      sql`${passes.complexId} is distinct from ${selectBuildingComplexId(contracts.buildingId)}`,
    ),
  );
}

export async function recordEntry(
  executor: Executor,
  passId: string,
): Promise<{ passId: string; contractId: string }> {
  const entry = getOnlyRow(
    await executor
      .update(passes)
      .set({ lastEntryAt: NOW })
      .where(eq(passes.id, passId))
      .returning({ passId: passes.id, contractId: passes.contractId }),
  );
  await publishPassUpdate(executor, entry.contractId);
  return entry;
}
