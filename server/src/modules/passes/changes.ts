import type { Pass } from '@domivo/domain';
import { and, eq, inArray, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { matchAnyId } from '../../database/batchedCalls';
import { NOW } from '../../database/columns';
import {
  type Database,
  pipelineStatement,
  type Transaction,
} from '../../database/connection';
import {
  defineSqlStatement,
  defineStatement,
  type Placeholders,
  type Statement,
} from '../../database/statements';
import { requireFound } from '../../http/problems';
import { selectBuildingComplexId } from '../addresses/queries';
import type { AccountChanges } from '../billing/hooks';
import type { FlatAssignments } from '../contracts/flatHooks';
import {
  type ContractUser,
  type DeletedLink,
  matchPermittedUser,
} from '../contracts/links';
import { selectContractPublication } from '../contracts/publication';
import { contracts } from '../contracts/tables';
import { IS_ACTIVE, PASS_FIELDS } from './queries';
import { passes } from './tables';

interface PassSelector {
  userId: string;
  passId: string;
}

/** Sends `pass.updated` for each row that a statement returns. */
export const PASS_PUBLICATION = selectContractPublication(
  passes.contractId,
  'passes',
  'pass.updated',
);

/** The statement revokes the matching passes that are active. */
function defineRevocation<Values extends object>(
  matchPasses: (values: Placeholders<Values>) => SQL | undefined,
): Statement<Values, Pass[]> {
  return defineStatement((executor, values: Placeholders<Values>) =>
    executor
      .update(passes)
      .set({ revokedAt: NOW })
      .where(and(IS_ACTIVE, matchPasses(values)))
      .returning({ ...PASS_FIELDS, publication: PASS_PUBLICATION }),
  );
}

function matchRequestedPass({
  userId,
  passId,
}: Placeholders<PassSelector>): SQL | undefined {
  return and(
    eq(passes.id, passId),
    matchPermittedUser(userId, passes.contractId, 'passes'),
  );
}

const revokeRequestedPass = defineRevocation(matchRequestedPass);

const selectRequestedPass = defineStatement(
  (executor, values: Placeholders<PassSelector>) =>
    executor.select(PASS_FIELDS).from(passes).where(matchRequestedPass(values)),
);

/** A pass that has already ended is returned unchanged. */
export async function revokePass(
  database: Database,
  userId: string,
  passId: string,
): Promise<Pass> {
  const [revokedPass] = await revokeRequestedPass(database, { userId, passId });
  if (revokedPass) {
    return revokedPass;
  }
  const [pass] = await selectRequestedPass(database, { userId, passId });
  return requireFound(pass, 'pass', passId);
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

const revokeUserPasses = defineRevocation<ContractUser>(
  ({ userId, contractId }) =>
    and(eq(passes.userId, userId), eq(passes.contractId, contractId)),
);

/** Otherwise a former member's own pass would still open the barrier. */
export async function revokePassesOfFormerMembers(
  transaction: Transaction,
  links: DeletedLink[],
): Promise<void> {
  for (const link of links) {
    if (link.role !== 'owner') {
      await pipelineStatement(transaction, revokeUserPasses(transaction, link));
    }
  }
}

const CURRENT_COMPLEX_ID = selectBuildingComplexId(
  sql`(select ${contracts.buildingId} from ${contracts} where ${contracts.id} = ${passes.contractId})`,
);

const revokeMovedPasses = defineRevocation<{ contractIds: string[] }>(
  ({ contractIds }) =>
    and(
      matchAnyId(passes.contractId, contractIds),
      sql`${passes.complexId} is distinct from ${CURRENT_COMPLEX_ID}`,
    ),
);

export async function revokePassesOfFormerComplex(
  transaction: Transaction,
  { contractIds }: FlatAssignments,
): Promise<void> {
  await revokeMovedPasses(transaction, { contractIds });
}

/** A statement that records an entry with the pass. */
export function buildEntryUpdate(passId: SQLWrapper): SQL {
  return sql`update ${passes} set last_entry_at = now() where id = ${passId} returning ${PASS_PUBLICATION}`;
}

export const recordEntry = defineSqlStatement(
  ({ passId }: Placeholders<{ passId: string }>) => buildEntryUpdate(passId),
);
