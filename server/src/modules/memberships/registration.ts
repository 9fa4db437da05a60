import {
  DAY_SECONDS,
  FLAT_CODE_TTL_DAYS,
  type Registration,
} from '@domivo/domain';
import { and, eq, not } from 'drizzle-orm';
import { type Executor, runTransaction } from '../../database/connection';
import { defineStatement, type Placeholders } from '../../database/statements';
import { createFieldProblem, ProblemError } from '../../http/problems';
import type { ServerContext } from '../../ServerContext';
import { buildings, flats } from '../addresses/tables';
import { contracts } from '../contracts/tables';
import {
  type CodeScope,
  createInvalidCodeProblem,
  generateCode,
  redeemCode,
  storeCode,
} from '../verification/codes';
import { publishComplexUpdate } from './members';
import { memberships } from './tables';

function getCodeScope(flatId: string): CodeScope<string> {
  return { purpose: 'flat_registration', subject: flatId };
}

/** Returns a new code for the flat, which voids its previous one. */
export async function issueFlatCode(
  context: ServerContext,
  executor: Executor,
  flatId: string,
): Promise<string> {
  const code = generateCode();
  await storeCode(context, executor, getCodeScope(flatId), {
    code,
    ttlSeconds: FLAT_CODE_TTL_DAYS * DAY_SECONDS,
  });
  return code;
}

const selectConnectedFlat = defineStatement(
  (executor, { contractId }: Placeholders<{ contractId: string }>) =>
    executor
      .select({ id: flats.id, number: flats.number })
      .from(contracts)
      .innerJoin(flats, eq(flats.id, contracts.flatId))
      .innerJoin(buildings, eq(buildings.id, flats.buildingId))
      .where(
        and(
          eq(contracts.id, contractId),
          not(contracts.isClosed),
          buildings.isConnected,
        ),
      )
      .for('share', { of: contracts }),
);

/** In a transaction, this delays a concurrent move or closure of the contract. */
async function getMatchingFlatId(
  executor: Executor,
  contractId: string,
  flatNumber: string,
): Promise<string> {
  const [flat] = await selectConnectedFlat(executor, { contractId });
  if (!flat) {
    throw new ProblemError(
      'building_not_connected',
      `contractId=${contractId} has no flat in a connected building`,
    );
  }
  if (flat.number !== flatNumber) {
    throw createFieldProblem([{ field: 'flat', code: 'flat_mismatch' }]);
  }
  return flat.id;
}

const upsertMembership = defineStatement(
  (
    executor,
    {
      contractId,
      flatId,
      status,
    }: Placeholders<typeof memberships.$inferInsert>,
  ) =>
    executor
      .insert(memberships)
      .values({ contractId, flatId, status })
      .onConflictDoUpdate({
        target: memberships.contractId,
        set: { status },
        setWhere: eq(memberships.status, 'pending'),
      }),
);

/** Confirms the membership with a code; without one, it is `pending` if new. */
export async function registerMembership(
  context: ServerContext,
  contractId: string,
  { flat, code }: Registration,
): Promise<void> {
  let confirmedFlatId: string | undefined;
  if (code) {
    confirmedFlatId = await getMatchingFlatId(
      context.database,
      contractId,
      flat,
    );
    // Outside the transaction, whose rollback would undo a counted attempt.
    await redeemCode(context, getCodeScope(confirmedFlatId), code);
  }
  await runTransaction(context.database, async transaction => {
    const flatId = await getMatchingFlatId(transaction, contractId, flat);
    if (code && flatId !== confirmedFlatId) {
      throw createInvalidCodeProblem();
    }
    const status = code ? 'confirmed' : 'pending';
    await upsertMembership(transaction, { contractId, flatId, status });
    await publishComplexUpdate(transaction, contractId);
  });
}
